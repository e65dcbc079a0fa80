import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import {
  createAlarm,
  disableAlarm,
  isAlarmExpired,
  snoozeAlarm,
  type Alarm,
  type AlarmDraft,
} from '../../core/alarm';
import { fitsAlarmLimit } from '../../core/notifications/notification-plan';
import { i18n } from '../../locales/i18n';
import { deleteAlarm, selectAlarms, upsertAlarm } from '../../services/database/queries/alarms';
import { readPreference, writePreference } from '../../services/database/queries/preferences';
import type { ReadonlyStore, StoreContext } from '../store-context';
import type { NotificationPermissionStore } from './notification-permission-store';
import { createTaskQueue } from './task-queue';

const NOTICE_KEY = 'hasSeenSilentModeNotice';

interface AlarmsState {
  /** Ordered by time of day. */
  alarms: Alarm[];
  hasSeenSilentModeNotice: boolean;
}

export interface AlarmsStore extends ReadonlyStore<AlarmsState> {
  find(id: string): Alarm | undefined;
  /** Stores `draft` as an enabled alarm, and resolves to it. A refusal is shown to the user. */
  save(draft: AlarmDraft, id?: string): Promise<Alarm | undefined>;
  disable(id: string): Promise<void>;
  snooze(id: string): Promise<void>;
  cancelSnooze(id: string): Promise<void>;
  /** Offers Undo, and resolves to whether the alarm was deleted. */
  remove(id: string): Promise<boolean>;
  /** Turns off the one-time alarms whose time has passed. */
  disableExpired(): Promise<void>;
  dismissSilentModeNotice(): void;
}

export async function createAlarmsStore(
  context: StoreContext,
  permission: NotificationPermissionStore,
): Promise<AlarmsStore> {
  const { database, services, toast, trySave } = context;
  const enqueue = createTaskQueue(context);
  const alarms = await selectAlarms(database);
  const hasSeenSilentModeNotice =
    (await readPreference(database, NOTICE_KEY, v.boolean())) ?? false;
  const store = createStore<AlarmsState>(() => ({ alarms, hasSeenSilentModeNotice }));

  function find(id: string): Alarm | undefined {
    return store.getState().alarms.find((alarm) => alarm.id === id);
  }

  function getOtherAlarms(id: string): Alarm[] {
    return store.getState().alarms.filter((alarm) => alarm.id !== id);
  }

  async function writeAlarm(alarm: Alarm): Promise<boolean> {
    if (!(await trySave(upsertAlarm(database, alarm)))) return false;
    const alarms = [...getOtherAlarms(alarm.id), alarm].sort((first, second) =>
      first.time + first.id < second.time + second.id ? -1 : 1,
    );
    store.setState({ alarms });
    return true;
  }

  async function writeWithinLimit(alarm: Alarm): Promise<boolean> {
    const nextAlarms = [...getOtherAlarms(alarm.id), alarm];
    if (fitsAlarmLimit(nextAlarms, services.notifications.platform, Date.now())) {
      return writeAlarm(alarm);
    }
    toast.show({ message: i18n.t('alarms:limitReached') });
    return false;
  }

  function updateAlarm(id: string, update: (alarm: Alarm) => Alarm): Promise<void> {
    return enqueue(async () => {
      const alarm = find(id);
      if (alarm) await writeAlarm(update(alarm));
    });
  }

  async function removeAlarm(id: string): Promise<boolean> {
    const alarm = find(id);
    if (!alarm || !(await trySave(deleteAlarm(database, id)))) return false;
    store.setState({ alarms: getOtherAlarms(id) });
    toast.show({
      message: i18n.t('alarms:deleted'),
      action: { label: i18n.t('undo'), onPress: () => void enqueue(() => writeWithinLimit(alarm)) },
    });
    return true;
  }

  return {
    ...store,
    find,
    async save(draft, id = services.createId()) {
      const alarm = createAlarm(id, draft, Date.now());
      if (!(await enqueue(() => writeWithinLimit(alarm)))) return undefined;
      void permission.request();
      return alarm;
    },
    disable: (id) => updateAlarm(id, disableAlarm),
    snooze: (id) => updateAlarm(id, (alarm) => snoozeAlarm(alarm, Date.now())),
    cancelSnooze: (id) => updateAlarm(id, (alarm) => ({ ...alarm, snoozedUntilMs: null })),
    remove: async (id) => (await enqueue(() => removeAlarm(id))) ?? false,
    disableExpired: () =>
      enqueue(async () => {
        const expiredAlarms = store
          .getState()
          .alarms.filter((alarm) => isAlarmExpired(alarm, Date.now()));
        // Its snooze outlives a one-time alarm.
        for (const alarm of expiredAlarms) await writeAlarm({ ...alarm, enabled: false });
      }),
    dismissSilentModeNotice() {
      store.setState({ hasSeenSilentModeNotice: true });
      void trySave(writePreference(database, NOTICE_KEY, true));
    },
  };
}

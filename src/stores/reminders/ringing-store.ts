import { createStore } from 'zustand/vanilla';

import { RING_DURATION_MS } from '../../core/alarm';
import { parseSubject } from '../../core/notifications/planned-notification';
import type { ReadonlyStore, StoreContext } from '../store-context';
import type { AlarmSoundStore } from './alarm-sound-store';
import type { AlarmsStore } from './alarms-store';

interface RingingState {
  /** The alarm that waits for Snooze or Stop in the ringing view. */
  alarmId: string | null;
}

export interface RingingStore extends ReadonlyStore<RingingState> {
  /** Opens the ringing view for a notification that began to ring at `startedAtMs`. */
  start(alarmId: string, startedAtMs: number): Promise<void>;
  /** Like `start`, and plays the rest of the sound in the app, for a notification that is gone. */
  takeOver(alarmId: string, startedAtMs: number): Promise<void>;
  /** Starts an alarm whose notification is ringing as the user opens the app. */
  startIfDelivered(): Promise<void>;
  snooze(alarmId: string): Promise<void>;
  stop(alarmId: string): Promise<void>;
}

export function createRingingStore(
  { services: { notifications } }: StoreContext,
  { alarms, alarmSound }: { alarms: AlarmsStore; alarmSound: AlarmSoundStore },
): RingingStore {
  const store = createStore<RingingState>(() => ({ alarmId: null }));

  async function getDeliveredAlarms(): Promise<
    { id: string; alarmId: string; deliveredAtMs: number }[]
  > {
    const delivered = await notifications.getDelivered().catch(() => []);
    return delivered.flatMap((notification) => {
      const subject = parseSubject(notification.id);
      return subject?.kind === 'alarm' ? { ...notification, alarmId: subject.alarmId } : [];
    });
  }

  /** Android keeps a notification, and its sound, after a button is pressed. */
  async function dismissNotifications(alarmId: string): Promise<void> {
    const delivered = (await getDeliveredAlarms()).filter((each) => each.alarmId === alarmId);
    await Promise.allSettled(delivered.map(({ id }) => notifications.dismiss(id)));
  }

  async function takeOver(alarmId: string, startedAtMs: number): Promise<void> {
    const alarm = alarms.find(alarmId);
    if (alarm) {
      store.setState({ alarmId });
      const elapsedMs = Math.max(0, Date.now() - startedAtMs);
      if (elapsedMs < RING_DURATION_MS) alarmSound.ring(alarm.soundId, elapsedMs);
    }
    await dismissNotifications(alarmId);
  }

  async function start(alarmId: string, startedAtMs: number): Promise<void> {
    if (notifications.platform === 'ios' || !alarms.find(alarmId))
      return takeOver(alarmId, startedAtMs);
    // Android's notification sounds at the alarm volume; the app has only the media volume.
    alarmSound.yieldToSystemAlarm();
    store.setState({ alarmId });
  }

  async function silence(alarmId: string): Promise<void> {
    if (store.getState().alarmId === alarmId) {
      alarmSound.stop();
      store.setState({ alarmId: null });
    }
    await dismissNotifications(alarmId);
  }

  return {
    ...store,
    start,
    takeOver,
    async startIfDelivered() {
      const ringing = (await getDeliveredAlarms()).find(
        ({ deliveredAtMs }) => Date.now() - deliveredAtMs < RING_DURATION_MS,
      );
      if (ringing) await start(ringing.alarmId, ringing.deliveredAtMs);
    },
    snooze: async (alarmId) => void (await Promise.all([silence(alarmId), alarms.snooze(alarmId)])),
    stop: async (alarmId) =>
      void (await Promise.all([silence(alarmId), alarms.cancelSnooze(alarmId)])),
  };
}

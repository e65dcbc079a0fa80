import { createStore } from 'zustand/vanilla';

import { planNotifications } from '../../core/notifications/notification-plan';
import {
  parseSubject,
  type PlannedNotification,
} from '../../core/notifications/planned-notification';
import type { ReadonlyStore, StoreContext } from '../store-context';
import type { AlarmsStore } from './alarms-store';
import type { NotificationPermissionStore } from './notification-permission-store';
import { createTaskQueue } from './task-queue';
import type { WaterStore } from './water-store';

interface NotificationScheduleState {
  /** Whether the system refused a call during the last reconciliation. */
  hasFailed: boolean;
  waterReminderLimit: number | null;
}

export interface NotificationScheduleStore extends ReadonlyStore<NotificationScheduleState> {
  /** Makes the system's pending notifications equal to the plan. It never rejects. */
  reconcile(): Promise<void>;
}

interface ScheduleDependencies {
  alarms: AlarmsStore;
  notificationPermission: NotificationPermissionStore;
  water: WaterStore;
}

export function createNotificationScheduleStore(
  context: StoreContext,
  { alarms, notificationPermission, water }: ScheduleDependencies,
): NotificationScheduleStore {
  const { notifications, appLifecycle, getTimeZone, hasTimeZoneChanged } = context.services;
  const enqueue = createTaskQueue(context);
  const store = createStore<NotificationScheduleState>(() => ({
    hasFailed: false,
    waterReminderLimit: null,
  }));
  /** What this process has handed to the system, by notification id. */
  const fingerprints = new Map<string, string>();
  let queuedRun: Promise<void> | null = null;

  async function scheduleIfStale(
    notification: PlannedNotification,
    isListed: boolean,
  ): Promise<void> {
    const { allowsExactAlarms } = notificationPermission.getState();
    const fingerprint = JSON.stringify([notification.content, getTimeZone(), allowsExactAlarms]);
    const previousFingerprint = fingerprints.get(notification.id);
    // After a force-stop, Android lists requests that no longer fire, so the list is not trusted
    // once the user opens the app. A background run trusts it: a request may be about to fire.
    const isCurrent = previousFingerprint
      ? previousFingerprint === fingerprint
      : !appLifecycle.isForeground();
    if (isListed && isCurrent) return;
    await notifications.schedule(notification);
    fingerprints.set(notification.id, fingerprint);
  }

  /**
   * Returns whether an alarm whose time seems past may still have to ring: Android delivers an
   * inexact one up to an hour late, and after a zone change `Date` has the previous offset.
   */
  function mayHaveLateAlarm(): boolean {
    const isInexact = !notificationPermission.getState().allowsExactAlarms;
    return hasTimeZoneChanged() || (isInexact && !appLifecycle.isForeground());
  }

  function isActiveAlarmRequest(id: string): boolean {
    const subject = parseSubject(id);
    const alarm = subject?.kind === 'alarm' ? alarms.find(subject.alarmId) : undefined;
    return alarm !== undefined && (alarm.enabled || alarm.snoozedUntilMs !== null);
  }

  async function applyPlan(): Promise<void> {
    const shouldKeepAlarms = mayHaveLateAlarm();
    if (!shouldKeepAlarms) await alarms.disableExpired();
    const { status } = notificationPermission.getState();
    if (status === null) return;

    const scheduledIds = new Set(await notifications.getScheduledIds());
    const plan = planNotifications({
      alarms: alarms.getState().alarms,
      waterSettings: water.getState().settings,
      waterLog: water.getState().log,
      platform: notifications.platform,
      nowMs: Date.now(),
    });
    const planned = status === 'granted' ? plan.notifications : [];
    const plannedIds = new Set(planned.map(({ id }) => id));

    // Cancelling first keeps the pending count within the system's limit throughout.
    for (const id of scheduledIds) {
      if (plannedIds.has(id) || (shouldKeepAlarms && isActiveAlarmRequest(id))) continue;
      await notifications.cancel(id);
      fingerprints.delete(id);
    }
    const results = await Promise.allSettled(
      planned.map((notification) =>
        scheduleIfStale(notification, scheduledIds.has(notification.id)),
      ),
    );
    store.setState({
      hasFailed: results.some((result) => result.status === 'rejected'),
      waterReminderLimit: plan.waterReminderLimit,
    });
  }

  /** Calls made before a queued run has started share that run. */
  function reconcile(): Promise<void> {
    queuedRun ??= enqueue(async () => {
      queuedRun = null;
      await applyPlan().catch(() => store.setState({ hasFailed: true }));
    });
    return queuedRun;
  }

  for (const source of [alarms, water, notificationPermission]) {
    context.addCleanup(source.subscribe(() => void reconcile()));
  }

  return { ...store, reconcile };
}

import {
  addLocalDays,
  formatLocalDate,
  getWeekday,
  parseLocalDate,
} from '../../src/core/local-date';
import type {
  PhonePlatform,
  PlannedNotification,
  Trigger,
} from '../../src/core/notifications/planned-notification';
import type {
  DeliveredNotification,
  NotificationEvent,
  NotificationPermission,
  Notifications,
} from '../../src/services/notifications/notifications';

type Delivery = DeliveredNotification & Pick<PlannedNotification, 'content'>;

export interface MemoryNotifications extends Notifications {
  permission: NotificationPermission;
  /** What the user answers to the permission prompt. */
  promptAnswer: 'granted' | 'denied';
  /** Whether a delivery reaches the app, as it does in the foreground, or stays on the lock screen. */
  isAppVisible: boolean;
  pending: Map<string, PlannedNotification>;
  /** Every delivery so far, oldest first. */
  history: Delivery[];
  /** Delivers what has come due since the last call, by `Date.now`. */
  deliverDue(): void;
  /** Taps the latest delivery, or one of its buttons. */
  respond(action: NotificationEvent['action']): void;
}

/** Returns the instants in (`startMs`, `endMs`] at which a phone would fire `trigger`. */
export function getFiringTimes(trigger: Trigger, startMs: number, endMs: number): number[] {
  const isInRange = (timeMs: number): boolean => timeMs > startMs && timeMs <= endMs;
  if (trigger.type === 'instant') return [trigger.timeMs].filter(isInRange);
  if (trigger.type === 'once') {
    return [parseLocalDate(trigger.date, trigger.time).getTime() + trigger.second * 1000].filter(
      isInRange,
    );
  }
  const timesMs = [];
  for (
    let date = formatLocalDate(startMs);
    date <= formatLocalDate(endMs);
    date = addLocalDays(date, 1)
  ) {
    const isDue = trigger.type === 'daily' || getWeekday(date) === trigger.weekday;
    if (isDue) timesMs.push(parseLocalDate(date, trigger.time).getTime());
  }
  return timesMs.filter(isInRange);
}

/** Stands in for the system's notification center, in the browser and in tests. */
export function createMemoryNotifications(platform: PhonePlatform): MemoryNotifications {
  const listeners = new Set<(event: NotificationEvent) => void>();
  const pending = new Map<string, PlannedNotification>();
  const checkedAtMs = new Map<string, number>();
  const shown = new Map<string, DeliveredNotification>();

  function emit(
    { id, deliveredAtMs }: DeliveredNotification,
    action: NotificationEvent['action'],
  ): void {
    listeners.forEach((listener) => listener({ id, deliveredAtMs, action }));
  }

  function takeDueDeliveries({ id, content, trigger }: PlannedNotification): Delivery[] {
    const timesMs = getFiringTimes(trigger, checkedAtMs.get(id) ?? Date.now(), Date.now());
    checkedAtMs.set(id, Date.now());
    const isRepeating = trigger.type === 'daily' || trigger.type === 'weekly';
    if (timesMs.length > 0 && !isRepeating) pending.delete(id);
    return timesMs.map((deliveredAtMs) => ({ id, content, deliveredAtMs }));
  }

  const center: MemoryNotifications = {
    platform,
    permission: { status: 'undetermined', allowsExactAlarms: true },
    promptAnswer: 'granted',
    isAppVisible: true,
    pending,
    history: [],
    getPermission: async () => ({ ...center.permission }),
    async requestPermission() {
      if (center.permission.status === 'undetermined')
        center.permission.status = center.promptAnswer;
    },
    openSettings: async () => console.info('Stand-in: a phone opens its notification settings.'),
    openExactAlarmSettings: async () => console.info('Stand-in: Android opens its alarm settings.'),
    getScheduledIds: async () => [...pending.keys()],
    async schedule(notification) {
      pending.set(notification.id, notification);
      checkedAtMs.set(notification.id, Date.now());
    },
    cancel: async (id) => void pending.delete(id),
    getDelivered: async () => [...shown.values()],
    dismiss: async (id) => void shown.delete(id),
    async clearAll() {
      pending.clear();
      shown.clear();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    deliverDue() {
      const deliveries = [...pending.values()].flatMap(takeDueDeliveries);
      for (const delivery of deliveries.sort(
        (first, second) => first.deliveredAtMs - second.deliveredAtMs,
      )) {
        center.history.push(delivery);
        if (!center.isAppVisible || center.platform === 'android') shown.set(delivery.id, delivery);
        if (center.isAppVisible) emit(delivery, 'deliver');
      }
    },
    respond(action) {
      const delivery = center.history.at(-1);
      if (delivery) emit(delivery, action);
    },
  };
  return center;
}

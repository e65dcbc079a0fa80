import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { parseSubject } from '../../core/notifications/planned-notification';
import { readPreference, writePreference } from '../../services/database/queries/preferences';
import type { NotificationEvent } from '../../services/notifications/notifications';
import type { ReadonlyStore, StoreContext } from '../store-context';
import type { NotificationScheduleStore } from './notification-schedule-store';
import type { QuoteStore } from './quote-store';
import type { RingingStore } from './ringing-store';
import { createTaskQueue } from './task-queue';
import type { WaterStore } from './water-store';

const HANDLED_KEYS_KEY = 'handledNotificationKeys';
const MAX_HANDLED_KEY_COUNT = 50;

type NotificationLink = { screen: 'Water' } | { screen: 'Quote'; params: { date: string } };

interface NotificationEventsState {
  /** The screen that a tapped notification leads to, until navigation has opened it. */
  link: NotificationLink | null;
}

/** Turns deliveries, taps and buttons of notifications into store actions. */
export interface NotificationEventsStore extends ReadonlyStore<NotificationEventsState> {
  /** Resolves when the event's consequences are stored and scheduled. */
  handle(event: NotificationEvent): Promise<void>;
  /** Opens the ringing view if an alarm's notification is ringing, after any earlier event. */
  takeOverDeliveredAlarm(): Promise<void>;
  clearLink(): void;
}

interface EventDependencies {
  notificationSchedule: NotificationScheduleStore;
  quote: QuoteStore;
  ringing: RingingStore;
  water: WaterStore;
}

export function createNotificationEventsStore(
  context: StoreContext,
  { notificationSchedule, quote, ringing, water }: EventDependencies,
): NotificationEventsStore {
  const { database, services, trySave, addCleanup } = context;
  const enqueue = createTaskQueue(context);
  const store = createStore<NotificationEventsState>(() => ({ link: null }));

  /** Android reports one press to the background task, and again to the listener at any later time. */
  async function claimEvent({ id, deliveredAtMs, action }: NotificationEvent): Promise<boolean> {
    const key = [id, deliveredAtMs, action].join(' ');
    const keys = (await readPreference(database, HANDLED_KEYS_KEY, v.array(v.string()))) ?? [];
    if (keys.includes(key)) return false;
    await trySave(
      writePreference(database, HANDLED_KEYS_KEY, [key, ...keys].slice(0, MAX_HANDLED_KEY_COUNT)),
    );
    return true;
  }

  function handleAlarmEvent(
    alarmId: string,
    { action, deliveredAtMs }: NotificationEvent,
  ): Promise<void> {
    if (action === 'snooze') return ringing.snooze(alarmId);
    if (action === 'stop') return ringing.stop(alarmId);
    if (action === 'open') return ringing.takeOver(alarmId, deliveredAtMs);
    return ringing.start(alarmId, deliveredAtMs);
  }

  async function handleWaterEvent({ id, action }: NotificationEvent): Promise<void> {
    if (action === 'open') store.setState({ link: { screen: 'Water' } });
    if (action !== 'add_glass') return;
    await water.addGlass();
    await services.notifications.dismiss(id).catch(console.warn);
    // On iOS the button opens the app, which then shows the new count.
    if (services.notifications.platform === 'ios') store.setState({ link: { screen: 'Water' } });
  }

  function handle(event: NotificationEvent): Promise<void> {
    return enqueue(async () => {
      const subject = parseSubject(event.id);
      // Reconciling at a reminder's delivery could cancel a one-time alarm due in the same second.
      if (!subject || (subject.kind === 'water' && event.action === 'deliver')) return;
      if (!(await claimEvent(event))) return;
      if (subject.kind === 'alarm') await handleAlarmEvent(subject.alarmId, event);
      else await handleWaterEvent(event);
      await notificationSchedule.reconcile();
    });
  }

  addCleanup(services.notifications.subscribe((event) => void handle(event)));
  addCleanup(
    services.pushGateway.onMessage(({ date, text, isOpened }) => {
      if (text) quote.remember({ date, text, author: null });
      if (isOpened) store.setState({ link: { screen: 'Quote', params: { date } } });
    }),
  );

  return {
    ...store,
    handle,
    takeOverDeliveredAlarm: () => enqueue(ringing.startIfDelivered),
    clearLink: () => store.setState({ link: null }),
  };
}

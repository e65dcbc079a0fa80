import type { BaseStores } from '../base-stores';
import type { StoreContext } from '../store-context';
import { createAlarmSoundStore, type AlarmSoundStore } from './alarm-sound-store';
import { createAlarmsStore, type AlarmsStore } from './alarms-store';
import {
  createNotificationEventsStore,
  type NotificationEventsStore,
} from './notification-events-store';
import {
  createNotificationPermissionStore,
  type NotificationPermissionStore,
} from './notification-permission-store';
import {
  createNotificationScheduleStore,
  type NotificationScheduleStore,
} from './notification-schedule-store';
import { createPushRegistrationStore, type PushRegistrationStore } from './push-registration-store';
import { createQuoteStore, type QuoteStore } from './quote-store';
import { createRingingStore, type RingingStore } from './ringing-store';
import { createWaterStore, type WaterStore } from './water-store';

export interface ReminderStores {
  alarms: AlarmsStore;
  alarmSound: AlarmSoundStore;
  notificationEvents: NotificationEventsStore;
  notificationPermission: NotificationPermissionStore;
  notificationSchedule: NotificationScheduleStore;
  pushRegistration: PushRegistrationStore;
  quote: QuoteStore;
  ringing: RingingStore;
  water: WaterStore;
}

/** Applies what can change while the app is not running: permissions, date and time zone. */
export async function refreshReminders(stores: ReminderStores): Promise<void> {
  await stores.notificationPermission.refresh();
  await Promise.all([stores.notificationSchedule.reconcile(), stores.pushRegistration.sync()]);
}

export async function createReminderStores(
  context: StoreContext,
  baseStores: BaseStores,
): Promise<ReminderStores> {
  const { device } = baseStores;
  const notificationPermission = createNotificationPermissionStore(context);
  const [alarms, water, quote] = await Promise.all([
    createAlarmsStore(context, notificationPermission),
    createWaterStore(context, notificationPermission),
    createQuoteStore(context, notificationPermission),
  ]);
  const settingsStores = { alarms, notificationPermission, quote, water };

  const pushRegistration = await createPushRegistrationStore(context, settingsStores);
  const notificationSchedule = createNotificationScheduleStore(context, settingsStores);
  const alarmSound = createAlarmSoundStore(context, baseStores);
  const ringing = createRingingStore(context, { alarms, alarmSound });
  const actionStores = {
    ...settingsStores,
    alarmSound,
    notificationSchedule,
    pushRegistration,
    ringing,
  };
  const stores = {
    ...actionStores,
    notificationEvents: createNotificationEventsStore(context, actionStores),
  };

  async function handleForeground(): Promise<void> {
    void refreshReminders(stores);
    await stores.notificationEvents.takeOverDeliveredAlarm();
    if (context.services.hasTimeZoneChanged() && ringing.getState().alarmId === null) {
      baseStores.playback.stop();
      await context.services.reloadRuntime();
    }
  }

  if (device.getState().isForeground) void handleForeground();
  device.onForeground(handleForeground);
  device.onReconnect(() => void pushRegistration.sync());
  return stores;
}

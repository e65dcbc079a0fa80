import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import {
  cancelAllScheduledNotificationsAsync,
  cancelScheduledNotificationAsync,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getAllScheduledNotificationsAsync,
  getExactAlarmPermissionsAsync,
  getPermissionsAsync,
  getPresentedNotificationsAsync,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationHandler,
  type Notification,
  type NotificationBehavior,
} from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { parseSubject } from '../../core/notifications/planned-notification';
import { createRequestInput } from './notification-input';
import {
  convertNotification,
  convertResponse,
  subscribeToResponses,
} from './notification-responses';
import { setUpNotifications } from './notification-setup';
import type { NotificationEvent, Notifications } from './notifications';

async function openSettings(): Promise<void> {
  if (Platform.OS === 'ios') return Linking.openSettings();
  await startActivityAsync(ActivityAction.APP_NOTIFICATION_SETTINGS, {
    extra: { 'android.provider.extra.APP_PACKAGE': Constants.expoConfig?.android?.package },
  });
}

function subscribe(listener: (event: NotificationEvent) => void): () => void {
  async function handleNotification(notification: Notification): Promise<NotificationBehavior> {
    const subject = parseSubject(notification.request.identifier);
    if (subject) listener({ ...convertNotification(notification), action: 'deliver' });
    // On iOS the app plays an alarm itself, which silent mode does not mute.
    const isShown = subject?.kind !== 'alarm' || Platform.OS === 'android';
    return {
      shouldShowBanner: isShown,
      shouldShowList: isShown,
      shouldPlaySound: isShown,
      shouldSetBadge: false,
    };
  }

  setNotificationHandler({ handleNotification });
  const unsubscribe = subscribeToResponses((response) => {
    const isLocal = parseSubject(response.notification.request.identifier) !== null;
    if (isLocal) listener(convertResponse(response));
    return isLocal;
  });
  return () => {
    setNotificationHandler(null);
    unsubscribe();
  };
}

export function createPhoneNotifications(): Notifications {
  let isSetUp = false;

  async function ensureSetUp(): Promise<void> {
    if (!isSetUp) await setUpNotifications();
    isSetUp = true;
  }

  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    async getPermission() {
      // Android needs the channels before its prompt, and before the first push arrives.
      await ensureSetUp();
      const { status } = await getPermissionsAsync();
      const { granted: allowsExactAlarms } = await getExactAlarmPermissionsAsync();
      return { status, allowsExactAlarms };
    },
    async requestPermission() {
      await ensureSetUp();
      await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true }, android: {} });
    },
    openSettings,
    openExactAlarmSettings: async () => void (await requestExactAlarmPermissionsAsync()),
    getScheduledIds: async () =>
      (await getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    schedule: async (notification) =>
      void (await scheduleNotificationAsync(createRequestInput(notification))),
    cancel: cancelScheduledNotificationAsync,
    getDelivered: async () => (await getPresentedNotificationsAsync()).map(convertNotification),
    dismiss: dismissNotificationAsync,
    async clearAll() {
      await cancelAllScheduledNotificationsAsync();
      await dismissAllNotificationsAsync();
    },
    subscribe,
  };
}

import {
  BackgroundTaskResult,
  registerTaskAsync as registerPeriodicTask,
} from 'expo-background-task';
import {
  registerTaskAsync as registerNotificationTask,
  type NotificationTaskPayload,
} from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { convertResponse } from './notification-responses';
import type { NotificationEvent } from './notifications';

const REFRESH_TASK_NAME = 'refresh-reminders';
const RESPONSE_TASK_NAME = 'handle-notification-response';
const REFRESH_INTERVAL_MIN = 6 * 60;

/** The system may end the process once a handler's promise has settled. */
export interface BackgroundHandlers {
  /** Runs a few times a day, when the system chooses. */
  refreshReminders(): Promise<void>;
  /** Runs on Android when a notification's button is pressed with the app not in the foreground. */
  handleNotificationEvent(event: NotificationEvent): Promise<void>;
}

/** Must be called while the entry module loads: the system may start the app without a screen. */
export function registerBackgroundHandlers(handlers: BackgroundHandlers): void {
  defineTask(REFRESH_TASK_NAME, async () => {
    await handlers.refreshReminders();
    return BackgroundTaskResult.Success;
  });
  registerPeriodicTask(REFRESH_TASK_NAME, { minimumInterval: REFRESH_INTERVAL_MIN }).catch(
    console.warn,
  );

  if (Platform.OS !== 'android') return;
  defineTask<NotificationTaskPayload>(RESPONSE_TASK_NAME, async ({ data }) => {
    if ('actionIdentifier' in data) await handlers.handleNotificationEvent(convertResponse(data));
  });
  registerNotificationTask(RESPONSE_TASK_NAME).catch(console.warn);
}

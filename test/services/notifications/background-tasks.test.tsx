import { registerTaskAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { registerBackgroundHandlers } from '../../../src/services/notifications/background-tasks';
import { createNotification } from '../../support/expo-notifications-mock';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../support/expo-notifications-mock').createExpoNotificationsMock(),
);
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: async () => {},
}));

beforeEach(() => jest.clearAllMocks());

function registerHandlers() {
  const handlers = { refreshReminders: jest.fn(), handleNotificationEvent: jest.fn() };
  registerBackgroundHandlers(handlers);
  return { ...handlers, tasks: Object.fromEntries(defineTask.mock.calls) };
}

test('the periodic task refreshes the reminders', async () => {
  const { tasks, refreshReminders } = registerHandlers();

  await tasks['refresh-reminders']();

  expect(refreshReminders).toHaveBeenCalled();
});

test('a button reaches its handler through a task on Android; iOS registers none', async () => {
  const { tasks, handleNotificationEvent } = registerHandlers();
  const notification = createNotification('alarm_a_daily_07:00');
  const [taskName] = registerTaskAsync.mock.lastCall ?? [];

  await tasks[taskName]?.({ data: { notification, actionIdentifier: 'stop' } });

  const event = { id: 'alarm_a_daily_07:00', deliveredAtMs: notification.date, action: 'stop' };
  expect(handleNotificationEvent.mock.calls).toEqual(
    Platform.select({ ios: [], android: [[event]] }),
  );
});

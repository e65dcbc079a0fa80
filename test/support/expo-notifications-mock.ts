/** The library's real enums, with a mock for each function that calls native code. */
export function createExpoNotificationsMock() {
  const createSubscriber = () => jest.fn(() => ({ remove: jest.fn() }));
  return {
    ...jest.requireActual('../../node_modules/expo-notifications/build/Notifications.types'),
    ...jest.requireActual(
      '../../node_modules/expo-notifications/build/NotificationChannelManager.types',
    ),
    addNotificationReceivedListener: createSubscriber(),
    addNotificationResponseReceivedListener: createSubscriber(),
    addPushTokenListener: createSubscriber(),
    clearLastNotificationResponse: jest.fn(),
    getDevicePushTokenAsync: jest.fn(async () => ({ data: 'raw-token' })),
    getExactAlarmPermissionsAsync: jest.fn(async () => ({ granted: false })),
    getLastNotificationResponse: jest.fn(() => null),
    getPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
    registerTaskAsync: jest.fn(async () => null),
    scheduleNotificationAsync: jest.fn(),
    setNotificationCategoryAsync: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
}

export function createNotification(identifier, content = {}) {
  return { date: 1_800_000_000_000, request: { identifier, content } };
}

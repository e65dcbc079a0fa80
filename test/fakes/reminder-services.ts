import { createFakePushGateway } from '../../dev/stand-ins/fake-push-gateway';
import { createMemoryNotifications } from '../../dev/stand-ins/memory-notifications';

export function createFakeReminderServices() {
  const notifications = createMemoryNotifications('ios');
  const pushGateway = createFakePushGateway('device-token');
  return {
    notifications: Object.assign(notifications, {
      clearAll: jest.fn(notifications.clearAll),
      openSettings: jest.fn(async () => {}),
      openExactAlarmSettings: jest.fn(async () => {}),
    }),
    pushGateway: Object.assign(pushGateway, { unregister: jest.fn(pushGateway.unregister) }),
    systemPicker: { kind: 'dialog', open: jest.fn() },
    getTimeZone: jest.fn(() => 'Europe/Lisbon'),
    hasTimeZoneChanged: jest.fn(() => false),
    reloadRuntime: jest.fn(async () => {}),
    registerBackgroundHandlers: jest.fn(),
    shareText: jest.fn(async () => {}),
  };
}

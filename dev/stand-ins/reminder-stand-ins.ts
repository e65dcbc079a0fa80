import { randomUUID } from 'expo-crypto';

import type { ReminderServices } from '../../src/services/reminder-services';
import { createBrowserNotifications } from './browser-notifications';
import { browserPicker } from './browser-picker';
import { createFakePushGateway } from './fake-push-gateway';

export function createReminderStandIns(isBrowser: boolean): Partial<ReminderServices> {
  const pushGateway = createFakePushGateway(`dev-${randomUUID()}`);
  if (!isBrowser) return { pushGateway };
  return {
    pushGateway,
    notifications: createBrowserNotifications(),
    systemPicker: browserPicker,
    registerBackgroundHandlers: () => {},
    shareText: async (text) => console.info(`Stand-in: a phone opens its share sheet for: ${text}`),
  };
}

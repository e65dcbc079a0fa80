import { getCalendars } from 'expo-localization';
import { Share } from 'react-native';

import { createSystemPicker, type SystemPicker } from './date-time-picker';
import {
  registerBackgroundHandlers,
  type BackgroundHandlers,
} from './notifications/background-tasks';
import type { Notifications } from './notifications/notifications';
import { createPhoneNotifications } from './notifications/phone-notifications';
import { pushGateway, type PushGateway } from './notifications/push-gateway';

export interface ReminderServices {
  notifications: Notifications;
  pushGateway: PushGateway;
  systemPicker: SystemPicker;
  /** Returns the phone's current IANA time zone. */
  getTimeZone(): string;
  registerBackgroundHandlers(handlers: BackgroundHandlers): void;
  /** Opens the system's share sheet. */
  shareText(text: string): Promise<void>;
}

export function createReminderServices(): ReminderServices {
  return {
    notifications: createPhoneNotifications(),
    pushGateway,
    systemPicker: createSystemPicker(),
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    registerBackgroundHandlers,
    shareText: async (message) => void (await Share.share({ message })),
  };
}

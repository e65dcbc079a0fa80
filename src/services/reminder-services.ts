import { reloadAppAsync } from 'expo';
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
  /** Hermes caches the zone's offset, so `Date` is wrong from then until `reloadRuntime`. */
  hasTimeZoneChanged(): boolean;
  reloadRuntime(): Promise<void>;
  registerBackgroundHandlers(handlers: BackgroundHandlers): void;
  /** Opens the system's share sheet. */
  shareText(text: string): Promise<void>;
}

function getTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function createReminderServices(): ReminderServices {
  const launchTimeZone = getTimeZone();
  return {
    notifications: createPhoneNotifications(),
    pushGateway,
    systemPicker: createSystemPicker(),
    getTimeZone,
    hasTimeZoneChanged: () => getTimeZone() !== launchTimeZone,
    reloadRuntime: () => reloadAppAsync('The time zone changed.'),
    registerBackgroundHandlers,
    shareText: async (message) => void (await Share.share({ message })),
  };
}

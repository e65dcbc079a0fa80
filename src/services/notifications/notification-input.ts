import {
  SchedulableTriggerInputTypes as TriggerType,
  type NotificationContentInput,
  type NotificationRequestInput,
  type SchedulableNotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { SNOOZE_MIN, type AlarmSoundId } from '../../core/alarm';
import { splitLocalTime } from '../../core/local-date';
import type {
  NotificationContent,
  PlannedNotification,
  Trigger,
} from '../../core/notifications/planned-notification';
import { i18n } from '../../locales/i18n';

// Android fixes a channel's sound at creation, so a changed sound needs a new version suffix.
export const WATER_CHANNEL_ID = 'water_v1';
export const QUOTE_CHANNEL_ID = 'quote_v1';

export function getAlarmChannelId(soundId: AlarmSoundId): string {
  return `alarm_${soundId}_v1`;
}

/** Returns the name of a file in the `sounds` list of app.config.ts. */
export function getAlarmSoundFile(soundId: AlarmSoundId): string {
  return Platform.OS === 'ios' ? `${soundId}_29s.wav` : `${soundId}_60s.ogg`;
}

function createContentInput(content: NotificationContent): NotificationContentInput {
  if (content.kind === 'water') {
    return {
      title: i18n.t('water:notification.title'),
      body: i18n.t('water:notification.body'),
      categoryIdentifier: content.kind,
      sound: true,
    };
  }
  return {
    title: content.label || i18n.t('alarms:alarm'),
    body: i18n.t('alarms:notificationBody', { minutes: SNOOZE_MIN }),
    categoryIdentifier: content.kind,
    sound: getAlarmSoundFile(content.soundId),
    ...(Platform.OS === 'ios' ? { interruptionLevel: 'timeSensitive' } : { priority: 'max' }),
  };
}

function createTriggerInput(trigger: Trigger): SchedulableNotificationTriggerInput {
  if (trigger.type === 'instant') return { type: TriggerType.DATE, date: trigger.timeMs };

  const clockTime = splitLocalTime(trigger.time);
  if (trigger.type === 'daily') return { type: TriggerType.DAILY, ...clockTime };
  // The library counts weekdays from 1, Sunday.
  if (trigger.type === 'weekly')
    return { type: TriggerType.WEEKLY, weekday: trigger.weekday + 1, ...clockTime };

  const [year = 0, month = 0, day = 0] = trigger.date.split('-').map(Number);
  // Android has no calendar trigger, and its date trigger ignores a change of time zone. A yearly
  // trigger (months from 0) follows the zone; the next reconciliation cancels its repetition.
  return Platform.OS === 'ios'
    ? { type: TriggerType.CALENDAR, year, month, day, ...clockTime, second: trigger.second }
    : { type: TriggerType.YEARLY, month: month - 1, day, ...clockTime };
}

export function createRequestInput({
  id,
  content,
  trigger,
}: PlannedNotification): NotificationRequestInput {
  const androidOptions =
    content.kind === 'alarm'
      ? { channelId: getAlarmChannelId(content.soundId), delivery: 'alarmClock' as const }
      : { channelId: WATER_CHANNEL_ID };
  return {
    identifier: id,
    content: createContentInput(content),
    trigger: { ...createTriggerInput(trigger), ...(Platform.OS === 'android' && androidOptions) },
  };
}

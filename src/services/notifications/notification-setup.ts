import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
  type NotificationAction,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { ALARM_SOUND_IDS, SNOOZE_MIN } from '../../core/alarm';
import { i18n } from '../../locales/i18n';
import {
  getAlarmChannelId,
  getAlarmSoundFile,
  QUOTE_CHANNEL_ID,
  WATER_CHANNEL_ID,
} from './notification-input';
import type { NOTIFICATION_BUTTONS } from './notifications';

function createButton(
  identifier: (typeof NOTIFICATION_BUTTONS)[number],
  buttonTitle: string,
): NotificationAction {
  // With the app killed, iOS runs no JavaScript for a button unless the button opens the app.
  return { identifier, buttonTitle, options: { opensAppToForeground: Platform.OS === 'ios' } };
}

async function createChannels(): Promise<void> {
  for (const soundId of ALARM_SOUND_IDS) {
    await setNotificationChannelAsync(getAlarmChannelId(soundId), {
      name: i18n.t('alarms:channel', { sound: i18n.t(`alarms:sounds.${soundId}`) }),
      importance: AndroidImportance.MAX,
      sound: getAlarmSoundFile(soundId),
      audioAttributes: {
        usage: AndroidAudioUsage.ALARM,
        contentType: AndroidAudioContentType.SONIFICATION,
      },
    });
  }
  const importance = AndroidImportance.DEFAULT;
  await setNotificationChannelAsync(WATER_CHANNEL_ID, { name: i18n.t('water:title'), importance });
  await setNotificationChannelAsync(QUOTE_CHANNEL_ID, { name: i18n.t('quote:title'), importance });
}

/** Registers the buttons and, on Android, the channels. It may be repeated. */
export async function setUpNotifications(): Promise<void> {
  await setNotificationCategoryAsync('alarm', [
    createButton('snooze', i18n.t('alarms:snooze', { minutes: SNOOZE_MIN })),
    createButton('stop', i18n.t('alarms:stop')),
  ]);
  await setNotificationCategoryAsync('water', [
    createButton('add_glass', i18n.t('water:addGlass')),
  ]);
  if (Platform.OS === 'android') await createChannels();
}

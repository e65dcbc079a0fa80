import {
  AndroidAudioUsage,
  AndroidImportance,
  clearLastNotificationResponse,
  getLastNotificationResponse,
  scheduleNotificationAsync,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { Platform } from 'react-native';

import appConfig from '../../../app.config';
import { ALARM_SOUND_IDS } from '../../../src/core/alarm';
import { getAlarmSoundFile } from '../../../src/services/notifications/notification-input';
import { createPhoneNotifications } from '../../../src/services/notifications/phone-notifications';
import { createNotification } from '../../support/expo-notifications-mock';

jest.mock('expo-notifications', () =>
  jest.requireActual('../../support/expo-notifications-mock').createExpoNotificationsMock(),
);

const ALARM = { kind: 'alarm', alarmId: 'a', soundId: 'soft_piano', label: 'Wake up' };
const DAILY = { type: 'daily', time: '07:05' };
const ANDROID_ALARM_OPTIONS = { channelId: 'alarm_soft_piano_v1', delivery: 'alarmClock' };

beforeEach(() => jest.clearAllMocks());

async function getRequest(content, trigger) {
  await createPhoneNotifications().schedule({ id: 'id', content, trigger });
  return scheduleNotificationAsync.mock.lastCall[0];
}

test('a daily alarm', async () => {
  const content = {
    title: 'Wake up',
    body: 'Snooze for 10 minutes, or stop.',
    categoryIdentifier: 'alarm',
  };
  const trigger = { type: 'daily', hour: 7, minute: 5 };

  expect(await getRequest(ALARM, DAILY)).toEqual(
    Platform.select({
      ios: {
        identifier: 'id',
        content: { ...content, sound: 'soft_piano_29s.wav', interruptionLevel: 'timeSensitive' },
        trigger,
      },
      android: {
        identifier: 'id',
        content: { ...content, sound: 'soft_piano_60s.ogg', priority: 'max' },
        trigger: { ...trigger, ...ANDROID_ALARM_OPTIONS },
      },
    }),
  );
});

test('a Sunday alarm has weekday 1', async () => {
  const { trigger } = await getRequest(ALARM, { type: 'weekly', weekday: 0, time: '07:05' });

  expect(trigger).toEqual({
    type: 'weekly',
    weekday: 1,
    hour: 7,
    minute: 5,
    ...Platform.select({ android: ANDROID_ALARM_OPTIONS }),
  });
});

test('a one-time alarm has a trigger that follows the time zone', async () => {
  const { trigger } = await getRequest(ALARM, {
    type: 'once',
    date: '2027-12-31',
    time: '07:05',
    second: 0,
  });

  expect(trigger).toEqual(
    Platform.select({
      ios: { type: 'calendar', year: 2027, month: 12, day: 31, hour: 7, minute: 5, second: 0 },
      android: { type: 'yearly', month: 11, day: 31, hour: 7, minute: 5, ...ANDROID_ALARM_OPTIONS },
    }),
  );
});

test('a snooze has a fixed instant', async () => {
  const { trigger } = await getRequest(ALARM, { type: 'instant', timeMs: 1_800_000_600_000 });

  expect(trigger).toEqual({
    type: 'date',
    date: 1_800_000_600_000,
    ...Platform.select({ android: ANDROID_ALARM_OPTIONS }),
  });
});

test('a water reminder', async () => {
  expect(await getRequest({ kind: 'water' }, DAILY)).toEqual({
    identifier: 'id',
    content: {
      title: 'Time for some water',
      body: 'A few slow sips will do.',
      categoryIdentifier: 'water',
      sound: true,
    },
    trigger: {
      type: 'daily',
      hour: 7,
      minute: 5,
      ...Platform.select({ android: { channelId: 'water_v1' } }),
    },
  });
});

test.each(ALARM_SOUND_IDS)('the build bundles the sound of %s', (soundId) => {
  const [, { sounds }] = appConfig.plugins.find(([name]) => name === 'expo-notifications');

  expect(sounds).toContain(`./assets/alarms/${getAlarmSoundFile(soundId)}`);
});

test('Snooze and Stop open the app on iOS only', async () => {
  await createPhoneNotifications().getPermission();

  const options = { opensAppToForeground: Platform.OS === 'ios' };
  expect(setNotificationCategoryAsync).toHaveBeenCalledWith('alarm', [
    { identifier: 'snooze', buttonTitle: 'Snooze (10 min)', options },
    { identifier: 'stop', buttonTitle: 'Stop', options },
  ]);
});

test('Android has a channel for each sound on the alarm stream, and for water and the quote', async () => {
  await createPhoneNotifications().getPermission();

  const alarmChannels = ALARM_SOUND_IDS.map((soundId) => [
    `alarm_${soundId}_v1`,
    {
      importance: AndroidImportance.MAX,
      sound: `${soundId}_60s.ogg`,
      audioAttributes: { usage: AndroidAudioUsage.ALARM },
    },
  ]);
  expect(setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.select({
      ios: [],
      android: [
        ...alarmChannels,
        ['water_v1', { name: 'Water Reminder' }],
        ['quote_v1', { name: 'Daily Quote' }],
      ],
    }),
  );
});

test.each([
  ['alarm_a_daily_07:00', Platform.OS === 'android'],
  ['water_daily_09:00', true],
  ['push-id', true],
])('in the foreground, the system presents %s: %s', async (id, isShown) => {
  createPhoneNotifications().subscribe(() => {});
  const [{ handleNotification }] = setNotificationHandler.mock.lastCall;

  expect(await handleNotification(createNotification(id))).toMatchObject({
    shouldShowBanner: isShown,
    shouldPlaySound: isShown,
  });
});

test('the response that launched the app is reported and cleared', () => {
  const notification = createNotification('alarm_a_daily_07:00');
  getLastNotificationResponse.mockReturnValueOnce({
    notification,
    actionIdentifier: 'snooze',
  });
  const listener = jest.fn();

  createPhoneNotifications().subscribe(listener);

  expect(listener).toHaveBeenCalledWith({
    id: 'alarm_a_daily_07:00',
    deliveredAtMs: notification.date,
    action: 'snooze',
  });
  expect(clearLastNotificationResponse).toHaveBeenCalled();
});

test('a push that launched the app is left for the push gateway', () => {
  getLastNotificationResponse.mockReturnValueOnce({
    notification: createNotification('push-id'),
  });

  createPhoneNotifications().subscribe(() => {});

  expect(clearLastNotificationResponse).not.toHaveBeenCalled();
});

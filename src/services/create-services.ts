import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { getCalendars } from 'expo-localization';
import { openDatabaseAsync } from 'expo-sqlite';
import { Linking, Platform, Share } from 'react-native';
import { AudioContext } from 'react-native-audio-api';

import { streamChatReply } from './api/chat-stream';
import { appLifecycle } from './app-lifecycle';
import { SAMPLE_RATE } from './audio/audio-engine';
import { createAudioSession } from './audio/audio-session';
import { unavailableBilling } from './billing';
import { createSystemPicker } from './date-time-picker';
import { deviceLocation } from './device-location';
import { exportFiles } from './export-files';
import { haptics } from './haptics';
import { mediaFiles } from './media-cache/media-files';
import { createNetwork } from './network';
import { registerBackgroundHandlers } from './notifications/background-tasks';
import { createPhoneNotifications } from './notifications/phone-notifications';
import { pushGateway } from './notifications/push-gateway';
import { secureStorage } from './secure-storage';
import type { Services } from './services';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

function getTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

async function clearImageCaches(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

/** Creates the phone's implementation of every service. */
export function createServices(apiUrl: string): Services {
  const launchTimeZone = getTimeZone();
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    appLifecycle,
    audioSession: createAudioSession(),
    billing: unavailableBilling,
    deviceLocation,
    exportFiles,
    haptics,
    mediaFiles,
    network: createNetwork(),
    notifications: createPhoneNotifications(),
    pushGateway,
    secureStorage,
    streamChatReply,
    systemPicker: createSystemPicker(),
    clearImageCaches,
    createAudioContext: () => new AudioContext({ sampleRate: SAMPLE_RATE }),
    createId: randomUUID,
    getTimeZone,
    hasTimeZoneChanged: () => getTimeZone() !== launchTimeZone,
    openSqlConnection: () => openDatabaseAsync('lowtide.db'),
    openSubscriptionSettings: () => Linking.openURL(SUBSCRIPTIONS_URL),
    openSystemSettings: () => Linking.openSettings(),
    openWebPage: (url) => Linking.openURL(url),
    registerBackgroundHandlers,
    reloadRuntime: () => reloadAppAsync('The time zone changed.'),
    shareText: async (message) => void (await Share.share({ message })),
  };
}

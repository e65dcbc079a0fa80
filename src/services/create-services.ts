import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { Linking } from 'react-native';
import { AudioContext } from 'react-native-audio-api';

import { appLifecycle } from './app-lifecycle';
import { SAMPLE_RATE } from './audio/audio-engine';
import { createAudioSession } from './audio/audio-session';
import { createChatServices } from './chat-services';
import { haptics } from './haptics';
import { mediaFiles } from './media-cache/media-files';
import { createNetwork } from './network';
import { createPremiumServices } from './premium-services';
import { createPrivacyServices } from './privacy-services';
import { createReminderServices } from './reminder-services';
import { secureStorage } from './secure-storage';
import type { Services } from './services';
import { createWeatherServices } from './weather-services';

/** Creates the phone's implementation of every service. */
export function createServices(apiUrl: string): Services {
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    appLifecycle,
    audioSession: createAudioSession(),
    haptics,
    mediaFiles,
    network: createNetwork(),
    secureStorage,
    createAudioContext: () => new AudioContext({ sampleRate: SAMPLE_RATE }),
    createId: randomUUID,
    openSqlConnection: () => openDatabaseAsync('lowtide.db'),
    openSystemSettings: () => Linking.openSettings(),
    ...createChatServices(),
    ...createPremiumServices(),
    ...createPrivacyServices(),
    ...createReminderServices(),
    ...createWeatherServices(),
  };
}

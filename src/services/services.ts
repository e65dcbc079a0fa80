import type { AudioContext } from 'react-native-audio-api';

import type { AppLifecycle } from './app-lifecycle';
import type { AudioSession } from './audio/audio-session';
import type { ChatServices } from './chat-services';
import type { SqlConnection } from './database/database';
import type { Haptics } from './haptics';
import type { MediaFiles } from './media-cache/media-files';
import type { Network } from './network';
import type { PremiumServices } from './premium-services';
import type { PrivacyServices } from './privacy-services';
import type { ReminderServices } from './reminder-services';
import type { SecureStorage } from './secure-storage';
import type { WeatherServices } from './weather-services';

/** Everything outside the JavaScript process. An entry point builds one and passes it in. */
export interface Services
  extends ChatServices, PremiumServices, PrivacyServices, ReminderServices, WeatherServices {
  apiUrl: string;
  appLifecycle: AppLifecycle;
  audioSession: AudioSession;
  haptics: Haptics;
  mediaFiles: MediaFiles;
  network: Network;
  secureStorage: SecureStorage;
  createAudioContext(): AudioContext;
  /** Returns a random UUID. */
  createId(): string;
  openSqlConnection(): Promise<SqlConnection>;
  openSystemSettings(): Promise<void>;
}

import type { AudioContext } from 'react-native-audio-api';

import type { StreamChatReply } from './api/chat-stream';
import type { AppLifecycle } from './app-lifecycle';
import type { AudioSession } from './audio/audio-session';
import type { Billing } from './billing';
import type { SqlConnection } from './database/database';
import type { SystemPicker } from './date-time-picker';
import type { DeviceLocation } from './device-location';
import type { ExportFiles } from './export-files';
import type { Haptics } from './haptics';
import type { MediaFiles } from './media-cache/media-files';
import type { Network } from './network';
import type { BackgroundHandlers } from './notifications/background-tasks';
import type { Notifications } from './notifications/notifications';
import type { PushGateway } from './notifications/push-gateway';
import type { SecureStorage } from './secure-storage';

/** Everything outside the JavaScript process. An entry point builds one and passes it in. */
export interface Services {
  apiUrl: string;
  appLifecycle: AppLifecycle;
  audioSession: AudioSession;
  billing: Billing;
  deviceLocation: DeviceLocation;
  exportFiles: ExportFiles;
  haptics: Haptics;
  mediaFiles: MediaFiles;
  network: Network;
  notifications: Notifications;
  pushGateway: PushGateway;
  secureStorage: SecureStorage;
  streamChatReply: StreamChatReply;
  systemPicker: SystemPicker;
  clearImageCaches(): Promise<void>;
  createAudioContext(): AudioContext;
  /** Returns a random UUID. */
  createId(): string;
  /** Returns the phone's current IANA time zone. */
  getTimeZone(): string;
  /** Hermes caches the zone's offset, so `Date` is wrong from a change until `reloadRuntime`. */
  hasTimeZoneChanged(): boolean;
  openSqlConnection(): Promise<SqlConnection>;
  /** Opens the store's page on which a subscription is changed or cancelled. */
  openSubscriptionSettings(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Opens `url` in the phone's browser. Rejects when there is none. */
  openWebPage(url: string): Promise<void>;
  registerBackgroundHandlers(handlers: BackgroundHandlers): void;
  reloadRuntime(): Promise<void>;
  /** Opens the system's share sheet. */
  shareText(text: string): Promise<void>;
}

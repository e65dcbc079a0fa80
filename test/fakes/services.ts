import { randomUUID } from 'node:crypto';

import { createFakeAudioContext } from './audio-context';
import { createFakeChatServices } from './chat-services';
import { createEmitter } from './emitter';
import { createFakeMediaFiles } from './media-files';
import { createFakePremiumServices } from './premium-services';
import { createFakePrivacyServices } from './privacy-services';
import { createFakeReminderServices } from './reminder-services';
import { createSqlConnection } from './sql-connection';
import { createFakeWeatherServices } from './weather-services';

function createFakeSecureStorage() {
  const values = new Map();
  return {
    values,
    read: async (key) => values.get(key) ?? null,
    write: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
  };
}

function createFakeAudioSession() {
  const clients = new Set();
  const session = {
    ...createEmitter(),
    /** The options of the active session, or null. */
    options: null,
    nowPlaying: null,
    async activate(client, options) {
      clients.add(client);
      session.options = options;
    },
    showNowPlaying: async (nowPlaying) => void (session.nowPlaying = nowPlaying),
    async release(client) {
      clients.delete(client);
      if (client === 'ambient') session.nowPlaying = null;
      if (clients.size === 0) session.options = null;
    },
  };
  return session;
}

/** `emit(value)` changes the value; `getValue` reads it. */
function createFakeSignal() {
  let value = true;
  const emitter = createEmitter();
  emitter.subscribe((nextValue) => (value = nextValue));
  return { ...emitter, getValue: () => value };
}

export function createFakeServices() {
  const audioContexts = [];
  const sqlConnection = createSqlConnection();
  const foreground = createFakeSignal();
  const online = createFakeSignal();
  return {
    appLifecycle: { ...foreground, isForeground: foreground.getValue },
    audioContexts,
    audioSession: createFakeAudioSession(),
    haptics: { playLightImpact: jest.fn() },
    mediaFiles: createFakeMediaFiles(),
    network: {
      emit: online.emit,
      subscribe(listener) {
        listener(online.getValue());
        return online.subscribe(listener);
      },
    },
    secureStorage: createFakeSecureStorage(),
    sqlConnection,
    createAudioContext() {
      audioContexts.push(createFakeAudioContext());
      return audioContexts.at(-1);
    },
    createId: randomUUID,
    openSqlConnection: async () => sqlConnection,
    openSystemSettings: jest.fn(async () => {}),
    ...createFakeChatServices(),
    ...createFakePremiumServices(),
    ...createFakePrivacyServices(),
    ...createFakeReminderServices(),
    ...createFakeWeatherServices(),
  };
}

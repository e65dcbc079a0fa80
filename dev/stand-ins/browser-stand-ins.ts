import type { Services } from '../../src/services/services';
import { browserMediaFiles } from './browser-media-files';
import { createBrowserNotifications } from './browser-notifications';
import { browserPicker } from './browser-picker';

async function downloadJson(fileName: string, json: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

/** Replaces the services whose modules exist only on phones. */
export function createBrowserStandIns(): Partial<Services> {
  return {
    exportFiles: { share: downloadJson, clear: async () => {} },
    mediaFiles: browserMediaFiles,
    notifications: createBrowserNotifications(),
    secureStorage: {
      read: async (key) => localStorage.getItem(key),
      write: async (key, value) => localStorage.setItem(key, value),
      remove: async (key) => localStorage.removeItem(key),
    },
    systemPicker: browserPicker,
    openSystemSettings: async () => console.info('Stand-in: a phone opens its settings here.'),
    registerBackgroundHandlers: () => {},
    shareText: async (text) => console.info(`Stand-in: a phone opens its share sheet for: ${text}`),
  };
}

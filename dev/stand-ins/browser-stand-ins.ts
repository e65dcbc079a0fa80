import type { Services } from '../../src/services/services';
import { browserMediaFiles } from './browser-media-files';

/** Replaces the basic services whose modules exist only on phones. */
export function createBrowserStandIns(): Partial<Services> {
  return {
    mediaFiles: browserMediaFiles,
    secureStorage: {
      read: async (key) => localStorage.getItem(key),
      write: async (key, value) => localStorage.setItem(key, value),
      remove: async (key) => localStorage.removeItem(key),
    },
    openSystemSettings: async () => console.info('Stand-in: a phone opens its settings here.'),
  };
}

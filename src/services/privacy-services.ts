import { Image } from 'expo-image';

import { exportFiles, type ExportFiles } from './export-files';

export interface PrivacyServices {
  exportFiles: ExportFiles;
  clearImageCaches(): Promise<void>;
}

export function createPrivacyServices(): PrivacyServices {
  return {
    exportFiles,
    async clearImageCaches() {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
  };
}

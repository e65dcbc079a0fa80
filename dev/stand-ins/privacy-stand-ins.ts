import type { ExportFiles } from '../../src/services/export-files';
import type { PrivacyServices } from '../../src/services/privacy-services';

/** A browser downloads the file that a phone hands to its share sheet. */
const browserExportFiles: ExportFiles = {
  async share(fileName, json) {
    const href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
  clear: async () => {},
};

export function createPrivacyStandIns(isBrowser: boolean): Partial<PrivacyServices> {
  return isBrowser ? { exportFiles: browserExportFiles } : {};
}

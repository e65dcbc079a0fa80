import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface ExportFiles {
  /** Writes `json` in place of any previous export, and opens the system's share sheet on it. */
  share(fileName: string, json: string): Promise<void>;
  clear(): Promise<void>;
}

function getDirectory(): Directory {
  return new Directory(Paths.cache, 'export');
}

async function clearDirectory(): Promise<void> {
  const directory = getDirectory();
  if (directory.exists) directory.delete();
}

export const exportFiles: ExportFiles = {
  // The file outlives the share sheet, because on Android the receiving app may read it later.
  async share(fileName, json) {
    await clearDirectory();
    getDirectory().create();
    const file = new File(getDirectory(), fileName);
    file.create();
    await file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  clear: clearDirectory,
};

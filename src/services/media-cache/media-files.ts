import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';

export interface DownloadOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `progress` is between 0 and 1. */
  onProgress(progress: number): void;
}

/** A flat directory of files, addressed by name because its path can change between launches. */
export interface MediaFiles {
  list(): Promise<string[]>;
  getUri(name: string): Promise<string>;
  /** A failure may leave a partial file. */
  download(url: string, name: string, options: DownloadOptions): Promise<void>;
  computeSha256(name: string): Promise<string>;
  rename(name: string, newName: string): Promise<void>;
  remove(name: string): Promise<void>;
  getBundledUri(assetModule: number): Promise<string>;
}

// The system may purge Paths.cache, which would take offline sounds away.
function openDirectory(): Directory {
  const directory = new Directory(Paths.document, 'media');
  directory.create({ idempotent: true });
  return directory;
}

function getFile(name: string): File {
  return new File(openDirectory(), name);
}

export const mediaFiles: MediaFiles = {
  list: async () =>
    openDirectory()
      .list()
      .map((entry) => entry.name),
  getUri: async (name) => getFile(name).uri,
  computeSha256: (name) => getFile(name).digest('SHA-256'),
  rename: (name, newName) => getFile(name).move(getFile(newName), { overwrite: true }),
  remove: async (name) => getFile(name).delete(),

  async download(url, name, { headers, signal, onProgress }) {
    await File.downloadFileAsync(url, getFile(name), {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten, totalBytes }) =>
        onProgress(totalBytes > 0 ? bytesWritten / totalBytes : 0),
    });
  },

  async getBundledUri(assetModule) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    return asset.localUri ?? asset.uri;
  },
};

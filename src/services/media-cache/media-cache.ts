import type { MediaFiles } from './media-files';
import { parseMediaUrl, type MediaLocation } from './media-url';

const STALL_TIMEOUT_MS = 20_000;
const PARTIAL_FILE_PREFIX = 'partial.';

type ProgressListener = (progress: number) => void;

interface Download {
  completion: Promise<void>;
  listeners: Set<ProgressListener>;
  controller: AbortController;
}

export interface MediaCache {
  /**
   * Resolves to a local URI for a catalog URL, downloading the file when it is neither bundled
   * nor cached. When a changed file cannot be downloaded, its previous version stands in.
   */
  getFileUri(mediaUrl: string, onProgress?: ProgressListener): Promise<string>;
  /** Returns an expo-image source; expo-image keeps its own disk cache. */
  getImageSource(mediaUrl: string): number | { uri: string };
  /** Removes a file that proved unreadable, so that the next request downloads it again. */
  evict(mediaUrl: string): Promise<void>;
  clear(): Promise<void>;
}

interface MediaCacheOptions {
  apiUrl: string;
  files: MediaFiles;
  /** Asset modules by catalog URL. */
  bundledMedia: Record<string, number>;
  getHeaders(): Record<string, string>;
}

export function createMediaCache(options: MediaCacheOptions): MediaCache {
  const { apiUrl, files, bundledMedia, getHeaders } = options;
  const downloads = new Map<string, Download>();
  /** Files known to exist, so that playing one again does not list the directory. */
  const cachedFileNames = new Set<string>();

  async function removeFiles(matches: (name: string) => boolean): Promise<void> {
    const names = (await files.list()).filter(matches);
    names.forEach((name) => cachedFileNames.delete(name));
    await Promise.all(names.map((name) => files.remove(name)));
  }

  async function downloadFile(
    mediaUrl: string,
    controller: AbortController,
    onProgress: ProgressListener,
  ): Promise<void> {
    const { fileName, fileNamePrefix, sha256 } = parseMediaUrl(mediaUrl);
    const partialName = PARTIAL_FILE_PREFIX + fileName;
    const startStallTimeout = (): ReturnType<typeof setTimeout> =>
      setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
    let stallTimeout = startStallTimeout();
    try {
      await files.download(apiUrl + mediaUrl, partialName, {
        headers: getHeaders(),
        signal: controller.signal,
        onProgress(progress) {
          clearTimeout(stallTimeout);
          stallTimeout = startStallTimeout();
          onProgress(progress);
        },
      });
      const actualSha256 = await files.computeSha256(partialName);
      if (actualSha256 !== sha256) {
        throw new Error(`Download of ${mediaUrl} has the SHA-256 digest ${actualSha256}.`);
      }
      await files.rename(partialName, fileName);
      await removeFiles((name) => name.startsWith(fileNamePrefix) && name !== fileName);
    } finally {
      clearTimeout(stallTimeout);
      await removeFiles((name) => name === partialName);
    }
  }

  /** Concurrent requests for one URL share a download. */
  function joinDownload(mediaUrl: string, onProgress?: ProgressListener): Promise<void> {
    let download = downloads.get(mediaUrl);
    if (!download) {
      const listeners = new Set<ProgressListener>();
      const controller = new AbortController();
      const completion = downloadFile(mediaUrl, controller, (progress) =>
        listeners.forEach((listener) => listener(progress)),
      ).finally(() => downloads.delete(mediaUrl));
      download = { completion, listeners, controller };
      downloads.set(mediaUrl, download);
    }
    if (onProgress) download.listeners.add(onProgress);
    return download.completion;
  }

  async function findPreviousVersionUri(location: MediaLocation): Promise<string | null> {
    const name = (await files.list()).find((name) => name.startsWith(location.fileNamePrefix));
    if (name) return files.getUri(name);
    const bundledEntry = Object.entries(bundledMedia).find(([url]) =>
      url.startsWith(`${location.path}?`),
    );
    return bundledEntry ? files.getBundledUri(bundledEntry[1]) : null;
  }

  return {
    async getFileUri(mediaUrl, onProgress) {
      const assetModule = bundledMedia[mediaUrl];
      if (assetModule !== undefined) return files.getBundledUri(assetModule);

      const location = parseMediaUrl(mediaUrl);
      const { fileName } = location;
      try {
        const isCached = cachedFileNames.has(fileName) || (await files.list()).includes(fileName);
        if (!isCached) await joinDownload(mediaUrl, onProgress);
        cachedFileNames.add(fileName);
        return await files.getUri(fileName);
      } catch (error) {
        const previousVersionUri = await findPreviousVersionUri(location);
        if (previousVersionUri) return previousVersionUri;
        throw error;
      }
    },

    getImageSource: (mediaUrl) => bundledMedia[mediaUrl] ?? { uri: apiUrl + mediaUrl },

    evict: (mediaUrl) => removeFiles((name) => name === parseMediaUrl(mediaUrl).fileName),

    async clear() {
      const activeDownloads = [...downloads.values()];
      activeDownloads.forEach(({ controller }) => controller.abort());
      await Promise.allSettled(activeDownloads.map(({ completion }) => completion));
      await removeFiles(() => true);
    },
  };
}

import { mediaFiles, type MediaFiles } from '../../src/services/media-cache/media-files';

const objectUrls = new Map<string, string>();

async function openDirectory(): Promise<FileSystemDirectoryHandle> {
  const root = await navigator.storage.getDirectory();
  return root.getDirectoryHandle('media', { create: true });
}

async function readFile(name: string): Promise<File> {
  const directory = await openDirectory();
  return (await directory.getFileHandle(name)).getFile();
}

async function writeFile(name: string, content: ReadableStream<Uint8Array>): Promise<void> {
  const directory = await openDirectory();
  const handle = await directory.getFileHandle(name, { create: true });
  await content.pipeTo(await handle.createWritable());
}

async function removeFile(name: string): Promise<void> {
  objectUrls.delete(name);
  await (await openDirectory()).removeEntry(name);
}

/** Keeps media in the browser's origin private file system. */
export const browserMediaFiles: MediaFiles = {
  getBundledUri: mediaFiles.getBundledUri,
  remove: removeFile,

  async list() {
    const directory = (await openDirectory()) as unknown as { keys(): AsyncIterable<string> };
    return Array.fromAsync(directory.keys());
  },

  async getUri(name) {
    const objectUrl = objectUrls.get(name) ?? URL.createObjectURL(await readFile(name));
    objectUrls.set(name, objectUrl);
    return objectUrl;
  },

  async download(url, name, { headers, signal, onProgress }) {
    const response = await fetch(url, { headers, signal, cache: 'no-store' });
    if (!response.ok || !response.body) {
      throw new Error(`Download of ${url} failed with status ${response.status}.`);
    }
    const totalByteCount = Number(response.headers.get('Content-Length'));
    let byteCount = 0;
    const progressStream = new TransformStream<Uint8Array, Uint8Array>({
      transform(chunk, controller) {
        byteCount += chunk.length;
        onProgress(byteCount / totalByteCount);
        controller.enqueue(chunk);
      },
    });
    await writeFile(name, response.body.pipeThrough(progressStream));
  },

  async computeSha256(name) {
    const digest = await crypto.subtle.digest(
      'SHA-256',
      await (await readFile(name)).arrayBuffer(),
    );
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join(
      '',
    );
  },

  async rename(name, newName) {
    await writeFile(newName, (await readFile(name)).stream());
    await removeFile(name);
  },
};

import { createMediaCache } from '../../src/services/media-cache/media-cache';
import { createFakeMediaFiles } from '../fakes/media-files';
import { installFakeClock } from '../support/playback';
import { flushPromises } from '../support/wait-until';

const OLD_DIGEST = 'a'.repeat(64);
const NEW_DIGEST = 'b'.repeat(64);
const OLD_URL = `/media/audio/piano.ogg?sha256=${OLD_DIGEST}`;
const NEW_URL = `/media/audio/piano.ogg?sha256=${NEW_DIGEST}`;

function createCache(bundledMedia = {}) {
  const files = createFakeMediaFiles();
  const getHeaders = () => ({ 'X-Install-Id': 'install' });
  const cache = createMediaCache({
    apiUrl: 'https://api.example.com',
    files,
    bundledMedia,
    getHeaders,
  });
  return { cache, files };
}

function cutNextDownload(files) {
  files.download.mockImplementationOnce(async (_url, name) => {
    files.digests.set(name, 'partial content');
    throw new Error('The connection was reset.');
  });
}

test('a bundled file needs no download', async () => {
  const { cache, files } = createCache({ [OLD_URL]: 7 });

  expect(await cache.getFileUri(OLD_URL)).toBe('file:///bundle/7');
  expect(files.download).not.toHaveBeenCalled();
});

test("a download carries the install's credentials", async () => {
  const { cache, files } = createCache();

  await cache.getFileUri(OLD_URL);

  const [url, , { headers }] = files.download.mock.calls[0];
  expect([url, headers]).toEqual([
    `https://api.example.com${OLD_URL}`,
    { 'X-Install-Id': 'install' },
  ]);
});

test('concurrent and later requests share one download', async () => {
  const { cache, files } = createCache();

  await Promise.all([cache.getFileUri(OLD_URL), cache.getFileUri(OLD_URL)]);
  await cache.getFileUri(OLD_URL);

  expect(files.download).toHaveBeenCalledTimes(1);
});

test('reports progress', async () => {
  const { cache, files } = createCache();
  files.download.mockImplementationOnce(async (_url, name, { onProgress }) => {
    await flushPromises();
    onProgress(0.5);
    files.digests.set(name, OLD_DIGEST);
  });
  const onProgress = jest.fn();

  await cache.getFileUri(OLD_URL, onProgress);

  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('a cut download leaves no file', async () => {
  const { cache, files } = createCache();
  cutNextDownload(files);

  await expect(cache.getFileUri(OLD_URL)).rejects.toThrow('reset');

  expect(await files.list()).toEqual([]);
});

test('the request after a cut download tries again', async () => {
  const { cache, files } = createCache();
  cutNextDownload(files);
  await cache.getFileUri(OLD_URL).catch(() => {});

  expect(await cache.getFileUri(OLD_URL)).toContain(OLD_DIGEST);
});

test("a response with the wrong content, such as a Wi-Fi portal's, is rejected", async () => {
  const { cache, files } = createCache();
  files.download.mockImplementationOnce(async (_url, name) => files.digests.set(name, 'portal'));

  await expect(cache.getFileUri(OLD_URL)).rejects.toThrow('SHA-256');
});

test('a download without progress for 20 s is aborted', async () => {
  installFakeClock();
  const { cache, files } = createCache();
  files.download.mockImplementationOnce(
    (_url, _name, { signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Error('Aborted.'))),
      ),
  );
  const request = cache.getFileUri(OLD_URL);
  await flushPromises();

  jest.advanceTimersByTime(20_000);

  await expect(request).rejects.toThrow('Aborted.');
});

test('a changed file replaces its previous version', async () => {
  const { cache, files } = createCache();
  await cache.getFileUri(OLD_URL);

  await cache.getFileUri(NEW_URL);

  expect([...files.digests.values()]).toEqual([NEW_DIGEST]);
});

test('the cached version stands in when a changed file cannot be downloaded', async () => {
  const { cache, files } = createCache();
  const previousUri = await cache.getFileUri(OLD_URL);
  cutNextDownload(files);

  expect(await cache.getFileUri(NEW_URL)).toBe(previousUri);
});

test('the bundled version stands in when a changed file cannot be downloaded', async () => {
  const { cache, files } = createCache({ [OLD_URL]: 7 });
  cutNextDownload(files);

  expect(await cache.getFileUri(NEW_URL)).toBe('file:///bundle/7');
});

test('a URL cannot name a file outside the cache directory', async () => {
  const { cache, files } = createCache();

  await cache.getFileUri(`/media/../../lowtide.db?sha256=${OLD_DIGEST}`);

  expect(await files.list()).toEqual([expect.not.stringContaining('/')]);
});

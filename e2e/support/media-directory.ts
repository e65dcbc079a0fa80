import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { test } from './fixtures';
import { startApi } from './start-api';

/** Adds `editor`: an API of its own on a copy of the media, whose manifest the test may edit. */
export const editorTest = test.extend({
  editor: async ({ browserName: _browserName }, provide) => {
    const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'lowtide-media-'));
    await cp('server/media', mediaDirectory, { recursive: true });
    const manifestFile = path.join(mediaDirectory, 'catalog.json');
    const api = await startApi({ MEDIA_DIRECTORY: mediaDirectory });

    /** Applies `edit` to the manifest and waits until the API serves the result. */
    async function editManifest(edit) {
      const fetchCatalog = async () => (await fetch(`${api.url}/catalog`)).text();
      const previousCatalog = await fetchCatalog();
      const manifest = JSON.parse(await readFile(manifestFile, 'utf8'));
      edit(manifest);
      await writeFile(manifestFile, JSON.stringify(manifest));
      await test.expect.poll(fetchCatalog).not.toBe(previousCatalog);
    }

    await provide({ apiUrl: api.url, editManifest });
    await api.stop();
    await rm(mediaDirectory, { recursive: true });
  },
});

/** Repeats the manifest's sounds under new ids and names until there are `soundCount`. */
export function padSounds(manifest, soundCount) {
  const originals = [...manifest.sounds];
  for (let index = originals.length; index < soundCount; index += 1) {
    const sound = originals[index % originals.length];
    manifest.sounds.push({ ...sound, id: `${sound.id}-${index}`, name: `${sound.name} ${index}` });
  }
}

// Writes the catalog and the media that a first launch has without a network.
import type { components } from '../src/services/api/generated-types.ts';
import { readServerOutput, writeGeneratedModule } from './generated-files.mts';

const BUNDLED_AUDIO_IDS = ['rain', 'ocean', 'fire', 'thunder'];
/** These images are also the backdrops of scenes, the weather, the quote and the paywall. */
const BUNDLED_IMAGE_IDS = [...BUNDLED_AUDIO_IDS, 'forest', 'blizzard', 'wind', 'train'];

const catalogJson = readServerOutput(['lowtide.catalog', 'export']);
const { sounds } = JSON.parse(catalogJson) as components['schemas']['Catalog'];

const mediaUrls = sounds.flatMap((sound) => [
  sound.thumbnailUrl,
  ...(BUNDLED_IMAGE_IDS.includes(sound.id) ? [sound.imageUrl] : []),
  ...(BUNDLED_AUDIO_IDS.includes(sound.id) ? [sound.audioUrl] : []),
]);
const assetEntries = [...new Set(mediaUrls)].map((mediaUrl) => {
  const file = `../../../server${decodeURIComponent(mediaUrl.replace(/\?.*/, ''))}`;
  return `${JSON.stringify(mediaUrl)}: require(${JSON.stringify(file)}),`;
});

await writeGeneratedModule(
  'src/services/media-cache/bundled-catalog.ts',
  'generate:catalog',
  `import type { Catalog } from '../../core/catalog';

  export const bundledCatalog: Catalog = ${catalogJson};

  /** Asset modules by catalog URL. The URL holds the file's digest, so a changed file misses. */
  export const bundledMedia: Record<string, number> = {${assetEntries.join('\n')}};`,
);

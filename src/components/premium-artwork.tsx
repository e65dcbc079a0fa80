import type { ImageProps } from 'expo-image';
import type { ReactElement } from 'react';

import { bundledCatalog } from '../services/media-cache/bundled-catalog';
import { Artwork } from './artwork';

// The bundled image shows offline, and whatever the server's catalog holds.
const sound = bundledCatalog.sounds.find(({ id }) => id === 'train');

/** The picture of Lowtide Premium. It covers its parent. */
export function PremiumArtwork(props: Pick<ImageProps, 'contentPosition'>): ReactElement | null {
  return sound ? <Artwork url={sound.imageUrl} {...props} /> : null;
}

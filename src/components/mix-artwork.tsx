import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Sound } from '../core/catalog';
import { Artwork } from './artwork';
import { Icon } from './icon';

interface MixArtworkProps {
  sounds: Sound[];
  /** Gives the size and the radius. */
  className: string;
}

/** The thumbnails of one to three sounds, side by side. */
export function MixArtwork({ sounds, className }: MixArtworkProps): ReactElement {
  return (
    <View className={`flex-row gap-px overflow-hidden bg-background ${className}`}>
      {sounds.map((sound) => (
        <View key={sound.id} className="flex-1 bg-raised">
          <Artwork url={sound.thumbnailUrl} />
        </View>
      ))}
      {sounds.length === 0 && (
        <View className="flex-1 items-center justify-center bg-raised">
          <Icon name="slash" color="inactive" />
        </View>
      )}
    </View>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Artwork } from '../../components/artwork';
import { Scrim } from '../../components/scrim';
import { getWeekday } from '../../core/local-date';
import { useStoreState } from '../../hooks/use-application';
import { durationsMs } from '../../theme';

/** These images are bundled at full size, so they show offline. */
const BACKDROP_SOUND_IDS = ['forest', 'ocean', 'train', 'wind'];

export function QuoteBackdrop({ date }: { date: string }): ReactElement {
  const soundId = BACKDROP_SOUND_IDS[getWeekday(date) % BACKDROP_SOUND_IDS.length] ?? '';
  const sound = useStoreState('catalog', (state) => state.soundsById.get(soundId));
  return (
    <View className="absolute inset-0">
      {sound && (
        <Artwork
          url={sound.imageUrl}
          placeholderUrl={sound.thumbnailUrl}
          transition={durationsMs.crossfade}
        />
      )}
      <View className="absolute inset-0 bg-background/20" />
      <Scrim edge="top" height="30%" opacity={0.7} />
      <Scrim edge="bottom" height="45%" />
    </View>
  );
}

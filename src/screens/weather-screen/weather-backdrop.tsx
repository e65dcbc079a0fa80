import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Artwork } from '../../components/artwork';
import { Scrim } from '../../components/scrim';
import type { CurrentWeather } from '../../core/weather';
import { getAmbience } from '../../core/weather-condition';
import { useStoreState } from '../../hooks/use-application';
import { durationsMs } from '../../theme';

/** The image is raised, so that its subject is above the reading. */
export function WeatherBackdrop({ weather }: { weather: CurrentWeather }): ReactElement | null {
  const { artworkSoundId } = getAmbience(weather);
  const sound = useStoreState('catalog', (state) => state.soundsById.get(artworkSoundId));
  if (!sound) return null;
  return (
    <>
      <View className="absolute -top-16 left-0 right-0 aspect-[9/16]">
        <Artwork
          url={sound.imageUrl}
          placeholderUrl={sound.thumbnailUrl}
          transition={durationsMs.crossfade}
        />
        <Scrim edge="bottom" height="40%" />
      </View>
      <Scrim edge="top" height={170} opacity={0.6} />
    </>
  );
}

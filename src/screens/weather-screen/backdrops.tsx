import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Artwork } from '../../components/artwork';
import { Scrim } from '../../components/scrim';
import type { CurrentWeather } from '../../core/weather';
import { getAmbience } from '../../core/weather-condition';
import { useStoreState } from '../../hooks/use-application';
import { durationsMs } from '../../theme';

function SoundImage({ soundId }: { soundId: string }): ReactElement | null {
  const sound = useStoreState('catalog', (state) => state.soundsById.get(soundId));
  return sound ? <Artwork url={sound.imageUrl} transition={durationsMs.crossfade} /> : null;
}

/** The image is raised, so that its subject is above the reading. */
export function WeatherBackdrop({ weather }: { weather: CurrentWeather }): ReactElement {
  return (
    <>
      <View className="absolute -top-16 left-0 right-0 aspect-[9/16]">
        <SoundImage soundId={getAmbience(weather).artworkSoundId} />
        <Scrim edge="bottom" height="25%" />
      </View>
      <Scrim edge="bottom" height="100%" />
      <Scrim edge="top" height={220} opacity={0.6} />
    </>
  );
}

/** The image is lowered, so that its skyline is below the search. */
export function CitySearchBackdrop(): ReactElement {
  return (
    <View className="absolute left-0 right-0 top-[36%] aspect-[9/16]">
      <SoundImage soundId="city" />
      <Scrim edge="top" height="45%" />
    </View>
  );
}

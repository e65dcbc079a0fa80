import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Artwork } from '../../components/artwork';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { hasTrackNotice, TrackNotice } from '../../components/playback/track-notice';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import type { Sound } from '../../core/catalog';
import type { PlaybackSource } from '../../core/playback';
import { useStoreState } from '../../hooks/use-application';
import { usePlaybackActions } from '../../hooks/use-playback-actions';
import { isSourcePlaying } from '../../stores/playback/playback-store';

export function WeatherSoundCard({ sound }: { sound: Sound }): ReactElement {
  const { t } = useTranslation('weather');
  const { togglePlayback } = usePlaybackActions();
  const source: PlaybackSource = { kind: 'sound', soundId: sound.id };
  const isPlaying = useStoreState('playback', (state) => isSourcePlaying(state, source));
  const trackStatus = useStoreState('playback', (state) => state.trackStatuses[sound.id]);
  const title = t(isPlaying ? 'pauseWeather' : 'playWeather');

  return (
    <Card>
      <Touchable
        label={`${title}, ${sound.name}`}
        onPress={() => togglePlayback(source)}
        className="flex-row items-center gap-3 p-3"
      >
        <View className="h-12 w-12 overflow-hidden rounded-thumbnail bg-raised">
          <Artwork url={sound.thumbnailUrl} />
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="item">{title}</Text>
          <Text variant="caption" color="secondary">
            {sound.name}
          </Text>
        </View>
        <View className="h-11 w-11 items-center justify-center rounded-full bg-active">
          <Icon name={isPlaying ? 'pause-filled' : 'play-filled'} size={16} color="inverse" />
        </View>
      </Touchable>
      {hasTrackNotice(trackStatus) && (
        <View className="px-3 pb-1">
          <TrackNotice sound={sound} status={trackStatus} />
        </View>
      )}
    </Card>
  );
}

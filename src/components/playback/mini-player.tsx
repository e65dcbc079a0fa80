import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlaybackSource } from '../../core/playback';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useStoreState } from '../../hooks/use-application';
import { usePlaybackActions } from '../../hooks/use-playback-actions';
import { useSourceSummary } from '../../hooks/use-source-summary';
import { Icon } from '../icon';
import { IconButton } from '../icon-button';
import { MixArtwork } from '../mix-artwork';
import { Text } from '../text';
import { Touchable } from '../touchable';
import { Countdown } from './countdown';

const MAX_FONT_SCALE = 1.3;

/** Names a failed sound, or shows the slowest download, or else returns null. */
function useLoadingNotice(sounds: { id: string; name: string }[]): {
  failure: string | null;
  progress: number | null;
} {
  const { t } = useTranslation();
  const trackStatuses = useStoreState('playback', (state) => state.trackStatuses);
  const failedSound = sounds.find((sound) => trackStatuses[sound.id]?.kind === 'failed');
  const progresses = Object.values(trackStatuses).flatMap((status) =>
    status?.kind === 'loading' ? status.progress : [],
  );
  return {
    failure: failedSound ? t('playback.trackFailed', { name: failedSound.name }) : null,
    progress: progresses.length > 0 ? Math.min(...progresses) : null,
  };
}

export function MiniPlayer({ source }: { source: PlaybackSource }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { togglePlayback, openMixer } = usePlaybackActions();
  const { title, subtitle, sounds } = useSourceSummary(source);
  const { failure, progress } = useLoadingNotice(sounds);
  const isPlaying = useStoreState('playback', (state) => state.status === 'playing');
  const timer = useStoreState('playback', (state) => state.timer);

  function openSource(): void {
    if (source.kind === 'sound') navigation.navigate('Player', { soundId: source.soundId });
    else if (source.kind === 'scene') navigation.navigate('Scene', { sceneId: source.sceneId });
    else openMixer();
  }

  return (
    <View className="flex-row items-center bg-raised pr-2.5">
      <Touchable
        label={t('playback.open', { title, subtitle: failure ?? subtitle })}
        onPress={openSource}
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-4 pr-1"
      >
        <MixArtwork sounds={sounds} className="h-11 w-11 rounded-thumbnail" />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {title}
          </Text>
          <Text
            variant="caption"
            color={failure ? 'danger' : 'secondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {failure ?? subtitle}
          </Text>
        </View>
      </Touchable>
      {timer && (
        <View aria-hidden className="flex-row items-center gap-1.5 px-1">
          <Icon name="moon" size={13} color="secondary" />
          <Text variant="caption" color="secondary" tabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
            <Countdown timer={timer} />
          </Text>
        </View>
      )}
      <IconButton
        variant="plain"
        icon={isPlaying ? 'pause-filled' : 'play-filled'}
        label={t(isPlaying ? 'pause' : 'play')}
        onPress={() => togglePlayback(source)}
      />
      {progress !== null && (
        <View
          className="absolute left-0 top-0 h-0.5 bg-active"
          style={{ width: `${progress * 100}%` }}
        />
      )}
    </View>
  );
}

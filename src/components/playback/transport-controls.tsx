import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlaybackSource } from '../../core/playback';
import { useStoreState } from '../../hooks/use-application';
import { usePlaybackActions } from '../../hooks/use-playback-actions';
import { isSourcePlaying } from '../../stores/playback/playback-store';
import { Icon } from '../icon';
import { Touchable } from '../touchable';
import { TimerButton } from './timer-button';

interface TransportControlsProps {
  source: PlaybackSource;
  /** A TransportAction, to the right of the play button. */
  action: ReactNode;
  disabled?: boolean;
}

/** The timer, play/pause for `source`, and one more action. */
export function TransportControls({
  source,
  action,
  disabled,
}: TransportControlsProps): ReactElement {
  const { t } = useTranslation();
  const { togglePlayback } = usePlaybackActions();
  const isPlaying = useStoreState('playback', (state) => isSourcePlaying(state, source));
  return (
    <View className="flex-row items-start justify-center gap-4">
      <TimerButton disabled={disabled} />
      <Touchable
        label={t(isPlaying ? 'pause' : 'play')}
        disabled={disabled}
        onPress={() => togglePlayback(source)}
        className="h-[76px] w-[76px] items-center justify-center rounded-full bg-active"
      >
        <Icon name={isPlaying ? 'pause-filled' : 'play-filled'} size={30} color="inverse" />
      </Touchable>
      {action}
    </View>
  );
}

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Artwork } from '../../components/artwork';
import { ArtworkOutline } from '../../components/artwork-outline';
import { Icon } from '../../components/icon';
import { LockBadge } from '../../components/lock-badge';
import { PlayingBadge } from '../../components/playing-badge';
import { Scrim } from '../../components/scrim';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import type { Sound } from '../../core/catalog';
import { hasMixItem } from '../../core/mix';
import { useStoreState } from '../../hooks/use-application';
import { useIsLocked } from '../../hooks/use-is-locked';
import { usePlaybackActions } from '../../hooks/use-playback-actions';

export const SoundCard = memo(function SoundCard({ sound }: { sound: Sound }): ReactElement {
  const { id, name } = sound;
  const { t } = useTranslation('sounds');
  const { openSound, addToMix, removeFromMix } = usePlaybackActions();
  const isLocked = useIsLocked(sound);
  const isInMix = useStoreState('mix', (state) => hasMixItem(state.items, id));
  const isPlaying = useStoreState(
    'playback',
    (state) => state.status === 'playing' && state.trackStatuses[id]?.kind === 'ready',
  );

  return (
    <View>
      <Touchable
        label={t(isLocked ? 'lockedSound' : 'playSound', { name })}
        accessibilityHint={sound.description}
        onPress={() => openSound(sound)}
        className="aspect-[12/13] justify-end overflow-hidden rounded-card bg-surface"
      >
        <Artwork url={sound.thumbnailUrl} recyclingKey={id} />
        <Scrim edge="bottom" height="50%" opacity={0.85} />
        <Text
          variant="item"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          className="mb-4 ml-3.5 mr-12"
        >
          {name}
        </Text>
        {isLocked && <LockBadge />}
        {isPlaying && <PlayingBadge />}
        <ArtworkOutline isActive={isInMix} />
      </Touchable>
      {(isInMix || !isLocked) && (
        <Touchable
          label={t(isInMix ? 'removeSound' : 'addSound', { name })}
          onPress={() => (isInMix ? removeFromMix(id) : addToMix(sound))}
          className="absolute bottom-0 right-0 h-[54px] w-[54px] items-center justify-center"
        >
          <View
            className={`h-8 w-8 items-center justify-center rounded-full ${isInMix ? 'bg-active' : 'bg-active/20'}`}
          >
            <Icon
              name={isInMix ? 'check' : 'plus'}
              size={17}
              color={isInMix ? 'inverse' : 'active'}
            />
          </View>
        </Touchable>
      )}
    </View>
  );
});

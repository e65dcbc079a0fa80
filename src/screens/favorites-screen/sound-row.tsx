import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { IconButton } from '../../components/icon-button';
import { MixArtwork } from '../../components/mix-artwork';
import { PlayingBars } from '../../components/playing-bars';
import { SwipeableRow } from '../../components/swipeable-row';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import type { Favorite } from '../../core/favorite';
import type { PlaybackSource } from '../../core/playback';
import { useStoreState } from '../../hooks/use-application';
import { useIsLocked } from '../../hooks/use-is-locked';
import { usePlaybackActions } from '../../hooks/use-playback-actions';
import { isSourcePlaying } from '../../stores/playback/playback-store';
import { getItemLabelKey } from './item-label';
import { useFavoriteActions } from './use-favorite-actions';

export const SoundRow = memo(function SoundRow({ favorite }: { favorite: Favorite }): ReactElement {
  const { t } = useTranslation(['favorites', 'common']);
  const { togglePlayback } = usePlaybackActions();
  const { removeSound } = useFavoriteActions();
  const source: PlaybackSource = { kind: 'sound', soundId: favorite.refId };
  const sound = useStoreState('catalog', (state) => state.soundsById.get(favorite.refId));
  const isPlaying = useStoreState('playback', (state) => isSourcePlaying(state, source));
  const isLocked = useIsLocked(sound);
  const name = sound?.name ?? t('common:unavailable');
  const detail = sound?.description ?? t('unavailableSound');
  const removeRow = (): Promise<void> =>
    removeSound(favorite, sound?.name ?? t('common:playback.sound'));

  return (
    <SwipeableRow actionLabel={t('remove')} icon="heart" onRemove={removeRow}>
      {(actionProps) => (
        <Card className="flex-row items-center pr-1.5">
          <Touchable
            {...actionProps}
            label={
              sound
                ? t(getItemLabelKey({ isLocked, isPlaying }), { name, detail })
                : `${name}, ${detail}`
            }
            onPress={() => togglePlayback(source)}
            className="flex-1 flex-row items-center gap-3.5 py-3 pl-3 pr-1"
          >
            <MixArtwork sounds={sound ? [sound] : []} className="h-16 w-16 rounded-thumbnail" />
            <View className="flex-1 gap-0.5">
              <Text variant="item" color={sound ? 'primary' : 'secondary'} numberOfLines={2}>
                {name}
              </Text>
              <Text variant="caption" color="secondary" numberOfLines={2}>
                {detail}
              </Text>
            </View>
            {isLocked && <Icon name="lock" size={16} color="secondary" />}
            {isPlaying && <PlayingBars />}
          </Touchable>
          <IconButton
            icon="heart-filled"
            variant="plain"
            label={t('removeFavorite', { name })}
            onPress={removeRow}
          />
        </Card>
      )}
    </SwipeableRow>
  );
});

import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/card';
import { IconButton } from '../../components/icon-button';
import { LockBadge } from '../../components/lock-badge';
import { MixArtwork } from '../../components/mix-artwork';
import { PlayingBars } from '../../components/playing-bars';
import { SwipeableRow } from '../../components/swipeable-row';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { MIX_SOURCE } from '../../core/playback';
import type { MixListItem, SavedMix } from '../../core/saved-mix';
import { useStores, useStoreState } from '../../hooks/use-application';
import { isSourcePlaying } from '../../stores/playback/playback-store';
import { getItemLabelKey } from './item-label';
import { useFavoriteActions } from './use-favorite-actions';
import { useMixSummary } from './use-mix-summary';

interface MixCardProps extends MixListItem {
  onOpenOptions(mix: SavedMix): void;
}

export const MixCard = memo(function MixCard({
  mix,
  isFavorite,
  onOpenOptions,
}: MixCardProps): ReactElement {
  const { id, name } = mix;
  const { t } = useTranslation(['favorites', 'common']);
  const { playback } = useStores();
  const { playSavedMix, toggleMixFavorite, deleteMix } = useFavoriteActions();
  const { sounds, detail, isLocked } = useMixSummary(mix);
  const isLoaded = useStoreState('mix', (state) => state.savedMixId === id);
  const isPlaying = useStoreState(
    'playback',
    (state) => isLoaded && isSourcePlaying(state, MIX_SOURCE),
  );

  return (
    <SwipeableRow actionLabel={t('common:delete')} onRemove={() => deleteMix(mix)}>
      {(actionProps) => (
        <Card>
          <Touchable
            {...actionProps}
            label={t(getItemLabelKey({ isLocked, isPlaying }), { name, detail })}
            onPress={() => (isPlaying ? playback.pause() : playSavedMix(mix))}
          >
            <MixArtwork sounds={sounds} className="h-[104px]" />
            {isLocked && <LockBadge />}
            <View className="min-h-[62px] flex-row items-center gap-2 py-2.5 pl-3.5 pr-[100px]">
              <View className="flex-1">
                <Text variant="item">{name}</Text>
                <Text variant="caption" color="secondary">
                  {detail}
                </Text>
              </View>
              {isPlaying && <PlayingBars />}
            </View>
          </Touchable>
          <View className="absolute bottom-0 right-1 top-[104px] flex-row items-center">
            <IconButton
              icon={isFavorite ? 'heart-filled' : 'heart'}
              variant={isFavorite ? 'plain' : 'subtle'}
              label={t(isFavorite ? 'removeFavorite' : 'addFavorite', { name })}
              onPress={() => toggleMixFavorite(mix)}
            />
            <IconButton
              icon="more-horizontal"
              variant="subtle"
              label={t('mixOptions', { name })}
              onPress={() => onOpenOptions(mix)}
            />
          </View>
        </Card>
      )}
    </SwipeableRow>
  );
});

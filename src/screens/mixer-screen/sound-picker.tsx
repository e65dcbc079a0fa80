import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Artwork } from '../../components/artwork';
import { EmptyState } from '../../components/empty-state';
import { Icon } from '../../components/icon';
import { LockBadge } from '../../components/lock-badge';
import { SearchField } from '../../components/search-field';
import { SoundGrid } from '../../components/sound-grid';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { groupSounds, type Sound } from '../../core/catalog';
import { hasMixItem } from '../../core/mix';
import { useStoreState } from '../../hooks/use-application';
import { useIsLocked } from '../../hooks/use-is-locked';
import { usePlaybackActions } from '../../hooks/use-playback-actions';

function PickerTile({ sound, onAdded }: { sound: Sound; onAdded(): void }): ReactElement {
  const { t } = useTranslation(['sounds', 'mixer']);
  const { addToMix } = usePlaybackActions();
  const isLocked = useIsLocked(sound);
  const isInMix = useStoreState('mix', (state) => hasMixItem(state.items, sound.id));

  return (
    <Touchable
      label={t(isLocked ? 'lockedSound' : 'addSound', { name: sound.name })}
      accessibilityHint={isInMix ? t('mixer:inMix') : sound.description}
      onPress={() => addToMix(sound) && onAdded()}
      className="gap-1.5"
    >
      <View className="aspect-square overflow-hidden rounded-card bg-raised">
        <Artwork url={sound.thumbnailUrl} recyclingKey={sound.id} />
        {isLocked && <LockBadge />}
        {isInMix && (
          <View className="flex-1 items-center justify-center bg-background/60">
            <Icon name="check" size={24} color="active" />
          </View>
        )}
      </View>
      <Text variant="captionStrong" numberOfLines={2} maxFontSizeMultiplier={1.5}>
        {sound.name}
      </Text>
    </Touchable>
  );
}

/** The content of the sheet that an empty slot opens. */
export function SoundPicker({ onDone }: { onDone(): void }): ReactElement {
  const { t } = useTranslation('sounds');
  const sounds = useStoreState('catalog', (state) => state.sounds);
  const [query, setQuery] = useState('');
  const groups = useMemo(() => groupSounds(sounds, query), [query, sounds]);

  return (
    <>
      <View className="px-5">
        <SearchField label={t('search')} value={query} onChangeText={setQuery} />
      </View>
      {groups.length > 0 ? (
        <SoundGrid
          groups={groups}
          columnCount={3}
          renderSound={(sound) => <PickerTile sound={sound} onAdded={onDone} />}
        />
      ) : (
        <EmptyState icon="search" title={t('noResults.title')} message={t('noResults.message')} />
      )}
    </>
  );
}

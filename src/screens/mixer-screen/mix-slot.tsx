import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/card';
import { IconButton } from '../../components/icon-button';
import { MixArtwork } from '../../components/mix-artwork';
import { hasTrackNotice, TrackNotice } from '../../components/playback/track-notice';
import { Text } from '../../components/text';
import { VolumeSlider } from '../../components/volume-slider';
import type { Sound } from '../../core/catalog';
import { useStores, useStoreState } from '../../hooks/use-application';
import { useIsLocked } from '../../hooks/use-is-locked';
import { usePlaybackActions } from '../../hooks/use-playback-actions';

/** The only component that a drag of this slot's slider renders again. */
function SlotVolume({ sound }: { sound: Sound }): ReactElement {
  const { t } = useTranslation();
  const { mix } = useStores();
  const trackStatus = useStoreState('playback', (state) => state.trackStatuses[sound.id]);
  const volume = useStoreState(
    'mix',
    (state) => state.items.find((item) => item.soundId === sound.id)?.volume ?? 0,
  );
  return (
    <>
      <View className="flex-row items-center gap-2 pt-3">
        <Text variant="item" numberOfLines={1} className="flex-1">
          {sound.name}
        </Text>
        <Text variant="detail" color="secondary" tabular aria-hidden>
          {volume}
        </Text>
      </View>
      {hasTrackNotice(trackStatus) ? (
        <TrackNotice sound={sound} status={trackStatus} />
      ) : (
        <VolumeSlider
          label={t('playback.volume', { name: sound.name })}
          volume={volume}
          onChange={(nextVolume) => mix.setVolume(sound.id, nextVolume)}
          onCommit={mix.commitVolumes}
        />
      )}
    </>
  );
}

export function MixSlot({ soundId }: { soundId: string }): ReactElement {
  const { t } = useTranslation(['mixer', 'sounds', 'common']);
  const { removeFromMix } = usePlaybackActions();
  const sound = useStoreState('catalog', (state) => state.soundsById.get(soundId));
  const isLocked = useIsLocked(sound);
  const name = sound?.name ?? t('common:unavailable');

  return (
    <Card className="flex-row items-center pl-3">
      <MixArtwork
        sounds={sound ? [sound] : []}
        className="my-3 mr-3.5 h-16 w-16 rounded-thumbnail"
      />
      <View className="flex-1">
        {sound && !isLocked ? (
          <SlotVolume sound={sound} />
        ) : (
          <View className="gap-0.5 py-3">
            <Text variant="item">{name}</Text>
            <Text variant="caption" color="secondary">
              {t(isLocked ? 'lockedHint' : 'unavailableHint')}
            </Text>
          </View>
        )}
      </View>
      <IconButton
        icon="x"
        variant="subtle"
        label={t('sounds:removeSound', { name })}
        onPress={() => removeFromMix(soundId)}
        className="mx-0.5"
      />
    </Card>
  );
}

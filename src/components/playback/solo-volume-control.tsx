import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStores, useStoreState } from '../../hooks/use-application';
import { Icon } from '../icon';
import { VolumeSlider } from '../volume-slider';

/** The volume of the single sound or scene called `name`. */
export function SoloVolumeControl({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const { playbackSettings } = useStores();
  const volume = useStoreState('playbackSettings', (state) => state.soloVolume);
  return (
    <View className="flex-row items-center gap-3">
      <Icon name="volume" color="secondary" />
      <View className="flex-1">
        <VolumeSlider
          label={t('playback.volume', { name })}
          volume={volume}
          onChange={playbackSettings.setSoloVolume}
          onCommit={playbackSettings.commitSoloVolume}
        />
      </View>
      <Icon name="volume-2" color="secondary" />
    </View>
  );
}

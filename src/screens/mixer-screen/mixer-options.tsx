import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/button';
import { IconButton } from '../../components/icon-button';
import { PlayAlongsideSetting } from '../../components/playback/play-alongside-setting';
import { Sheet } from '../../components/sheet';
import { useStoreState } from '../../hooks/use-application';
import { usePlaybackActions } from '../../hooks/use-playback-actions';

export function MixerOptions(): ReactElement {
  const { t } = useTranslation('mixer');
  const { clearMix } = usePlaybackActions();
  const hasMix = useStoreState('mix', (state) => state.items.length > 0);
  const [isOpen, setIsOpen] = useState(false);

  function clearMixAndClose(): void {
    setIsOpen(false);
    clearMix();
  }

  return (
    <>
      <IconButton
        icon="more-horizontal"
        variant={hasMix ? 'overArtwork' : 'raised'}
        label={t('options')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('options')} onClose={() => setIsOpen(false)}>
        <View className="gap-5">
          <PlayAlongsideSetting />
          {hasMix && <Button variant="secondary" label={t('clear')} onPress={clearMixAndClose} />}
        </View>
      </Sheet>
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { IconButton } from '../../components/icon-button';
import { SoloVolumeControl } from '../../components/playback/solo-volume-control';
import { hasTrackNotice, TrackNotice } from '../../components/playback/track-notice';
import { TransportAction } from '../../components/playback/transport-action';
import { TransportControls } from '../../components/playback/transport-controls';
import { Screen } from '../../components/screen';
import { Scrim } from '../../components/scrim';
import { Text } from '../../components/text';
import { ToastAnchor } from '../../components/toast-anchor';
import { WithdrawnScreen } from '../../components/withdrawn-screen';
import { useAppNavigation, type ScreenProps } from '../../hooks/use-app-navigation';
import { DriftingArtwork } from './drifting-artwork';
import { usePlayerScreen } from './use-player-screen';

export function PlayerScreen({ route }: ScreenProps<'Player'>): ReactElement {
  const { t } = useTranslation(['player', 'common']);
  const navigation = useAppNavigation();
  const { sound, source, trackStatus, isPlaying, isFavorite, toggleFavorite, addSoundToMix } =
    usePlayerScreen(route.params.soundId);
  const closePlayer = (): void => navigation.goBack();

  if (!sound) return <WithdrawnScreen message={t('withdrawn')} />;

  return (
    <Screen
      hasBottomInset
      backdrop={
        <>
          <DriftingArtwork sound={sound} isPlaying={isPlaying} />
          <Scrim edge="top" height={140} opacity={0.4} />
          <Scrim edge="bottom" height={500} opacity={0.95} />
        </>
      }
    >
      <View className="flex-row justify-between px-4 py-3">
        <IconButton
          icon="chevron-down"
          variant="overArtwork"
          label={t('close')}
          onPress={closePlayer}
        />
        <IconButton
          icon={isFavorite ? 'heart-filled' : 'heart'}
          variant="overArtwork"
          label={t(isFavorite ? 'removeFavorite' : 'addFavorite')}
          onPress={toggleFavorite}
        />
      </View>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow justify-end pb-4">
        <ToastAnchor className="px-7">
          <Text variant="overline">{t(`common:categories.${sound.category}`)}</Text>
          <Text variant="hero" role="heading" className="mt-1">
            {sound.name}
          </Text>
          <Text className="mb-4 mt-1 opacity-80">{sound.description}</Text>
          {hasTrackNotice(trackStatus) ? (
            <TrackNotice sound={sound} status={trackStatus} />
          ) : (
            <SoloVolumeControl name={sound.name} />
          )}
        </ToastAnchor>
        <View className="mt-5">
          <TransportControls
            source={source}
            action={<TransportAction icon="plus" label={t('addToMix')} onPress={addSoundToMix} />}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

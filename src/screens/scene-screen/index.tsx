import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/empty-state';
import { Screen } from '../../components/screen';
import { Touchable } from '../../components/touchable';
import { findScene, type PlaybackSource } from '../../core/playback';
import { useAppNavigation, type ScreenProps } from '../../hooks/use-app-navigation';
import { useStoreState } from '../../hooks/use-application';
import { isSourcePlaying } from '../../stores/playback/playback-store';
import { SceneBackdrop } from './scene-backdrop';
import { SceneControls } from './scene-controls';

export function SceneScreen({ route }: ScreenProps<'Scene'>): ReactElement {
  const { t } = useTranslation('calm');
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const source: PlaybackSource = { kind: 'scene', sceneId: route.params.sceneId };
  const scene = useStoreState('catalog', (state) => findScene(source, state.scenes));
  const isPlaying = useStoreState('playback', (state) => isSourcePlaying(state, source));
  const [areControlsVisible, setAreControlsVisible] = useState(true);

  if (!scene) {
    return (
      <Screen hasBottomInset>
        <EmptyState
          icon="slash"
          title={t('unavailable.title')}
          message={t('unavailable.message')}
          action={{ label: t('close'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  return (
    <View
      className="flex-1 overflow-hidden bg-background"
      onAccessibilityEscape={navigation.goBack}
    >
      <StatusBar style="light" animated hidden={isFocused && !areControlsVisible} />
      <SceneBackdrop scene={scene} isPlaying={isPlaying} />
      <Touchable
        label={t(areControlsVisible ? 'hideControls' : 'showControls')}
        onPress={() => setAreControlsVisible(!areControlsVisible)}
        className="flex-1"
      />
      {areControlsVisible && <SceneControls scene={scene} />}
    </View>
  );
}

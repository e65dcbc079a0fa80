import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '../../components/touchable';
import { WithdrawnScreen } from '../../components/withdrawn-screen';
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

  if (!scene) return <WithdrawnScreen message={t('withdrawn')} />;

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

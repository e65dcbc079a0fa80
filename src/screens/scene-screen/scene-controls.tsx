import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/icon-button';
import { SoloVolumeControl } from '../../components/playback/solo-volume-control';
import { hasTrackNotice, TrackNotice } from '../../components/playback/track-notice';
import { TransportControls } from '../../components/playback/transport-controls';
import { Scrim } from '../../components/scrim';
import { Text } from '../../components/text';
import { ToastAnchor } from '../../components/toast-anchor';
import type { Scene } from '../../core/catalog';
import type { PlaybackSource } from '../../core/playback';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useStoreState } from '../../hooks/use-application';
import { useSourceSummary } from '../../hooks/use-source-summary';
import { durationsMs } from '../../theme';
import { ScenePicker } from './scene-picker';

/** Covers the scene, and passes taps between its controls through to it. */
export function SceneControls({ scene }: { scene: Scene }): ReactElement {
  const { t } = useTranslation('calm');
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const source: PlaybackSource = { kind: 'scene', sceneId: scene.id };
  const { subtitle, sounds } = useSourceSummary(source);
  const trackStatuses = useStoreState('playback', (state) => state.trackStatuses);
  const noticeSound = sounds.find((sound) => hasTrackNotice(trackStatuses[sound.id]));
  const noticeStatus = noticeSound && trackStatuses[noticeSound.id];

  return (
    <Animated.View
      entering={FadeIn.duration(durationsMs.screen)}
      exiting={FadeOut.duration(durationsMs.screen)}
      pointerEvents="box-none"
      style={[StyleSheet.absoluteFill, { justifyContent: 'space-between' }]}
    >
      <Scrim edge="top" height={insets.top + 130} opacity={0.6} />
      <Scrim edge="bottom" height={insets.bottom + 520} opacity={0.95} />
      <View className="flex-row items-center gap-2 px-4 py-3" style={{ marginTop: insets.top }}>
        <IconButton
          icon="chevron-down"
          variant="overArtwork"
          label={t('close')}
          onPress={() => navigation.goBack()}
        />
        <Text
          variant="caption"
          aria-hidden
          maxFontSizeMultiplier={1.3}
          className="mr-[52px] flex-1 text-center"
        >
          {t('hideHint')}
        </Text>
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        style={{ flexGrow: 0 }}
        contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
      >
        <ToastAnchor className="px-7">
          <Text variant="overline">{t('scene')}</Text>
          <Text variant="screenTitle" role="heading" className="mt-1">
            {scene.name}
          </Text>
          <Text className="mb-4 mt-1 opacity-80">{subtitle}</Text>
          {noticeSound && <TrackNotice sound={noticeSound} status={noticeStatus} />}
          {noticeStatus?.kind !== 'loading' && <SoloVolumeControl name={scene.name} />}
        </ToastAnchor>
        <View className="mt-5">
          <TransportControls source={source} action={<ScenePicker />} />
        </View>
      </ScrollView>
    </Animated.View>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findSounds, type Scene } from '../core/catalog';
import { useStoreState } from '../hooks/use-application';
import { useIsLocked } from '../hooks/use-is-locked';
import { isSourcePlaying } from '../stores/playback/playback-store';
import { joinSoundNames } from '../stores/playback/source-summary';
import { Artwork } from './artwork';
import { ArtworkOutline } from './artwork-outline';
import { LockBadge } from './lock-badge';
import { PlayingBadge } from './playing-badge';
import { Scrim } from './scrim';
import { Text } from './text';
import { Touchable } from './touchable';

interface SceneCardProps {
  scene: Scene;
  onPress(): void;
}

export function SceneCard({ scene, onPress }: SceneCardProps): ReactElement {
  const { id, name } = scene;
  const { t } = useTranslation('calm');
  const soundsById = useStoreState('catalog', (state) => state.soundsById);
  const sounds = findSounds(soundsById, scene.soundIds);
  const detail = joinSoundNames(sounds);
  const isLocked = useIsLocked(scene);
  const hasFreeBadge = useStoreState('entitlement', (state) => !state.isPremium && !scene.premium);
  const isPlaying = useStoreState('playback', (state) =>
    isSourcePlaying(state, { kind: 'scene', sceneId: id }),
  );
  const openLabelKey = hasFreeBadge ? 'openFreeScene' : 'openScene';

  return (
    <Touchable
      label={t(isLocked ? 'lockedScene' : openLabelKey, { name, detail })}
      onPress={onPress}
      className="min-h-[204px] justify-end overflow-hidden rounded-card bg-surface"
    >
      <Artwork
        url={scene.imageUrl}
        placeholderUrl={sounds[0]?.thumbnailUrl}
        contentPosition={{ top: '36%', left: '50%' }}
        recyclingKey={id}
      />
      <View>
        <Scrim edge="bottom" height="100%" opacity={0.9} />
        <View className="px-4 pb-3.5 pt-14">
          <Text variant="sheetTitle" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {detail}
          </Text>
        </View>
      </View>
      {isLocked && <LockBadge />}
      {hasFreeBadge && (
        <View className="absolute right-2.5 top-2.5 min-h-8 justify-center rounded-full bg-background/60 px-3">
          <Text variant="captionStrong" color="active" maxFontSizeMultiplier={1.4}>
            {t('free')}
          </Text>
        </View>
      )}
      {isPlaying && <PlayingBadge />}
      <ArtworkOutline isActive={isPlaying} />
    </Touchable>
  );
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { Artwork } from '../../components/artwork';
import type { Scene } from '../../core/catalog';
import { useStoreState } from '../../hooks/use-application';
import { useIsAnimating } from '../../hooks/use-is-animating';
import { useIsLocked } from '../../hooks/use-is-locked';
import { durationsMs } from '../../theme';
import { FadeLayer } from './fade-layer';
import { SceneVideo } from './scene-video';

interface SceneBackdropProps {
  scene: Scene;
  isPlaying: boolean;
}

function SceneLayer({ scene, isPlaying }: SceneBackdropProps): ReactElement {
  const isAnimating = useIsAnimating();
  const isFocused = useIsFocused();
  const isLocked = useIsLocked(scene);
  const leadSound = useStoreState('catalog', (state) =>
    state.soundsById.get(scene.soundIds[0] ?? ''),
  );

  return (
    <FadeLayer isVisible>
      <Artwork url={scene.imageUrl} placeholderUrl={leadSound?.thumbnailUrl} />
      {scene.videoUrl && isAnimating && !isLocked && (
        <SceneVideo
          key={scene.videoUrl}
          videoUrl={scene.videoUrl}
          isPlaying={isPlaying && isFocused}
        />
      )}
    </FadeLayer>
  );
}

/** The scene's picture. A new scene fades in over the previous one, which is then released. */
export function SceneBackdrop({ scene, isPlaying }: SceneBackdropProps): ReactElement[] {
  const [previousScene, setPreviousScene] = useState(scene);

  useEffect(() => {
    const timeout = setTimeout(() => setPreviousScene(scene), durationsMs.crossfade);
    return () => clearTimeout(timeout);
  }, [scene]);

  const layers = previousScene.id === scene.id ? [scene] : [previousScene, scene];
  return layers.map((layer) => <SceneLayer key={layer.id} scene={layer} isPlaying={isPlaying} />);
}

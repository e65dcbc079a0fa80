import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/card-list';
import { TransportAction } from '../../components/playback/transport-action';
import { SceneCard } from '../../components/scene-card';
import { Sheet } from '../../components/sheet';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useStoreState } from '../../hooks/use-application';
import { usePlaybackActions } from '../../hooks/use-playback-actions';

/** Changes the scene without leaving the screen. */
export function ScenePicker(): ReactElement {
  const { t } = useTranslation('calm');
  const navigation = useAppNavigation();
  const { play } = usePlaybackActions();
  const scenes = useStoreState('catalog', (state) => state.scenes);
  const [isOpen, setIsOpen] = useState(false);

  function selectScene(sceneId: string): void {
    if (!play({ kind: 'scene', sceneId })) return;
    setIsOpen(false);
    navigation.setParams({ sceneId });
  }

  return (
    <>
      <TransportAction icon="image" label={t('scenes')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={t('scenes')} hasOwnScroll onClose={() => setIsOpen(false)}>
        <CardList
          items={scenes}
          getKey={(scene) => scene.id}
          renderCard={(scene) => <SceneCard scene={scene} onPress={() => selectScene(scene.id)} />}
        />
      </Sheet>
    </>
  );
}

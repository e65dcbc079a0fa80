import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../components/card-list';
import { EmptyState } from '../../components/empty-state';
import { SceneCard } from '../../components/scene-card';
import { Screen } from '../../components/screen';
import { ScreenTitle } from '../../components/screen-title';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { useStoreState } from '../../hooks/use-application';
import { usePlaybackActions } from '../../hooks/use-playback-actions';

export function CalmScreen(): ReactElement {
  const { t } = useTranslation('calm');
  const navigation = useAppNavigation();
  const { play } = usePlaybackActions();
  const scenes = useStoreState('catalog', (state) => state.scenes);

  function openScene(sceneId: string): void {
    if (play({ kind: 'scene', sceneId })) navigation.navigate('Scene', { sceneId });
  }

  return (
    <Screen>
      <ScreenTitle title={t('title')} subtitle={t('subtitle')} />
      {scenes.length > 0 ? (
        <CardList
          items={scenes}
          getKey={(scene) => scene.id}
          renderCard={(scene) => <SceneCard scene={scene} onPress={() => openScene(scene.id)} />}
        />
      ) : (
        <EmptyState
          icon="sunset"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{
            label: t('empty.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Sounds' }),
          }}
        />
      )}
    </Screen>
  );
}

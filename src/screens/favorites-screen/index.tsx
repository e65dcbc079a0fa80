import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardList } from '../../components/card-list';
import { EmptyState } from '../../components/empty-state';
import { Screen } from '../../components/screen';
import { ScreenTitle } from '../../components/screen-title';
import { SegmentedControl } from '../../components/segmented-control';
import { useAppNavigation } from '../../hooks/use-app-navigation';
import { MixList } from './mix-list';
import { SoundRow } from './sound-row';
import { SEGMENTS, useFavoritesScreen, type Segment } from './use-favorites-screen';

function EmptySegment({ segment }: { segment: Segment }): ReactElement {
  const { t } = useTranslation('favorites');
  const navigation = useAppNavigation();
  const isSounds = segment === 'sounds';
  return (
    <EmptyState
      icon={isSounds ? 'heart' : 'bookmark'}
      title={t(`empty.${segment}.title`)}
      message={t('empty.message')}
      action={{
        label: t(`empty.${segment}.action`),
        onPress: () => navigation.navigate('Tabs', { screen: isSounds ? 'Sounds' : 'Mixer' }),
      }}
    />
  );
}

export function FavoritesScreen(): ReactElement {
  const { t } = useTranslation('favorites');
  const { segment, soundFavorites, mixItems, setSegment } = useFavoritesScreen();

  function renderSegment(): ReactElement {
    const itemCount = segment === 'mixes' ? mixItems.length : soundFavorites.length;
    if (itemCount === 0) return <EmptySegment segment={segment} />;
    if (segment === 'mixes') return <MixList items={mixItems} />;
    return (
      <CardList
        items={soundFavorites}
        getKey={(favorite) => favorite.id}
        renderCard={(favorite) => <SoundRow favorite={favorite} />}
      />
    );
  }

  return (
    <Screen>
      <ScreenTitle title={t('title')} />
      <View className="px-5 pb-4">
        <SegmentedControl
          segments={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
          value={segment}
          onChange={setSegment}
        />
      </View>
      {renderSegment()}
    </Screen>
  );
}

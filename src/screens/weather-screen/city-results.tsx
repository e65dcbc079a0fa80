import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/banner';
import { Icon } from '../../components/icon';
import { RowGroup } from '../../components/row-group';
import { Skeleton } from '../../components/skeleton';
import { Text } from '../../components/text';
import { Touchable } from '../../components/touchable';
import { formatCityArea, type City } from '../../core/weather';
import type { CitySearch } from './use-city-search';

const ROW_CLASS_NAME = 'min-h-16 flex-row items-center gap-3.5 px-4 py-2';
const SKELETON_WIDTH_CLASS_NAMES = ['w-28', 'w-36', 'w-24'];

function CityRow({ city, onPress }: { city: City; onPress(): void }): ReactElement {
  const area = formatCityArea(city);
  return (
    <Touchable
      label={area ? `${city.name}, ${area}` : city.name}
      onPress={onPress}
      className={ROW_CLASS_NAME}
    >
      <Icon name="map-pin" size={18} color="secondary" />
      <View className="flex-1 gap-0.5">
        <Text variant="item">{city.name}</Text>
        {area !== '' && (
          <Text variant="caption" color="secondary">
            {area}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

function ResultsSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <RowGroup>
        {SKELETON_WIDTH_CLASS_NAMES.map((widthClassName) => (
          <View key={widthClassName} className={ROW_CLASS_NAME}>
            <Skeleton className="h-[18px] w-[18px] rounded-full" />
            <View className="gap-2">
              <Skeleton className={`h-4 rounded-full ${widthClassName}`} />
              <Skeleton className="h-3 w-44 rounded-full" />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

interface CityResultsProps {
  query: string;
  search: CitySearch;
  onSelect(city: City): void;
}

export function CityResults({ query, search, onSelect }: CityResultsProps): ReactElement | null {
  const { t } = useTranslation(['weather', 'common']);

  switch (search.status) {
    case 'idle':
      return null;
    case 'loading':
      return <ResultsSkeleton />;
    case 'offline':
      return <Banner icon="wifi-off" message={t('search.offline')} />;
    case 'failed':
      return (
        <Banner
          isError
          icon="alert-circle"
          message={t('search.failed')}
          action={{ label: t('common:retry'), onPress: search.retry }}
        />
      );
    case 'loaded':
      if (search.cities.length === 0) {
        return <Banner icon="search" message={t('search.noResults', { query })} />;
      }
      return (
        <RowGroup>
          {search.cities.map((city) => (
            <CityRow key={city.id} city={city} onPress={() => onSelect(city)} />
          ))}
          <Text variant="caption" color="secondary" className="px-4 py-2.5">
            {t('search.credit')}
          </Text>
        </RowGroup>
      );
  }
}

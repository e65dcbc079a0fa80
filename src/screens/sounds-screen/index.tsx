import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '../../components/chip';
import { EmptyState } from '../../components/empty-state';
import { IconButton } from '../../components/icon-button';
import { Screen } from '../../components/screen';
import { ScreenTitle } from '../../components/screen-title';
import { SearchField } from '../../components/search-field';
import { SoundGrid } from '../../components/sound-grid';
import { getDayPeriod } from '../../core/day-period';
import { useNow } from '../../hooks/use-now';
import { SoundCard } from './sound-card';
import { useSoundsScreen } from './use-sounds-screen';

const GREETING_INTERVAL_MS = 15 * 60_000;

export function SoundsScreen(): ReactElement {
  const { t } = useTranslation(['sounds', 'common']);
  const { filters, filter, query, groups, setFilter, setQuery } = useSoundsScreen();
  const dayPeriod = getDayPeriod(new Date(useNow(GREETING_INTERVAL_MS)).getHours());
  const isSearching = query !== null;

  function showAllSounds(): void {
    setQuery(null);
    setFilter('all');
  }

  return (
    <Screen>
      <ScreenTitle
        title={t('title')}
        subtitle={t(`greeting.${dayPeriod}`)}
        action={
          <IconButton
            icon={isSearching ? 'x' : 'search'}
            label={t(isSearching ? 'closeSearch' : 'search')}
            onPress={() => setQuery(isSearching ? null : '')}
          />
        }
      />
      {isSearching ? (
        <View className="px-5">
          <SearchField label={t('search')} value={query} onChangeText={setQuery} autoFocus />
        </View>
      ) : (
        <View role="radiogroup" aria-label={t('categories')}>
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerClassName="gap-2 px-5"
          >
            {filters.map((category) => (
              <Chip
                key={category}
                label={t(`common:categories.${category}`)}
                isSelected={category === filter}
                onPress={() => setFilter(category)}
              />
            ))}
          </ScrollView>
        </View>
      )}
      {groups.length > 0 ? (
        <SoundGrid
          // A new selection starts at the top.
          key={isSearching ? 'search' : filter}
          groups={groups}
          columnCount={2}
          renderSound={(sound) => <SoundCard sound={sound} />}
        />
      ) : (
        <EmptyState
          icon="search"
          title={t('noResults.title')}
          message={t('noResults.message')}
          action={{ label: t('noResults.action'), onPress: showAllSounds }}
        />
      )}
    </Screen>
  );
}

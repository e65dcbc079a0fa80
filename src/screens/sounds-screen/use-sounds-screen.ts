import { useMemo, useState } from 'react';

import { groupSounds, type SoundCategory, type SoundGroup } from '../../core/catalog';
import { useStoreState } from '../../hooks/use-application';

export type CategoryFilter = SoundCategory | 'all';

interface SoundsScreenModel {
  filters: CategoryFilter[];
  filter: CategoryFilter;
  /** Null while the search field is closed. */
  query: string | null;
  groups: SoundGroup[];
  setFilter(filter: CategoryFilter): void;
  setQuery(query: string | null): void;
}

export function useSoundsScreen(): SoundsScreenModel {
  const sounds = useStoreState('catalog', (state) => state.sounds);
  const [filter, setFilter] = useState<CategoryFilter>('all');
  const [query, setQuery] = useState<string | null>(null);

  const filters = useMemo<CategoryFilter[]>(
    () => ['all', ...groupSounds(sounds, '').map((group) => group.category)],
    [sounds],
  );
  // A search covers every category.
  const groups = useMemo(
    () =>
      groupSounds(sounds, query ?? '').filter(
        ({ category }) => query !== null || filter === 'all' || category === filter,
      ),
    [filter, query, sounds],
  );

  return { filters, filter, query, groups, setFilter, setQuery };
}

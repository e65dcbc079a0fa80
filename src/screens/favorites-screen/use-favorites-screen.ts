import { useMemo, useState } from 'react';

import type { Favorite } from '../../core/favorite';
import { listMixes, type MixListItem } from '../../core/saved-mix';
import { useStoreState } from '../../hooks/use-application';

export const SEGMENTS = ['sounds', 'mixes'] as const;
export type Segment = (typeof SEGMENTS)[number];

interface FavoritesScreenModel {
  segment: Segment;
  soundFavorites: Favorite[];
  mixItems: MixListItem[];
  setSegment(segment: Segment): void;
}

export function useFavoritesScreen(): FavoritesScreenModel {
  const favorites = useStoreState('favorites', (state) => state.favorites);
  const mixes = useStoreState('savedMixes', (state) => state.mixes);
  const soundFavorites = useMemo(
    () => favorites.filter(({ kind }) => kind === 'sound'),
    [favorites],
  );
  const mixItems = useMemo(() => listMixes(mixes, favorites), [favorites, mixes]);

  // The screen first opens on the segment with the newest item.
  const isMixNewest = (mixes[0]?.createdAt ?? '') > (soundFavorites[0]?.addedAt ?? '');
  const [segment, setSegment] = useState<Segment>(isMixNewest ? 'mixes' : 'sounds');

  return { segment, soundFavorites, mixItems, setSegment };
}

import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { City } from '../../core/weather';
import { useApplication, useStoreState } from '../../hooks/use-application';
import { searchCities } from '../../services/api/weather-api';

const DEBOUNCE_MS = 300;
const MIN_QUERY_LENGTH = 2;

export type CitySearch =
  | { status: 'idle' | 'offline' | 'loading' }
  | { status: 'failed'; retry(): void }
  | { status: 'loaded'; cities: City[] };

export function useCitySearch(query: string): CitySearch {
  const { api } = useApplication();
  const { isForeground, isOnline } = useStoreState('device', (state) => state);
  const [debouncedQuery, setDebouncedQuery] = useState(query);

  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [query]);

  const isLongEnough = query.length >= MIN_QUERY_LENGTH;
  const { data, isError, refetch } = useQuery({
    queryKey: ['cities', query],
    queryFn: ({ signal }) => searchCities(api, query, signal),
    enabled: isLongEnough && query === debouncedQuery && isOnline && isForeground,
    staleTime: Infinity,
  });

  if (!isOnline) return { status: 'offline' };
  if (!isLongEnough) return { status: 'idle' };
  if (data) return { status: 'loaded', cities: data.cities };
  return isError ? { status: 'failed', retry: () => void refetch() } : { status: 'loading' };
}

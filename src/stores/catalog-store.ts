import { QueryObserver } from '@tanstack/react-query';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { catalogSchema, indexSounds, type Catalog, type SoundIndex } from '../core/catalog';
import { fetchCatalog } from '../services/api/catalog-api';
import { PERSISTED_QUERY_META } from '../services/api/query-client';
import { bundledCatalog } from '../services/media-cache/bundled-catalog';
import type { ReadonlyStore, StoreContext } from './store-context';

interface CatalogState extends Catalog {
  soundsById: SoundIndex;
}

export type CatalogStore = ReadonlyStore<CatalogState>;

function createCatalogState(queryData: unknown): CatalogState {
  const result = v.safeParse(catalogSchema, queryData);
  const catalog = result.success ? result.output : bundledCatalog;
  return { ...catalog, soundsById: indexSounds(catalog.sounds) };
}

/** Starts from the last fetched catalog, or the bundled one, and never waits for the network. */
export function createCatalogStore(context: StoreContext): CatalogStore {
  const observer = new QueryObserver(context.queryClient, {
    queryKey: ['catalog'],
    queryFn: () => fetchCatalog(context.api),
    meta: PERSISTED_QUERY_META,
    notifyOnChangeProps: ['data'],
    refetchOnReconnect: () => context.services.appLifecycle.isForeground(),
  });
  const store = createStore(() => createCatalogState(observer.getCurrentResult().data));
  context.addCleanup(observer.subscribe(({ data }) => store.setState(createCatalogState(data))));
  return store;
}

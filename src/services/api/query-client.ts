import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';
import * as v from 'valibot';
import { shallow } from 'zustand/shallow';

import type { Database } from '../database/database';
import { deletePreference, readPreference, writePreference } from '../database/queries/preferences';

/** A query with this `meta` keeps its last data across launches. */
export const PERSISTED_QUERY_META = { isPersisted: true };

const QUERY_CACHE_KEY = 'queryCache';

const persistedClientSchema = v.custom<PersistedClient>((value) => v.is(v.object({}), value));

function getQueryData(client: PersistedClient): unknown[] {
  return client.clientState.queries.map((query) => query.state.data);
}

function createPersister(database: Database): Persister {
  let persistedData: unknown[] = [];
  return {
    async persistClient(client) {
      // The cache reports every fetch, and keeps the identity of data that has not changed.
      if (shallow(getQueryData(client), persistedData)) return;
      persistedData = getQueryData(client);
      // The cache is optional: after a failed write, the next launch fetches again.
      await writePreference(database, QUERY_CACHE_KEY, client).catch(() => {});
    },
    async restoreClient() {
      const client = await readPreference(database, QUERY_CACHE_KEY, persistedClientSchema);
      if (client) persistedData = getQueryData(client);
      return client ?? undefined;
    },
    removeClient: () => deletePreference(database, QUERY_CACHE_KEY),
  };
}

/** Creates the query client with its persisted queries restored. */
export async function openQueryClient(
  database: Database,
): Promise<{ queryClient: QueryClient; closeQueryClient(): void }> {
  // Retries and garbage collection would leave timers running during overnight playback.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { gcTime: Infinity, retry: false, networkMode: 'always', refetchOnReconnect: true },
      mutations: { gcTime: Infinity, networkMode: 'always' },
    },
  });
  const persister = createPersister(database);
  // A cache that cannot be restored is removed by the library, and the app starts without it.
  await persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }).catch(() => {});

  const unsubscribe = persistQueryClientSubscribe({
    queryClient,
    persister,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true && state.status !== 'pending' && state.dataUpdatedAt > 0,
    },
  });
  queryClient.mount();

  return {
    queryClient,
    closeQueryClient() {
      unsubscribe();
      queryClient.unmount();
      queryClient.clear();
    },
  };
}

import { i18n } from '../locales/i18n';
import { createApiClient } from '../services/api/api-client';
import { loadCredentials } from '../services/api/credentials';
import { openQueryClient } from '../services/api/query-client';
import { openDatabase } from '../services/database/database';
import { bundledMedia } from '../services/media-cache/bundled-catalog';
import { createMediaCache } from '../services/media-cache/media-cache';
import type { Services } from '../services/services';
import { createStores, type Stores } from './create-stores';
import type { StoreContext } from './store-context';
import { createToastStore } from './toast-store';

/** Everything that runs, with or without a visible screen. */
export interface Application extends StoreContext {
  stores: Stores;
  close(): Promise<void>;
}

type ContextInputs = Pick<StoreContext, 'services' | 'addCleanup' | 'restartApplication'>;

async function openContext(inputs: ContextInputs): Promise<StoreContext> {
  const { services, addCleanup } = inputs;
  const { apiUrl, mediaFiles } = services;
  const toast = createToastStore();

  const credentials = await loadCredentials(services);
  const { getHeaders } = credentials;

  const database = await openDatabase(await services.openSqlConnection(), () =>
    toast.show({ message: i18n.t('storage.corruptRow') }),
  );
  addCleanup(database.close);

  const { queryClient, closeQueryClient } = await openQueryClient(database);
  addCleanup(closeQueryClient);

  return {
    ...inputs,
    api: createApiClient(apiUrl, getHeaders),
    credentials,
    database,
    mediaCache: createMediaCache({ apiUrl, files: mediaFiles, bundledMedia, getHeaders }),
    queryClient,
    toast,
    trySave: (write) =>
      write.then(
        () => true,
        () => {
          toast.show({ message: i18n.t('storage.saveFailed') });
          return false;
        },
      ),
  };
}

export async function openApplication(
  services: Services,
  restartApplication: StoreContext['restartApplication'],
): Promise<Application> {
  const cleanups: (() => unknown)[] = [];

  async function close(): Promise<void> {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
  }

  try {
    const addCleanup = (cleanup: () => unknown): void => void cleanups.push(cleanup);
    const context = await openContext({ services, addCleanup, restartApplication });
    return { ...context, stores: await createStores(context), close };
  } catch (error) {
    await close();
    throw error;
  }
}

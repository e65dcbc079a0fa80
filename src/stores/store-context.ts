import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';

import type { ApiClient } from '../services/api/api-client';
import type { Credentials } from '../services/api/credentials';
import type { Database } from '../services/database/database';
import type { MediaCache } from '../services/media-cache/media-cache';
import type { Services } from '../services/services';
import type { ToastStore } from './toast-store';

/** A store's state can be read anywhere, and changes only through the store's actions. */
export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

/** What every store is created from. */
export interface StoreContext {
  services: Services;
  api: ApiClient;
  credentials: Credentials;
  database: Database;
  mediaCache: MediaCache;
  queryClient: QueryClient;
  toast: ToastStore;
  /** Resolves to whether `write` succeeded. A failure is shown to the user. */
  trySave(write: Promise<unknown>): Promise<boolean>;
  /** Registers the release of a subscription or a timer for when the application closes. */
  addCleanup(cleanup: () => unknown): void;
  /** Closes the application, runs `whileClosed` and opens it again from storage. */
  restartApplication(whileClosed?: () => Promise<void>): Promise<void>;
}

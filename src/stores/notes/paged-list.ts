import { createStore, type StoreApi } from 'zustand/vanilla';

import { i18n } from '../../locales/i18n';
import type { StoreContext } from '../store-context';

export const INITIAL_ROW_LIMIT = 50;

interface PagedList<State> {
  store: StoreApi<State>;
  /** Reads the loaded rows again. */
  refresh(): Promise<void>;
  /** Doubles the number of loaded rows. */
  loadMore(): Promise<void>;
  /** Resolves to whether `write` succeeded, once the state shows its result. */
  saveAndRefresh(write: Promise<void>): Promise<boolean>;
}

/** Keeps the first rows of a long query in a store. `selectState` reads at most `limit` rows. */
export async function createPagedList<State extends { items: unknown[] }>(
  { toast, trySave }: StoreContext,
  selectState: (limit: number) => Promise<State>,
): Promise<PagedList<State>> {
  let limit = INITIAL_ROW_LIMIT;
  let latestRequestId = 0;
  const initialState = await selectState(limit);
  const store = createStore(() => initialState);

  async function refresh(): Promise<void> {
    const requestId = ++latestRequestId;
    try {
      const state = await selectState(limit);
      if (requestId === latestRequestId) store.setState(state);
    } catch {
      toast.show({ message: i18n.t('notes:readFailed') });
    }
  }

  return {
    store,
    refresh,

    async loadMore() {
      // A full page may be a few rows short, because corrupt rows are skipped.
      const mayHaveMore = store.getState().items.length > limit / 2;
      if (!mayHaveMore) return;
      limit *= 2;
      await refresh();
    },

    async saveAndRefresh(write) {
      // The database runs calls in order, so the read sees the write.
      const [isSaved] = await Promise.all([trySave(write), refresh()]);
      return isSaved;
    },
  };
}

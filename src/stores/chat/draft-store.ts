import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { readPreference, writePreference } from '../../services/database/queries/preferences';
import type { ReadonlyStore, StoreContext } from '../store-context';

const PREFERENCE_KEY = 'chatDraft';

/** The text in the composer. It is kept across conversations and launches. */
export interface ChatDraftStore extends ReadonlyStore<{ draft: string }> {
  setDraft(draft: string): void;
}

export async function createChatDraftStore(context: StoreContext): Promise<ChatDraftStore> {
  const { database, trySave } = context;
  const storedDraft = await readPreference(database, PREFERENCE_KEY, v.string());
  const store = createStore(() => ({ draft: storedDraft ?? '' }));

  return {
    ...store,
    setDraft(draft) {
      store.setState({ draft });
      void trySave(writePreference(database, PREFERENCE_KEY, draft));
    },
  };
}

import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { readPreference, writePreference } from '../../services/database/queries/preferences';
import type { ReadonlyStore, StoreContext } from '../store-context';

const PREFERENCE_KEY = 'notesScreen';

const notesScreenSchema = v.object({
  segment: v.picklist(['notes', 'tasks']),
  /** The text in the quick-add field. */
  taskDraft: v.string(),
});

type NotesScreenState = v.InferOutput<typeof notesScreenSchema>;

/** Lets Notes & Tasks open as it was left. */
export interface NotesScreenStore extends ReadonlyStore<NotesScreenState> {
  update(changes: Partial<NotesScreenState>): void;
}

export async function createNotesScreenStore(context: StoreContext): Promise<NotesScreenStore> {
  const { database, trySave } = context;
  const storedState = await readPreference(database, PREFERENCE_KEY, notesScreenSchema);
  const store = createStore<NotesScreenState>(
    () => storedState ?? { segment: 'notes', taskDraft: '' },
  );

  return {
    ...store,
    update(changes) {
      store.setState(changes);
      void trySave(writePreference(database, PREFERENCE_KEY, store.getState()));
    },
  };
}

import pLimit from 'p-limit';

import { isNoteBlank, type Note, type NoteSummary } from '../../core/note';
import {
  deleteNote,
  selectNote,
  selectNoteSummaries,
  upsertNote,
} from '../../services/database/queries/notes';
import type { ReadonlyStore, StoreContext } from '../store-context';
import { createPagedList } from './paged-list';

interface NotesState {
  /** The loaded notes that match `query`, last edited first. */
  items: NoteSummary[];
  query: string;
}

/** An action that writes resolves to whether it was stored. */
export interface NotesStore extends ReadonlyStore<NotesState> {
  loadMore(): Promise<void>;
  /** Reads `items` again. An empty `query` lists every note. */
  search(query: string): Promise<void>;
  /** Resolves to null when the note is missing or cannot be read. */
  read(id: string): Promise<Note | null>;
  /** Runs at each keystroke, so it leaves `items` to a later `search`. Discards a blank note. */
  save(note: Note): Promise<boolean>;
  remove(id: string): Promise<boolean>;
  restore(note: Note): Promise<boolean>;
}

export async function createNotesStore(context: StoreContext): Promise<NotesStore> {
  const { database, trySave } = context;
  let currentQuery = '';
  const enqueueSearch = pLimit(1);
  context.addCleanup(() => enqueueSearch.clearQueue());

  async function selectState(limit: number): Promise<NotesState> {
    const query = currentQuery;
    return { query, items: await selectNoteSummaries(database, query, limit) };
  }

  const { store, refresh, loadMore, saveAndRefresh } = await createPagedList(context, selectState);

  return {
    ...store,
    loadMore,
    async search(query) {
      currentQuery = query.trim();
      // A search may read every note, so one that typing has superseded does not start.
      await enqueueSearch(async () => {
        if (query.trim() === currentQuery) await refresh();
      });
    },
    read: (id) => selectNote(database, id).catch(() => null),
    save: (note) =>
      trySave(isNoteBlank(note) ? deleteNote(database, note.id) : upsertNote(database, note)),
    remove: (id) => saveAndRefresh(deleteNote(database, id)),
    restore: (note) => saveAndRefresh(upsertNote(database, note)),
  };
}

import type { StoreContext } from '../store-context';
import { createNotesScreenStore, type NotesScreenStore } from './notes-screen-store';
import { createNotesStore, type NotesStore } from './notes-store';
import { createTasksStore, type TasksStore } from './tasks-store';

export interface NotesStores {
  notes: NotesStore;
  notesScreen: NotesScreenStore;
  tasks: TasksStore;
}

export async function createNotesStores(context: StoreContext): Promise<NotesStores> {
  const [notes, notesScreen, tasks] = await Promise.all([
    createNotesStore(context),
    createNotesScreenStore(context),
    createTasksStore(context),
  ]);
  return { notes, notesScreen, tasks };
}

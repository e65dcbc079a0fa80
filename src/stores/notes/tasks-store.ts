import { moveItem } from '../../core/reorder';
import { normalizeTaskTitle, type Task, type TaskFields } from '../../core/task';
import {
  countOpenTasks,
  deleteTask,
  moveTask,
  prependTask,
  reinsertTask,
  selectTasks,
  updateTask,
  updateTaskDone,
} from '../../services/database/queries/tasks';
import type { ReadonlyStore, StoreContext } from '../store-context';
import { createPagedList } from './paged-list';

interface TasksState {
  /** The loaded tasks: the open ones in order, then the done ones. */
  items: Task[];
  /** Includes the tasks that are not loaded. */
  openCount: number;
}

/** An action that writes resolves to whether it was stored. */
export interface TasksStore extends ReadonlyStore<TasksState> {
  loadMore(): Promise<void>;
  /** The new task comes first. */
  add(fields: TaskFields): Promise<boolean>;
  update(id: string, fields: TaskFields): Promise<boolean>;
  /** The task keeps its order, so that reopening it returns it to its position. */
  setDone(id: string, done: boolean): Promise<boolean>;
  /** Moves task `id` to the position of task `targetId`. `items` changes synchronously. */
  move(id: string, targetId: string): Promise<boolean>;
  remove(id: string): Promise<boolean>;
  restore(task: Task): Promise<boolean>;
}

function normalizeFields({ title, due }: TaskFields): TaskFields {
  return { title: normalizeTaskTitle(title), due };
}

export async function createTasksStore(context: StoreContext): Promise<TasksStore> {
  const { database, services } = context;

  async function selectState(limit: number): Promise<TasksState> {
    const [items, openCount] = await Promise.all([
      selectTasks(database, limit),
      countOpenTasks(database),
    ]);
    return { items, openCount };
  }

  const { store, loadMore, saveAndRefresh } = await createPagedList(context, selectState);

  return {
    ...store,
    loadMore,
    add: (fields) =>
      saveAndRefresh(prependTask(database, services.createId(), normalizeFields(fields))),
    update: (id, fields) => saveAndRefresh(updateTask(database, id, normalizeFields(fields))),
    setDone: (id, done) => saveAndRefresh(updateTaskDone(database, id, done)),
    async move(id, targetId) {
      const { items } = store.getState();
      const fromIndex = items.findIndex((task) => task.id === id);
      const toIndex = items.findIndex((task) => task.id === targetId);
      if (fromIndex < 0 || toIndex < 0) return false;
      store.setState({ items: moveItem(items, { fromIndex, toIndex }) });
      return saveAndRefresh(moveTask(database, id, targetId));
    },
    remove: (id) => saveAndRefresh(deleteTask(database, id)),
    restore: (task) => saveAndRefresh(reinsertTask(database, task)),
  };
}

import * as v from 'valibot';

import { taskSchema, type Task, type TaskFields } from '../../../core/task';
import type { Database, SqlExecutor } from '../database';

/** Returns the first `limit` tasks: the open ones in order, then the done ones. */
export function selectTasks(database: SqlExecutor, limit: number): Promise<Task[]> {
  return database.select(
    taskSchema,
    `SELECT id, title, due, done, sort_order AS "order"
     FROM tasks ORDER BY done, sort_order LIMIT ?`,
    [limit],
  );
}

export async function countOpenTasks(database: SqlExecutor): Promise<number> {
  const [row] = await database.select(
    v.object({ taskCount: v.number() }),
    'SELECT COUNT(*) AS taskCount FROM tasks WHERE done = 0',
  );
  return row?.taskCount ?? 0;
}

export function prependTask(database: SqlExecutor, id: string, fields: TaskFields): Promise<void> {
  return database.run(
    `INSERT INTO tasks (id, title, due, done, sort_order)
     SELECT ?, ?, ?, 0, COALESCE(MIN(sort_order) - 1, 0) FROM tasks`,
    [id, fields.title, fields.due],
  );
}

/** Inserts `task` at `task.order`, which another task may have taken since its deletion. */
export function reinsertTask(database: Database, task: Task): Promise<void> {
  const { id, title, due, done, order } = task;
  return database.runTransaction(async (transaction) => {
    await transaction.run('UPDATE tasks SET sort_order = sort_order - 1 WHERE sort_order <= ?', [
      order,
    ]);
    await transaction.run(
      'INSERT INTO tasks (id, title, due, done, sort_order) VALUES (?, ?, ?, ?, ?)',
      [id, title, due, Number(done), order],
    );
  });
}

export function updateTask(database: SqlExecutor, id: string, fields: TaskFields): Promise<void> {
  return database.run('UPDATE tasks SET title = ?, due = ? WHERE id = ?', [
    fields.title,
    fields.due,
    id,
  ]);
}

export function updateTaskDone(database: SqlExecutor, id: string, done: boolean): Promise<void> {
  return database.run('UPDATE tasks SET done = ? WHERE id = ?', [Number(done), id]);
}

/** Gives task `id` the position of task `targetId`, and shifts the tasks between them by one. */
export function moveTask(database: SqlExecutor, id: string, targetId: string): Promise<void> {
  return database.run(
    `WITH move AS MATERIALIZED (
       SELECT source.sort_order AS source_order, target.sort_order AS target_order
       FROM tasks AS source, tasks AS target WHERE source.id = ? AND target.id = ?
     )
     UPDATE tasks
     SET sort_order =
       IIF(sort_order = source_order, target_order, sort_order + SIGN(source_order - target_order))
     FROM move
     WHERE sort_order BETWEEN MIN(source_order, target_order) AND MAX(source_order, target_order)`,
    [id, targetId],
  );
}

export function deleteTask(database: SqlExecutor, id: string): Promise<void> {
  return database.run('DELETE FROM tasks WHERE id = ?', [id]);
}

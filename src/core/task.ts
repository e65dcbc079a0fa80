import * as v from 'valibot';

import { localDateSchema } from './local-date';

export const MAX_TASK_TITLE_LENGTH = 200;

export const taskSchema = v.object({
  id: v.string(),
  title: v.string(),
  due: v.nullable(localDateSchema),
  done: v.pipe(v.number(), v.toBoolean()),
  /** Ascending, and unique among open and done tasks together. */
  order: v.number(),
});

export type Task = v.InferOutput<typeof taskSchema>;
export type TaskFields = Pick<Task, 'title' | 'due'>;

export function normalizeTaskTitle(title: string): string {
  return title.replace(/\s+/g, ' ').trim();
}

export function validateTaskTitle(title: string): 'title_empty' | 'title_too_long' | null {
  const codePointCount = [...normalizeTaskTitle(title)].length;
  if (codePointCount === 0) return 'title_empty';
  return codePointCount > MAX_TASK_TITLE_LENGTH ? 'title_too_long' : null;
}

/** `today` is a "YYYY-MM-DD" date. */
export function isTaskOverdue({ due, done }: Task, today: string): boolean {
  return !done && due !== null && due < today;
}

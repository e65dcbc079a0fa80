import pLimit from 'p-limit';

import type { StoreContext } from '../store-context';

/** Resolves to the task's result, or to undefined if the application has closed. */
export type TaskQueue = <Result>(task: () => Promise<Result>) => Promise<Result | undefined>;

/** Runs tasks one at a time. Closing the application waits for the tasks already queued. */
export function createTaskQueue({ addCleanup }: StoreContext): TaskQueue {
  const enqueue = pLimit(1);
  let isClosed = false;
  addCleanup(() => {
    isClosed = true;
    return enqueue(() => {});
  });
  return async (task) => (isClosed ? undefined : enqueue(task));
}

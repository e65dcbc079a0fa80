import { setImmediate, setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;
const MAX_ATTEMPT_COUNT = 2000;

/** Lets pending promise callbacks run. It also works under Jest's fake timers. */
export async function flushPromises() {
  await setImmediate();
}

/** Repeats `assertion` until it passes, for work that crosses a socket or a thread. */
export async function waitUntil(assertion) {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await assertion();
    } catch (error) {
      if (attempt === MAX_ATTEMPT_COUNT) throw error;
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
}

import { runInThisContext } from 'node:vm';

import { addTestCleanup } from './cleanups';

/** Changes the process's time zone for the current test. Jest's `process.env` is only a copy. */
export function setTimeZone(timeZone) {
  const environment = runInThisContext('process.env');
  const previousTimeZone = environment.TZ;
  environment.TZ = timeZone;
  addTestCleanup(() => {
    if (previousTimeZone === undefined) delete environment.TZ;
    else environment.TZ = previousTimeZone;
  });
}

/** Returns the milliseconds of a local "YYYY-MM-DDTHH:mm". */
export function parseTime(localDateTime) {
  return new Date(localDateTime).getTime();
}

/** Fixes `Date.now` at a local "YYYY-MM-DDTHH:mm", and leaves timers alone. */
export function setNow(localDateTime) {
  jest.spyOn(Date, 'now').mockReturnValue(parseTime(localDateTime));
}

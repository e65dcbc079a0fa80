import { runTestCleanups } from './cleanups';

afterEach(async () => {
  await runTestCleanups();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

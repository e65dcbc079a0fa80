const cleanups = [];

/** Runs `cleanup` after the current test. */
export function addTestCleanup(cleanup) {
  cleanups.push(cleanup);
}

export async function runTestCleanups() {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}

const cleanups: (() => unknown)[] = [];

/** Runs `cleanup` after the current test, before the cleanups that were added earlier. */
export function addCleanup(cleanup: () => unknown) {
  cleanups.push(cleanup);
}

export async function runCleanups() {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
}

import type { Clock, ReportError } from '../ports';

export interface BackgroundTask {
  /** Starts a run, or another after the current one. Resolves when idle, and never rejects. */
  run(): Promise<void>;
  stop(): Promise<void>;
}

export interface AwaitableTask extends BackgroundTask {
  /** Like `run`, without starting a run. */
  waitUntilIdle(): Promise<void>;
}

const DELAY_AFTER_ERROR_MS = 30_000;

/**
 * Runs `work` on request, never twice at once. `work` returns the delay in milliseconds after
 * which it needs to run again, or null to wait for the next request.
 */
export function createBackgroundTask(
  work: (stopSignal: AbortSignal) => Promise<number | null>,
  clock: Clock,
  reportError: ReportError,
): AwaitableTask {
  const stopController = new AbortController();
  const stopSignal = stopController.signal;
  let currentRun: Promise<void> | null = null;
  let isRunRequested = false;
  let cancelTimer: (() => void) | null = null;

  async function runOnce(): Promise<void> {
    cancelTimer?.();
    const delayMs = await work(stopSignal).catch((error: unknown) => {
      reportError(error);
      return DELAY_AFTER_ERROR_MS;
    });
    if (delayMs !== null && !stopSignal.aborted) {
      cancelTimer = clock.schedule(() => void run(), delayMs);
    }
  }

  async function runUntilIdle(): Promise<void> {
    do {
      isRunRequested = false;
      await runOnce();
    } while (isRunRequested && !stopSignal.aborted);
    currentRun = null;
  }

  function run(): Promise<void> {
    if (stopSignal.aborted) return Promise.resolve();
    isRunRequested = true;
    currentRun ??= Promise.resolve().then(runUntilIdle);
    return currentRun;
  }

  async function stop(): Promise<void> {
    stopController.abort();
    cancelTimer?.();
    await currentRun;
  }

  return { run, waitUntilIdle: async () => void (await currentRun), stop };
}

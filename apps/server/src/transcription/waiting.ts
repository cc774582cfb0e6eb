import { once, type EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';

function ignoreAbort(error: unknown): void {
  if (!(error instanceof Error && error.name === 'AbortError')) throw error;
}

/** Resolves after `delayMs`, or as soon as `signal` is aborted. */
export async function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  await setTimeout(delayMs, undefined, { signal }).catch(ignoreAbort);
}

/**
 * Calls `check` until it returns a value: at once, after each `eventName`, and every `intervalMs`
 * in case an event was lost. Returns undefined once `signal` is aborted.
 */
export async function checkOnEvent<Value>(
  check: () => Promise<Value | undefined>,
  trigger: { emitter: EventEmitter; eventName: string; intervalMs: number },
  signal: AbortSignal,
): Promise<Value | undefined> {
  while (!signal.aborted) {
    const wakeUp = new AbortController();
    const endDelay = (): void => wakeUp.abort();
    // Listening starts before the check, so that an event during the check is not missed.
    trigger.emitter.on(trigger.eventName, endDelay);
    signal.addEventListener('abort', endDelay);
    try {
      const value = await check();
      if (value !== undefined) return value;
      await waitForDelay(trigger.intervalMs, wakeUp.signal);
    } finally {
      trigger.emitter.off(trigger.eventName, endDelay);
      signal.removeEventListener('abort', endDelay);
    }
  }
  return undefined;
}

export async function waitForAbort(signal: AbortSignal): Promise<void> {
  if (!signal.aborted) await once(signal, 'abort');
}

import { once, type EventEmitter } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import pg from 'pg';

import type { ServerContext } from '../context';

const RECONNECT_DELAY_MS = 1000;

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

/**
 * Runs `task` on a connection outside the pool, as LISTEN and session locks require, and again on
 * a new connection whenever it fails. The task's signal is aborted when the connection is lost or
 * the returned function is called.
 */
export function startConnectionTask(
  { db, logger }: Pick<ServerContext, 'db' | 'logger'>,
  task: (client: pg.Client, signal: AbortSignal) => Promise<void>,
): () => Promise<void> {
  const stopController = new AbortController();

  async function runOnNewConnection(): Promise<void> {
    const client = new pg.Client({ ...db.$client.options, keepAlive: true });
    const connectionController = new AbortController();
    client.on('error', (error) => connectionController.abort(error));
    const signal = AbortSignal.any([stopController.signal, connectionController.signal]);
    try {
      await client.connect();
      await task(client, signal);
      signal.throwIfAborted();
    } finally {
      await client.end();
    }
  }

  async function runUntilStopped(): Promise<void> {
    const { signal } = stopController;
    while (!signal.aborted) {
      await runOnNewConnection().catch((error: unknown) => {
        if (!signal.aborted) logger.warn({ err: error }, 'transcription task failed; reconnecting');
      });
      await waitForDelay(RECONNECT_DELAY_MS, signal);
    }
  }

  const completion = runUntilStopped();
  return () => {
    stopController.abort();
    return completion;
  };
}

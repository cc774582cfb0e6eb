import pg from 'pg';

import type { ServerContext } from '../context';
import { waitForDelay } from './waiting';

const RECONNECT_DELAY_MS = 1000;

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

import type { ServerContext } from '../context';

// PLACEHOLDER
export async function createMediaQueues(_context: ServerContext): Promise<void> {}

// PLACEHOLDER: returns the function that stops the worker.
export async function startMediaWorker(_context: ServerContext): Promise<() => Promise<void>> {
  return async () => {};
}

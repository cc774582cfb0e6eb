import type { ServerContext } from '../context';

// PLACEHOLDER
export async function createTranscriptionQueues(_context: ServerContext): Promise<void> {}

// PLACEHOLDER: returns the function that stops the worker.
export async function startTranscriptionWorker(
  _context: ServerContext,
): Promise<() => Promise<void>> {
  return async () => {};
}

import { ExportError } from './exportError';

/** Counts files while collecting, and bytes of media while writing. */
export interface ExportProgress {
  stage: 'collecting' | 'writing';
  completedCount: number;
  totalCount: number;
}

export interface ExportControls {
  signal?: AbortSignal;
  onProgress?(progress: ExportProgress): void;
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new ExportError({ kind: 'cancelled' });
}

/** Rejects as soon as `signal` aborts, without waiting for `work`. */
export function raceCancellation<Result>(
  work: Promise<Result>,
  signal: AbortSignal | undefined,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    signal?.addEventListener('abort', () => reject(new ExportError({ kind: 'cancelled' })));
    work.then(resolve, reject);
  });
}

export type ReportFailure =
  | { kind: 'cancelled' }
  | { kind: 'no_entries' }
  | { kind: 'too_many_entries' }
  | { kind: 'storage_full'; requiredBytes: number }
  /** The caller can ask again with `allowsMissingPhotos`. */
  | { kind: 'photos_missing'; photoCount: number }
  /** During generation an entry or the project was deleted, or a photo or cover figure changed. */
  | { kind: 'entries_changed' };

export class ReportGenerationError extends Error {
  override readonly name = 'ReportGenerationError';

  constructor(readonly failure: ReportFailure) {
    super(`report generation stopped: ${JSON.stringify(failure)}`);
  }
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new ReportGenerationError({ kind: 'cancelled' });
}

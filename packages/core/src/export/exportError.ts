export type ExportFailure =
  | { kind: 'cancelled' }
  | { kind: 'storage_full'; requiredBytes: number }
  /** The archive fits, but not twice. The caller can ask again without `reservesShareCopy`. */
  | { kind: 'no_space_to_share'; requiredBytes: number }
  /** The caller can ask again with `allowsMissingFiles`. */
  | { kind: 'files_missing'; fileCount: number }
  /** The project, an entry or a file was deleted during the export. */
  | { kind: 'project_changed' };

export class ExportError extends Error {
  override readonly name = 'ExportError';

  constructor(readonly failure: ExportFailure) {
    super(`project export stopped: ${JSON.stringify(failure)}`);
  }
}

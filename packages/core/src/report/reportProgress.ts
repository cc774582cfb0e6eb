/** Counts photos while downloading, and entries while printing. */
export interface ReportProgress {
  stage: 'downloading' | 'printing';
  completedCount: number;
  totalCount: number;
}

export interface GenerationControls {
  /** Takes effect after the download or chunk that is in progress. */
  signal?: AbortSignal;
  onProgress?(progress: ReportProgress): void;
}

export interface CaptureManager {
  /** Ends a running recording, keeping its clip in the draft. */
  close(): Promise<void>;
}

// PLACEHOLDER
export function createCaptureManager(_dependencies: object): CaptureManager {
  return { close: async () => {} };
}

import { createStore, type StoreApi } from 'zustand/vanilla';

/** Why a recording ended without the user stopping it. */
export type AutomaticStopReason = 'interruption' | 'durationLimit' | 'storageFull';

/** What changes too often, or lasts too briefly, to be stored in the draft. */
export interface CaptureState {
  /** The project whose draft is being recorded into. */
  recordingProjectId: string | null;
  /** Whole seconds of the running clip. */
  elapsedSec: number;
  /** The running clip's latest loudness values from 0 to 100, oldest first. */
  levels: number[];
  automaticStopReason: AutomaticStopReason | null;
  /** The project whose draft is waiting for a location fix. */
  locatingProjectId: string | null;
}

export type CaptureStateStore = StoreApi<CaptureState>;

export function createCaptureState(): CaptureStateStore {
  return createStore<CaptureState>(() => ({
    recordingProjectId: null,
    elapsedSec: 0,
    levels: [],
    automaticStopReason: null,
    locatingProjectId: null,
  }));
}

import { createStore, type StoreApi } from 'zustand/vanilla';

/** Why a recording ended without the user stopping it. */
export type AutomaticStopReason = 'interruption' | 'durationLimit' | 'storageFull';

/** The search for the location of a draft, which goes on after the draft has become an entry. */
export interface LocationSearch {
  projectId: string;
  /** The id of the draft, and then of its entry. */
  draftId: string;
  /** `stored` means that a fix or a refusal has been written to the draft or entry. */
  status: 'running' | 'stored' | 'failed';
}

/** What changes too often, or lasts too briefly, to be stored in the draft. */
export interface CaptureState {
  /** The project whose draft is being recorded into. */
  recordingProjectId: string | null;
  /** Whole seconds of the running clip. */
  elapsedSec: number;
  /** The running clip's latest loudness values from 0 to 100, oldest first. */
  levels: number[];
  automaticStopReason: AutomaticStopReason | null;
  /** The searches of this launch, oldest first. */
  locationSearches: LocationSearch[];
}

export type CaptureStateStore = StoreApi<CaptureState>;

export function createCaptureState(): CaptureStateStore {
  return createStore<CaptureState>(() => ({
    recordingProjectId: null,
    elapsedSec: 0,
    levels: [],
    automaticStopReason: null,
    locationSearches: [],
  }));
}

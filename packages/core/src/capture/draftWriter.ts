import type { Store } from '../database/store';
import { queueFileDeletions } from '../media/fileDeletions';
import type { Clock, LocationProvider, ReportError } from '../ports';
import type { CaptureStateStore } from './captureState';
import {
  getDraftFileNames,
  hasDraftMedia,
  UNAVAILABLE_LOCATION,
  updateDraft,
  type DraftContent,
} from './draft';
import { findLocation, storeLocation } from './draftLocation';

type GetChanges = (content: DraftContent) => Partial<DraftContent>;

export interface DraftWriter {
  /**
   * Changes the project's draft and deletes the files that the change leaves unused. The first clip
   * or photo sets the draft's time.
   */
  update(projectId: string, getChanges: GetChanges): Promise<void>;
  /**
   * Starts the location search of a draft that has just got its first clip or photo. It can show a
   * permission dialog, so it is called after the microphone or camera has been opened.
   */
  locate(projectId: string): void;
  close(): void;
}

export interface DraftWriterDependencies {
  store: Store;
  clock: Clock;
  locationProvider: LocationProvider;
  reportError: ReportError;
}

export function createDraftWriter(
  { store, clock, locationProvider, reportError }: DraftWriterDependencies,
  state: CaptureStateStore,
): DraftWriter {
  const closeController = new AbortController();
  /** A draft from an earlier launch is never located, because the phone may have moved since. */
  const unlocatedDraftIds = new Map<string, string>();
  let latestDraftId: string | null = null;

  function getStartValues(): Partial<DraftContent> {
    const timeMs = clock.getTimeMs();
    return {
      recordedAt: new Date(timeMs).toISOString(),
      tzOffsetMin: clock.getTzOffsetMin(timeMs),
      location: UNAVAILABLE_LOCATION,
    };
  }

  async function update(projectId: string, getChanges: GetChanges): Promise<void> {
    await store.write(async (transaction) => {
      let previousFileNames: string[] = [];
      let isFirstMedia = false;
      const draft = await updateDraft(transaction, projectId, (previous) => {
        const changes = getChanges(previous);
        previousFileNames = getDraftFileNames(previous);
        isFirstMedia = !hasDraftMedia(previous) && hasDraftMedia({ ...previous, ...changes });
        return isFirstMedia ? { ...changes, ...getStartValues() } : changes;
      });
      if (isFirstMedia) unlocatedDraftIds.set(projectId, draft.id);

      const fileNames = new Set(getDraftFileNames(draft.content));
      const unusedFileNames = previousFileNames.filter((name) => !fileNames.has(name));
      await queueFileDeletions(transaction.db, unusedFileNames);
    });
  }

  async function searchLocation(projectId: string, draftId: string): Promise<void> {
    const { signal } = closeController;
    state.setState({ locatingProjectId: projectId });
    try {
      const location = await findLocation(locationProvider, clock, signal);
      if (signal.aborted) return;
      await store.write((transaction) => storeLocation(transaction, draftId, location));
    } finally {
      if (latestDraftId === draftId) state.setState({ locatingProjectId: null });
    }
  }

  function locate(projectId: string): void {
    const draftId = unlocatedDraftIds.get(projectId);
    if (draftId === undefined) return;
    unlocatedDraftIds.delete(projectId);
    latestDraftId = draftId;
    searchLocation(projectId, draftId).catch(reportError);
  }

  return { update, locate, close: () => closeController.abort() };
}

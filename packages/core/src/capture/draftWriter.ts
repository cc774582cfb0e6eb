import type { Store } from '../database/store';
import { queueFileDeletions } from '../media/fileDeletions';
import type { Clock, LocationProvider, ReportError } from '../ports';
import type { CaptureStateStore, LocationSearch } from './captureState';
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
  /** By project id. A draft from an earlier launch gets none, because the phone may have moved. */
  const unstartedSearches = new Map<string, LocationSearch>();

  function getStartValues(): Partial<DraftContent> {
    const timeMs = clock.getTimeMs();
    return {
      recordedAt: new Date(timeMs).toISOString(),
      tzOffsetMin: clock.getTzOffsetMin(timeMs),
      location: UNAVAILABLE_LOCATION,
    };
  }

  function addSearch(search: LocationSearch): void {
    unstartedSearches.set(search.projectId, search);
    state.setState(({ locationSearches }) => ({ locationSearches: [...locationSearches, search] }));
  }

  function endSearch(search: LocationSearch, status: LocationSearch['status']): void {
    state.setState(({ locationSearches }) => ({
      locationSearches: locationSearches.map((item) =>
        item === search ? { ...item, status } : item,
      ),
    }));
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
      if (isFirstMedia) addSearch({ projectId, draftId: draft.id, status: 'running' });

      const fileNames = new Set(getDraftFileNames(draft.content));
      const unusedFileNames = previousFileNames.filter((name) => !fileNames.has(name));
      await queueFileDeletions(transaction.db, unusedFileNames);
    });
  }

  async function runSearch(search: LocationSearch): Promise<void> {
    const { signal } = closeController;
    let isStored = false;
    try {
      const location = await findLocation(locationProvider, clock, signal);
      if (signal.aborted) return;
      await store.write((transaction) => storeLocation(transaction, search.draftId, location));
      isStored = location.locationStatus !== 'unavailable';
    } finally {
      endSearch(search, isStored ? 'stored' : 'failed');
    }
  }

  function locate(projectId: string): void {
    const search = unstartedSearches.get(projectId);
    unstartedSearches.delete(projectId);
    if (search) runSearch(search).catch(reportError);
  }

  return { update, locate, close: () => closeController.abort() };
}

import { Mutex } from 'async-mutex';

import type { ImageProcessor, PickedPhoto } from '../ports';
import { createCaptureState, type CaptureStateStore } from './captureState';
import { createClipRecorder, type ClipRecorderDependencies } from './clipRecorder';
import { commitDraft, deleteDraft, deleteEmptyDraft } from './closeDraft';
import {
  getDraftContent,
  getDrafts,
  hasDraftMedia,
  type DraftDetails,
  type DraftLanguages,
} from './draft';
import { linkDraftToDefect } from './draftDefect';
import { createDraftPhotoList } from './draftPhotoList';
import { createDraftWriter, type DraftWriterDependencies } from './draftWriter';
import { createEntryPhotoAdder, type EntryPhotoAdder } from './entryPhotoAdder';
import { storeAnnotation, type RenderedAnnotation } from './photoAnnotation';
import {
  finishPhotos,
  importPhotos,
  removePhoto,
  type AddedPhotos,
  type PhotoList,
} from './photoImport';

/** Changes drafts, of which a project has at most one. Read them with `getDraftContent`. */
export interface CaptureManager {
  state: CaptureStateStore;
  entryPhotos: EntryPhotoAdder;
  /** Resolves when the drafts of an earlier launch have their clips and photo copies. */
  waitForRecovery(): Promise<void>;
  /** The caller obtains the microphone permission first. */
  startRecording(projectId: string): Promise<void>;
  stopRecording(): Promise<void>;
  removeClip(projectId: string, clipId: string): Promise<void>;
  addPhotos(projectId: string, photos: PickedPhoto[]): Promise<AddedPhotos>;
  /** Adds what `pick` returns, and remembers the project in case the app is destroyed meanwhile. */
  pickPhotos(projectId: string, pick: () => Promise<PickedPhoto[]>): Promise<AddedPhotos>;
  /** Completes a `pickPhotos` of an earlier launch. Returns the project id if its draft has media. */
  resumePickPhotos(takePendingPhotos: () => Promise<PickedPhoto[]>): Promise<string | null>;
  removePhoto(projectId: string, photoId: string): Promise<void>;
  /** Works on a photo of a draft or of a saved entry. Null restores the original. */
  annotatePhoto(photoId: string, rendered: RenderedAnnotation | null): Promise<void>;
  setLanguages(projectId: string, languages: Partial<DraftLanguages>): Promise<void>;
  setDetails(projectId: string, details: Partial<DraftDetails>): Promise<void>;
  /** Makes an empty draft the "after" entry of the defect. */
  linkDefect(projectId: string, defectId: string): Promise<void>;
  /** Includes a running clip. Returns the entry's id, or null when there is nothing to save. */
  saveDraft(projectId: string): Promise<string | null>;
  discardDraft(projectId: string): Promise<void>;
  /** Ends a running recording, and deletes the draft only if it has no clip and no photo. */
  releaseDraft(projectId: string): Promise<void>;
  /** Ends a running recording, keeping its clip in the draft. */
  close(): Promise<void>;
}

interface CaptureDependencies extends ClipRecorderDependencies, DraftWriterDependencies {
  imageProcessor: ImageProcessor;
}

export function createCaptureManager(dependencies: CaptureDependencies): CaptureManager {
  const { store, reportError } = dependencies;
  const state = createCaptureState();
  const writer = createDraftWriter(dependencies, state);
  const getPhotoList = (projectId: string): PhotoList =>
    createDraftPhotoList(store, writer, projectId);
  const clipRecorder = createClipRecorder(dependencies, state, writer, () => {
    stopRecording().catch(reportError);
  });

  // Separate locks, so that stopping a recording never waits for a batch of photos.
  const audioMutex = new Mutex();
  const photoMutex = new Mutex();
  const entryPhotos = createEntryPhotoAdder(dependencies, photoMutex);

  function stopRecording(): Promise<void> {
    return audioMutex.runExclusive(clipRecorder.stop);
  }

  function closeDraft<Result>(projectId: string, work: () => Promise<Result>): Promise<Result> {
    return audioMutex.runExclusive(async () => {
      if (state.getState().recordingProjectId === projectId) await clipRecorder.stop();
      const result = await photoMutex.runExclusive(work);
      state.setState({ automaticStopReason: null });
      return result;
    });
  }

  function addPhotos(projectId: string, photos: PickedPhoto[]): Promise<AddedPhotos> {
    return photoMutex.runExclusive(() =>
      importPhotos(dependencies, getPhotoList(projectId), photos),
    );
  }

  async function pickPhotos(
    projectId: string,
    pick: () => Promise<PickedPhoto[]>,
  ): Promise<AddedPhotos> {
    await writer.update(projectId, () => ({ isAwaitingPhoto: true }));
    const photos = await pick().catch(async (error: unknown) => {
      await writer.update(projectId, () => ({ isAwaitingPhoto: false }));
      throw error;
    });
    // Both are queued at once, so that a Save cannot come between them.
    const [, added] = await Promise.all([
      writer.update(projectId, () => ({ isAwaitingPhoto: false })),
      addPhotos(projectId, photos),
    ]);
    return added;
  }

  function recoverDrafts(
    mutex: Mutex,
    recover: (projectId: string) => Promise<void>,
  ): Promise<void> {
    return mutex.runExclusive(async () => {
      for (const { projectId } of await getDrafts(store))
        await recover(projectId).catch(reportError);
    });
  }

  const recovery = Promise.all([
    recoverDrafts(audioMutex, async (projectId) => {
      await clipRecorder.recover(projectId);
      await store.write((transaction) => deleteEmptyDraft(transaction, projectId));
    }),
    recoverDrafts(photoMutex, (projectId) => finishPhotos(dependencies, getPhotoList(projectId))),
    entryPhotos.recoverPhotos(),
  ]).catch(reportError);

  return {
    state,
    entryPhotos,
    stopRecording,
    addPhotos,
    pickPhotos,

    async waitForRecovery() {
      await recovery;
    },

    startRecording: (projectId) => audioMutex.runExclusive(() => clipRecorder.start(projectId)),

    removeClip: (projectId, clipId) =>
      writer.update(projectId, ({ clips }) => ({ clips: clips.filter(({ id }) => id !== clipId) })),

    async resumePickPhotos(takePendingPhotos) {
      const draft = (await getDrafts(store)).find(({ content }) => content.isAwaitingPhoto);
      if (!draft) return null;
      const { errors } = await pickPhotos(draft.projectId, takePendingPhotos);
      for (const error of errors) reportError(error);
      await store.write((transaction) => deleteEmptyDraft(transaction, draft.projectId));
      return hasDraftMedia(await getDraftContent(store, draft.projectId)) ? draft.projectId : null;
    },

    removePhoto: (projectId, photoId) =>
      photoMutex.runExclusive(() => removePhoto(getPhotoList(projectId), photoId)),

    annotatePhoto: (photoId, rendered) =>
      photoMutex.runExclusive(() =>
        storeAnnotation({ ...dependencies, writer }, photoId, rendered),
      ),

    setLanguages: (projectId, languages) => writer.update(projectId, () => languages),

    setDetails: (projectId, details) => writer.update(projectId, () => details),

    linkDefect: (projectId, defectId) =>
      store.write((transaction) => linkDraftToDefect(transaction, projectId, defectId)),

    saveDraft: (projectId) =>
      closeDraft(projectId, async () => {
        await clipRecorder.recover(projectId);
        await finishPhotos(dependencies, getPhotoList(projectId));
        return store.write((transaction) => commitDraft(transaction, projectId));
      }),

    discardDraft: (projectId) =>
      closeDraft(projectId, () =>
        store.write((transaction) => deleteDraft(transaction, projectId)),
      ),

    releaseDraft: (projectId) =>
      closeDraft(projectId, () =>
        store.write((transaction) => deleteEmptyDraft(transaction, projectId)),
      ),

    async close() {
      writer.close();
      await stopRecording().catch(reportError);
      await photoMutex.waitForUnlock();
    },
  };
}

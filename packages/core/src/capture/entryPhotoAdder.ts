import type { Mutex } from 'async-mutex';

import { photoDrafts } from '../database/schema';
import type { Store } from '../database/store';
import type { PickedPhoto, ReportError } from '../ports';
import { createEntryPhotoList, setAwaitingPhoto } from './entryPhotoList';
import {
  finishPhotos,
  importPhotos,
  type AddedPhotos,
  type PhotoImportDependencies,
} from './photoImport';

/** Adds photos to saved entries. */
export interface EntryPhotoAdder {
  /** Adds what `pick` returns, and remembers the entry in case the app is destroyed meanwhile. */
  pickPhotos(entryId: string, pick: () => Promise<PickedPhoto[]>): Promise<AddedPhotos>;
  /** Completes a `pickPhotos` of an earlier launch. Returns the entry's id if a photo came back. */
  resumePickPhotos(takePendingPhotos: () => Promise<PickedPhoto[]>): Promise<string | null>;
  /** Adds the photos of `listUnfinishedPhotos`. */
  finishPhotos(entryId: string): Promise<void>;
  discardUnfinishedPhotos(entryId: string): Promise<void>;
  /** Adds the photos that an earlier launch left unfinished. */
  recoverPhotos(): Promise<void>;
}

export function createEntryPhotoAdder(
  dependencies: PhotoImportDependencies & { store: Store; reportError: ReportError },
  photoMutex: Mutex,
): EntryPhotoAdder {
  const { store, reportError } = dependencies;

  function listPhotoDrafts(): Promise<(typeof photoDrafts.$inferSelect)[]> {
    return store.read((db) => db.select().from(photoDrafts));
  }

  async function pickPhotos(
    entryId: string,
    pick: () => Promise<PickedPhoto[]>,
  ): Promise<AddedPhotos> {
    await setAwaitingPhoto(store, entryId, true);
    try {
      const photos = await pick();
      const list = createEntryPhotoList(store, entryId);
      return await photoMutex.runExclusive(() => importPhotos(dependencies, list, photos));
    } finally {
      await setAwaitingPhoto(store, entryId, false);
    }
  }

  return {
    pickPhotos,

    async resumePickPhotos(takePendingPhotos) {
      const draft = (await listPhotoDrafts()).find(({ isAwaitingPhoto }) => isAwaitingPhoto);
      if (!draft) return null;
      const { photoIds, errors } = await pickPhotos(draft.entryId, takePendingPhotos);
      for (const error of errors) reportError(error);
      return photoIds.length + errors.length > 0 ? draft.entryId : null;
    },

    finishPhotos: (entryId) =>
      photoMutex.runExclusive(() =>
        finishPhotos(dependencies, createEntryPhotoList(store, entryId)),
      ),

    discardUnfinishedPhotos: (entryId) =>
      photoMutex.runExclusive(() => createEntryPhotoList(store, entryId).updatePhotos(() => [])),

    recoverPhotos: () =>
      photoMutex.runExclusive(async () => {
        for (const { entryId } of await listPhotoDrafts()) {
          await finishPhotos(dependencies, createEntryPhotoList(store, entryId)).catch(reportError);
        }
      }),
  };
}

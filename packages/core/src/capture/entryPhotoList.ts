import { eq } from 'drizzle-orm';

import type { Database } from '../database/database';
import { photoDrafts, photos } from '../database/schema';
import type { Store, Transaction } from '../database/store';
import { selectEntryRow } from '../entries/entryDetails';
import { appendPhoto } from '../entries/entryPhotos';
import { queueFileDeletions } from '../media/fileDeletions';
import { getPhotoFileNames, toNewPhoto, type DraftPhoto } from './draft';
import type { PhotoList } from './photoImport';

type PhotoDraft = typeof photoDrafts.$inferSelect;

async function selectPhotoDraft(db: Database, entryId: string): Promise<PhotoDraft> {
  const draft = await db.select().from(photoDrafts).where(eq(photoDrafts.entryId, entryId)).get();
  return draft ?? { entryId, photos: [], isAwaitingPhoto: false };
}

/** A row keeps its entry from being removed by a pull, so an unused one is deleted. */
async function writePhotoDraft(db: Database, draft: PhotoDraft): Promise<void> {
  await db.delete(photoDrafts).where(eq(photoDrafts.entryId, draft.entryId));
  if (draft.isAwaitingPhoto || draft.photos.length > 0) await db.insert(photoDrafts).values(draft);
}

export function setAwaitingPhoto(
  store: Store,
  entryId: string,
  isAwaitingPhoto: boolean,
): Promise<void> {
  return store.write(async ({ db }) =>
    writePhotoDraft(db, { ...(await selectPhotoDraft(db, entryId)), isAwaitingPhoto }),
  );
}

/** Returns the photos that are stored for the entry and not yet in it, for lack of their copies. */
export function listUnfinishedPhotos(store: Store, entryId: string): Promise<DraftPhoto[]> {
  return store.read(async (db) => (await selectPhotoDraft(db, entryId)).photos);
}

async function updatePhotos(
  transaction: Transaction,
  entryId: string,
  getPhotos: (photos: DraftPhoto[]) => DraftPhoto[],
): Promise<void> {
  const { db } = transaction;
  const draft = await selectPhotoDraft(db, entryId);
  const newPhotos = getPhotos(draft.photos);
  const removedPhotos = draft.photos.filter(
    ({ id }) => !newPhotos.some((photo) => photo.id === id),
  );
  await queueFileDeletions(db, removedPhotos.flatMap(getPhotoFileNames));
  await writePhotoDraft(db, { ...draft, photos: newPhotos.filter(({ copies }) => !copies) });

  // The user may have deleted the entry while the copies were being made.
  const entry = await selectEntryRow(db, entryId);
  for (const photo of newPhotos.filter(({ copies }) => copies)) {
    if (entry) await appendPhoto(transaction, entry, toNewPhoto(photo));
    else await queueFileDeletions(db, getPhotoFileNames(photo));
  }
}

/** A photo leaves this list for the saved entry in the transaction that stores its copies. */
export function createEntryPhotoList(store: Store, entryId: string): PhotoList {
  return {
    getPhotos: () => listUnfinishedPhotos(store, entryId),
    countPhotos: () =>
      store.read(async (db) => {
        const savedCount = await db.$count(photos, eq(photos.entryId, entryId));
        return savedCount + (await selectPhotoDraft(db, entryId)).photos.length;
      }),
    updatePhotos: (getPhotos) =>
      store.write((transaction) => updatePhotos(transaction, entryId, getPhotos)),
  };
}

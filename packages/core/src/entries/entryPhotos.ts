import { eq, max } from 'drizzle-orm';

import { photos } from '../database/schema';
import type { Store, Transaction } from '../database/store';
import { applyChange } from '../sync/applyChange';
import { createPhoto, type NewPhoto } from './createEntry';
import { selectEntryView, type EntryView } from './entryViews';

/** Adds `photo` after the saved entry's other photos, and records when. */
export async function appendPhoto(
  transaction: Transaction,
  { id: entryId, projectId }: Pick<EntryView, 'id' | 'projectId'>,
  photo: NewPhoto,
): Promise<void> {
  const last = await transaction.db
    .select({ position: max(photos.position) })
    .from(photos)
    .where(eq(photos.entryId, entryId))
    .get();
  const position = (last?.position ?? -1) + 1;
  const addedAt = transaction.timestamp;
  await createPhoto(transaction, photo, { projectId, entryId, position, addedAt });
}

/** An entry keeps at least one clip or photo. */
export function canRemovePhoto(entry: Pick<EntryView, 'clips' | 'photos'>): boolean {
  return entry.photos.length > 0 && entry.clips.length + entry.photos.length > 1;
}

/** Deletes the photo and its files everywhere. The entry records the time. */
export function removeEntryPhoto(store: Store, entryId: string, photoId: string): Promise<void> {
  return store.write(async (transaction) => {
    const entry = await selectEntryView(transaction.db, entryId);
    // Another phone's removal may have arrived first.
    if (!entry?.photos.some(({ id }) => id === photoId)) return;
    if (!canRemovePhoto(entry)) {
      throw new Error(`photo ${photoId} is the only clip or photo of entry ${entryId}`);
    }
    const { timestamp } = transaction;
    await applyChange(transaction, { name: 'deletePhoto', rowId: photoId, values: {} });
    await applyChange(transaction, {
      name: 'updateEntry',
      rowId: entryId,
      values: { photoRemovedAt: timestamp, updatedAt: timestamp },
    });
  });
}

import { entryDetailsSchema, type Entry, type EntryDetails } from '@sitelog/protocol';
import { eq } from 'drizzle-orm';

import type { Database } from '../database/database';
import { entries } from '../database/schema';
import type { Store, Transaction } from '../database/store';
import { applyChange } from '../sync/applyChange';

const partialDetailsSchema = entryDetailsSchema.partial();
const DETAIL_FIELDS = entryDetailsSchema.keyof().options;

export function selectEntryRow(db: Database, entryId: string): Promise<Entry | undefined> {
  return db.select().from(entries).where(eq(entries.id, entryId)).get();
}

/** Writes only the fields that differ, so that another phone's changes to the others survive. */
export async function writeEntryDetails(
  transaction: Transaction,
  entryId: string,
  details: Partial<EntryDetails>,
): Promise<void> {
  const entry = await selectEntryRow(transaction.db, entryId);
  if (!entry) throw new Error(`entries has no row ${entryId}`);

  const parsedDetails = partialDetailsSchema.parse(details);
  const changes = DETAIL_FIELDS.map((field) => [field, parsedDetails[field]] as const).filter(
    ([field, value]) => value !== undefined && value !== entry[field],
  );
  if (changes.length === 0) return;

  const values = { ...Object.fromEntries(changes), updatedAt: transaction.timestamp };
  await applyChange(transaction, { name: 'updateEntry', rowId: entryId, values });
}

export function updateEntryDetails(
  store: Store,
  entryId: string,
  details: Partial<EntryDetails>,
): Promise<void> {
  return store.write((transaction) => writeEntryDetails(transaction, entryId, details));
}

/** A blank `caption` removes it. */
export function updatePhotoCaption(store: Store, photoId: string, caption: string): Promise<void> {
  return store.write((transaction) =>
    applyChange(transaction, {
      name: 'updatePhotoCaption',
      rowId: photoId,
      values: { caption: caption.trim() || null },
    }),
  );
}

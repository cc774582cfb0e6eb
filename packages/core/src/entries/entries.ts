import { eq } from 'drizzle-orm';

import { entries } from '../database/schema';
import type { Store } from '../database/store';
import { applyChange } from '../sync/applyChange';
import { selectEntryViews, type EntryView } from './entryViews';

export async function getEntry(store: Store, entryId: string): Promise<EntryView | null> {
  const selection = { where: eq(entries.id, entryId), orderBy: [], limit: 1 };
  const [entry] = await store.read((db) => selectEntryViews(db, selection));
  return entry ?? null;
}

export function updateEntryTitle(store: Store, entryId: string, title: string): Promise<void> {
  return store.write((transaction) =>
    applyChange(transaction, {
      name: 'updateEntry',
      rowId: entryId,
      values: { title: title.trim() || null, updatedAt: transaction.timestamp },
    }),
  );
}

export function deleteEntry(store: Store, entryId: string): Promise<void> {
  return store.write((transaction) =>
    applyChange(transaction, { name: 'deleteEntry', rowId: entryId, values: {} }),
  );
}

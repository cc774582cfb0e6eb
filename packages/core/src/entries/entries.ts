import type { Store } from '../database/store';
import { applyChange } from '../sync/applyChange';
import { selectEntryView, type EntryView } from './entryViews';

export function getEntry(store: Store, entryId: string): Promise<EntryView | null> {
  return store.read((db) => selectEntryView(db, entryId));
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

import type { Store, Transaction } from '../database/store';
import { selectEntryRow, updateEntryDetails, writeEntryDetails } from '../entries/entryDetails';

/**
 * A defect that is closed already keeps its closing time. One that has been deleted or given
 * another category is left alone, so that it cannot fail the save of its closing entry.
 */
export async function writeDefectClosure(
  transaction: Transaction,
  defectId: string,
  closingEntryId?: string,
): Promise<void> {
  const defect = await selectEntryRow(transaction.db, defectId);
  if (defect?.category !== 'defect') return;
  await writeEntryDetails(transaction, defectId, {
    defectClosedAt: defect.defectClosedAt ?? transaction.timestamp,
    defectClosingEntryId: closingEntryId,
  });
}

export function closeDefect(store: Store, defectId: string): Promise<void> {
  return store.write((transaction) => writeDefectClosure(transaction, defectId));
}

/** The closing entry stays in the diary, without its link. */
export function reopenDefect(store: Store, defectId: string): Promise<void> {
  return updateEntryDetails(store, defectId, { defectClosedAt: null, defectClosingEntryId: null });
}

import type { Entry } from '@sitelog/protocol';
import { and, eq, isNotNull } from 'drizzle-orm';

import { entries } from '../database/schema';
import type { Store, Transaction } from '../database/store';
import { selectEntryRow, updateEntryDetails, writeEntryDetails } from '../entries/entryDetails';
import { selectEntryView, type EntryView } from '../entries/entryViews';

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

export interface DefectLinks {
  /** The entry that shows the repair of this defect, unless it has been deleted. */
  closingEntry: EntryView | null;
  /** The defect whose repair this entry shows. */
  repairedDefect: Entry | null;
}

export function getDefectLinks(store: Store, entryId: string): Promise<DefectLinks> {
  return store.read(async (db) => {
    const closingEntryId = (await selectEntryRow(db, entryId))?.defectClosingEntryId;
    const repairedDefect = await db
      .select()
      .from(entries)
      .where(
        and(
          eq(entries.defectClosingEntryId, entryId),
          eq(entries.category, 'defect'),
          isNotNull(entries.defectClosedAt),
        ),
      )
      .get();
    return {
      closingEntry: closingEntryId ? await selectEntryView(db, closingEntryId) : null,
      repairedDefect: repairedDefect ?? null,
    };
  });
}

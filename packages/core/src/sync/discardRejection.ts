import { MUTATIONS, type ParentTableName } from '@sitelog/protocol';
import { eq } from 'drizzle-orm';

import { deleteDraft } from '../capture/closeDraft';
import type { Database } from '../database/database';
import { inList } from '../database/inList';
import { mediaFiles, outbox, rejectedMutations, SYNCED_TABLES } from '../database/schema';
import type { Store, Transaction } from '../database/store';
import { queueMediaFileDeletions } from '../media/fileDeletions';
import { applyChange } from './applyChange';
import { deleteDays } from './dayRows';
import { isCreation } from './mutationLog';
import { listDates, listOwnerIds, selectProblemGroups, type ProblemGroup } from './problemGroups';
import { updatePosition } from './syncPosition';
import { DELETE_MUTATION_NAMES } from './tombstones';

/** Deletes on the server too, which can hold a row whose creation seemed to fail. */
export async function deleteRows(
  transaction: Transaction,
  tableName: ParentTableName,
  rowIds: string[],
): Promise<void> {
  const table = SYNCED_TABLES[tableName];
  const rows = await transaction.db
    .select({ id: table.id })
    .from(table)
    .where(inList(table.id, rowIds));
  for (const { id } of rows) {
    await applyChange(transaction, {
      name: DELETE_MUTATION_NAMES[tableName],
      rowId: id,
      values: {},
    });
  }
}

/** Forgets the group's mutations, and pulls from zero to get the server's rows back. */
async function undoMutations(db: Database, { problems }: ProblemGroup): Promise<void> {
  const rowIds = problems.map((problem) => problem.rowId);
  const discarded = await db
    .delete(rejectedMutations)
    .where(inList(rejectedMutations.rowId, rowIds))
    .returning({ mutation: rejectedMutations.mutation });
  for (const { mutation } of discarded.filter((row) => isCreation(row.mutation))) {
    const table = SYNCED_TABLES[MUTATIONS[mutation.name].table];
    await queueMediaFileDeletions(db, eq(mediaFiles.id, mutation.rowId));
    await db.delete(table).where(eq(table.id, mutation.rowId));
    // A queued update would otherwise apply to the next row that gets the same derived id.
    await db.delete(outbox).where(eq(outbox.rowId, mutation.rowId));
  }
  await updatePosition(db, { cursor: 0 });
}

/** Gives up the content of a `Rejection` for good. Ask the user first. */
export function discardRejection(store: Store, rejectionId: string): Promise<void> {
  return store.write(async (transaction) => {
    const group = (await selectProblemGroups(transaction.db)).get(rejectionId);
    if (!group) return;
    transaction.hasMutations = true;
    if (!group.isSubjectUnsynced || group.subject === 'supportRequest') {
      return undoMutations(transaction.db, group);
    }
    if (group.subject === 'photo') return deleteRows(transaction, 'photos', [group.id]);
    await deleteRows(transaction, 'entries', listOwnerIds(group, 'entryId'));
    await deleteRows(transaction, 'reports', listOwnerIds(group, 'reportId'));
    if (group.subject !== 'project') return;
    if (group.reason === 'project_deleted') {
      await deleteDays(transaction.db, group.id, listDates(group));
      // With nothing left to protect, the project goes by itself, unless it has a draft.
      await transaction.db
        .delete(rejectedMutations)
        .where(eq(rejectedMutations.projectId, group.id));
    } else {
      await deleteDraft(transaction, group.id);
      await deleteRows(transaction, 'projects', [group.id]);
    }
  });
}

import type { Entry } from '@sitelog/protocol';
import { and, asc, eq, isNull, sql } from 'drizzle-orm';

import { listLoggedDefectIds, recordDefectIds } from '../../backup/accountLog';
import { entries } from '../schema';
import { matchIds } from '../tables';
import type { RuleContext } from './createRule';

type UnnumberedEntry = Pick<Entry, 'id' | 'projectId' | 'category'>;

/**
 * Returns the changed entries that may need a number, in the order of the push. A replayed entry
 * can have had one whatever its category is now.
 */
async function selectUnnumberedEntries({
  transaction,
  batch,
  hasReplays,
}: RuleContext): Promise<UnnumberedEntry[]> {
  const ids = [...batch.changedRows.entries.values()]
    .filter((row) => hasReplays || ('category' in row && row.category === 'defect'))
    .map((row) => row.id);
  if (ids.length === 0) return [];
  const { id, userId, projectId, category, defectNumber, version } = entries;
  return transaction
    .select({ id, projectId, category })
    .from(entries)
    .where(and(eq(userId, batch.user.id), matchIds(id, ids), isNull(defectNumber)))
    .orderBy(asc(version));
}

async function numberProjectDefects(
  { transaction, batch, accountLogDirectory }: RuleContext,
  projectId: string,
  projectEntries: UnnumberedEntry[],
): Promise<void> {
  const userId = batch.user.id;
  const loggedIds = await listLoggedDefectIds(accountLogDirectory, userId, projectId);
  const newIds = projectEntries.filter(({ category }) => category === 'defect').map(({ id }) => id);
  const defectIds = [...new Set([...loggedIds, ...newIds])];
  if (defectIds.length === 0) return;
  if (defectIds.length > loggedIds.length) {
    await recordDefectIds(accountLogDirectory, userId, projectId, defectIds);
  }

  const entryIds = projectEntries.map(({ id }) => id);
  await transaction
    .update(entries)
    .set({ defectNumber: sql`array_position(${sql.param(defectIds)}::uuid[], ${entries.id})` })
    .where(and(eq(entries.userId, userId), matchIds(entries.id, entryIds)));
}

/**
 * Numbers the defects among the entries that the push has written. A number may be printed in a
 * report, so it is the entry's position in the account log, which neither a deletion nor a restore
 * shortens. The log is written before the commit: a push that fails gets the same numbers again.
 */
export async function assignDefectNumbers(context: RuleContext): Promise<void> {
  const unnumberedEntries = await selectUnnumberedEntries(context);
  for (const projectId of new Set(unnumberedEntries.map((entry) => entry.projectId))) {
    const projectEntries = unnumberedEntries.filter((entry) => entry.projectId === projectId);
    await numberProjectDefects(context, projectId, projectEntries);
  }
}

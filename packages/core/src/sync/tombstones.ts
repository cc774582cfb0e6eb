import {
  parentTableNameSchema,
  type Mutation,
  type ParentTableName,
  type Tombstone,
} from '@sitelog/protocol';
import { eq, inArray } from 'drizzle-orm';

import type { Database } from '../database/database';
import { inList } from '../database/inList';
import {
  acknowledgedMutations,
  deferredTombstones,
  mediaFiles,
  outbox,
  rejectedMutations,
  SYNCED_TABLES,
  uploads,
} from '../database/schema';
import type { Transaction } from '../database/store';
import { deleteUnprotectedDays } from './dayRows';
import { deleteRowTrees, matchMutations, matchParents } from './deleteRowTrees';
import { acknowledgeMutations, requeueMutations } from './mutationLog';
import { selectProtectedIds } from './protectedRows';

export const DELETE_MUTATION_NAMES = {
  projects: 'deleteProject',
  entries: 'deleteEntry',
  reports: 'deleteReport',
  photos: 'deletePhoto',
} as const;

/** Deletes the projects' entries, reports and days that hold nothing protected. */
async function deleteUnprotectedChildren(
  db: Database,
  projectIds: string[],
  protectedIds: Set<string>,
): Promise<void> {
  for (const tableName of ['entries', 'reports'] as const) {
    const table = SYNCED_TABLES[tableName];
    const rows = await db
      .select({ id: table.id })
      .from(table)
      .where(inList(table.projectId, projectIds));
    const rowIds = rows.map(({ id }) => id).filter((id) => !protectedIds.has(id));
    await deleteRowTrees(db, tableName, rowIds);
  }
  for (const projectId of projectIds) await deleteUnprotectedDays(db, projectId, protectedIds);
}

/** Deletes the rows, except what is protected, which waits for the user's decision. */
async function deleteOrDeferRows(
  db: Database,
  tableName: ParentTableName,
  rowIds: string[],
): Promise<void> {
  const protectedIds = await selectProtectedIds(db, tableName, rowIds);
  const deletedIds = rowIds.filter((id) => !protectedIds.has(id));
  await deleteRowTrees(db, tableName, deletedIds);

  const deferredIds = rowIds.filter((id) => protectedIds.has(id));
  if (deferredIds.length === 0) return;
  if (tableName === 'projects') await deleteUnprotectedChildren(db, deferredIds, protectedIds);
  await db
    .insert(deferredTombstones)
    .values(deferredIds.map((id) => ({ id, tableName })))
    .onConflictDoNothing();
  await db
    .delete(acknowledgedMutations)
    .where(matchMutations(db, acknowledgedMutations, tableName, deferredIds));
  const fileIds = db
    .select({ id: mediaFiles.id })
    .from(mediaFiles)
    .where(matchParents(mediaFiles, tableName, deferredIds));
  await db
    .update(uploads)
    .set({ errorCode: 'row_deleted' })
    .where(inArray(uploads.fileId, fileIds));
}

/**
 * Logs other phones' deletions of this phone's rows like its own, so that a restore does not bring
 * the rows back here even if the deleting phone never syncs again.
 */
async function logDeletions(
  { db, createId }: Transaction,
  tableName: ParentTableName,
  rowIds: string[],
): Promise<void> {
  const table = SYNCED_TABLES[tableName];
  const rows = await db.select({ id: table.id }).from(table).where(inList(table.id, rowIds));
  if (rows.length === 0) return;

  const name = DELETE_MUTATION_NAMES[tableName];
  // The outbox assigns the sequences.
  const queued = await db
    .insert(outbox)
    .values(
      rows.map(({ id }) => ({
        rowId: id,
        mutation: { id: createId(), name, rowId: id, values: {} } as Mutation,
      })),
    )
    .returning({ sequence: outbox.sequence });
  await acknowledgeMutations(
    db,
    queued.map(({ sequence }) => [sequence, null]),
    null,
  );
}

export async function applyTombstones(
  transaction: Transaction,
  tombstones: Tombstone[],
): Promise<void> {
  for (const tableName of parentTableNameSchema.options) {
    const rowIds = tombstones.filter(({ table }) => table === tableName).map(({ id }) => id);
    if (rowIds.length === 0) continue;
    await logDeletions(transaction, tableName, rowIds);
    await deleteOrDeferRows(transaction.db, tableName, rowIds);
  }
  // A removed photo may have made room for one that the server refused.
  if (tombstones.some(({ table }) => table === 'photos')) {
    const isOverLimit = eq(rejectedMutations.code, 'entry_limit_exceeded');
    await requeueMutations(transaction.db, rejectedMutations, isOverLimit);
  }
}

/** Returns the deferred tombstones that protect nothing any more, as when a draft is discarded. */
export async function selectDueTombstones(db: Database): Promise<Tombstone[]> {
  const tombstones: Tombstone[] = [];
  for (const { id, tableName } of await db.select().from(deferredTombstones)) {
    const protectedIds = await selectProtectedIds(db, tableName, [id]);
    if (!protectedIds.has(id)) tombstones.push({ table: tableName, id });
  }
  return tombstones;
}

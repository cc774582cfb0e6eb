import { listDescendantTables, PARENT_FIELDS, type ParentTableName } from '@sitelog/protocol';
import { and, getTableColumns, inArray, isNotNull, or, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '../database/database';
import { inList } from '../database/inList';
import {
  acknowledgedMutations,
  deferredTombstones,
  entries,
  keptProjects,
  mediaFiles,
  outbox,
  rejectedMutations,
  reports,
  SYNCED_TABLES,
  transcriptionJobs,
} from '../database/schema';
import { queueMediaFileDeletions } from '../media/fileDeletions';

/** Matches the rows of `table` that belong to one of the rows `parentIds` of `parentTable`. */
export function matchParents(
  table: SQLiteTable,
  parentTable: ParentTableName,
  parentIds: string[],
): SQL {
  return inList(getTableColumns(table)[PARENT_FIELDS[parentTable]] as SQLiteColumn, parentIds);
}

/** Matches the mutations in `table` that hold content of the rows or of their descendants. */
export function matchMutations(
  db: Database,
  table: typeof outbox | typeof rejectedMutations | typeof acknowledgedMutations,
  parentTable: ParentTableName,
  parentIds: string[],
): SQL | undefined {
  if (parentTable !== 'photos') return matchParents(table, parentTable, parentIds);
  const fileIds = db
    .select({ id: mediaFiles.id })
    .from(mediaFiles)
    .where(inList(mediaFiles.photoId, parentIds));
  // A photo's own deletion has no `entryId`, and must outlive the photo.
  return and(
    isNotNull(table.entryId),
    or(inList(table.rowId, parentIds), inArray(table.rowId, fileIds)),
  );
}

async function deleteProjectState(db: Database, projectIds: string[]): Promise<void> {
  const [entryIds, reportIds] = [
    db.select({ id: entries.id }).from(entries).where(inList(entries.projectId, projectIds)),
    db.select({ id: reports.id }).from(reports).where(inList(reports.projectId, projectIds)),
  ];
  await db.delete(transcriptionJobs).where(inArray(transcriptionJobs.entryId, entryIds));
  await db
    .delete(deferredTombstones)
    .where(or(inArray(deferredTombstones.id, entryIds), inArray(deferredTombstones.id, reportIds)));
  await db.delete(keptProjects).where(inList(keptProjects.id, projectIds));
}

/**
 * Deletes rows with their descendants, transcription jobs and every mutation that holds their
 * content, and queues their files' deletion.
 */
export async function deleteRowTrees(
  db: Database,
  tableName: ParentTableName,
  rowIds: string[],
): Promise<void> {
  if (rowIds.length === 0) return;
  await queueMediaFileDeletions(db, matchParents(mediaFiles, tableName, rowIds));
  if (tableName === 'projects') await deleteProjectState(db, rowIds);
  await db.delete(transcriptionJobs).where(inList(transcriptionJobs.entryId, rowIds));
  await db.delete(deferredTombstones).where(inList(deferredTombstones.id, rowIds));

  for (const table of [outbox, rejectedMutations, acknowledgedMutations]) {
    await db.delete(table).where(matchMutations(db, table, tableName, rowIds));
  }
  for (const table of listDescendantTables(tableName).map((name) => SYNCED_TABLES[name])) {
    await db.delete(table).where(matchParents(table, tableName, rowIds));
  }
  const table = SYNCED_TABLES[tableName];
  await db.delete(table).where(inList(table.id, rowIds));
}

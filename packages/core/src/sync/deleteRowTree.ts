import { listDescendantTables, PARENT_FIELDS, type ParentTableName } from '@sitelog/protocol';
import { eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '../database/database';
import { entries, mediaFiles, SYNCED_TABLES, transcriptionJobs } from '../database/schema';
import { queueMediaFileDeletions } from '../media/fileDeletions';

function matchParent(table: SQLiteTable, parentTable: ParentTableName, parentId: string): SQL {
  const column = getTableColumns(table)[PARENT_FIELDS[parentTable]] as SQLiteColumn;
  return eq(column, parentId);
}

/** Deletes a row with its descendants and transcription jobs, and queues their files' deletion. */
export async function deleteRowTree(
  db: Database,
  tableName: ParentTableName,
  rowId: string,
): Promise<void> {
  await queueMediaFileDeletions(db, matchParent(mediaFiles, tableName, rowId));

  const entryIds =
    tableName === 'projects'
      ? db.select({ id: entries.id }).from(entries).where(eq(entries.projectId, rowId))
      : [rowId];
  await db.delete(transcriptionJobs).where(inArray(transcriptionJobs.entryId, entryIds));

  for (const descendantName of listDescendantTables(tableName)) {
    const descendant = SYNCED_TABLES[descendantName];
    await db.delete(descendant).where(matchParent(descendant, tableName, rowId));
  }
  const table = SYNCED_TABLES[tableName];
  await db.delete(table).where(eq(table.id, rowId));
}

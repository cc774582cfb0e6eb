import {
  getRemotePath,
  listDescendantTables,
  PARENT_FIELDS,
  type ParentTableName,
  type TableName,
} from '@sitelog/protocol';
import { and, eq, getTableColumns, isNotNull, sql, sum, type SQL } from 'drizzle-orm';

import type { Transaction } from '../database/database';
import { addStorageUsage } from '../media/storageUsage';
import type { DeletedRow } from './batch';
import { mediaFiles, tombstones } from './schema';
import { matchIds, PARENT_TABLE_NAMES, SYNCED_TABLES } from './tables';

function matchDescendants(tableName: TableName, parentName: ParentTableName, ids: string[]): SQL {
  const column = getTableColumns(SYNCED_TABLES[tableName])[PARENT_FIELDS[parentName]];
  if (!column) throw new Error(`${tableName} has no column ${PARENT_FIELDS[parentName]}`);
  return matchIds(column, ids);
}

async function releaseStorage(
  transaction: Transaction,
  userId: string,
  condition: SQL,
): Promise<void> {
  const [total] = await transaction
    .select({ sizeBytes: sum(mediaFiles.sizeBytes) })
    .from(mediaFiles)
    .where(and(eq(mediaFiles.userId, userId), isNotNull(mediaFiles.uploadedAt), condition));
  await addStorageUsage(transaction, userId, -Number(total?.sizeBytes ?? 0));
}

async function deleteRowTrees(
  transaction: Transaction,
  userId: string,
  parentName: ParentTableName,
  ids: string[],
): Promise<void> {
  for (const tableName of listDescendantTables(parentName)) {
    const table = SYNCED_TABLES[tableName];
    const condition = matchDescendants(tableName, parentName, ids);
    if (tableName === 'mediaFiles') await releaseStorage(transaction, userId, condition);
    await transaction.execute(sql`
      with deleted as (
        delete from ${table} where ${table.userId} = ${userId} and ${condition}
        returning user_id, id, project_id
      )
      insert into ${tombstones} (user_id, id, project_id, table_name)
      select user_id, id, project_id, ${tableName} from deleted
      on conflict do nothing`);
  }
  const parent = SYNCED_TABLES[parentName];
  await transaction.delete(parent).where(and(eq(parent.userId, userId), matchIds(parent.id, ids)));
}

async function selectPhotoFilePaths(
  transaction: Transaction,
  userId: string,
  photoIds: string[],
): Promise<string[]> {
  if (photoIds.length === 0) return [];
  const files = await transaction
    .select()
    .from(mediaFiles)
    .where(and(eq(mediaFiles.userId, userId), matchIds(mediaFiles.photoId, photoIds)));
  return files.map((file) => getRemotePath(userId, file));
}

/**
 * Replaces rows and their descendants with tombstones, numbered from `latestVersion` + 1. Returns
 * the paths of the deleted photos' files, which share their entry's directory with other files.
 */
export async function deleteRows(
  transaction: Transaction,
  userId: string,
  rows: DeletedRow[],
  latestVersion: number,
): Promise<string[]> {
  const listIds = (tableName: ParentTableName): string[] =>
    rows.filter((row) => row.tableName === tableName).map((row) => row.id);
  const photoFilePaths = await selectPhotoFilePaths(transaction, userId, listIds('photos'));

  await transaction
    .insert(tombstones)
    .values(rows.map((row, index) => ({ ...row, userId, version: latestVersion + index + 1 })));

  for (const parentName of PARENT_TABLE_NAMES) {
    const ids = listIds(parentName);
    if (ids.length > 0) await deleteRowTrees(transaction, userId, parentName, ids);
  }
  return photoFilePaths;
}

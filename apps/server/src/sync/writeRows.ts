import type { TableName } from '@sitelog/protocol';
import { and, eq } from 'drizzle-orm';

import { copyLines, createLineEncoder } from '../database/copyRows';
import type { Transaction } from '../database/database';
import type { Batch } from './batch';
import { getProtocolColumns, matchIds, SYNCED_TABLES } from './tables';

/** Inserts or replaces the batch's rows of one table, and numbers them from `firstVersion`. */
export async function writeRows(
  transaction: Transaction,
  batch: Batch,
  tableName: TableName,
  firstVersion: number,
): Promise<void> {
  const rows = batch.changedRows[tableName];
  if (rows.size === 0) return;
  const table = SYNCED_TABLES[tableName];
  const userId = batch.user.id;

  const updatedIds = batch.updatedIds[tableName];
  if (updatedIds.size > 0) {
    await transaction
      .delete(table)
      .where(and(eq(table.userId, userId), matchIds(table.id, updatedIds)));
  }

  const protocolColumns = Object.values(getProtocolColumns(tableName));
  const encodeLine = createLineEncoder(protocolColumns);
  function* encodeLines(): Generator<string> {
    let version = firstVersion;
    for (const row of rows.values()) {
      const values = encodeLine(row);
      yield `${userId}\t${version++}\t${Buffer.byteLength(values)}\t${values}`;
    }
  }
  const columns = [table.userId, table.version, table.valueBytes, ...protocolColumns];
  await copyLines(transaction, table, columns, encodeLines());
}

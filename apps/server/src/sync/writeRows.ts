import type { TableName } from '@sitelog/protocol';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Transaction } from '../database/database';
import { SYNCED_TABLES, type SyncedRow } from './tables';

/**
 * Returns a query that yields `records` with the columns of `table`. They travel as one JSON
 * parameter, which costs far less than a parameter for each value.
 */
export function selectFromJson(table: PgTable, records: object[]): SQL {
  const columns = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  const json = JSON.stringify(records);
  return sql`select * from jsonb_to_recordset(${json}) as (${sql.join(columns, sql`, `)})`;
}

/** Inserts or replaces `rows` in one statement, and numbers them from `latestVersion` + 1. */
export async function writeRows(
  transaction: Transaction,
  tableName: TableName,
  userId: string,
  rows: SyncedRow[],
  latestVersion: number,
): Promise<void> {
  if (rows.length === 0) return;
  const table = SYNCED_TABLES[tableName];
  const records = rows.map((row, index) => ({
    userId,
    version: latestVersion + index + 1,
    jsonBytes: Buffer.byteLength(JSON.stringify(row)),
    ...row,
  }));
  const newValues = Object.keys(getTableColumns(table)).map((key) => [
    key,
    sql`excluded.${sql.identifier(toSnakeCase(key))}`,
  ]);
  await transaction
    .insert(table)
    .select(selectFromJson(table, records))
    .onConflictDoUpdate({ target: [table.userId, table.id], set: Object.fromEntries(newValues) });
}

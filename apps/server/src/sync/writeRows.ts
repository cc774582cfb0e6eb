import type { TableName } from '@sitelog/protocol';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Transaction } from '../database/database';
import { SYNCED_TABLES, type SyncedRow } from './tables';

/**
 * Returns a query that yields the objects of `jsonArray` with the columns of `table`. One JSON
 * parameter costs far less than a parameter for each value. `expressions` supply the columns that
 * the objects lack, and can use `ordinality`, which counts the objects from 1.
 */
export function selectFromJson(
  table: PgTable,
  jsonArray: string,
  expressions: Record<string, SQL>,
): SQL {
  const columns = Object.entries(getTableColumns(table));
  const values = columns.map(([key]) => expressions[key] ?? sql.identifier(key));
  const definitions = columns.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`
    select ${sql.join(values, sql`, `)}
    from rows from (json_to_recordset(${jsonArray}) as (${sql.join(definitions, sql`, `)}))
    with ordinality`;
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
  const jsonRows = rows.map((row) => JSON.stringify(row));
  const jsonSizes = jsonRows.map((json) => Buffer.byteLength(json));
  const newRows = selectFromJson(table, `[${jsonRows.join()}]`, {
    userId: sql`${userId}::uuid`,
    version: sql`${latestVersion} + ordinality`,
    jsonBytes: sql`(${sql.param(jsonSizes)}::integer[])[ordinality]`,
  });
  const newValues = Object.keys(getTableColumns(table)).map((key) => [
    key,
    sql`excluded.${sql.identifier(toSnakeCase(key))}`,
  ]);
  await transaction
    .insert(table)
    .select(newRows)
    .onConflictDoUpdate({ target: [table.userId, table.id], set: Object.fromEntries(newValues) });
}

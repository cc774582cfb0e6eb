import { PARENT_FIELDS, type ParentTableName, type TableName } from '@sitelog/protocol';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { Database, Transaction } from '../database/database';
import * as schema from './schema';

type SyncedTable = PgTable & Record<'userId' | 'id' | 'version' | 'valueBytes', PgColumn>;

/** Fails to compile until `schema.ts` exports a table under each of the protocol's names. */
export const SYNCED_TABLES: Record<TableName, SyncedTable> = schema;

/** Several phones can create the same row here, so its tombstone does not show which one did. */
export const DERIVED_ID_TABLE_NAMES = new Set<string>([
  'daySheets',
  'crews',
  'equipment',
] satisfies TableName[]);

export type ParentIds = Partial<Record<(typeof PARENT_FIELDS)[ParentTableName], string | null>>;

/** A row of any synced table, with the protocol's fields. */
export type SyncedRow = { id: string } & ParentIds;

interface RowKey {
  tableName: TableName;
  id: string;
}

export const PARENT_TABLE_NAMES = Object.keys(PARENT_FIELDS) as ParentTableName[];

/** Returns the ancestors that `row` refers to, its project first. */
export function listParentKeys(row: ParentIds): RowKey[] {
  const keys: RowKey[] = [];
  for (const tableName of PARENT_TABLE_NAMES) {
    const id = row[PARENT_FIELDS[tableName]];
    if (id) keys.push({ tableName, id });
  }
  return keys;
}

/** Unlike `inArray`, sends one parameter however many `ids` there are. */
export function matchIds(column: PgColumn, ids: Iterable<string>): SQL {
  return sql`${column} = any(${sql.param([...ids])}::uuid[])`;
}

/** Returns the table's columns without those that only the server has. */
export function getProtocolColumns(tableName: TableName): Record<string, PgColumn> {
  const { userId, version, valueBytes, ...columns } = getTableColumns(SYNCED_TABLES[tableName]);
  return columns;
}

/** Returns the user's rows that meet `condition`. */
export async function selectRows(
  db: Database | Transaction,
  tableName: TableName,
  ownerId: string,
  condition: SQL | undefined,
): Promise<SyncedRow[]> {
  const table = SYNCED_TABLES[tableName];
  const rows = await db
    .select(getProtocolColumns(tableName))
    .from(table)
    .where(and(eq(table.userId, ownerId), condition));
  // The union of all tables has no column types, but every table has the columns of `SyncedRow`.
  return rows as SyncedRow[];
}

import type { Row, TableName, User } from '@sitelog/protocol';
import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '../database/database';
import { mediaFiles, SYNCED_TABLES } from '../database/schema';

/** Inserts or replaces `rows` with one statement, so that SQLite loops over them, not JavaScript. */
export async function upsertRows(
  db: Database,
  tableName: TableName | 'users',
  rows: (Row<TableName> | User)[],
): Promise<void> {
  if (rows.length === 0) return;
  const table: SQLiteTable = SYNCED_TABLES[tableName];
  const columns = Object.entries(getTableColumns(table));
  const tuples = rows.map((row: Record<string, unknown>) => columns.map(([field]) => row[field]));

  // `->>` gives true and false as 1 and 0, and an array or object as JSON text.
  const values = sql.raw(columns.map((_column, index) => `value ->> ${index}`).join());
  const updates = columns
    .filter(([field]) => field !== 'id')
    .map(([field, column]) => {
      const pulledValue = sql`excluded.${sql.identifier(toSnakeCase(field))}`;
      // An upload can finish between the server's answer and this write.
      const isUploadTime = column === mediaFiles.uploadedAt;
      return [field, isUploadTime ? sql`coalesce(${pulledValue}, ${column})` : pulledValue];
    });

  // Each tuple is converted to JSONB once, or every `->>` would start from its text again.
  // Without `where`, SQLite reads the `on` of `on conflict` as part of a join.
  const newRows = sql`
    with tuples as materialized (
      select jsonb(value) as value from json_each(${JSON.stringify(tuples)})
    )
    select ${values} from tuples where true`;

  await db
    .insert(table)
    .select(newRows)
    .onConflictDoUpdate({ target: SYNCED_TABLES[tableName].id, set: Object.fromEntries(updates) });
}

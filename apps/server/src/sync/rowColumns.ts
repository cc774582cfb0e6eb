import {
  bigint,
  index,
  integer,
  primaryKey,
  uuid,
  type ExtraConfigColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';

import { users } from '../account/schema';

export const keyColumns = {
  userId: uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' }),
  id: uuid().notNull(),
};

export const rowColumns = {
  ...keyColumns,
  version: bigint({ mode: 'number' }).notNull(),
  /** The size of the row as JSON, which bounds a pull page without reading its rows. */
  jsonBytes: integer().notNull(),
};

export const entryChildColumns = {
  ...rowColumns,
  projectId: uuid().notNull(),
  entryId: uuid().notNull(),
};

type Columns<Name extends string> = Record<Name, ExtraConfigColumn>;

export function createRowIndexes(
  tableName: string,
  table: Columns<'userId' | 'id' | 'version'>,
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.userId, table.id] }),
    index(`${tableName}_version`).on(table.userId, table.version),
  ];
}

export function createEntryChildIndexes(
  tableName: string,
  table: Columns<'userId' | 'id' | 'version' | 'entryId'>,
): PgTableExtraConfigValue[] {
  return [...createRowIndexes(tableName, table), index(`${tableName}_entry`).on(table.entryId)];
}

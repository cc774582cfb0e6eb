import { isNotNull } from 'drizzle-orm';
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
  /**
   * Has no foreign key, which PostgreSQL would check for each row of a push. Every writer holds the
   * user's row lock, and `deleteAccount` removes these rows.
   */
  userId: uuid().notNull(),
  id: uuid().notNull(),
  version: bigint({ mode: 'number' }).notNull(),
  /** The size of the row's values as text, which bounds a pull page without reading its rows. */
  valueBytes: integer().notNull(),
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
    // The condition keeps this index to queries by version. With statistics from before an account
    // grew, PostgreSQL would use it to look for ids, and read all of the account's rows.
    index(`${tableName}_version`).on(table.userId, table.version).where(isNotNull(table.version)),
  ];
}

export function createEntryChildIndexes(
  tableName: string,
  table: Columns<'userId' | 'id' | 'version' | 'entryId'>,
): PgTableExtraConfigValue[] {
  return [...createRowIndexes(tableName, table), index(`${tableName}_entry`).on(table.entryId)];
}

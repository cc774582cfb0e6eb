import type { Mutation, ParentTableName, RejectionCode } from '@sitelog/protocol';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const mutationColumns = {
  mutation: text({ mode: 'json' }).$type<Mutation>().notNull(),
  rowId: text().notNull(),
  /** The project, entry and report that the changed row is or belongs to. */
  projectId: text(),
  entryId: text(),
  reportId: text(),
  /** When the server first applied it. Outside `acknowledged_mutations` it marks a replay. */
  appliedAtUs: integer(),
};

/** Mutations that the server has not answered yet, in the order in which they were made. */
export const outbox = sqliteTable(
  'outbox',
  { sequence: integer().primaryKey({ autoIncrement: true }), ...mutationColumns },
  (table) => [index('outbox_entry').on(table.entryId), index('outbox_row').on(table.rowId)],
);

export const rejectedMutations = sqliteTable(
  'rejected_mutations',
  {
    sequence: integer().primaryKey(),
    ...mutationColumns,
    /** `server_failed` marks a mutation that makes the server fail the whole request. */
    code: text().$type<Exclude<RejectionCode, 'row_changed'> | 'server_failed'>().notNull(),
    /** The pull cursor at the time of the rejection. */
    pullCursor: integer().notNull(),
  },
  (table) => [
    index('rejected_mutations_entry').on(table.entryId),
    index('rejected_mutations_row').on(table.rowId),
  ],
);

/** Mutations that a restore from backup could take from the server, kept to be replayed. */
export const acknowledgedMutations = sqliteTable(
  'acknowledged_mutations',
  {
    sequence: integer().primaryKey(),
    ...mutationColumns,
    /** By the server's clock. Null for another phone's deletion, which has no content to expire. */
    acknowledgedAt: text(),
  },
  (table) => [
    index('acknowledged_mutations_entry').on(table.entryId),
    index('acknowledged_mutations_time').on(table.acknowledgedAt),
  ],
);

/** Rows that another phone deleted, which stay here while they hold content that is not synced. */
export const deferredTombstones = sqliteTable('deferred_tombstones', {
  id: text().primaryKey(),
  tableName: text().$type<ParentTableName>().notNull(),
});

/** Holds at most one row: how far this phone has followed the server. */
export const syncPositions = sqliteTable('sync_positions', {
  id: integer().primaryKey(),
  epoch: text(),
  cursor: integer().notNull(),
  latestVersion: integer().notNull(),
  /** True once a pull has reached `latestVersion` in this epoch. */
  hasCompletedPull: integer({ mode: 'boolean' }).notNull(),
  /** No mutation with a higher sequence has left this phone. */
  sentSequence: integer().notNull(),
});

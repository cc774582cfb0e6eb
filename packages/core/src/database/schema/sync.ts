import type { Mutation, RejectionCode } from '@sitelog/protocol';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const mutationColumns = {
  mutation: text({ mode: 'json' }).$type<Mutation>().notNull(),
  /** The project and entry that the changed row is or belongs to. */
  projectId: text(),
  entryId: text(),
};

/** Mutations that the server has not answered yet, in the order in which they were made. */
export const outbox = sqliteTable(
  'outbox',
  { sequence: integer().primaryKey({ autoIncrement: true }), ...mutationColumns },
  (table) => [index('outbox_entry').on(table.entryId)],
);

export const rejectedMutations = sqliteTable(
  'rejected_mutations',
  {
    sequence: integer().primaryKey(),
    ...mutationColumns,
    code: text().$type<RejectionCode>().notNull(),
  },
  (table) => [index('rejected_mutations_entry').on(table.entryId)],
);

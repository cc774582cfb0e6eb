import { MUTATIONS, mutationSchema, type Change, type Mutation } from '@sitelog/protocol';
import { eq } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '../database/database';
import { outbox, SYNCED_TABLES } from '../database/schema';
import type { Transaction } from '../database/store';
import { deleteRowTrees } from './deleteRowTrees';

type Scope = Pick<typeof outbox.$inferSelect, 'projectId' | 'entryId' | 'reportId'>;

/** Returns the project, entry and report that the row of `mutation` is or belongs to. */
async function getScope(db: Database, mutation: Mutation): Promise<Scope> {
  const { table: tableName, operation } = MUTATIONS[mutation.name];
  const table = SYNCED_TABLES[tableName];
  const row: Partial<Scope> | undefined =
    operation === 'create'
      ? (mutation.values as Partial<Scope>)
      : ((await db.select().from(table).where(eq(table.id, mutation.rowId)).get()) as
          Partial<Scope> | undefined);
  if (!row) throw new Error(`${mutation.name}: ${tableName} has no row ${mutation.rowId}`);

  // A deletion has no scope, so that it outlives the mutations that are deleted with their rows.
  if (operation === 'delete') return { projectId: null, entryId: null, reportId: null };
  return {
    projectId: tableName === 'projects' ? mutation.rowId : (row.projectId ?? null),
    entryId: tableName === 'entries' ? mutation.rowId : (row.entryId ?? null),
    reportId: tableName === 'reports' ? mutation.rowId : (row.reportId ?? null),
  };
}

/** Applies `mutation` to the local tables only. */
export async function writeRow(db: Database, { name, rowId, values }: Mutation): Promise<void> {
  const definition = MUTATIONS[name];
  const table: SQLiteTable = SYNCED_TABLES[definition.table];
  switch (definition.operation) {
    case 'create':
      await db.insert(table).values({ id: rowId, ...values });
      break;
    case 'update':
      await db.update(table).set(values).where(eq(SYNCED_TABLES[definition.table].id, rowId));
      break;
    case 'delete':
      await deleteRowTrees(db, definition.table, [rowId]);
      break;
  }
}

/**
 * Validates `change` with the server's own rules, applies it to the local tables and appends it to
 * the outbox. Every write to a synced table goes through here.
 */
export async function applyChange(transaction: Transaction, change: Change): Promise<void> {
  const { db } = transaction;
  const mutation = mutationSchema.parse({ ...change, id: transaction.createId() });
  const scope = await getScope(db, mutation);
  await writeRow(db, mutation);
  await db.insert(outbox).values({ mutation, rowId: mutation.rowId, ...scope });
  transaction.hasMutations = true;
}

import {
  MUTATIONS,
  TABLE_NAMES,
  type Mutation,
  type MutationValues,
  type ParentTableName,
  type TableName,
  type User,
} from '@sitelog/protocol';
import { and, eq } from 'drizzle-orm';

import type { Transaction } from '../database/database';
import { tombstones } from './schema';
import {
  listParentKeys,
  matchIds,
  selectRows,
  SYNCED_TABLES,
  type RowKey,
  type SyncedRow,
} from './tables';

export interface DeletedRow {
  tableName: ParentTableName;
  id: string;
  projectId: string | null;
}

/** The part of an account that one push reads, and the changes that the push makes to it. */
export interface Batch {
  user: User;
  rows: Record<TableName, Map<string, SyncedRow>>;
  tombstones: Record<TableName, Map<string, { projectId: string | null }>>;
  changedRows: Record<TableName, Map<string, SyncedRow>>;
  deletedRows: DeletedRow[];
  userChanges: MutationValues<'updateUser'>;
}

export function mapTables<Value>(createValue: () => Value): Record<TableName, Value> {
  const entries = TABLE_NAMES.map((tableName) => [tableName, createValue()]);
  return Object.fromEntries(entries) as Record<TableName, Value>;
}

/** Returns the row that a create mutation carries, before the server stamps it. */
export function getNewRow(mutation: Mutation): SyncedRow {
  return { id: mutation.rowId, ...mutation.values };
}

function listTouchedKeys(mutation: Mutation): RowKey[] {
  const { table: tableName, operation } = MUTATIONS[mutation.name];
  if (tableName === 'users') return [];
  const parentKeys = operation === 'create' ? listParentKeys(getNewRow(mutation)) : [];
  return [{ tableName, id: mutation.rowId }, ...parentKeys];
}

async function loadTombstones(
  transaction: Transaction,
  batch: Batch,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  const rows = await transaction
    .select()
    .from(tombstones)
    .where(and(eq(tombstones.userId, batch.user.id), matchIds(tombstones.id, ids)));
  for (const row of rows) batch.tombstones[row.tableName].set(row.id, row);
}

/** Reads every row and tombstone that `mutations` refer to, with one query for each table. */
export async function loadBatch(
  transaction: Transaction,
  user: User,
  mutations: Mutation[],
): Promise<Batch> {
  const batch: Batch = {
    user,
    rows: mapTables(() => new Map()),
    tombstones: mapTables(() => new Map()),
    changedRows: mapTables(() => new Map()),
    deletedRows: [],
    userChanges: {},
  };
  const touchedIds = mapTables(() => new Set<string>());
  for (const key of mutations.flatMap(listTouchedKeys)) touchedIds[key.tableName].add(key.id);

  const absentIds: string[] = [];
  for (const tableName of TABLE_NAMES) {
    const ids = touchedIds[tableName];
    if (ids.size === 0) continue;
    const condition = matchIds(SYNCED_TABLES[tableName].id, ids);
    for (const row of await selectRows(transaction, tableName, user.id, condition)) {
      batch.rows[tableName].set(row.id, row);
    }
    absentIds.push(...[...ids].filter((id) => !batch.rows[tableName].has(id)));
  }

  await loadTombstones(transaction, batch, absentIds);
  // A deleted row's project may have been deleted too, and then that is the reason to give.
  const projectIds = Object.values(batch.tombstones)
    .flatMap((tableTombstones) => [...tableTombstones.values()])
    .flatMap(({ projectId }) => projectId ?? []);
  await loadTombstones(transaction, batch, projectIds);
  return batch;
}

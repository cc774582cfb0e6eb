import {
  MUTATIONS,
  TABLE_NAMES,
  type Mutation,
  type MutationValues,
  type ParentTableName,
  type TableName,
  type User,
} from '@sitelog/protocol';

import type { Transaction } from '../database/database';
import { lookUpRows } from './lookUpRows';
import { tombstones } from './schema';
import { listParentKeys, SYNCED_TABLES, type ParentIds, type SyncedRow } from './tables';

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
  /** The ids of the `changedRows` that may replace a stored row. */
  updatedIds: Record<TableName, Set<string>>;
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

/** Returns the ids of the rows that `mutations` change, and of the parents of those they create. */
function collectTouchedIds(mutations: Mutation[]): Record<TableName, Set<string>> {
  const touchedIds = mapTables(() => new Set<string>());
  for (const mutation of mutations) {
    const { table: tableName, operation } = MUTATIONS[mutation.name];
    if (tableName === 'users') continue;
    touchedIds[tableName].add(mutation.rowId);
    if (operation !== 'create') continue;
    for (const key of listParentKeys(mutation.values as ParentIds))
      touchedIds[key.tableName].add(key.id);
  }
  return touchedIds;
}

function addTombstones(batch: Batch, rows: unknown[]): void {
  for (const row of rows as (typeof tombstones.$inferSelect)[]) {
    batch.tombstones[row.tableName].set(row.id, row);
  }
}

/** Reads every row and tombstone that `mutations` refer to. */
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
    updatedIds: mapTables(() => new Set()),
    deletedRows: [],
    userChanges: {},
  };
  const touchedIds = collectTouchedIds(mutations);

  const tableNames = TABLE_NAMES.filter((tableName) => touchedIds[tableName].size > 0);
  const lookups = tableNames.map((name) => ({
    table: SYNCED_TABLES[name],
    ids: [...touchedIds[name]],
  }));
  const [tombstoneRows = [], ...tableRows] = await lookUpRows(transaction, user.id, [
    { table: tombstones, ids: lookups.flatMap(({ ids }) => ids) },
    ...lookups,
  ]);
  addTombstones(batch, tombstoneRows);
  for (const [index, tableName] of tableNames.entries()) {
    for (const row of tableRows[index] as SyncedRow[]) batch.rows[tableName].set(row.id, row);
  }

  // A deleted row's project may have been deleted too, and then that is the reason to give.
  const projectIds = Object.values(batch.tombstones)
    .flatMap((tableTombstones) => [...tableTombstones.values()])
    .flatMap(({ projectId }) => projectId ?? []);
  const projectLookup = { table: tombstones, ids: projectIds };
  addTombstones(batch, (await lookUpRows(transaction, user.id, [projectLookup])).flat());
  return batch;
}

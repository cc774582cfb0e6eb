import { MUTATIONS, type Mutation, type ParentTableName, type TableName } from '@sitelog/protocol';

import { getNewRow, type Batch } from './batch';
import { Rejection } from './rejection';
import type { CreateRules } from './rules';
import { DERIVED_ID_TABLE_NAMES, listParentKeys, type SyncedRow } from './tables';

/** Rejects a change to a row that is deleted or below a deleted row. The project is named first. */
function checkNotDeleted(batch: Batch, tableName: TableName, row: SyncedRow): Rejection | null {
  // An update names no parent, so only the tombstone of a deleted row still knows its project.
  const tombstone = batch.tombstones[tableName].get(row.id);
  const keys = [...listParentKeys(tombstone ?? row), { tableName, id: row.id }];
  const deletedKey = keys.find((key) => batch.tombstones[key.tableName].has(key.id));
  if (!deletedKey) return null;

  const code = deletedKey.tableName === 'projects' ? 'project_deleted' : 'row_deleted';
  return new Rejection(code, `row ${deletedKey.id} of ${deletedKey.tableName} was deleted`);
}

function rejectMissingRow(tableName: string, id: string): Rejection {
  return new Rejection('row_missing', `${tableName} has no row ${id}`);
}

function checkParents(batch: Batch, row: SyncedRow): Rejection | null {
  for (const { tableName, id } of listParentKeys(row)) {
    const parent = batch.rows[tableName].get(id);
    if (!parent) return rejectMissingRow(tableName, id);
    if (tableName !== 'projects' && parent.projectId !== row.projectId) {
      const message = `projectId ${row.projectId} differs from that of row ${id} of ${tableName}`;
      return new Rejection('invalid_mutation', message);
    }
  }
  return null;
}

function storeRow(batch: Batch, tableName: TableName, row: SyncedRow): null {
  batch.rows[tableName].set(row.id, row);
  batch.changedRows[tableName].set(row.id, row);
  return null;
}

function createRow(
  batch: Batch,
  rules: CreateRules,
  tableName: TableName,
  row: SyncedRow,
): Rejection | null {
  // This mutation created the row before, and it has been deleted since.
  if (batch.tombstones[tableName].has(row.id) && !DERIVED_ID_TABLE_NAMES.has(tableName))
    return null;
  const rejection = checkNotDeleted(batch, tableName, row) ?? checkParents(batch, row);
  if (rejection) return rejection;
  if (batch.rows[tableName].has(row.id)) return null;

  const stampedRow = rules[tableName]?.acceptRow(row) ?? row;
  return stampedRow instanceof Rejection ? stampedRow : storeRow(batch, tableName, stampedRow);
}

function updateRow(batch: Batch, tableName: TableName, mutation: Mutation): Rejection | null {
  const row = batch.rows[tableName].get(mutation.rowId);
  const rejection = checkNotDeleted(batch, tableName, row ?? { id: mutation.rowId });
  if (rejection) return rejection;
  if (!row) return rejectMissingRow(tableName, mutation.rowId);
  batch.updatedIds[tableName].add(row.id);
  return storeRow(batch, tableName, { ...row, ...mutation.values });
}

/** A missing row gets a tombstone too: after a restore, its creation may be replayed later. */
function deleteRow(batch: Batch, tableName: ParentTableName, id: string): null {
  if (batch.tombstones[tableName].has(id)) return null;
  const projectId = batch.rows[tableName].get(id)?.projectId ?? null;
  batch.tombstones[tableName].set(id, { projectId });
  batch.deletedRows.push({ tableName, id, projectId });
  return null;
}

function updateUser(batch: Batch, mutation: Mutation): Rejection | null {
  if (mutation.rowId !== batch.user.id) return rejectMissingRow('users', mutation.rowId);
  Object.assign(batch.userChanges, mutation.values);
  return null;
}

/** Applies `mutation` to `batch` in memory, or returns the reason why it changed nothing. */
export function applyMutation(
  batch: Batch,
  rules: CreateRules,
  mutation: Mutation,
): Rejection | null {
  const definition = MUTATIONS[mutation.name];
  if (definition.table === 'users') return updateUser(batch, mutation);
  switch (definition.operation) {
    case 'create':
      return createRow(batch, rules, definition.table, getNewRow(mutation));
    case 'update':
      return updateRow(batch, definition.table, mutation);
    case 'delete':
      return deleteRow(batch, definition.table, mutation.rowId);
  }
}

import {
  parentTableNameSchema,
  TABLE_NAMES,
  type PullQuery,
  type PullResponse,
  type RowsByTable,
  type TableName,
  type Tombstone,
} from '@sitelog/protocol';
import { and, between, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import type { Database, Transaction } from '../database/database';
import { HttpError } from '../http/httpError';
import { mapTables } from './batch';
import { checkEpoch } from './epoch';
import { tombstones } from './schema';
import { selectRows, SYNCED_TABLES, type SyncedRow } from './tables';
import { getUserState, type UserState } from './userState';

export const MAX_PAGE_ROW_COUNT = 1000;
/** A page ends with the row that reaches this size, so it is never empty. */
export const MAX_PAGE_BYTES = 1_000_000;

function checkQuery(query: PullQuery, { epoch, latestVersion }: UserState): void {
  checkEpoch(query.epoch, epoch);
  // The phone has seen versions that the database has lost, so it must recover as from a restore.
  if (query.cursor > latestVersion) {
    const message = `cursor ${query.cursor} exceeds latestVersion ${latestVersion}`;
    throw new HttpError('epoch_changed', message);
  }
}

/** Returns the lowest version above `cursor` in each table that has one. */
async function selectFirstVersions(
  transaction: Transaction,
  userId: string,
  cursor: number,
): Promise<{ name: TableName | 'tombstones'; version: number }[]> {
  const names = [...TABLE_NAMES, 'tombstones' as const];
  const minimums = names.map(
    (name) => sql`(
      select min(version) from ${name === 'tombstones' ? tombstones : SYNCED_TABLES[name]} where user_id = ${userId} and version > ${cursor})`,
  );
  const { rows } = await transaction.execute<{ versions: (number | null)[] }>(
    sql`select json_build_array(${sql.join(minimums, sql`, `)}) as versions`,
  );
  return names.flatMap((name, index) => {
    const version = rows[0]?.versions[index];
    return version ? [{ name, version }] : [];
  });
}

/** Returns the version of the row that fills the page, or `lastVersion` when all rows fit. */
async function findPageEnd(
  transaction: Transaction,
  userId: string,
  tableNames: TableName[],
  cursor: number,
  lastVersion: number,
): Promise<number> {
  if (tableNames.length === 0) return lastVersion;
  const rowSizes = tableNames.map(
    (name) => sql`select version, value_bytes from ${SYNCED_TABLES[name]}
      where user_id = ${userId} and version > ${cursor} and version <= ${lastVersion}`,
  );
  const { rows } = await transaction.execute<{ version: string | null }>(sql`
    with totals as (
      select version, sum(value_bytes) over (order by version) as page_bytes
      from (${sql.join(rowSizes, sql` union all `)}) as row_sizes
    )
    select min(version) as version from totals where page_bytes >= ${MAX_PAGE_BYTES}`);
  return Number(rows[0]?.version ?? lastVersion);
}

function createResponse(
  state: UserState,
  cursor: number,
  rows = mapTables((): SyncedRow[] => []),
  pageTombstones: Tombstone[] = [],
): PullResponse {
  // `selectRows` returns each table's protocol fields, which the generic row type does not show.
  return { ...state, cursor, rows: rows as RowsByTable, tombstones: pageTombstones };
}

async function readPage(
  transaction: Transaction,
  userId: string,
  query: PullQuery,
): Promise<PullResponse> {
  const state = await getUserState(transaction, userId);
  checkQuery(query, state);
  // The page spans a fixed range of versions from the first change, so PostgreSQL reads few rows
  // with any plan.
  const { cursor, limit = MAX_PAGE_ROW_COUNT } = query;
  const firstVersions = await selectFirstVersions(transaction, userId, cursor);
  const firstVersion = Math.min(...firstVersions.map(({ version }) => version));
  const versionCount = Math.min(limit, MAX_PAGE_ROW_COUNT);
  const lastVersion = Math.min(firstVersion + versionCount - 1, state.latestVersion);
  const tableNames = firstVersions.flatMap(({ name, version }) =>
    name !== 'tombstones' && version <= lastVersion ? [name] : [],
  );
  const pageEnd = await findPageEnd(transaction, userId, tableNames, cursor, lastVersion);
  const matchPage = (version: PgColumn): SQL => between(version, cursor + 1, pageEnd);

  const rows = mapTables((): SyncedRow[] => []);
  for (const name of tableNames) {
    rows[name] = await selectRows(
      transaction,
      name,
      userId,
      matchPage(SYNCED_TABLES[name].version),
    );
  }
  const deletedRows = await transaction
    .select({ tableName: tombstones.tableName, id: tombstones.id })
    .from(tombstones)
    .where(and(eq(tombstones.userId, userId), matchPage(tombstones.version)));
  const pageTombstones = deletedRows.map(({ tableName, id }) => ({
    table: parentTableNameSchema.parse(tableName),
    id,
  }));
  return createResponse(state, pageEnd, rows, pageTombstones);
}

/** Returns the next page of changes after `query.cursor`. With none, it costs one query. */
export async function pullChanges(
  db: Database,
  userId: string,
  query: PullQuery,
): Promise<PullResponse> {
  const state = await getUserState(db, userId);
  checkQuery(query, state);
  if (query.cursor === state.latestVersion) return createResponse(state, query.cursor);

  return db.transaction((transaction) => readPage(transaction, userId, query), {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}

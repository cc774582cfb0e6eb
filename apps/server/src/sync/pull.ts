import {
  parentTableNameSchema,
  TABLE_NAMES,
  type PullQuery,
  type PullResponse,
  type RowsByTable,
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

/**
 * Returns the version at which the page ends, which may lie beyond the latest. The page spans
 * a fixed range of versions from the first change, so PostgreSQL reads few rows with any plan.
 */
async function findPageEnd(
  transaction: Transaction,
  userId: string,
  { cursor, limit = MAX_PAGE_ROW_COUNT }: PullQuery,
): Promise<number> {
  const tables = TABLE_NAMES.map((name) => SYNCED_TABLES[name]);
  const isAfterCursor = sql`user_id = ${userId} and version > ${cursor}`;
  const firstVersions = [...tables, tombstones].map(
    (table) => sql`(select min(version) from ${table} where ${isAfterCursor})`,
  );
  const rowSizes = tables.map(
    (table) => sql`select version, value_bytes from ${table}
      where ${isAfterCursor} and version <= (select last_version from page)`,
  );
  const versionCount = Math.min(limit, MAX_PAGE_ROW_COUNT);

  const { rows } = await transaction.execute<{ version: string | null }>(sql`
    with page as (
      select least(${sql.join(firstVersions, sql`, `)}) + ${versionCount - 1} as last_version
    ), totals as (
      select version, sum(value_bytes) over (order by version) as page_bytes
      from (${sql.join(rowSizes, sql` union all `)}) as row_sizes
    )
    select coalesce(min(version), (select last_version from page)) as version
    from totals where page_bytes >= ${MAX_PAGE_BYTES}`);
  return Number(rows[0]?.version ?? Infinity);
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
  const pageEnd = Math.min(await findPageEnd(transaction, userId, query), state.latestVersion);
  const matchPage = (version: PgColumn): SQL => between(version, query.cursor + 1, pageEnd);

  const rows = mapTables((): SyncedRow[] => []);
  for (const name of TABLE_NAMES) {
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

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

/** Returns the version of the page's last change, or undefined when the page holds all of them. */
async function findPageEnd(
  transaction: Transaction,
  userId: string,
  { cursor, limit = MAX_PAGE_ROW_COUNT }: PullQuery,
): Promise<number | undefined> {
  const maxRowCount = Math.min(limit, MAX_PAGE_ROW_COUNT);
  const sources = [
    ...TABLE_NAMES.map((name) => SYNCED_TABLES[name]).map((table) => [table, table.jsonBytes]),
    [tombstones, sql`0`],
  ];
  const changes = sources.map(
    ([table, jsonBytes]) => sql`(
      select version, ${jsonBytes} as json_bytes from ${table}
      where user_id = ${userId} and version > ${cursor}
      order by version limit ${maxRowCount})`,
  );
  const { rows } = await transaction.execute<{ version: string }>(sql`
    select version from (
      select version, count(*) over page as row_count, sum(json_bytes) over page as page_bytes
      from (${sql.join(changes, sql` union all `)}) as changes
      window page as (order by version rows unbounded preceding)
    ) as totals
    where row_count >= ${maxRowCount} or page_bytes >= ${MAX_PAGE_BYTES}
    order by version limit 1`);
  return rows[0] && Number(rows[0].version);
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
  const pageEnd = (await findPageEnd(transaction, userId, query)) ?? state.latestVersion;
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

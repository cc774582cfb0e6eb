import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

import type { Transaction } from '../database/database';

export interface Lookup {
  /** Has a primary key that starts with `userId` and `id`. */
  table: PgTable;
  ids: string[];
}

/**
 * `offset 0` keeps the subquery apart, which forces one index lookup for each id. Given a list of
 * ids, PostgreSQL reads all of the user's rows whenever its statistics say that they are few.
 */
function buildQuery(userId: string, { table, ids }: Lookup): SQL {
  const fields = Object.keys(getTableColumns(table)).map(
    (field) => `"${toSnakeCase(field)}" as "${field}"`,
  );
  return sql`(
    select coalesce(json_agg(stored), '[]')
    from unnest(${`{${ids.join()}}`}::uuid[]) as requested_id, lateral (
      select ${sql.raw(fields.join())} from ${table}
      where user_id = ${userId} and id = requested_id offset 0
    ) as stored)`;
}

/** Returns the user's rows for each of `lookups`, with one query. Times end in `+00:00`, not `Z`. */
export async function lookUpRows(
  transaction: Transaction,
  userId: string,
  lookups: Lookup[],
): Promise<unknown[][]> {
  if (lookups.every(({ ids }) => ids.length === 0)) return lookups.map(() => []);
  const queries = lookups.map((lookup) => buildQuery(userId, lookup));
  const { rows } = await transaction.execute<{ results: unknown[][] }>(
    sql`select json_build_array(${sql.join(queries, sql`, `)}) as results`,
  );
  return rows.flatMap(({ results }) => results);
}

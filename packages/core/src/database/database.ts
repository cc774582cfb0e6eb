import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqliteConnection } from '../ports';
import migrations from './migrations.json';

export type Database = SqliteRemoteDatabase;

export async function runTransaction<Result>(
  connection: SqliteConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.query('BEGIN IMMEDIATE', []);
  try {
    const result = await work();
    await connection.query('COMMIT', []);
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and ROLLBACK then fails too. The first error is
    // the one that names the cause.
    await Promise.allSettled([connection.query('ROLLBACK', [])]);
    throw error;
  }
}

async function applyMigrations(connection: SqliteConnection): Promise<void> {
  const rows = await connection.query('PRAGMA user_version', []);
  const appliedCount = Number(rows[0]?.[0]);
  if (appliedCount > migrations.length) {
    throw new Error(`user_version ${appliedCount} exceeds ${migrations.length} known migrations`);
  }
  if (appliedCount === migrations.length) return;

  await runTransaction(connection, async () => {
    for (const statement of migrations.slice(appliedCount).flat()) {
      await connection.query(statement, []);
    }
    await connection.query(`PRAGMA user_version = ${migrations.length}`, []);
  });
}

/** Configures and migrates `connection`, and returns a query builder on it. */
export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  await connection.query('PRAGMA journal_mode = WAL', []);
  // In WAL mode, anything below FULL can lose the last commits when the battery dies.
  await connection.query('PRAGMA synchronous = FULL', []);
  await connection.query('PRAGMA foreign_keys = ON', []);
  // A sync batch touches index pages all over the file, which the default 2 MB cannot hold.
  await connection.query('PRAGMA cache_size = -16000', []);
  await connection.query('PRAGMA temp_store = MEMORY', []);
  await applyMigrations(connection);

  // Drizzle's own op-sqlite driver does not roll transactions back with op-sqlite 19.
  return drizzle(
    async (sql, parameters, method) => {
      const rows = await connection.query(sql, parameters);
      // For `get`, Drizzle expects the row itself, or undefined, although its types omit that.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    // Drizzle reads `casing` only from the third argument. The second is a batch callback.
    undefined,
    { casing: 'snake_case' },
  );
}

import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

import { StartupError } from '../config/startupError';
import { createConnectionError } from './connectionError';

const SCHEMA_LOCK_KEY = 1;
const CONNECTION_TIMEOUT_MS = 10_000;
const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

export type Transaction = Omit<NodePgDatabase, 'transaction'> & { $client: pg.PoolClient };

export type Database = Omit<NodePgDatabase, 'transaction'> & {
  $client: pg.Pool;
  transaction<Result>(
    runStatements: (transaction: Transaction) => Promise<Result>,
    config?: PgTransactionConfig,
  ): Promise<Result>;
};

export function openDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without listeners, a connection that PostgreSQL closes would end the process.
  const logError = (error: Error): void => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));

  // A connection keeps its instance, and with it the queries that `prepareQuery` has built.
  const clientDbs = new WeakMap<pg.PoolClient, NodePgDatabase & Transaction>();

  // Drizzle never releases a pooled connection whose BEGIN fails, so each restart of PostgreSQL
  // could shrink the pool for good.
  const transaction: Database['transaction'] = async (runStatements, config) => {
    const client = await pool.connect();
    try {
      // Every statement on `clientDb` is in the transaction, and its `$client` can run COPY.
      const clientDb = clientDbs.get(client) ?? drizzle(client, DRIZZLE_OPTIONS);
      clientDbs.set(client, clientDb);
      return await clientDb.transaction(() => runStatements(clientDb), config);
    } finally {
      client.release();
    }
  };
  return Object.assign(drizzle(pool, DRIZZLE_OPTIONS), { transaction });
}

/** Opens one connection outside the pool, or throws a `StartupError` that says what to do. */
export async function connectClient(databaseUrl: string): Promise<pg.Client> {
  if (!URL.canParse(databaseUrl)) {
    throw new StartupError('DATABASE_URL must be postgres://USER:PASSWORD@HOST:PORT/DATABASE.');
  }
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    await client.end();
    throw createConnectionError(databaseUrl, error);
  }
  return client;
}

/** Processes that start together take turns at `changeSchema`, which would otherwise deadlock. */
export async function runWithSchemaLock(
  databaseUrl: string,
  changeSchema: () => Promise<void>,
): Promise<void> {
  const client = await connectClient(databaseUrl);
  try {
    await client.query('select pg_advisory_lock($1)', [SCHEMA_LOCK_KEY]);
    await changeSchema();
  } finally {
    // Closing the connection releases the lock.
    await client.end();
  }
}

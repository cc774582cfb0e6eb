import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import pg from 'pg';

import { StartupError } from '../src/config/startupError';
import { connectClient } from '../src/database/database';
import { getErrorCode, listCauses } from '../src/operations/errorCauses';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/sitelog_dev';
const UNKNOWN_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function runAdminStatement(databaseUrl: string, sql: string): Promise<void> {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.query(sql);
  } catch (error) {
    if (getErrorCode(error) !== INSUFFICIENT_PRIVILEGE) throw error;
    throw new StartupError(
      'The role in DATABASE_URL may not create databases. Run: ALTER ROLE <name> CREATEDB;',
    );
  } finally {
    await client.end();
  }
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await (await connectClient(databaseUrl)).end();
  } catch (error) {
    if (!listCauses(error).map(getErrorCode).includes(UNKNOWN_DATABASE)) throw error;
    const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runAdminStatement(databaseUrl, `create database ${pg.escapeIdentifier(name)}`);
  }
}

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database on the server that `DATABASE_URL` names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `sitelog_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminStatement(getDatabaseUrl(), `create database ${name}`);
  return {
    url: replaceDatabaseName(getDatabaseUrl(), name),
    drop: () => runAdminStatement(getDatabaseUrl(), `drop database ${name} with (force)`),
  };
}

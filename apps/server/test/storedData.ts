import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

/** Returns the tables, pg-boss's included, in which any column of any row contains `text`. */
export async function findTablesContaining(server, text) {
  const pool = server.context.db.$client;
  const { rows: tables } = await pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema') order by 1`,
  );
  const tableNames = [];
  for (const { name } of tables) {
    const sql = `select from ${name} as row where strpos(row::text, $1) > 0`;
    if ((await pool.query(sql, [text])).rowCount > 0) tableNames.push(name);
  }
  return tableNames;
}

export async function listJobStates(server, queueName) {
  const sql = 'select state from pgboss.job where name = $1';
  const { rows } = await server.context.db.$client.query(sql, [queueName]);
  return rows.map((row) => row.state);
}

/** Makes delayed jobs due. pg-boss goes by PostgreSQL's clock, which a test cannot advance. */
export async function skipJobDelays(server) {
  await server.context.db.$client.query(
    "update pgboss.job set start_after = now() where state < 'active'",
  );
}

/** For `expect.poll`: workers look for jobs every two seconds, on a machine that may be busy. */
export const JOB_POLL_OPTIONS = { timeout: 30_000, interval: 200 };

/** Returns the content of every file under `directory`, by its relative path. */
export async function readAllFiles(directory) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  const filePaths = entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  const readEntry = async (filePath) => [
    path.relative(directory, filePath),
    await readFile(filePath, 'latin1'),
  ];
  return Object.fromEntries(await Promise.all(filePaths.map(readEntry)));
}

import { sql } from 'drizzle-orm';

import { createSession } from '../src/auth/sessions';
import { finishRestore } from '../src/backup/finishRestore';

// These copy the rows of every table as pg_dump and pg_restore would, without those programs and
// without stopping the server. Each takes a server from `startTestServer`.

/** Lists the application's tables, each after those that its foreign keys refer to. */
async function listTableNames(transaction) {
  const { rows } = await transaction.execute(sql`
    with recursive depths (oid, depth) as (
      select oid, 0 from pg_class where relnamespace = 'public'::regnamespace and relkind = 'r'
      union
      select conrelid, depth + 1 from depths join pg_constraint on confrelid = depths.oid
    )
    select relname from depths join pg_class using (oid) group by relname order by max(depth)`);
  return rows.map((row) => row.relname);
}

export function createBackup(server) {
  return server.context.db.transaction(
    async (transaction) => {
      const tables = [];
      for (const name of await listTableNames(transaction)) {
        const { rows } = await transaction.execute(
          sql`select coalesce(json_agg(source), '[]')::text from ${sql.identifier(name)} source`,
        );
        tables.push({ table: sql.identifier(name), json: rows[0].coalesce });
      }
      return tables;
    },
    { isolationLevel: 'repeatable read' },
  );
}

/** Puts back the rows of `backup`, leaves the media volume as it is, and finishes the restore. */
export async function restoreBackup(server, backup) {
  await server.context.db.transaction(async (transaction) => {
    for (const { table } of backup.toReversed()) {
      await transaction.execute(sql`delete from ${table}`);
    }
    for (const { table, json } of backup) {
      await transaction.execute(
        sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${json})`,
      );
    }
  });
  return finishRestore(server.context);
}

/** Restores `backup`, and returns `account` with a new session. */
export async function restoreAndSignIn(server, backup, { user }) {
  await restoreBackup(server, backup);
  const { sessionToken } = await createSession(server.context.db, user.id, new Date());
  const headers = { authorization: `Bearer ${sessionToken}` };
  return {
    user,
    sendRequest: (method, requestPath, body) =>
      server.sendRequest(method, requestPath, body, headers),
  };
}

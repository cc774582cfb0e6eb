import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

import type { Transaction } from '../database/database';

export type JobQueue = PgBoss;

export async function startJobQueue(databaseUrl: string, logger: Logger): Promise<JobQueue> {
  const jobQueue = new PgBoss({ connectionString: databaseUrl, max: 3 });
  jobQueue.on('error', (error) => logger.error({ err: error }, 'job queue failed'));
  return jobQueue.start();
}

/** Returns the `db` option that makes `jobQueue.send` commit or roll back with `transaction`. */
export function getJobDatabase(transaction: Transaction): PgBoss.Db {
  return {
    async executeSql(sql, params) {
      const query = transaction._.session.prepareQuery(
        { sql, params },
        undefined,
        undefined,
        false,
      );
      return (await query.execute()) as { rows: unknown[] };
    },
  };
}

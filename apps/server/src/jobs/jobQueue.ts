import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

import type { Transaction } from '../database/database';

export type JobQueue = PgBoss;

/** For a job that must outlast an outage: an attempt every minute, for two weeks. */
export const PERSISTENT_RETRY_OPTIONS = {
  retryDelay: 60,
  retryLimit: 14 * 24 * 60,
  expireInSeconds: 300,
} as const;

/** The queue connects when its `start` is called. */
export function createJobQueue(databaseUrl: string, logger: Logger): JobQueue {
  const jobQueue = new PgBoss({ connectionString: databaseUrl, max: 3 });
  // The events of workers are plain objects, which the logger would not take for errors.
  jobQueue.on('error', ({ message }) => logger.error({ reason: message }, 'job queue failed'));
  return jobQueue;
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

/** Runs the jobs of `queueName` one at a time. pg-boss retries a job whose handler throws. */
export async function startJobWorker<Data extends object>(
  { jobQueue, logger }: { jobQueue: JobQueue; logger: Logger },
  queueName: string,
  handleJob: (data: Data) => Promise<void>,
): Promise<void> {
  const workerId: string = await jobQueue.work<Data>(queueName, async (jobs) => {
    try {
      for (const job of jobs) await handleJob(job.data);
    } catch (error) {
      logger.error({ err: error, queueName }, 'job failed');
      // pg-boss stores what is thrown, and the original error may quote an account's data.
      throw new Error(`a job of ${queueName} failed; the log has the cause`);
    }
    // pg-boss would otherwise wait for its polling interval, even when more jobs are due.
    jobQueue.notifyWorker(workerId);
  });
}

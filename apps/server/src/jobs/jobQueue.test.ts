import { afterAll, expect, it } from 'vitest';

import { createTemporaryDatabase } from '../../dev/databases';
import { JOB_POLL_OPTIONS } from '../../test/storedData';
import { createLogger } from '../operations/logger';
import { createJobQueue, startJobWorker } from './jobQueue';

const logger = createLogger('silent');
const database = await createTemporaryDatabase();
const jobQueue = await createJobQueue(database.url, logger).start();

afterAll(async () => {
  await jobQueue.stop();
  await database.drop();
});

it('runs a backlog without waiting for the polling interval between jobs', async () => {
  // With one job for each interval of 2 s, these would take twice the timeout of the poll below.
  const jobs = Array.from({ length: 30 }, (_, index) => ({ name: 'backlog', data: { index } }));
  await jobQueue.createQueue('backlog');
  await jobQueue.insert(jobs);
  const handledJobs = [];

  await startJobWorker({ jobQueue, logger }, 'backlog', async (job) => void handledJobs.push(job));

  await expect.poll(() => handledJobs, JOB_POLL_OPTIONS).toHaveLength(jobs.length);
});

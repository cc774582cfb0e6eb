// A worker that tells its parent when it has started a job, and never finishes the job.
import pino from 'pino';

import { createFakeSpeechEngines, fakeRecognizer } from '../dev/fakeSpeechEngines';
import { openDatabase } from '../src/database/database';
import { createJobQueue } from '../src/jobs/jobQueue';
import { startTranscriptionWorker } from '../src/transcription/worker';

const [databaseUrl, mediaDirectory] = process.argv.slice(2);
const logger = pino({ level: 'silent' });
const recognize = () => new Promise(() => process.send('started'));

await startTranscriptionWorker({
  db: openDatabase(databaseUrl, logger),
  jobQueue: await createJobQueue(databaseUrl, logger).start(),
  logger,
  mediaDirectory,
  speechEngines: { ...createFakeSpeechEngines(), recognizers: [{ ...fakeRecognizer, recognize }] },
});

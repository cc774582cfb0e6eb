import type { Logger } from 'pino';

import type { GetTime } from './clock';
import type { Database } from './database/database';
import type { JobQueue } from './jobs/jobQueue';
import type { SpeechEngines } from './transcription/engines';

/** What a process has opened. Each function picks the members that it uses. */
export interface ServerContext {
  db: Database;
  jobQueue: JobQueue;
  logger: Logger;
  getTime: GetTime;
  mediaDirectory: string;
  storageLimitBytes: number;
  speechEngines: SpeechEngines;
}

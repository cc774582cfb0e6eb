import type { Logger } from 'pino';

import type { SignInLimiter } from './auth/signInLimiter';
import type { StoreClients } from './billing/storeClient';
import type { GetTime } from './clock';
import type { Database } from './database/database';
import type { JobQueue } from './jobs/jobQueue';
import type { Mailer } from './mail/mailer';
import type { SpeechEngines } from './transcription/engines';

/** What a process has opened. Each function picks the members that it uses. */
export interface ServerContext {
  db: Database;
  jobQueue: JobQueue;
  logger: Logger;
  getTime: GetTime;
  mediaDirectory: string;
  /** Holds the log of account creations and deletions, which a restore leaves in place. */
  accountLogDirectory: string;
  storageLimitBytes: number;
  speechEngines: SpeechEngines;
  /** The key of the hashes of codes and addresses. Every process has the same. */
  secretKey: string;
  signInLimiter: SignInLimiter;
  mailer: Mailer;
  supportEmail: string;
  storeClients: StoreClients;
}

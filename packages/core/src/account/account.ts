import type { User } from '@sitelog/protocol';

import type { ApiClient } from '../api/apiClient';
import { createCaptureManager, type CaptureManager } from '../capture/captureManager';
import { users } from '../database/schema';
import { openStore, type Store } from '../database/store';
import { deleteProjectArchive } from '../export/exportProject';
import { createMediaDownloader, type MediaDownloader } from '../media/mediaDownloader';
import type { Billing, FileStore } from '../ports';
import { queueUnfinishedReportFiles } from '../report/unfinishedFiles';
import { startSyncEngine, type SyncEngine } from '../sync/syncEngine';
import {
  startTranscriptionQueue,
  type TranscriptionQueue,
} from '../transcription/transcriptionQueue';
import { createBillingAccount } from './billingAccount';
import type { CoreServices } from './coreServices';

/** The signed-in user's data and background work. */
export interface Account {
  userId: string;
  api: ApiClient;
  store: Store;
  files: FileStore;
  capture: CaptureManager;
  sync: SyncEngine;
  media: MediaDownloader;
  transcription: TranscriptionQueue;
  billing: Billing;
  close(): Promise<void>;
}

/** Opens the account's database and starts its queues, without waiting for the network. */
export async function openAccount(
  services: CoreServices,
  user: User,
  authorizedApi: ApiClient,
): Promise<Account> {
  const userId = user.id;
  const { connection, files } = await services.accountStorage.openAccount(userId);
  const store = await openStore(connection, services.clock, services.createId);
  await store.write(({ db }) => db.insert(users).values(user).onConflictDoNothing());
  await deleteProjectArchive(files);
  await store.write(({ db }) => queueUnfinishedReportFiles(db));

  // Closing aborts the requests in flight, so that signing out never waits for a timeout.
  const abortController = new AbortController();
  const api: ApiClient = (request) => authorizedApi({ signal: abortController.signal, ...request });

  const dependencies = { ...services, userId, store, files, api };
  const capture = createCaptureManager(dependencies);
  const media = createMediaDownloader(dependencies);
  const sync = startSyncEngine({ ...dependencies, media });
  const transcriber = services.createTranscriber(api);
  const transcription = startTranscriptionQueue({ ...dependencies, transcriber });
  const billing = services.createBilling(createBillingAccount(userId, store, api));

  async function close(): Promise<void> {
    abortController.abort();
    await Promise.all([
      capture.close(),
      sync.stop(),
      media.stop(),
      transcription.stop(),
      billing.close(),
    ]);
    await store.close();
  }

  return { userId, api, store, files, capture, sync, media, transcription, billing, close };
}

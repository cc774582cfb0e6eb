import { createStore, type StoreApi } from 'zustand/vanilla';

import { selectPreferences } from '../account/preferences';
import { selectUser } from '../account/user';
import { ApiError, isUnreachableError } from '../api/apiError';
import { getBackoffDelayMs } from '../api/backoff';
import { deleteQueuedFiles } from '../media/fileDeletions';
import { createDownloadQueue } from '../media/downloadQueue';
import type { MediaDownloader } from '../media/mediaDownloader';
import { createUploadQueue, type UploadDependencies } from '../media/uploadQueue';
import { createBackgroundTask } from '../time/backgroundTask';
import type { PusherDependencies } from './pusher';
import { retryTransientRejections } from './retryRejections';
import { createRowSync } from './rowSync';
import type { SyncStatus } from './syncStatus';
import { applyTombstones, selectDueTombstones } from './tombstones';

/** How often the app asks for other phones' changes. A recording keeps it running in the background. */
const FOREGROUND_POLL_INTERVAL_MS = 30_000;
const BACKGROUND_POLL_INTERVAL_MS = 5 * 60_000;

export interface SyncEngine {
  status: StoreApi<SyncStatus>;
  /** Pushes, pulls and uploads now. Resolves when nothing more can be done, and never rejects. */
  syncNow(): Promise<void>;
  /** Like `syncNow`, but resolves without waiting for files. Suits pull-to-refresh. */
  syncRows(): Promise<void>;
  /** Selects the delay that follows each later run. The engine starts in the foreground. */
  setForeground(isForeground: boolean): void;
  stop(): Promise<void>;
}

export interface SyncDependencies extends PusherDependencies, UploadDependencies {
  media: MediaDownloader;
}

/** Starts the row loop and the file queues, each of which runs without waiting for the others. */
export function startSyncEngine(dependencies: SyncDependencies): SyncEngine {
  const { store, files, clock, connectivity, reportError } = dependencies;
  const status = createStore<SyncStatus>(() => ({
    activity: connectivity.getState().isConnected ? 'syncing' : 'offline',
    isMetered: connectivity.getState().isMetered,
    activeUploads: {},
  }));
  const uploadQueue = createUploadQueue(dependencies, status);
  const downloadQueue = createDownloadQueue(dependencies);
  const exchangeRows = createRowSync(dependencies, () => void uploadQueue.run());
  let failureCount = 0;
  let isFirstRun = true;
  let pollIntervalMs = FOREGROUND_POLL_INTERVAL_MS;
  let settings: { plan: string; uploadsPhotosOnWifiOnly: boolean } | null = null;

  async function runRowLoop(): Promise<number | null> {
    if (!connectivity.getState().isConnected) {
      status.setState({ activity: 'offline' });
      return null;
    }
    // A retry keeps the earlier verdict on screen until it has one of its own.
    if (failureCount === 0) status.setState({ activity: 'syncing' });
    try {
      if (isFirstRun) await retryTransientRejections(store);
      isFirstRun = false;
      await exchangeRows();
      failureCount = 0;
      status.setState({ activity: 'idle' });
      return pollIntervalMs;
    } catch (error) {
      if (!(error instanceof ApiError)) reportError(error);
      status.setState({ activity: isUnreachableError(error) ? 'offline' : 'failing' });
      return getBackoffDelayMs(++failureCount);
    } finally {
      void uploadQueue.run();
      void downloadQueue.run();
    }
  }

  /** Does the local work that any commit can make due. */
  async function handleCommit(): Promise<null> {
    if ((await store.read(selectDueTombstones)).length > 0) {
      await store.write(async (transaction) =>
        applyTombstones(transaction, await selectDueTombstones(transaction.db)),
      );
    }
    const { plan } = await store.read(selectUser);
    const { uploadsPhotosOnWifiOnly } = await store.read(selectPreferences);
    if (settings?.plan === 'free' && plan === 'pro') void rowTask.run();
    if (settings && settings.uploadsPhotosOnWifiOnly !== uploadsPhotosOnWifiOnly) {
      void uploadQueue.run();
    }
    settings = { plan, uploadsPhotosOnWifiOnly };

    await deleteQueuedFiles(store, files);
    return null;
  }

  const rowTask = createBackgroundTask(runRowLoop, clock, reportError);
  const commitTask = createBackgroundTask(handleCommit, clock, reportError);
  const subscriptions = [
    store.subscribe(({ hasMutations }) => {
      void commitTask.run();
      if (hasMutations) void rowTask.run();
    }),
    connectivity.subscribe(() => {
      failureCount = 0;
      status.setState({ isMetered: connectivity.getState().isMetered });
      void rowTask.run();
    }),
  ];
  void commitTask.run();
  void rowTask.run();

  return {
    status,
    syncRows: rowTask.run,
    async syncNow() {
      await rowTask.run();
      await Promise.all([uploadQueue.waitUntilIdle(), downloadQueue.waitUntilIdle()]);
      await commitTask.waitUntilIdle();
    },
    setForeground(isForeground) {
      pollIntervalMs = isForeground ? FOREGROUND_POLL_INTERVAL_MS : BACKGROUND_POLL_INTERVAL_MS;
    },
    async stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      await Promise.all(
        [rowTask, commitTask, uploadQueue, downloadQueue].map((task) => task.stop()),
      );
    },
  };
}

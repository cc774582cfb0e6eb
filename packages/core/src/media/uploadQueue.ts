import { MAX_UPLOAD_CHUNK_BYTES, type MediaFile } from '@sitelog/protocol';
import type { StoreApi } from 'zustand/vanilla';

import { getPreferences } from '../account/preferences';
import { ApiError, isUnreachableError } from '../api/apiError';
import { getBackoffDelayMs } from '../api/backoff';
import { createTransferSizer } from '../api/transferSizer';
import type { Store } from '../database/store';
import type { Clock, Connectivity, ReportError } from '../ports';
import type { SyncStatus } from '../sync/syncStatus';
import { createBackgroundTask, type AwaitableTask } from '../time/backgroundTask';
import { uploadFile, type FileTransferDependencies } from './uploadFile';
import {
  confirmUpload,
  getUploadErrorCode,
  hasQueuedUploads,
  recordUploadFailure,
  selectNextUpload,
  type Upload,
} from './uploadRecords';

/** Two workers take audio only, so that a new clip waits for neither photos nor a long clip. */
const WORKER_LANES = ['audio', 'audio', 'any', 'any', 'any'] as const;
type Lane = (typeof WORKER_LANES)[number];

/** After this many failures in one run, the queue assumes an outage and backs off. */
const MAX_FAILURES_PER_RUN = 6;

export interface UploadDependencies extends FileTransferDependencies {
  store: Store;
  clock: Clock;
  connectivity: Connectivity;
  reportError: ReportError;
}

/** Ends an upload between two chunks, when the phone has left Wi-Fi. */
class UploadPausedError extends Error {}

export function createUploadQueue(
  dependencies: UploadDependencies,
  status: StoreApi<SyncStatus>,
): AwaitableTask {
  const { store, files, clock, connectivity, reportError } = dependencies;
  const sizer = createTransferSizer(clock, MAX_UPLOAD_CHUNK_BYTES);
  /** The files that have failed since the last request to run. */
  const failedIds = new Set<string>();
  let failedRunCount = 0;
  let cancelRetry: (() => void) | null = null;
  let isWifiOnly = false;

  function isWaitingForWifi(): boolean {
    return isWifiOnly && connectivity.getState().isMetered;
  }

  function setProgress({ id, entryId, reportId }: MediaFile, uploadedBytes: number): void {
    const upload = { ownerId: entryId ?? reportId, uploadedBytes };
    status.setState(({ activeUploads }) => ({ activeUploads: { ...activeUploads, [id]: upload } }));
  }

  function releaseUpload({ file }: Upload): void {
    const { [file.id]: released, ...activeUploads } = status.getState().activeUploads;
    status.setState({ activeUploads });
  }

  /** Selects and claims in one read, so that no two workers get the same file. */
  function claimUpload(lane: Lane): Promise<Upload | null> {
    return store.read(async (db) => {
      const excludedIds = [...failedIds, ...Object.keys(status.getState().activeUploads)];
      const upload = await selectNextUpload(
        db,
        lane === 'audio' || isWaitingForWifi(),
        excludedIds,
      );
      if (upload) setProgress(upload.file, 0);
      return upload;
    });
  }

  function scheduleRetry({ file, failureCount }: Upload): void {
    failedIds.add(file.id);
    cancelRetry ??= clock.schedule(
      () => void dispatcher.run(),
      getBackoffDelayMs(Math.max(++failedRunCount, failureCount + 1)),
    );
  }

  async function handleFailure(upload: Upload, error: unknown): Promise<void> {
    // A lost signal is not the file's fault, so the file keeps its position in the queue.
    if (isUnreachableError(error)) return scheduleRetry(upload);
    const errorCode = await getUploadErrorCode(files, upload.file, error);
    await store.write(({ db }) => recordUploadFailure(db, upload.file, errorCode));
    if (errorCode !== null) return;
    if (!(error instanceof ApiError)) reportError(error);
    scheduleRetry(upload);
  }

  async function runUpload(upload: Upload): Promise<void> {
    const { file } = upload;
    try {
      const uploadedAt = await uploadFile(dependencies, sizer, file, (uploadedBytes) => {
        if (file.kind !== 'audio' && isWaitingForWifi()) throw new UploadPausedError();
        setProgress(file, uploadedBytes);
      });
      await store.write(({ db }) => confirmUpload(db, upload, uploadedAt));
      failedRunCount = 0;
    } catch (error) {
      if (!(error instanceof UploadPausedError)) await handleFailure(upload, error);
    } finally {
      releaseUpload(upload);
    }
  }

  async function runWorker(lane: Lane, stopSignal: AbortSignal): Promise<null> {
    while (!stopSignal.aborted && connectivity.getState().isConnected) {
      const upload = failedIds.size < MAX_FAILURES_PER_RUN ? await claimUpload(lane) : null;
      if (!upload) break;
      await runUpload(upload);
    }
    return null;
  }

  const workers = WORKER_LANES.map((lane) =>
    createBackgroundTask((stopSignal) => runWorker(lane, stopSignal), clock, reportError),
  );

  async function startWorkers(): Promise<null> {
    cancelRetry?.();
    cancelRetry = null;
    failedIds.clear();
    if (!(await store.read(hasQueuedUploads))) return null;
    isWifiOnly = (await getPreferences(store)).uploadsPhotosOnWifiOnly;
    for (const worker of workers) void worker.run();
    return null;
  }

  const dispatcher = createBackgroundTask(startWorkers, clock, reportError);

  async function waitUntilIdle(): Promise<void> {
    await dispatcher.waitUntilIdle();
    await Promise.all(workers.map((worker) => worker.waitUntilIdle()));
  }

  return {
    run: () => dispatcher.run().then(waitUntilIdle),
    waitUntilIdle,
    async stop() {
      await Promise.all([dispatcher, ...workers].map((task) => task.stop()));
      cancelRetry?.();
    },
  };
}

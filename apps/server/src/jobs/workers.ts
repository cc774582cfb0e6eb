import { createAccountQueues, startAccountWorker } from '../account/deletion';
import type { ServerContext } from '../context';
import { createMediaQueues, startMediaWorker } from '../media/worker';
import { createSupportQueues, startSupportWorker } from '../support/queue';
import { createTranscriptionQueues, startTranscriptionWorker } from '../transcription/worker';
import { createMaintenanceQueues, startMaintenanceWorker } from './maintenance';

export async function createQueues(context: ServerContext): Promise<void> {
  await createAccountQueues(context);
  await createMaintenanceQueues(context);
  await createMediaQueues(context);
  await createSupportQueues(context);
  await createTranscriptionQueues(context);
}

/** Returns the function to call before `jobQueue.stop`, which ends the remaining workers. */
export async function startWorkers(context: ServerContext): Promise<() => Promise<void>> {
  await startAccountWorker(context);
  await startMaintenanceWorker(context);
  await startSupportWorker(context);
  const stopFunctions = [await startMediaWorker(context), await startTranscriptionWorker(context)];
  return async () => {
    await Promise.all(stopFunctions.map((stopWorker) => stopWorker()));
  };
}

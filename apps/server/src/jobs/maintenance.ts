import { deleteExpiredCredentials } from '../auth/expiry';
import { recheckExpiredSubscriptions } from '../billing/lapses';
import type { ServerContext } from '../context';
import { startJobWorker } from './jobQueue';

export const MAINTENANCE_QUEUE = 'maintenance';
const EVERY_FIVE_MINUTES = '*/5 * * * *';

export async function createMaintenanceQueues({ jobQueue }: ServerContext): Promise<void> {
  // With the policy `short`, no second job is queued while one waits for a worker.
  await jobQueue.createQueue(MAINTENANCE_QUEUE, { name: MAINTENANCE_QUEUE, policy: 'short' });
  await jobQueue.schedule(MAINTENANCE_QUEUE, EVERY_FIVE_MINUTES);
}

export function startMaintenanceWorker(context: ServerContext): Promise<void> {
  return startJobWorker(context, MAINTENANCE_QUEUE, async () => {
    await deleteExpiredCredentials(context);
    await recheckExpiredSubscriptions(context);
  });
}

import type { Transaction } from '../database/database';
import type { JobQueue } from '../jobs/jobQueue';

// PLACEHOLDER: `/sync/push` calls this in the transaction that inserts the support requests.
export async function queueSupportEmails(
  _transaction: Transaction,
  _jobQueue: JobQueue,
  _userId: string,
  _supportRequestIds: string[],
): Promise<void> {}

import { and, eq } from 'drizzle-orm';

import { users } from '../account/schema';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/database';
import {
  getJobDatabase,
  PERSISTENT_RETRY_OPTIONS,
  startJobWorker,
  type JobQueue,
} from '../jobs/jobQueue';
import { supportRequests } from '../sync/schema';

export const SUPPORT_QUEUE = 'support-email';

interface SupportJob {
  userId: string;
  supportRequestId: string;
}

/** Call in the transaction that inserts the support requests, so that each gets exactly one job. */
export async function queueSupportEmails(
  transaction: Transaction,
  jobQueue: JobQueue,
  userId: string,
  supportRequestIds: string[],
): Promise<void> {
  if (supportRequestIds.length === 0) return;
  // An account that writes often waits behind the others, so its backlog delays nobody.
  const requestCount = await transaction.$count(
    supportRequests,
    eq(supportRequests.userId, userId),
  );
  const jobs = supportRequestIds.map((supportRequestId) => ({
    ...PERSISTENT_RETRY_OPTIONS,
    name: SUPPORT_QUEUE,
    priority: -requestCount,
    data: { userId, supportRequestId } satisfies SupportJob,
  }));
  await jobQueue.insert(jobs, { db: getJobDatabase(transaction) });
}

async function sendSupportEmail(
  { db, mailer, supportEmail }: Pick<ServerContext, 'db' | 'mailer' | 'supportEmail'>,
  { userId, supportRequestId }: SupportJob,
): Promise<void> {
  const [row] = await db
    .select({ request: supportRequests, email: users.email })
    .from(supportRequests)
    .innerJoin(users, eq(users.id, supportRequests.userId))
    .where(and(eq(supportRequests.userId, userId), eq(supportRequests.id, supportRequestId)));
  // The account was deleted while the job waited.
  if (!row) return;

  const { request, email } = row;
  const details = [
    `From: ${email}`,
    `Plan: ${request.priority ? 'Pro' : 'Free'}`,
    `Written: ${request.createdAt}`,
    `Account: ${userId}`,
  ];
  await mailer.sendEmail({
    to: supportEmail,
    replyTo: email,
    subject: `${request.priority ? '[Priority] ' : ''}Support request from ${email}`,
    text: `${details.join('\n')}\n\n${request.message}`,
    priority: request.priority ? 'high' : 'normal',
    // Lets the mailbox drop a second copy, sent when a worker died before completing the job.
    messageId: `<${supportRequestId}.${userId}@sitelog>`,
  });
}

export async function createSupportQueues({ jobQueue }: ServerContext): Promise<void> {
  await jobQueue.createQueue(SUPPORT_QUEUE);
}

export function startSupportWorker(context: ServerContext): Promise<void> {
  return startJobWorker<SupportJob>(context, SUPPORT_QUEUE, (job) =>
    sendSupportEmail(context, job),
  );
}

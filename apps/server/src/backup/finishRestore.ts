import { rm } from 'node:fs/promises';

import { isNotNull } from 'drizzle-orm';

import { deleteAccount } from '../account/deletion';
import { users } from '../account/schema';
import { sessions } from '../auth/schema';
import type { ServerContext } from '../context';
import { getUserDirectory } from '../media/mediaFiles';
import { replaceEpoch } from '../sync/epoch';
import { matchIds } from '../sync/tables';
import { listDeletedAccountIds, listLoggedAccounts } from './accountLog';
import { reconcileFiles, type FileCounts } from './reconcileFiles';

type Services = Pick<
  ServerContext,
  'db' | 'jobQueue' | 'getTime' | 'mediaDirectory' | 'accountLogDirectory'
>;

export interface RestoreSummary extends FileCounts {
  deletedAccountCount: number;
  recreatedAccountCount: number;
}

async function deleteAccounts(services: Services, userIds: string[]): Promise<number> {
  const restoredUsers = await services.db
    .select({ id: users.id })
    .from(users)
    .where(matchIds(users.id, userIds));
  for (const user of restoredUsers) await deleteAccount(services, user.id);

  // A restored media volume may hold the files of an account that the database never had.
  for (const userId of userIds) {
    await rm(getUserDirectory(services.mediaDirectory, userId), { recursive: true, force: true });
  }
  return restoredUsers.length;
}

/** Phones keep their data by user id, so an account that the backup lacks needs its id back. */
async function recreateAccounts(services: Services, deletedIds: Set<string>): Promise<number> {
  // A sign-up that failed to commit leaves a record too. The newest for an address is the real one.
  const accounts = (await listLoggedAccounts(services.accountLogDirectory))
    .filter((account) => !deletedIds.has(account.id))
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));

  let recreatedCount = 0;
  for (const account of accounts) {
    const { rowCount } = await services.db.insert(users).values(account).onConflictDoNothing();
    recreatedCount += rowCount ?? 0;
  }
  return recreatedCount;
}

/**
 * Prepares a restored database for phones. Run it before any API process starts. It can be run
 * again after an interruption.
 */
export async function finishRestore(services: Services): Promise<RestoreSummary> {
  const deletedIds = await listDeletedAccountIds(services.accountLogDirectory);
  // Deletions go first: they free addresses that newer accounts may have taken.
  const deletedAccountCount = await deleteAccounts(services, deletedIds);
  const recreatedAccountCount = await recreateAccounts(services, new Set(deletedIds));
  const fileCounts = await reconcileFiles(services);

  await services.db.transaction(async (transaction) => {
    // The backup may hold sessions that were signed out since. Those of deleted accounts have no
    // user and stay, so that their phones are told to erase their copy.
    await transaction.delete(sessions).where(isNotNull(sessions.userId));
    await replaceEpoch(transaction);
  });
  return { deletedAccountCount, recreatedAccountCount, ...fileCounts };
}

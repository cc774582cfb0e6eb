import type { User } from '@sitelog/protocol';
import { eq } from 'drizzle-orm';

import { users } from '../account/schema';
import type { Database, Transaction } from '../database/database';
import { HttpError } from '../http/httpError';
import { currentEpoch } from './epoch';

export interface UserState {
  user: User;
  latestVersion: number;
  epoch: string;
}

interface LockedUserState extends UserState {
  latestAppliedAtUs: number;
  latestPushId: string | null;
}

const userStateColumns = {
  user: {
    id: users.id,
    email: users.email,
    plan: users.plan,
    defaultSpokenLang: users.defaultSpokenLang,
    defaultTranscriptLang: users.defaultTranscriptLang,
    createdAt: users.createdAt,
  },
  latestVersion: users.latestVersion,
  epoch: currentEpoch,
};

function requireState<State>([state]: State[], userId: string): State {
  if (!state) throw new HttpError('account_deleted', `user ${userId} was deleted`);
  return state;
}

export async function getUserState(db: Database | Transaction, userId: string): Promise<UserState> {
  const query = db.select(userStateColumns).from(users).where(eq(users.id, userId));
  return requireState(await query, userId);
}

/**
 * Takes the lock that every writer of the user's synced rows holds until it commits. Versions
 * therefore become visible in order, and a pull cursor never skips one.
 */
export async function lockUserState(
  transaction: Transaction,
  userId: string,
): Promise<LockedUserState> {
  const { latestAppliedAtUs, latestPushId } = users;
  const columns = { ...userStateColumns, latestAppliedAtUs, latestPushId };
  const query = transaction.select(columns).from(users).where(eq(users.id, userId));
  return requireState(await query.for('no key update'), userId);
}

import type { User } from '@sitelog/protocol';
import { eq, sql } from 'drizzle-orm';

import { users } from '../account/schema';
import type { Database, Transaction } from '../database/database';
import { prepareQuery } from '../database/prepareQuery';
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

const isUser = eq(users.id, sql.placeholder('userId'));

const getStateQuery = prepareQuery((db) => db.select(userStateColumns).from(users).where(isUser));

const getLockQuery = prepareQuery((db) => {
  const { latestAppliedAtUs, latestPushId } = users;
  const columns = { ...userStateColumns, latestAppliedAtUs, latestPushId };
  return db.select(columns).from(users).where(isUser).for('no key update');
});

function requireState<State>([state]: State[], userId: string): State {
  if (!state) throw new HttpError('account_deleted', `user ${userId} was deleted`);
  return state;
}

export async function getUserState(db: Database | Transaction, userId: string): Promise<UserState> {
  return requireState(await getStateQuery(db).execute({ userId }), userId);
}

/**
 * Takes the lock that every writer of the user's synced rows holds until it commits. Versions
 * therefore become visible in order, and a pull cursor never skips one.
 */
export async function lockUserState(
  transaction: Transaction,
  userId: string,
): Promise<LockedUserState> {
  return requireState(await getLockQuery(transaction).execute({ userId }), userId);
}

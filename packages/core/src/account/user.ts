import type { MutationValues, Plan, User } from '@sitelog/protocol';

import type { Database } from '../database/database';
import { users } from '../database/schema';
import type { Store } from '../database/store';
import { applyChange } from '../sync/applyChange';

export async function selectUser(db: Database): Promise<User> {
  const user = await db.select().from(users).get();
  if (!user) throw new Error('table users is empty');
  return user;
}

export function getUser(store: Store): Promise<User> {
  return store.read(selectUser);
}

export function updateUser(store: Store, values: MutationValues<'updateUser'>): Promise<void> {
  return store.write(async (transaction) => {
    const user = await selectUser(transaction.db);
    await applyChange(transaction, { name: 'updateUser', rowId: user.id, values });
  });
}

/** Caches a plan that the server has decided. */
export async function storePlan(store: Store, plan: Plan): Promise<void> {
  await store.write(({ db }) => db.update(users).set({ plan }));
}

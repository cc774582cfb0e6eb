import { idSchema, type Entitlement, type Receipt } from '@sitelog/protocol';
import { and, eq, gt, inArray, lte, max, sql, type SQL } from 'drizzle-orm';

import { users } from '../account/schema';
import type { ServerContext } from '../context';
import type { Transaction } from '../database/database';
import { HttpError } from '../http/httpError';
import { subscriptions } from './schema';
import type { StoreClient, StoreClients } from './storeClient';

export type BillingContext = Pick<ServerContext, 'db' | 'getTime' | 'storeClients'>;

interface SubscriptionKey {
  store: Receipt['store'];
  subscriptionId: string;
}

export function getStoreClient(storeClients: StoreClients, store: Receipt['store']): StoreClient {
  const client = storeClients[store];
  if (!client) throw new HttpError('service_unavailable', `store ${store} is not configured`);
  return client;
}

export function matchSubscription({ store, subscriptionId }: SubscriptionKey): SQL | undefined {
  return and(eq(subscriptions.store, store), eq(subscriptions.subscriptionId, subscriptionId));
}

/** Sets `users.plan` from the user's subscriptions. Nothing else writes that column. */
export async function updatePlan(
  transaction: Transaction,
  userId: string,
  time: Date,
): Promise<Entitlement> {
  // With the lock taken first, the last writer has seen every other writer's subscription.
  await transaction.select().from(users).where(eq(users.id, userId)).for('no key update');
  const [latest] = await transaction
    .select({ expiresAt: max(subscriptions.entitledUntil) })
    .from(subscriptions)
    .where(
      and(eq(subscriptions.userId, userId), gt(subscriptions.entitledUntil, time.toISOString())),
    );
  const expiresAt = latest?.expiresAt ?? null;
  const plan = expiresAt === null ? 'free' : 'pro';
  await transaction.update(users).set({ plan }).where(eq(users.id, userId));
  return { plan, expiresAt };
}

async function findLiveUserId(
  transaction: Transaction,
  untrustedId: string | undefined,
): Promise<string | undefined> {
  const id = idSchema.safeParse(untrustedId?.toLowerCase()).data;
  if (!id) return undefined;
  const [user] = await transaction.select({ id: users.id }).from(users).where(eq(users.id, id));
  return user?.id;
}

/**
 * Asks the store for the subscription's state, records it and updates the plans that it affects.
 * Returns its owner: the buyer while that account exists, else its holder, else `claimantId`.
 */
export async function refreshSubscription(
  { db, getTime, storeClients }: BillingContext,
  key: SubscriptionKey,
  claimantId?: string,
): Promise<string | undefined> {
  const checkedAt = getTime().toISOString();
  const state = await getStoreClient(storeClients, key.store).fetchSubscription(key.subscriptionId);
  const { replacedSubscriptionId } = state;
  const relatedIds = [key.subscriptionId, replacedSubscriptionId ?? key.subscriptionId];

  const ownerId = await db.transaction(async (transaction) => {
    // A first claim has no row to lock, so concurrent claims take turns on the id.
    await transaction.execute(sql`select pg_advisory_xact_lock(hashtext(${key.subscriptionId}))`);
    const holders = await transaction
      .select()
      .from(subscriptions)
      .where(
        and(eq(subscriptions.store, key.store), inArray(subscriptions.subscriptionId, relatedIds)),
      );
    const holder = holders.find((row) => row.subscriptionId === key.subscriptionId) ?? holders[0];
    const userId =
      (await findLiveUserId(transaction, state.buyerId)) ?? holder?.userId ?? claimantId;
    if (!userId) return undefined;

    const values = { userId, checkedAt, entitledUntil: state.entitledUntil?.toISOString() ?? null };
    await transaction
      .insert(subscriptions)
      .values({ ...key, ...values })
      .onConflictDoUpdate({
        target: [subscriptions.store, subscriptions.subscriptionId],
        set: values,
        setWhere: lte(subscriptions.checkedAt, checkedAt),
      });
    // While the new purchase is unpaid, the one that it would replace still counts.
    if (replacedSubscriptionId && state.entitledUntil) {
      await transaction
        .update(subscriptions)
        .set({ entitledUntil: null })
        .where(matchSubscription({ ...key, subscriptionId: replacedSubscriptionId }));
    }
    const affectedUserIds = new Set([userId, ...holders.map((row) => row.userId)]);
    for (const id of [...affectedUserIds].sort()) await updatePlan(transaction, id, getTime());
    return userId;
  });

  if (ownerId) await state.acknowledge?.();
  return ownerId;
}

export async function verifyReceipt(
  context: BillingContext,
  userId: string,
  { store, purchaseToken }: Receipt,
): Promise<Entitlement> {
  const storeClient = getStoreClient(context.storeClients, store);
  const subscriptionId = await storeClient.readReceipt(purchaseToken);
  const ownerId = await refreshSubscription(context, { store, subscriptionId }, userId);
  if (ownerId !== userId) {
    throw new HttpError('receipt_in_use', 'the purchase belongs to another account');
  }
  return context.db.transaction((transaction) =>
    updatePlan(transaction, userId, context.getTime()),
  );
}

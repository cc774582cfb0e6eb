import { subHours } from 'date-fns';
import { and, lte } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { subscriptions } from './schema';
import {
  matchSubscription,
  refreshSubscription,
  updatePlan,
  type BillingContext,
} from './subscriptions';

/** How long a subscriber keeps Pro past the paid period while the store cannot be asked. */
const STORE_OUTAGE_TOLERANCE_HOURS = 24;

/** Asks the stores about subscriptions whose period has ended, in case a notification was lost. */
export async function recheckExpiredSubscriptions(
  context: BillingContext & Pick<ServerContext, 'logger'>,
): Promise<void> {
  const { db, getTime, logger } = context;
  const expiredRows = await db
    .select()
    .from(subscriptions)
    .where(lte(subscriptions.entitledUntil, getTime().toISOString()));

  for (const { store, subscriptionId, userId } of expiredRows) {
    try {
      await refreshSubscription(context, { store, subscriptionId });
    } catch (error) {
      logger.error({ err: error, store, userId }, 'subscription check failed');
      const cutoff = subHours(getTime(), STORE_OUTAGE_TOLERANCE_HOURS).toISOString();
      await db.transaction(async (transaction) => {
        const { rowCount } = await transaction
          .update(subscriptions)
          .set({ entitledUntil: null })
          .where(
            and(
              matchSubscription({ store, subscriptionId }),
              lte(subscriptions.entitledUntil, cutoff),
            ),
          );
        if (rowCount) await updatePlan(transaction, userId, getTime());
      });
    }
  }
}

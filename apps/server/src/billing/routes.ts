import { emptyResponseSchema, entitlementSchema, receiptSchema } from '@sitelog/protocol';

import type { App } from '../http/app';
import { HttpError } from '../http/httpError';
import {
  getStoreClient,
  refreshSubscription,
  verifyReceipt,
  type BillingContext,
} from './subscriptions';

export function registerBillingRoutes(app: App, context: BillingContext): void {
  app.post(
    '/billing/verify',
    {
      schema: {
        summary: 'Verify a store purchase and return the resulting plan',
        body: receiptSchema,
        response: { 200: entitlementSchema },
      },
    },
    ({ userId, body }) => verifyReceipt(context, userId, body),
  );
}

/** Both stores repeat a notification until it gets a 2xx response, so it needs no queue. */
export function registerStoreNotificationRoutes(app: App, context: BillingContext): void {
  app.post(
    '/billing/notifications/:store',
    {
      schema: {
        summary: 'Receive a signed notification from the App Store or Google Play',
        params: receiptSchema.pick({ store: true }),
        response: { 200: emptyResponseSchema },
      },
    },
    async ({ params: { store }, body, headers: { authorization }, log }) => {
      const storeClient = getStoreClient(context.storeClients, store);
      const subscriptionId = await storeClient.readNotification({ body, authorization });
      if (subscriptionId === null) return {};
      try {
        await refreshSubscription(context, { store, subscriptionId });
      } catch (error) {
        if (!(error instanceof HttpError && error.code === 'receipt_invalid')) throw error;
        log.warn({ err: error, store }, 'notification names no Pro subscription');
      }
      return {};
    },
  );
}

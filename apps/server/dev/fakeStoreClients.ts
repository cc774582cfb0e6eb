import { addMonths } from 'date-fns';

import type { StoreClient, StoreClients } from '../src/billing/storeClient';
import type { GetTime } from '../src/clock';
import { HttpError } from '../src/http/httpError';

const FAKE_TOKEN_PATTERN = /^fake:(monthly|annual):[0-9a-f-]{36}$/;

/** Accepts `fake:<period>:<uuid>` from either store, as a subscription that always renews. */
export function createFakeStoreClients(getTime: GetTime): StoreClients {
  const client: StoreClient = {
    async readReceipt(purchaseToken) {
      if (FAKE_TOKEN_PATTERN.test(purchaseToken)) return purchaseToken;
      throw new HttpError('receipt_invalid', 'purchaseToken is not fake:<period>:<uuid>');
    },

    async readNotification() {
      throw new HttpError('forbidden', 'the fake store sends no notifications');
    },

    async fetchSubscription(subscriptionId) {
      const monthCount = subscriptionId.startsWith('fake:annual:') ? 12 : 1;
      return { entitledUntil: addMonths(getTime(), monthCount) };
    },
  };
  return { apple: client, google: client };
}

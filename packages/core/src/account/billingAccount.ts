import { entitlementSchema } from '@sitelog/protocol';

import { requestJson, type ApiClient } from '../api/apiClient';
import type { Store } from '../database/store';
import type { BillingAccount } from '../ports';
import { getUser, storePlan } from './user';

export function createBillingAccount(userId: string, store: Store, api: ApiClient): BillingAccount {
  return {
    userId,

    async verifyReceipt(receipt) {
      const request = { method: 'POST', path: '/billing/verify', json: receipt } as const;
      const entitlement = await requestJson(api, request, entitlementSchema);
      await storePlan(store, entitlement.plan);
      return entitlement;
    },

    async getCachedEntitlement() {
      const { plan } = await getUser(store);
      return { plan, expiresAt: null };
    },
  };
}

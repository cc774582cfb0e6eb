import {
  ApiError,
  type Billing,
  type BillingAccount,
  type BillingPackage,
  type PurchaseOutcome,
  type ReportError,
} from '@sitelog/core';
import { PRO_PRODUCT_IDS, type Entitlement } from '@sitelog/protocol';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';

import { hasErrorCode } from '../errorCode';
import { requestPurchase } from './requestPurchase';
import { fetchStoreProducts } from './storeProducts';

function isPaidProPurchase({ productId, purchaseState }: Iap.Purchase): boolean {
  return (
    purchaseState === 'purchased' && Object.values<string>(PRO_PRODUCT_IDS).includes(productId)
  );
}

export function createStoreBilling(account: BillingAccount, reportError: ReportError): Billing {
  let isPurchasing = false;

  /** Finishing comes last, so that the store delivers a purchase again until it is verified. */
  async function verifyPurchase(purchase: Iap.Purchase): Promise<Entitlement> {
    const { purchaseToken } = purchase;
    if (!purchaseToken) throw new Error(`purchase ${purchase.id} has no purchaseToken`);
    const store = Platform.OS === 'ios' ? 'apple' : 'google';
    const entitlement = await account.verifyReceipt({ store, purchaseToken });
    await Iap.finishTransaction({ purchase, isConsumable: false }).catch(reportError);
    return entitlement;
  }

  /** One refused purchase must not hide another that is valid. */
  async function verifyCurrentPurchases(): Promise<Entitlement> {
    const purchases = (await Iap.getAvailablePurchases()).filter(isPaidProPurchase);
    let entitlement = await account.getCachedEntitlement();
    const errors: unknown[] = [];
    for (const purchase of purchases) {
      try {
        entitlement = await verifyPurchase(purchase);
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0 && errors.length === purchases.length) throw errors[0];
    return entitlement;
  }

  function reportStoreError(error: unknown): void {
    if (!(error instanceof ApiError)) reportError(error);
  }

  // Renewals and late payments arrive here too, from the moment that the connection opens.
  const subscription = Iap.purchaseUpdatedListener((purchase) => {
    // A purchase that the user is making now is verified by its own call.
    if (isPurchasing || !isPaidProPurchase(purchase)) return;
    verifyPurchase(purchase).catch(reportStoreError);
  });

  async function purchase({ period }: BillingPackage): Promise<PurchaseOutcome> {
    await Iap.initConnection();
    isPurchasing = true;
    try {
      const storePurchase = await requestPurchase(period, account.userId);
      if (storePurchase.purchaseState !== 'purchased') return 'pending';
      // The store's server can lag behind the phone. Its notification then grants the plan.
      return (await verifyPurchase(storePurchase)).plan === 'pro' ? 'purchased' : 'pending';
    } catch (error) {
      if (hasErrorCode(error, Iap.ErrorCode.UserCancelled)) return 'cancelled';
      if (hasErrorCode(error, Iap.ErrorCode.DeferredPayment)) return 'pending';
      if (hasErrorCode(error, Iap.ErrorCode.Pending)) return 'pending';
      if (!hasErrorCode(error, Iap.ErrorCode.AlreadyOwned)) throw error;
      if ((await verifyCurrentPurchases()).plan !== 'pro') throw error;
      return 'purchased';
    } finally {
      isPurchasing = false;
    }
  }

  // `initConnection` returns at once when connected, and reconnects after Play services restart.
  return {
    purchase,

    async listPackages() {
      await Iap.initConnection();
      return (await fetchStoreProducts()).map(({ billingPackage }) => billingPackage);
    },

    async getEntitlement() {
      try {
        await Iap.initConnection();
        return await verifyCurrentPurchases();
      } catch (error) {
        reportStoreError(error);
        return account.getCachedEntitlement();
      }
    },

    async restore() {
      await Iap.initConnection();
      // iOS asks for the Apple Account's password here, and rejects when that is cancelled.
      const [storeSync] = await Promise.allSettled([Iap.restorePurchases()]);
      const entitlement = await verifyCurrentPurchases();
      if (storeSync.status === 'rejected' && entitlement.plan !== 'pro') throw storeSync.reason;
      return entitlement;
    },

    // The connection stays open for the next account.
    close: async () => subscription.remove(),
  };
}

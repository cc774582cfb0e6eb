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
import { fetchStoreProducts } from './storeProducts';

interface PurchaseRequest {
  productId: string;
  resolve(purchase: Iap.Purchase): void;
  reject(error: unknown): void;
}

function isPaidProPurchase({ productId, purchaseState }: Iap.Purchase): boolean {
  return (
    purchaseState === 'purchased' && Object.values<string>(PRO_PRODUCT_IDS).includes(productId)
  );
}

export function createStoreBilling(account: BillingAccount, reportError: ReportError): Billing {
  let activeRequest: PurchaseRequest | null = null;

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
  const subscriptions = [
    Iap.purchaseUpdatedListener((purchase) => {
      if (purchase.productId === activeRequest?.productId) activeRequest.resolve(purchase);
      else if (isPaidProPurchase(purchase)) verifyPurchase(purchase).catch(reportStoreError);
    }),
    Iap.purchaseErrorListener((error) => activeRequest?.reject(error)),
  ];

  async function requestPurchase(period: BillingPackage['period']): Promise<Iap.Purchase> {
    const sku = PRO_PRODUCT_IDS[period];
    const products = await fetchStoreProducts();
    const offerToken = products.find((item) => item.billingPackage.period === period)?.offerToken;
    const request = {
      apple: { sku, appAccountToken: account.userId },
      google: {
        skus: [sku],
        obfuscatedAccountId: account.userId,
        subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
      },
    };
    return new Promise<Iap.Purchase>((resolve, reject) => {
      activeRequest = { productId: sku, resolve, reject };
      // iOS sends no event for a transaction that it has delivered before, but returns it.
      Iap.requestPurchase({ type: 'subs', request }).then((result) => {
        const [purchase] = [result].flat();
        if (purchase) resolve(purchase);
      }, reject);
    }).finally(() => (activeRequest = null));
  }

  async function purchase({ period }: BillingPackage): Promise<PurchaseOutcome> {
    await Iap.initConnection();
    try {
      const storePurchase = await requestPurchase(period);
      if (storePurchase.purchaseState !== 'purchased') return 'pending';
      await verifyPurchase(storePurchase);
      return 'purchased';
    } catch (error) {
      if (hasErrorCode(error, Iap.ErrorCode.UserCancelled)) return 'cancelled';
      if (hasErrorCode(error, Iap.ErrorCode.DeferredPayment)) return 'pending';
      if (hasErrorCode(error, Iap.ErrorCode.Pending)) return 'pending';
      if (!hasErrorCode(error, Iap.ErrorCode.AlreadyOwned)) throw error;
      if ((await verifyCurrentPurchases()).plan !== 'pro') throw error;
      return 'purchased';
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
      await Iap.restorePurchases();
      return verifyCurrentPurchases();
    },

    // The connection stays open for the next account.
    async close() {
      for (const subscription of subscriptions) subscription.remove();
    },
  };
}

import type { BillingPackage } from '@sitelog/core';
import { PRO_PRODUCT_IDS } from '@sitelog/protocol';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';

import { fetchStoreProducts } from './storeProducts';

type Period = BillingPackage['period'];

/**
 * The request itself settles with the outcome. Events would mislead: they also carry replays of
 * old transactions, and the errors of every other call.
 */
async function requestApplePurchase(period: Period, userId: string): Promise<Iap.Purchase> {
  const apple = { sku: PRO_PRODUCT_IDS[period], appAccountToken: userId };
  const [purchase] = [await Iap.requestPurchase({ type: 'subs', request: { apple } })].flat();
  if (!purchase) throw new Error(`App Store returned no transaction for sku ${apple.sku}`);
  return purchase;
}

/** The request can resolve empty, for a cancellation too, so the outcome comes from the events. */
async function requestGooglePurchase(period: Period, userId: string): Promise<Iap.Purchase> {
  const sku = PRO_PRODUCT_IDS[period];
  const products = await fetchStoreProducts();
  const offerToken = products.find((item) => item.billingPackage.period === period)?.offerToken;
  if (!offerToken) throw new Error(`Google Play has no base plan for sku ${sku}`);
  const google = {
    skus: [sku],
    obfuscatedAccountId: userId,
    subscriptionOffers: [{ sku, offerToken }],
  };

  const subscriptions: { remove(): void }[] = [];
  return new Promise<Iap.Purchase>((resolve, reject) => {
    subscriptions.push(
      Iap.purchaseUpdatedListener((purchase) => {
        if (purchase.productId === sku) resolve(purchase);
      }),
      Iap.purchaseErrorListener(reject),
    );
    Iap.requestPurchase({ type: 'subs', request: { google } }).catch(reject);
  }).finally(() => {
    for (const subscription of subscriptions) subscription.remove();
  });
}

/** Shows the store's payment sheet. The purchase is bound to `userId`, which the server checks. */
export function requestPurchase(period: Period, userId: string): Promise<Iap.Purchase> {
  return Platform.OS === 'ios'
    ? requestApplePurchase(period, userId)
    : requestGooglePurchase(period, userId);
}

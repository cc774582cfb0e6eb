import type { BillingPackage } from '@sitelog/core';
import { PRO_PRODUCT_IDS } from '@sitelog/protocol';
import { fetchProducts, type Product, type ProductSubscription } from 'expo-iap';

const PERIODS = ['monthly', 'annual'] as const;
const MICROS_PER_UNIT = 1_000_000;

export interface StoreProduct {
  billingPackage: BillingPackage;
  /** Identifies the base plan on Google Play. */
  offerToken: string | null;
}

function readProduct(
  period: BillingPackage['period'],
  product: Product | ProductSubscription,
): StoreProduct | null {
  if (product.type !== 'subs') return null;
  if (product.platform === 'ios') {
    const { displayPrice: localizedPrice, price, currency } = product;
    if (typeof price !== 'number') return null;
    return { billingPackage: { period, localizedPrice, price, currency }, offerToken: null };
  }

  // The product's own price can be that of a trial. The base plan is the offer with one phase.
  const basePlan = product.subscriptionOffers.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const phase = basePlan?.pricingPhasesAndroid?.pricingPhaseList[0];
  if (!phase || !basePlan.offerTokenAndroid) return null;
  return {
    billingPackage: {
      period,
      localizedPrice: phase.formattedPrice,
      price: Number(phase.priceAmountMicros) / MICROS_PER_UNIT,
      currency: phase.priceCurrencyCode,
    },
    offerToken: basePlan.offerTokenAndroid,
  };
}

/** Rejects when the store sells none of the Pro products. */
export async function fetchStoreProducts(): Promise<StoreProduct[]> {
  const skus = Object.values(PRO_PRODUCT_IDS);
  const products = (await fetchProducts({ skus, type: 'subs' })) ?? [];
  const storeProducts = PERIODS.flatMap((period) => {
    const product = products.find(({ id }) => id === PRO_PRODUCT_IDS[period]);
    return (product && readProduct(period, product)) ?? [];
  });
  if (storeProducts.length === 0) throw new Error(`store offers none of ${skus.join(', ')}`);
  return storeProducts;
}

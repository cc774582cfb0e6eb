import type { Entitlement, PRO_PRODUCT_IDS, Receipt } from '@sitelog/protocol';

export interface BillingPackage {
  period: keyof typeof PRO_PRODUCT_IDS;
  /** Formatted by the store for the user's region, such as `9,99 €`. */
  localizedPrice: string;
  price: number;
  currency: string;
}

/** `pending` means that the store awaits a payment or approval, and nothing is granted yet. */
export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending';

/** Every method rejects when the store fails, or with `ApiError` when the server does. */
export interface Billing {
  listPackages(): Promise<BillingPackage[]>;
  /** Verifies the store's current purchases. Returns the cached plan when that is impossible. */
  getEntitlement(): Promise<Entitlement>;
  purchase(billingPackage: BillingPackage): Promise<PurchaseOutcome>;
  restore(): Promise<Entitlement>;
  /** Removes the store listeners when the account closes. */
  close(): Promise<void>;
}

/** What a `Billing` implementation needs from the signed-in account. */
export interface BillingAccount {
  userId: string;
  /** Calls `POST /billing/verify` and stores the plan that the server returns. */
  verifyReceipt(receipt: Receipt): Promise<Entitlement>;
  getCachedEntitlement(): Promise<Entitlement>;
}

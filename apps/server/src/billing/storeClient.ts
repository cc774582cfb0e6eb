import { PRO_PRODUCT_IDS, type Receipt } from '@sitelog/protocol';

export const STORE_TIMEOUT_MS = 20_000;

/** A subscription as its store reports it now. */
export interface SubscriptionState {
  /** The end of the paid period or grace period. Null when expired, refunded, paused or unpaid. */
  entitledUntil: Date | null;
  /** The user id that the app attached to the purchase. */
  buyerId?: string;
  /** The subscription that this one replaces after a change of plan. */
  replacedSubscriptionId?: string;
  /** Present while the store waits to hear that the purchase was granted. */
  acknowledge?: () => Promise<void>;
}

interface StoreNotification {
  body: unknown;
  authorization: string | undefined;
}

/**
 * A receipt or notification only names a subscription, and its state always comes from the store.
 * So a replayed or reordered message cannot bring back an earlier state.
 */
export interface StoreClient {
  /** Returns the subscription's id, or throws `receipt_invalid`. */
  readReceipt(purchaseToken: string): Promise<string>;
  /** Returns the subscription's id, or null when it concerns none. Throws when not authentic. */
  readNotification(notification: StoreNotification): Promise<string | null>;
  /** Throws `service_unavailable` when the store does not answer, or `receipt_invalid`. */
  fetchSubscription(subscriptionId: string): Promise<SubscriptionState>;
}

/** A store without settings has no client. */
export type StoreClients = Partial<Record<Receipt['store'], StoreClient>>;

export function isProProduct(productId: string | null | undefined): boolean {
  return Object.values(PRO_PRODUCT_IDS).some((proProductId) => proProductId === productId);
}

import { EventEmitter } from 'node:events';

import { Platform } from 'react-native';

// expo-iap with one store account. Every outcome is an event. On iOS it also settles the request,
// while on Android the request can resolve empty before the event.

export const { ErrorCode } = jest.requireActual('expo-iap');

function createStore() {
  return {
    events: new EventEmitter(),
    isAvailable: true,
    isConnected: false,
    /** A purchase state, or the error code with which a purchase ends. */
    outcome: 'purchased',
    /** Runs while the store's payment sheet is open. */
    onPaymentSheet: () => undefined,
    isRestoreCancelled: false,
    purchases: [],
    finishedTokens: [] as string[],
    lastRequest: null,
  };
}

export const store = createStore();

export function resetStore() {
  Object.assign(store, createStore());
}

export function addPurchase(values = {}) {
  const purchase = {
    id: `transaction-${store.purchases.length}`,
    productId: 'sitelog.pro.monthly',
    purchaseState: 'purchased',
    purchaseToken: `token-${store.purchases.length}`,
    ...values,
  };
  store.purchases.push(purchase);
  return purchase;
}

function assertConnected() {
  if (!store.isConnected) throw new Error('the store connection is not initialized');
}

function createError(code: string) {
  return Object.assign(new Error(code), { code });
}

function addListener(name: string, listener) {
  store.events.on(name, listener);
  return { remove: () => store.events.off(name, listener) };
}

function createPhase(price: number) {
  const priceAmountMicros = String(Math.round(price * 1e6));
  return { formattedPrice: `€${price}`, priceAmountMicros, priceCurrencyCode: 'EUR' };
}

/** On Android a free trial comes first, and sets the product's own price. */
function createProduct(id: string) {
  const price = id.endsWith('annual') ? 79.99 : 9.99;
  const product = { id, type: 'subs', platform: Platform.OS, currency: 'EUR' };
  if (Platform.OS === 'ios') return { ...product, price, displayPrice: `€${price}` };
  const subscriptionOffers = [
    ['trial', [createPhase(0), createPhase(price)]],
    ['base', [createPhase(price)]],
  ].map(([name, pricingPhaseList]) => ({
    offerTokenAndroid: `${name}:${id}`,
    pricingPhasesAndroid: { pricingPhaseList },
  }));
  return { ...product, price: 0, displayPrice: 'Free', subscriptionOffers };
}

export const purchaseUpdatedListener = (listener) => addListener('purchase', listener);
export const purchaseErrorListener = (listener) => addListener('failure', listener);

export async function initConnection() {
  if (!store.isAvailable) throw new Error('billing is unavailable');
  store.isConnected = true;
  return true;
}

export async function fetchProducts({ skus, type }) {
  assertConnected();
  return type === 'subs' ? skus.map(createProduct).reverse() : [];
}

export async function getAvailablePurchases() {
  assertConnected();
  return store.purchases;
}

export async function restorePurchases() {
  assertConnected();
  if (store.isRestoreCancelled) throw createError(ErrorCode.SyncError);
}

export async function finishTransaction({ purchase }) {
  assertConnected();
  store.finishedTokens.push(purchase.purchaseToken);
}

function emitOutcome(productId: string) {
  store.onPaymentSheet();
  const isOwned = store.purchases.some((purchase) => purchase.productId === productId);
  const outcome = isOwned ? ErrorCode.AlreadyOwned : store.outcome;
  if (outcome !== 'purchased' && outcome !== 'pending') {
    const error = createError(outcome);
    store.events.emit('failure', error);
    return { error };
  }
  const purchase = addPurchase({ productId, purchaseState: outcome });
  store.events.emit('purchase', purchase);
  return { purchase };
}

/** StoreKit returns an owned subscription's transaction, for which no event is sent again. */
function requestApplePurchase({ sku }) {
  const ownedPurchase = store.purchases.find((purchase) => purchase.productId === sku);
  if (ownedPurchase) return ownedPurchase;
  const { purchase, error } = emitOutcome(sku);
  if (error) throw error;
  return purchase;
}

export async function requestPurchase({ request }) {
  assertConnected();
  store.lastRequest = Platform.OS === 'ios' ? request.apple : request.google;
  if (Platform.OS === 'ios') return requestApplePurchase(request.apple);
  setImmediate(() => emitOutcome(request.google.skus[0]));
  return [];
}

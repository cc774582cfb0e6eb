import { ApiError } from '@sitelog/core';
import { waitFor } from '@testing-library/react-native';

import { addPurchase, ErrorCode, resetStore, store } from '../../../test/libraries/expoIap';
import { setPlatform } from '../../../test/libraries/platform';
import { createStoreBilling } from './storeBilling';

jest.mock('expo-iap', () => jest.requireActual('../../../test/libraries/expoIap'));

const USER_ID = '6f1c0000-0000-4000-8000-000000000000';
const PRO = { plan: 'pro', expiresAt: '2027-02-11T10:42:00.000Z' };
const CACHED = { plan: 'free', expiresAt: null };
const MONTHLY = { period: 'monthly', localizedPrice: '€9.99', price: 9.99, currency: 'EUR' };
const ANNUAL = { period: 'annual', localizedPrice: '€79.99', price: 79.99, currency: 'EUR' };
const UNREACHABLE = new ApiError({ kind: 'unreachable' }, 'no response');
const IN_USE = new ApiError({ kind: 'refused', code: 'receipt_in_use' }, 'receipt is in use');

beforeEach(resetStore);

function setUp() {
  const verifyReceipt = jest.fn(async () => PRO);
  const account = { userId: USER_ID, verifyReceipt, getCachedEntitlement: async () => CACHED };
  return { billing: createStoreBilling(account, jest.fn()), verifyReceipt };
}

describe.each([
  ['ios', 'apple'],
  ['android', 'google'],
])('on %s', (os, storeName) => {
  beforeEach(() => setPlatform(os));

  it('lists the recurring prices, monthly first', async () => {
    expect(await setUp().billing.listPackages()).toEqual([MONTHLY, ANNUAL]);
  });

  it('verifies a purchase once and finishes it', async () => {
    const { billing, verifyReceipt } = setUp();

    expect(await billing.purchase(ANNUAL)).toBe('purchased');

    expect(verifyReceipt.mock.calls).toEqual([[{ store: storeName, purchaseToken: 'token-0' }]]);
    expect(store.finishedTokens).toEqual(['token-0']);
  });

  it('verifies a subscription that the store account already has', async () => {
    const { billing, verifyReceipt } = setUp();
    addPurchase();

    expect(await billing.purchase(MONTHLY)).toBe('purchased');
    expect(verifyReceipt).toHaveBeenCalledTimes(1);
  });

  it('rejects when the payment fails', async () => {
    store.outcome = ErrorCode.ServiceError;

    await expect(setUp().billing.purchase(MONTHLY)).rejects.toMatchObject({
      code: 'service-error',
    });
  });
});

it('binds an App Store purchase to the account', async () => {
  await setUp().billing.purchase(MONTHLY);

  expect(store.lastRequest).toEqual({ sku: 'sitelog.pro.monthly', appAccountToken: USER_ID });
});

it('binds a Play purchase of the base plan to the account', async () => {
  setPlatform('android');

  await setUp().billing.purchase(ANNUAL);

  expect(store.lastRequest).toMatchObject({
    obfuscatedAccountId: USER_ID,
    subscriptionOffers: [{ sku: 'sitelog.pro.annual', offerToken: 'base:sitelog.pro.annual' }],
  });
});

it.each([
  ['ios', ErrorCode.UserCancelled, 'cancelled'],
  ['ios', ErrorCode.DeferredPayment, 'pending'],
  ['android', ErrorCode.UserCancelled, 'cancelled'],
  ['android', 'pending', 'pending'],
])('grants nothing when the store on %s answers %s', async (os, storeOutcome, expectedOutcome) => {
  setPlatform(os);
  const { billing, verifyReceipt } = setUp();
  store.outcome = storeOutcome;

  expect(await billing.purchase(MONTHLY)).toBe(expectedOutcome);
  expect(verifyReceipt).not.toHaveBeenCalled();
});

it('completes an App Store purchase while a price request fails', async () => {
  store.onPaymentSheet = () => store.events.emit('failure', { code: ErrorCode.QueryProduct });

  expect(await setUp().billing.purchase(MONTHLY)).toBe('purchased');
});

it('waits for the payment while the App Store replays an old transaction', async () => {
  const oldPurchase = addPurchase();
  store.purchases = [];
  store.onPaymentSheet = () => store.events.emit('purchase', oldPurchase);
  store.outcome = ErrorCode.UserCancelled;

  expect(await setUp().billing.purchase(MONTHLY)).toBe('cancelled');
});

it('reports a paid purchase as pending until the server grants Pro', async () => {
  const { billing, verifyReceipt } = setUp();
  verifyReceipt.mockResolvedValue(CACHED);

  expect(await billing.purchase(MONTHLY)).toBe('pending');
});

it('leaves a purchase unfinished while the server is unreachable', async () => {
  const { billing, verifyReceipt } = setUp();
  verifyReceipt.mockRejectedValue(UNREACHABLE);

  await expect(billing.purchase(MONTHLY)).rejects.toBe(UNREACHABLE);

  expect(store.finishedTokens).toEqual([]);
});

it('verifies a payment that completes later', async () => {
  await setUp().billing.getEntitlement();

  store.events.emit('purchase', addPurchase());

  await waitFor(() => expect(store.finishedTokens).toEqual(['token-0']));
});

it('verifies nothing for an account that has closed', async () => {
  const { billing, verifyReceipt } = setUp();
  await billing.close();

  store.events.emit('purchase', addPurchase());

  expect(verifyReceipt).not.toHaveBeenCalled();
});

it('restores a valid purchase beside a refused one', async () => {
  const { billing, verifyReceipt } = setUp();
  addPurchase();
  addPurchase({ productId: 'sitelog.pro.annual' });
  verifyReceipt.mockRejectedValueOnce(IN_USE);

  expect(await billing.restore()).toEqual(PRO);
});

it("rejects a restore of another account's purchase", async () => {
  const { billing, verifyReceipt } = setUp();
  addPurchase();
  verifyReceipt.mockRejectedValue(IN_USE);

  await expect(billing.restore()).rejects.toBe(IN_USE);
});

it("restores the phone's purchase after the password prompt is cancelled", async () => {
  addPurchase();
  store.isRestoreCancelled = true;

  expect(await setUp().billing.restore()).toEqual(PRO);
});

it('rejects a cancelled restore that finds no purchase', async () => {
  store.isRestoreCancelled = true;

  await expect(setUp().billing.restore()).rejects.toMatchObject({ code: 'sync-error' });
});

it('restores nothing from a pending purchase', async () => {
  addPurchase({ purchaseState: 'pending' });

  expect(await setUp().billing.restore()).toEqual(CACHED);
});

it('uses the cached entitlement while the server is unreachable', async () => {
  const { billing, verifyReceipt } = setUp();
  addPurchase();
  verifyReceipt.mockRejectedValue(UNREACHABLE);

  expect(await billing.getEntitlement()).toEqual(CACHED);
});

it('uses the cached entitlement while the store is unavailable', async () => {
  store.isAvailable = false;

  expect(await setUp().billing.getEntitlement()).toEqual(CACHED);
});

import { Status } from '@apple/app-store-server-library';
import { beforeEach, describe, expect, it } from 'vitest';

import { createAppleSigner, createAppStoreMock } from '../../test/appStoreMock';
import { createSubscriber, pullPlan, sendReceipt } from '../../test/billing';
import { useTestServer } from '../../test/testServer';

const DAY_MS = 24 * 60 * 60_000;

const appStore = await createAppStoreMock();
const forger = await createAppleSigner();
const server = useTestServer({ runsWorkers: false, storeClients: { apple: appStore.client } });

function sendNotification(notification) {
  return server.sendRequest('POST', '/billing/notifications/apple', notification);
}

beforeEach(() => void (appStore.isAvailable = true));

describe('an App Store receipt', () => {
  it.each(['Production', 'Sandbox'])('from %s grants Pro until it expires', async (environment) => {
    const purchase = appStore.createPurchase({ environment });

    const response = await sendReceipt(await server.createAccount(), purchase);

    const expiresAt = new Date(purchase.transaction.expiresDate).toISOString();
    expect(response.body).toEqual({ plan: 'pro', expiresAt });
  });

  it.each(['EXPIRED', 'REVOKED', 'BILLING_RETRY'])(
    'that was signed while active grants nothing once the status is %s',
    async (statusName) => {
      const purchase = appStore.createPurchase();
      purchase.status = Status[statusName];

      const response = await sendReceipt(await server.createAccount(), purchase);

      expect(response.body).toEqual({ plan: 'free', expiresAt: null });
    },
  );

  it.each([
    ['another app', { bundleId: 'com.example.other' }],
    ['another product', { productId: 'sitelog.sticker' }],
    ['Xcode', { environment: 'Xcode' }],
  ])('of %s is refused', async (_title, transactionFields) => {
    const purchase = appStore.createPurchase(transactionFields);

    const response = await sendReceipt(await server.createAccount(), purchase);

    expect(response.body.code).toBe('receipt_invalid');
  });

  it.each([
    ['is signed under another root', ({ transaction }) => forger.signPayload(transaction)],
    [
      'has an altered payload',
      ({ transaction, receipt }) => {
        const payload = JSON.stringify({ ...transaction, expiresDate: Date.now() + 999 * DAY_MS });
        return receipt.purchaseToken.replace(
          /\..*\./,
          `.${Buffer.from(payload).toString('base64url')}.`,
        );
      },
    ],
    ["is the development server's fake", () => `fake:monthly:${crypto.randomUUID()}`],
  ])('that %s is refused', async (_title, createToken) => {
    const receipt = { store: 'apple', purchaseToken: createToken(appStore.createPurchase()) };

    const response = await sendReceipt(await server.createAccount(), { receipt });

    expect(response.body.code).toBe('receipt_invalid');
  });

  it("gets a retryable error and keeps the plan while Apple's API fails", async () => {
    const { account, purchase } = await createSubscriber(server, appStore);
    appStore.isAvailable = false;

    const response = await sendReceipt(account, purchase);

    expect([response.status, await pullPlan(account)]).toEqual([503, 'pro']);
  });
});

describe('an App Store notification', () => {
  it.each([
    ['REFUND', Status.REVOKED],
    ['EXPIRED', Status.EXPIRED],
    ['GRACE_PERIOD_EXPIRED', Status.BILLING_RETRY],
  ])('%s ends Pro', async (notificationType, status) => {
    const { account, purchase } = await createSubscriber(server, appStore);
    purchase.status = status;

    await sendNotification(appStore.createNotification(purchase, notificationType));

    expect(await pullPlan(account)).toBe('free');
  });

  it('DID_RENEW brings Pro back after a lapse', async () => {
    const { account, purchase } = await createSubscriber(server, appStore, {
      expiresDate: Date.now() - DAY_MS,
    });
    purchase.transaction.expiresDate = Date.now() + 30 * DAY_MS;

    await sendNotification(appStore.createNotification(purchase, 'DID_RENEW'));

    expect(await pullPlan(account)).toBe('pro');
  });

  it('DID_FAIL_TO_RENEW keeps Pro during the grace period', async () => {
    const { account, purchase } = await createSubscriber(server, appStore);
    purchase.transaction.expiresDate = Date.now() - DAY_MS;
    purchase.status = Status.BILLING_GRACE_PERIOD;
    purchase.gracePeriodExpiresDate = Date.now() + 15 * DAY_MS;

    await sendNotification(appStore.createNotification(purchase, 'DID_FAIL_TO_RENEW'));

    expect(await pullPlan(account)).toBe('pro');
  });

  it('SUBSCRIBED grants Pro to a buyer whose app never sent the receipt', async () => {
    const account = await server.createAccount();
    const purchase = appStore.createPurchase({ appAccountToken: account.user.id.toUpperCase() });

    await sendNotification(appStore.createNotification(purchase, 'SUBSCRIBED'));

    expect(await pullPlan(account)).toBe('pro');
  });

  it('replayed after a refund does not bring Pro back', async () => {
    const { account, purchase } = await createSubscriber(server, appStore);
    const renewal = appStore.createNotification(purchase, 'DID_RENEW');
    purchase.status = Status.REVOKED;
    await sendNotification(appStore.createNotification(purchase, 'REFUND'));

    await sendNotification(renewal);

    expect(await pullPlan(account)).toBe('free');
  });

  it('about a purchase of no account is acknowledged', async () => {
    const notification = appStore.createNotification(appStore.createPurchase(), 'DID_RENEW');

    expect((await sendNotification(notification)).status).toBe(200);
  });

  it('signed under another root is refused', async () => {
    const notification = appStore.createNotification(appStore.createPurchase(), 'REFUND', forger);

    expect((await sendNotification(notification)).body.code).toBe('forbidden');
  });
});

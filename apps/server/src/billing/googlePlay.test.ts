import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { createSubscriber, pullPlan, sendReceipt } from '../../test/billing';
import { generateSigningKeys, startGooglePlayMock } from '../../test/googlePlayMock';
import { useTestServer } from '../../test/testServer';

const play = await startGooglePlayMock();
const server = useTestServer({ runsWorkers: false, storeClients: { google: play.client } });

function sendPush(body, headers = play.createPushHeaders()) {
  return server.sendRequest('POST', '/billing/notifications/google', body, headers);
}

function sendNotification({ receipt: { purchaseToken } }, kind = 'subscriptionNotification') {
  return sendPush(play.createPushBody({ [kind]: { purchaseToken } }));
}

beforeEach(() => void (play.failureStatus = null));
afterAll(() => play.close());

describe('a Google Play receipt', () => {
  it.each([
    ['ACTIVE', 'pro'],
    ['IN_GRACE_PERIOD', 'pro'],
    ['CANCELED', 'pro'],
    ['PENDING', 'free'],
    ['ON_HOLD', 'free'],
    ['PAUSED', 'free'],
    ['EXPIRED', 'free'],
  ])('in the state %s gives the plan %s', async (state, expectedPlan) => {
    const purchase = play.createPurchase({ subscriptionState: `SUBSCRIPTION_STATE_${state}` });

    const response = await sendReceipt(await server.createAccount(), purchase);

    expect(response.body.plan).toBe(expectedPlan);
  });

  it('that was cancelled grants nothing past its paid period', async () => {
    const { account } = await createSubscriber(server, play, {
      subscriptionState: 'SUBSCRIPTION_STATE_CANCELED',
      expiryTime: '2020-01-01T00:00:00.123456789Z',
    });

    expect(await pullPlan(account)).toBe('free');
  });

  it.each([
    ['ACTIVE', 'ACKNOWLEDGED'],
    ['PENDING', 'PENDING'],
  ])('in the state %s leaves the acknowledgement %s', async (state, expectedState) => {
    const { purchase } = await createSubscriber(server, play, {
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    });

    expect(purchase.resource.acknowledgementState).toBe(`ACKNOWLEDGEMENT_STATE_${expectedState}`);
  });

  it.each([
    ['another app', { packageName: 'com.example.other' }],
    ['another product', { productId: 'sitelog.sticker' }],
  ])('of %s is refused', async (_title, purchaseFields) => {
    const response = await sendReceipt(
      await server.createAccount(),
      play.createPurchase(purchaseFields),
    );

    expect(response.body.code).toBe('receipt_invalid');
  });

  it.each(['made-up-token', `fake:monthly:${crypto.randomUUID()}`, '../../../../keys', '\0'])(
    'with the forged token %j is refused',
    async (purchaseToken) => {
      const receipt = { store: 'google', purchaseToken };

      const response = await sendReceipt(await server.createAccount(), { receipt });

      expect(response.body.code).toBe('receipt_invalid');
    },
  );

  it.each([401, 429, 500])('gets a retryable error when the API answers %i', async (status) => {
    play.failureStatus = status;

    const response = await sendReceipt(await server.createAccount(), play.createPurchase());

    expect(response.body.code).toBe('service_unavailable');
  });

  it('that Google no longer keeps counts as expired', async () => {
    const { account, purchase } = await createSubscriber(server, play);
    play.failureStatus = 410;

    expect((await sendReceipt(account, purchase)).body.plan).toBe('free');
  });
});

describe('a Google Play notification', () => {
  it.each(['subscriptionNotification', 'voidedPurchaseNotification'])(
    'of the kind %s ends a revoked subscription',
    async (kind) => {
      const { account, purchase } = await createSubscriber(server, play);
      purchase.resource.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';

      await sendNotification(purchase, kind);

      expect(await pullPlan(account)).toBe('free');
    },
  );

  it('grants Pro when a pending payment completes while the app is closed', async () => {
    const account = await server.createAccount();
    const externalAccountIdentifiers = { obfuscatedExternalAccountId: account.user.id };

    await sendNotification(play.createPurchase({ externalAccountIdentifiers }));

    expect(await pullPlan(account)).toBe('pro');
  });

  it('replaces the earlier subscription after a change of plan', async () => {
    const { account, purchase } = await createSubscriber(server, play);
    const replacement = play.createPurchase({
      linkedPurchaseToken: purchase.receipt.purchaseToken,
    });
    await sendNotification(replacement);
    const planAfterChange = await pullPlan(account);
    replacement.resource.subscriptionState = 'SUBSCRIPTION_STATE_EXPIRED';

    await sendNotification(replacement);

    expect([planAfterChange, await pullPlan(account)]).toEqual(['pro', 'free']);
  });

  it('is left for Pub/Sub to repeat while the API fails', async () => {
    const { purchase } = await createSubscriber(server, play);
    play.failureStatus = 500;

    expect((await sendNotification(purchase)).status).toBe(503);
  });

  it.each([
    ['a test', { testNotification: { version: '1.0' } }],
    ['an unknown purchase', { voidedPurchaseNotification: { purchaseToken: 'one-time-product' } }],
  ])('about %s is acknowledged', async (_title, notificationFields) => {
    expect((await sendPush(play.createPushBody(notificationFields))).status).toBe(200);
  });

  it.each([
    ['no ID token', () => ({})],
    ['another audience', () => play.createPushHeaders({ aud: 'other' })],
    ['another service account', () => play.createPushHeaders({ email: 'other@project.example' })],
    ['a forged signature', () => play.createPushHeaders({}, generateSigningKeys().privateKey)],
  ])('with %s is refused', async (_title, createHeaders) => {
    const response = await sendPush(play.createPushBody({}), createHeaders());

    expect(response.body.code).toBe('forbidden');
  });
});

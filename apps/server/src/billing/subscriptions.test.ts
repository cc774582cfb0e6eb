import { Status } from '@apple/app-store-server-library';
import { beforeEach, describe, expect, it } from 'vitest';

import { createAppStoreMock } from '../../test/appStoreMock';
import { createSubscriber, pullPlan, sendReceipt } from '../../test/billing';
import { JOB_POLL_OPTIONS } from '../../test/storedData';
import { useTestServer } from '../../test/testServer';
import { findAccount } from '../account/accounts';
import { MAINTENANCE_QUEUE } from '../jobs/maintenance';
import { recheckExpiredSubscriptions } from './lapses';

const HOUR_MS = 60 * 60_000;

const appStore = await createAppStoreMock();
const server = useTestServer({ storeClients: { apple: appStore.client } });

beforeEach(() => void (appStore.isAvailable = true));

describe('the owner of a purchase', () => {
  it('can verify it again, as a fresh install does', async () => {
    const { account, purchase } = await createSubscriber(server, appStore);

    expect((await sendReceipt(account, purchase)).body.plan).toBe('pro');
  });

  it('keeps it when another account replays the receipt', async () => {
    const { account, purchase } = await createSubscriber(server, appStore);
    const otherAccount = await server.createAccount();

    const response = await sendReceipt(otherAccount, purchase);

    expect(response.body.code).toBe('receipt_in_use');
    expect([await pullPlan(account), await pullPlan(otherAccount)]).toEqual(['pro', 'free']);
  });

  it('is one of several accounts that claim it at once', async () => {
    const purchase = appStore.createPurchase();
    const accounts = await Promise.all([1, 2, 3].map(() => server.createAccount()));

    await Promise.all(accounts.map((account) => sendReceipt(account, purchase)));

    expect((await Promise.all(accounts.map(pullPlan))).sort()).toEqual(['free', 'free', 'pro']);
  });

  it('is the buyer, even when another account sends the receipt first', async () => {
    const buyer = await server.createAccount();
    const purchase = appStore.createPurchase({ appAccountToken: buyer.user.id });

    const response = await sendReceipt(await server.createAccount(), purchase);

    expect(response.body.code).toBe('receipt_in_use');
  });

  it("is the account that restores it after the buyer's is deleted", async () => {
    const buyer = await server.createAccount();
    const purchase = appStore.createPurchase({ appAccountToken: buyer.user.id });
    await sendReceipt(buyer, purchase);
    await buyer.sendRequest('DELETE', '/account');

    const response = await sendReceipt(await server.createAccount(), purchase);

    expect(response.body.plan).toBe('pro');
  });

  it('changes when the same Apple Account buys again from another account', async () => {
    const { account, purchase } = await createSubscriber(server, appStore);
    const nextAccount = await server.createAccount();
    purchase.transaction.appAccountToken = nextAccount.user.id;

    await sendReceipt(nextAccount, purchase);

    expect([await pullPlan(account), await pullPlan(nextAccount)]).toEqual(['free', 'pro']);
  });

  it('stays on Pro when an older, expired receipt is also restored', async () => {
    const { account } = await createSubscriber(server, appStore);
    const expiredPurchase = Object.assign(appStore.createPurchase(), { status: Status.EXPIRED });

    expect((await sendReceipt(account, expiredPurchase)).body.plan).toBe('pro');
  });
});

it('refuses a receipt of a store without settings as retryable', async () => {
  const receipt = { store: 'google', purchaseToken: 'purchase-token' };

  const response = await sendReceipt(await server.createAccount(), { receipt });

  expect(response.body.code).toBe('service_unavailable');
});

describe('a period that ends without a notification', () => {
  function createExpiringSubscriber() {
    const expiresDate = server.context.getTime().getTime() + HOUR_MS;
    return createSubscriber(server, appStore, { expiresDate });
  }

  async function getStoredPlan({ user }) {
    return (await findAccount(server.context.db, user.email)).plan;
  }

  it('ends Pro through the maintenance job', async () => {
    const { account, purchase } = await createExpiringSubscriber();
    purchase.status = Status.EXPIRED;
    server.advanceTime(2 * HOUR_MS);

    await server.context.jobQueue.send(MAINTENANCE_QUEUE, {});

    await expect.poll(() => getStoredPlan(account), JOB_POLL_OPTIONS).toBe('free');
  });

  it('is looked for every five minutes', async () => {
    const schedules = await server.context.jobQueue.getSchedules();

    expect(schedules).toContainEqual(
      expect.objectContaining({ name: MAINTENANCE_QUEUE, cron: '*/5 * * * *' }),
    );
  });

  it('keeps Pro when the store has renewed it', async () => {
    const { account, purchase } = await createExpiringSubscriber();
    purchase.transaction.expiresDate += 720 * HOUR_MS;
    server.advanceTime(2 * HOUR_MS);

    await recheckExpiredSubscriptions(server.context);

    expect(await getStoredPlan(account)).toBe('pro');
  });

  it.each([
    [23, 'pro'],
    [25, 'free'],
  ])('after %i hours of a store outage gives the plan %s', async (outageHours, expectedPlan) => {
    const { account } = await createExpiringSubscriber();
    appStore.isAvailable = false;
    server.advanceTime((1 + outageHours) * HOUR_MS);

    await recheckExpiredSubscriptions(server.context);

    expect(await getStoredPlan(account)).toBe(expectedPlan);
  });
});

import { randomUUID } from 'node:crypto';

import { startAccountManager, type Account } from '@sitelog/core';

import { nodeHost } from './nodeHost';
import type { TestPhone } from './testPhone';

export interface AccountOptions<Data> {
  /** Defaults to a new address, and so to a new account. */
  email?: string;
  plan?: 'free' | 'pro';
  /** Writes data before the app starts. The phone is offline meanwhile, so nothing is synced. */
  seed?(account: Account, phone: TestPhone): Promise<Data>;
  /** Syncs the seeded data, and pulls the account's, before the app starts. */
  isSynced?: boolean;
}

export function createTestEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns the last code that the server mailed to `email`. */
export async function getSignInCode(email: string): Promise<string> {
  const url = `${process.env.TEST_API_URL}/dev/sign-in-code?email=${encodeURIComponent(email)}`;
  const response = await nodeHost.fetch(url);
  if (!response.ok) throw new Error(`no code was sent to ${email}`);
  return (await response.json()).code;
}

/** Leaves a stored session and the seeded data on `phone`, as an earlier run of the app would. */
export async function setUpAccount<Data>(phone: TestPhone, options: AccountOptions<Data> = {}) {
  const { email = createTestEmail(), plan, seed, isSynced } = options;
  const manager = await startAccountManager(phone.services);
  try {
    await manager.requestCode(email, 'en');
    const account = await manager.signIn(email, await getSignInCode(email), 'en');
    if (plan === 'pro') await account.billing.purchase((await account.billing.listPackages())[0]);
    await account.sync.syncNow();

    phone.setAirplaneMode(true);
    const data = (await seed?.(account, phone)) as Data;
    if (isSynced) {
      phone.setAirplaneMode(false);
      await account.sync.syncNow();
    }
    return { email, data };
  } finally {
    await manager.close();
    phone.setAirplaneMode(false);
  }
}

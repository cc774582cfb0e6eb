import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { useTestServer } from '@sitelog/server/test/testServer';
import { describe, expect, it } from 'vitest';

import { createTestEntry } from '../../test/factories';
import {
  createErrorResponse,
  createPhonePair,
  createPhoneWithProject,
  createSyncPhone,
  getSyncState,
  listEntryRows,
  listProjectRows,
} from '../../test/syncFixtures';

const server = useTestServer({ runsWorkers: false });

it('opens the stored session offline', async () => {
  const { phone, projectId } = await createPhoneWithProject(server);
  phone.setOffline(true);

  await phone.restart();

  expect(await listProjectRows(phone)).toMatchObject([{ id: projectId }]);
});

it('accepts an address and a code as people paste them', async () => {
  const phone = await createSyncPhone(server, { email: 'foreman@example.com' });
  const { userId } = phone.account;
  await phone.manager.signOut();

  await phone.manager.requestCode(' Foreman@Example.COM ', 'en');
  const code = await server.mailbox.getLatestCode('foreman@example.com');
  const pastedCode = `${code.slice(0, 3)} ${code.slice(3)}`;
  const account = await phone.manager.signIn(' Foreman@Example.COM ', pastedCode, 'en');

  expect(account.userId).toBe(userId);
});

describe('signing out with three unsent entries', () => {
  async function switchAccount() {
    const { phone, projectId } = await createPhoneWithProject(server);
    phone.setOffline(true);
    for (let count = 0; count < 3; count++) await createTestEntry(phone, projectId);
    await phone.manager.signOut();
    phone.setOffline(false);
    await phone.signIn(`${randomUUID()}@example.com`);
    return phone;
  }

  it('shows none of them to another account', async () => {
    expect(await listEntryRows(await switchAccount())).toEqual([]);
  });

  it('syncs them when their account returns', async () => {
    const phone = await switchAccount();

    await phone.manager.signOut();
    await phone.signIn(phone.email);

    const otherPhone = await createSyncPhone(server, { email: phone.email });
    expect(await listEntryRows(otherPhone)).toHaveLength(3);
  });
});

it('stays signed out after a restart', async () => {
  const phone = await createSyncPhone(server);

  await phone.manager.signOut();
  await phone.restart();

  expect(phone.manager.state.getState()).toEqual({ status: 'signedOut', reason: null });
});

it('stays signed out after a restart when closing the account failed', async () => {
  const phone = await createSyncPhone(server);
  const { account } = phone;
  const closeAccount = account.close;
  account.close = () => closeAccount().then(() => Promise.reject(new Error('close failed')));

  await expect(phone.manager.signOut()).rejects.toThrow('close failed');
  await phone.restart();

  expect(phone.manager.state.getState().status).toBe('signedOut');
});

it('keeps unsynced work through a refused refresh', async () => {
  const { phone, projectId } = await createPhoneWithProject(server);
  const { sync } = phone.account;
  phone.interceptRequests(({ path }) =>
    createErrorResponse(path === '/auth/refresh' ? 'refresh_refused' : 'session_expired'),
  );
  const entryId = await createTestEntry(phone, projectId);
  await sync.syncNow();
  expect(phone.manager.state.getState()).toEqual({
    status: 'signedOut',
    reason: 'refresh_refused',
  });

  phone.interceptRequests(null);
  await phone.signIn(phone.email);

  expect(await getSyncState(phone, entryId)).toBe('synced');
});

describe('deleting the account', () => {
  it('erases the diary on every phone', async () => {
    const { phone, otherPhone } = await createPhonePair(server);

    await phone.manager.deleteAccount();
    await otherPhone.syncNow();
    await otherPhone.restart();

    expect(await readdir(phone.dataDirectory)).toEqual([]);
    expect(await readdir(otherPhone.dataDirectory)).toEqual([]);
  });

  it('erases nothing when the server cannot be reached', async () => {
    const { phone } = await createPhoneWithProject(server);
    phone.setOffline(true);

    await expect(phone.manager.deleteAccount()).rejects.toThrow('no response');

    expect(await listProjectRows(phone)).toHaveLength(1);
  });
});

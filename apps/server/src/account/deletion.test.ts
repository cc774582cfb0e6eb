import { TABLE_NAMES } from '@sitelog/protocol';
import { toSnakeCase } from 'drizzle-orm/casing';
import { expect, it } from 'vitest';

import { fillAccount } from '../../test/filledAccount';
import { signIn } from '../../test/signIn';
import {
  findTablesContaining,
  JOB_POLL_OPTIONS,
  listJobStates,
  readAllFiles,
  skipJobDelays,
} from '../../test/storedData';
import { getMediaPath, pullPage, pushRecording } from '../../test/syncClient';
import { useTestServer } from '../../test/testServer';
import { deleteExpiredCredentials } from '../auth/expiry';
import { PURGE_QUEUE } from './deletion';

const server = useTestServer();

async function deleteAndPurge(account) {
  await account.sendRequest('DELETE', '/account');
  await skipJobDelays(server);
  await expect.poll(() => listJobStates(server, PURGE_QUEUE), JOB_POLL_OPTIONS).toEqual([]);
}

/** Returns the tables and files whose name or content holds anything of the account. */
async function findTraces({ user, secret, rows }) {
  const texts = [user.id, user.email, secret, ...Object.values(rows).map((row) => row.rowId)];
  const tables = await Promise.all(texts.map((text) => findTablesContaining(server, text)));
  const files = Object.entries(await readAllFiles(server.dataDirectory))
    .filter((pathAndContent) => texts.some((text) => pathAndContent.join().includes(text)))
    .map(([filePath]) => filePath);
  return { tables: [...new Set(tables.flat())], files };
}

it('leaves nothing in any table or on disk, except the id in the deletion log', async () => {
  const account = await fillAccount(await signIn(server));
  const tracesBefore = await findTraces(account);

  await deleteAndPurge(account);

  const syncedTables = TABLE_NAMES.map((name) => `public.${toSnakeCase(name)}`);
  expect(tracesBefore.tables).toEqual(expect.arrayContaining([...syncedTables, 'pgboss.job']));
  expect(await findTraces(account)).toEqual({
    tables: [],
    files: [`account-log/deleted/${account.user.id}`],
  });
});

it("leaves another account's files", async () => {
  const otherAccount = await fillAccount(await server.createAccount());

  await deleteAndPurge(await server.createAccount());

  const response = await otherAccount.sendRequest(
    'GET',
    getMediaPath(otherAccount, otherAccount.rows.file),
  );
  expect(response.body).toEqual(otherAccount.bytes);
});

it("signs out the account's other phone at once", async () => {
  const firstPhone = await signIn(server);
  const secondPhone = await signIn(server, firstPhone.user.email);

  await firstPhone.sendRequest('DELETE', '/account');

  const response = await secondPhone.sendRequest('GET', '/sync/pull');
  expect(response).toMatchObject({ status: 401, body: { code: 'account_deleted' } });
});

it('tells a phone that returns a year later that the account was deleted', async () => {
  const { session, sendRequest } = await server.createAccount();
  await sendRequest('DELETE', '/account');
  server.advanceTime(365 * 24 * 60 * 60_000);
  await deleteExpiredCredentials(server.context);

  const response = await server.sendRequest('POST', '/auth/refresh', session);

  expect(response.body.code).toBe('account_deleted');
});

it('gives the address a new, empty account at its next sign-in', async () => {
  const deletedAccount = await signIn(server);
  await pushRecording(deletedAccount);
  await deletedAccount.sendRequest('DELETE', '/account');

  const newAccount = await signIn(server, deletedAccount.user.email);

  expect(newAccount.user.id).not.toBe(deletedAccount.user.id);
  expect((await pullPage(newAccount)).rows.projects).toEqual([]);
});

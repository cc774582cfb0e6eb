import { expect, it } from 'vitest';

import { findTablesContaining } from '../../test/storedData';
import { authorizeRequests, requestCode, signIn, createTestEmail } from '../../test/signIn';
import { useTestServer } from '../../test/testServer';
import { deleteExpiredCredentials } from './expiry';
import { rateLimits, sessions, sessionTokens, signInCodes } from './schema';

const HOUR_MS = 60 * 60_000;
const DAY_MS = 24 * HOUR_MS;

const server = useTestServer({ runsWorkers: false });

function sendRefresh({ refreshToken }) {
  return server.sendRequest('POST', '/auth/refresh', { refreshToken });
}

function sendSignOut({ refreshToken }) {
  return server.sendRequest('POST', '/auth/sign-out', { refreshToken });
}

function pullWithToken({ sessionToken }) {
  return authorizeRequests(server.sendRequest, sessionToken)('GET', '/sync/pull');
}

it('refuses a session token after an hour', async () => {
  const { session } = await server.createAccount();
  server.advanceTime(HOUR_MS);

  const response = await pullWithToken(session);

  expect(response).toMatchObject({ status: 401, body: { code: 'session_expired' } });
});

it('refuses a refresh token in place of a session token', async () => {
  const { session } = await server.createAccount();

  const response = await pullWithToken({ sessionToken: session.refreshToken });

  expect(response.body.code).toBe('session_expired');
});

it('keeps the token of each of two concurrent refreshes valid', async () => {
  const { session } = await server.createAccount();
  server.advanceTime(HOUR_MS);

  const refreshes = await Promise.all([sendRefresh(session), sendRefresh(session)]);

  const responses = await Promise.all(refreshes.map(({ body }) => pullWithToken(body)));
  expect(responses.map((response) => response.status)).toEqual([200, 200]);
});

it('keeps the earlier session token valid when a refresh response is lost', async () => {
  const { session } = await server.createAccount();

  await sendRefresh(session);

  expect((await pullWithToken(session)).status).toBe(200);
});

it('extends the refresh token with each use', async () => {
  const { session } = await server.createAccount();
  server.advanceTime(170 * DAY_MS);
  await sendRefresh(session);
  server.advanceTime(170 * DAY_MS);

  const response = await sendRefresh(session);

  expect(response.status).toBe(200);
});

it('refuses a refresh token that was unused for over 180 days', async () => {
  const { session } = await server.createAccount();
  server.advanceTime(181 * DAY_MS);

  const response = await sendRefresh(session);

  expect(response).toMatchObject({ status: 401, body: { code: 'refresh_refused' } });
});

it('revokes both tokens at sign-out', async () => {
  const { session } = await server.createAccount();

  await sendSignOut(session);

  expect((await pullWithToken(session)).body.code).toBe('session_expired');
  expect((await sendRefresh(session)).body.code).toBe('refresh_refused');
});

it("leaves the account's other phone signed in at sign-out", async () => {
  const firstPhone = await signIn(server);
  const secondPhone = await signIn(server, firstPhone.user.email);

  await sendSignOut(firstPhone.session);

  expect((await pullWithToken(secondPhone.session)).status).toBe(200);
});

it.each(['sessionToken', 'refreshToken'])('stores %s only as a hash', async (tokenName) => {
  const { session } = await server.createAccount();

  expect(await findTablesContaining(server, session[tokenName])).toEqual([]);
});

it('removes expired codes, tokens and counters', async () => {
  await signIn(server);
  await requestCode(server, createTestEmail());
  server.advanceTime(181 * DAY_MS);

  await deleteExpiredCredentials(server.context);

  const tables = [sessions, sessionTokens, signInCodes, rateLimits];
  const rowCounts = await Promise.all(tables.map((table) => server.context.db.$count(table)));
  expect(rowCounts).toEqual([0, 0, 0, 0]);
});

it('keeps a live session when it removes the expired ones', async () => {
  const { session } = await server.createAccount();

  await deleteExpiredCredentials(server.context);

  expect((await pullWithToken(session)).status).toBe(200);
});

import { like } from 'drizzle-orm';
import { beforeEach, expect, it } from 'vitest';

import { createTestEmail, signIn, verifyCode } from '../../test/signIn';
import { useTestServer } from '../../test/testServer';
import { DEFAULT_CLIENT_SIGN_IN_LIMIT } from '../config/settings';
import { rateLimits } from './schema';
import { createSignInLimiter } from './signInLimiter';

const CLIENT_LIMIT = 10;

const server = useTestServer({
  runsWorkers: false,
  clientSignInLimit: CLIENT_LIMIT,
  trustedProxies: ['127.0.0.1'],
});

function sendFromClient(clientIp, path, body) {
  const headers = { 'x-forwarded-for': clientIp, 'x-forwarded-proto': 'https' };
  return server.sendRequest('POST', path, body, headers);
}

function createClient(clientIp) {
  return {
    mailbox: server.mailbox,
    sendRequest: (_method, path, body) => sendFromClient(clientIp, path, body),
  };
}

function requestCodes(email, requestCount) {
  const requests = Array.from({ length: requestCount }, (_, index) =>
    sendFromClient(`192.0.2.${index + 1}`, '/auth/request-code', { email }),
  );
  return Promise.all(requests);
}

async function exhaustClientLimit(clientIp) {
  for (let index = 0; index < CLIENT_LIMIT; index++) {
    await verifyCode(createClient(clientIp), createTestEmail(), '123456');
  }
}

beforeEach(() => server.context.db.delete(rateLimits));

it('sends an address five codes in a quarter of an hour, whichever clients ask', async () => {
  const email = createTestEmail();

  await requestCodes(email, 8);

  expect(server.mailbox.getEmails(email)).toHaveLength(5);
});

it('says when to retry a refused request', async () => {
  const email = createTestEmail();
  await requestCodes(email, 5);

  const [response] = await requestCodes(email, 1);

  expect(response.body.code).toBe('rate_limited');
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

it('sends an address twenty codes in a day', async () => {
  const email = createTestEmail();

  for (let quarterHour = 0; quarterHour < 5; quarterHour++) {
    await requestCodes(email, 5);
    await server.context.db
      .update(rateLimits)
      .set({ expire: 0 })
      .where(like(rateLimits.key, 'email_burst%'));
  }

  expect(server.mailbox.getEmails(email)).toHaveLength(20);
});

it('counts again from zero once the address has signed in', async () => {
  const email = createTestEmail();
  await requestCodes(email, 4);
  await signIn(createClient('192.0.2.1'), email);

  const [response] = await requestCodes(email, 1);

  expect(response.status).toBe(200);
});

it.each([
  ['the same client', '192.0.2.1', '192.0.2.1', 429],
  ['the same client through IPv6 mapping', '192.0.2.1', '::ffff:192.0.2.1', 429],
  ['another address of the same /64', '2001:db8:0:1::1', '2001:db8:0:1::2', 429],
  ['a client that prepends an address', '192.0.2.1', '198.51.100.9, 192.0.2.1', 429],
  ['another client', '192.0.2.1', '192.0.2.2', 200],
])('after the client limit, answers %s', async (_title, exhaustedIp, clientIp, expectedStatus) => {
  await exhaustClientLimit(exhaustedIp);

  const response = await sendFromClient(clientIp, '/auth/request-code', {
    email: createTestEmail(),
  });

  expect(response.status).toBe(expectedStatus);
});

it('lets a crew of 200 behind one router ask for a code and enter it twice', async () => {
  const { db, secretKey } = server.context;
  const limiter = createSignInLimiter(db, secretKey, DEFAULT_CLIENT_SIGN_IN_LIMIT);
  await limiter.countClientRequest('192.0.2.1');
  await db.update(rateLimits).set({ points: 200 * 3 - 1 });

  const lastRequest = limiter.countClientRequest('192.0.2.1');

  await expect(lastRequest).resolves.toBeUndefined();
});

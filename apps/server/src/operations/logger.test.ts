import { getAudioLinkPath } from '@sitelog/protocol';
import { sql } from 'drizzle-orm';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { z } from 'zod';

import { getSampleText } from '../../dev/fakeSpeechEngines';
import { fillAccount } from '../../test/filledAccount';
import { signIn } from '../../test/signIn';
import { useTestServer } from '../../test/testServer';
import { createLogger } from './logger';

let lines = [];
const server = useTestServer({
  logger: createLogger('debug', { write: (line) => lines.push(line) }),
  extendApp(app, { db }) {
    const schema = { body: z.object({ text: z.string() }) };
    app.post('/failing-query', { schema }, ({ body }) => db.execute(sql`select ${body.text}::int`));
  },
});

beforeEach(() => void (lines = []));

it('logs a request as JSON with its route', async () => {
  await server.sendRequest('GET', '/sync/pull?cursor=5');

  const expectedRecord = { req: { method: 'GET', route: '/sync/pull', ip: '127.0.0.1' } };
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining(expectedRecord),
  );
});

it('logs no code, token, link, address or transcript in a whole session', async () => {
  const account = await fillAccount(await signIn(server));
  const { audioLinkToken } = account.rows.report.values;
  const linkPath = getAudioLinkPath(audioLinkToken, account.rows.entry.rowId);
  await server.sendRequest('GET', linkPath);
  await server.sendRequest('POST', linkPath);
  await server.sendRequest('GET', `${linkPath}/%zz`);
  await server.sendRequest('POST', '/auth/refresh', account.session);

  // The numbers in these fields could contain the code's digits by chance.
  const log = lines.join('').replace(/"(time|pid|responseTime)":[\d.]+|"hostname":".*?"/g, '');

  const secrets = [
    server.mailbox.getLatestCode(account.user.email),
    account.session.sessionToken,
    account.session.refreshToken,
    account.receipt.purchaseToken,
    account.user.email,
    account.secret,
    audioLinkToken,
    getSampleText('en'),
  ];
  expect(log).toContain('/listen/:token');
  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

it('logs a failed query without its parameters', async () => {
  await server.sendRequest('POST', '/failing-query', { text: 'Crack in\n    at wall B2' });

  expect(lines.join('')).toContain('invalid input syntax for type integer');
  expect(lines.join('')).not.toContain('wall B2');
});

it("logs a mail server's refusal without the address that it quotes", async () => {
  server.mailbox.setRefusalReply('451');
  onTestFinished(() => server.mailbox.setRefusalReply(null));

  await server.sendRequest('POST', '/auth/request-code', { email: "pat.o'neill@example.com" });

  expect(lines.join('')).toContain('451 <[address]>: recipient refused');
  expect(lines.join('')).not.toContain('neill');
});

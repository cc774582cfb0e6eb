import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { API_HEADER_NAME } from '@sitelog/protocol';
import { afterAll, expect, it } from 'vitest';

import { createRequestSender } from '../test/testServer';
import { createTemporaryDatabase } from './databases';
import { startDevServer } from './devServer';

const database = await createTemporaryDatabase();
// Only its name is needed, because the server creates its database.
await database.drop();
const dataDirectory = await mkdtemp(path.join(tmpdir(), 'sitelog-dev-'));
const options = {
  port: 0,
  databaseUrl: database.url,
  dataDirectory,
  speech: 'fake',
  isSilent: true,
};
const server = await startDevServer(options);
const sendRequest = createRequestSender(server.url);

afterAll(async () => {
  await server.close();
  await database.drop();
  await rm(dataDirectory, { recursive: true });
});

it('listens on loopback', () => {
  expect(new URL(server.url).hostname).toBe('127.0.0.1');
});

it('reveals a code that signs in', async () => {
  const email = 'foreman@example.com';
  await sendRequest('POST', '/auth/request-code', { email });

  const { body } = await sendRequest('GET', '/dev/sign-in-code?email=Foreman@Example.com');

  expect((await sendRequest('POST', '/auth/verify-code', { email, ...body })).status).toBe(200);
});

it('lets the preview read the API header of a refusal', async () => {
  const origin = 'http://localhost:8081';

  const { headers } = await sendRequest('GET', '/sync/pull', undefined, { origin });

  expect(headers.get('access-control-allow-origin')).toBe(origin);
  expect(headers.get('access-control-expose-headers')).toContain(API_HEADER_NAME);
});

it('does not let a public web page read its responses', async () => {
  const { headers } = await sendRequest('GET', '/health', undefined, {
    origin: 'https://example.com',
  });

  expect(headers.has('access-control-allow-origin')).toBe(false);
});

it('says what to do about a busy port', async () => {
  const port = Number(new URL(server.url).port);

  await expect(startDevServer({ ...options, port })).rejects.toThrow(
    `Port ${port} is already in use`,
  );
});

it('says what to do about credentials that PostgreSQL refuses', async () => {
  const databaseUrl = Object.assign(new URL(database.url), {
    username: 'sitelog_unknown_role',
  }).href;

  await expect(startDevServer({ ...options, databaseUrl })).rejects.toThrow('Set DATABASE_URL to');
});

import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll } from 'vitest';

import { createTemporaryDatabase, MIGRATIONS_DIRECTORY } from '../dev/databases';
import { createFakeSpeechEngines } from '../dev/fakeSpeechEngines';
import { createFakeStoreClients } from '../dev/fakeStoreClients';
import { startMailbox } from '../dev/mailbox';
import { users } from '../src/account/schema';
import { createSession } from '../src/auth/sessions';
import { createMailer } from '../src/mail/mailer';
import { createLogger } from '../src/operations/logger';
import { createServer } from '../src/server';
import { authorizeRequests } from './signIn';

/** Returns a function that sends a `Uint8Array` body as bytes, and any other as JSON. */
export function createRequestSender(url) {
  return async function sendRequest(method, requestPath, body?, headers = {}) {
    const isBytes = body instanceof Uint8Array;
    const contentType = isBytes ? 'application/octet-stream' : 'application/json';
    const response = await fetch(url + requestPath, {
      method,
      headers: { ...(body !== undefined && { 'content-type': contentType }), ...headers },
      body: isBytes ? body : JSON.stringify(body),
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const isJson = response.headers.get('content-type')?.includes('json');
    const responseBody = isJson ? JSON.parse(bytes.toString()) : bytes;
    return { status: response.status, headers: response.headers, body: responseBody };
  };
}

/** Starts the API and its workers on a free port, with their own database and media directory. */
export async function startTestServer(overrides = {}) {
  const database = await createTemporaryDatabase();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'sitelog-server-'));
  const mediaDirectory = path.join(dataDirectory, 'media');
  await mkdir(mediaDirectory);
  const mailbox = await startMailbox();
  let timeOffsetMs = 0;
  const getTime = () => new Date(Date.now() + timeOffsetMs);
  const server = await createServer({
    databaseUrl: database.url,
    migrationsDirectory: MIGRATIONS_DIRECTORY,
    logger: createLogger(process.env.LOG_LEVEL ?? 'silent'),
    getTime,
    mediaDirectory,
    storageLimitBytes: 200e9,
    speechEngines: createFakeSpeechEngines(),
    accountLogDirectory: path.join(dataDirectory, 'account-log'),
    secretKey: randomUUID(),
    clientSignInLimit: 1_000_000,
    mailer: createMailer(mailbox.smtpUrl, 'no-reply@sitelog.example'),
    supportEmail: 'support@sitelog.example',
    storeClients: createFakeStoreClients(getTime),
    ...overrides,
  });
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });

  const sendRequest = createRequestSender(url);

  /** Creates a signed-in account, whose `sendRequest` carries its session token. */
  async function createAccount({ plan = 'free', email = `${randomUUID()}@example.com` } = {}) {
    const [user] = await server.context.db
      .insert(users)
      .values({
        id: randomUUID(),
        email,
        plan,
        defaultSpokenLang: 'en',
        defaultTranscriptLang: 'en',
        createdAt: getTime().toISOString(),
      })
      .returning();
    const session = await createSession(server.context.db, user.id, getTime());
    return {
      user,
      session,
      sendRequest: authorizeRequests(sendRequest, session.sessionToken),
    };
  }

  return {
    url,
    databaseUrl: database.url,
    context: server.context,
    dataDirectory,
    mailbox,
    sendRequest,
    createAccount,
    advanceTime: (durationMs) => void (timeOffsetMs += durationMs),
    async close() {
      await server.close();
      await database.drop();
      await mailbox.close();
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}

/** Shares one server between the tests of a file. The returned object is filled before they run. */
export function useTestServer(overrides = {}) {
  const server = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => void Object.assign(server, await startTestServer(overrides)));
  afterAll(() => server.close());
  return server;
}

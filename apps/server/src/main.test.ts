import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import https from 'node:https';
import { json } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

import { execa } from 'execa';
import getPort from 'get-port';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase } from '../dev/databases';
import { startMailbox } from '../dev/mailbox';
import { createProductionSettings } from '../test/productionSettings';
import { startNodeProcess } from '../test/serverProcess';
import { signIn } from '../test/signIn';
import { JOB_POLL_OPTIONS } from '../test/storedData';

const BUILD_SCRIPT = fileURLToPath(new URL('../scripts/build.ts', import.meta.url));
const BUNDLE_FILE = fileURLToPath(new URL('../dist/main.js', import.meta.url));

const { environment, authorityPem } = await createProductionSettings();
const database = await createTemporaryDatabase();
const mailbox = await startMailbox();
Object.assign(environment, {
  DATABASE_URL: database.url,
  SMTP_URL: mailbox.smtpUrl,
  PROCESS_ROLE: 'api',
  LOG_LEVEL: 'info',
});

beforeAll(() => execa(process.execPath, ['--import', 'tsx', BUILD_SCRIPT]));
afterAll(() => Promise.all([database.drop(), mailbox.close()]));

function runBundle(changes, commandArguments = []) {
  const env = { ...environment, ...changes };
  return execa(process.execPath, [BUNDLE_FILE, ...commandArguments], { env, reject: false });
}

async function startBundle(changes = {}) {
  const port = await getPort({ host: '127.0.0.1' });
  const env = { ...environment, PORT: String(port), ...changes };
  const { stop } = await startNodeProcess([BUNDLE_FILE], env, /"msg":"started"/);

  function openRequest(method, path, headers = {}) {
    const options = { host: '127.0.0.1', port, method, path, ca: authorityPem };
    return https.request({
      ...options,
      headers: { 'content-type': 'application/json', ...headers },
    });
  }

  async function sendRequest(method, path, body, headers) {
    const [response] = await once(
      openRequest(method, path, headers).end(JSON.stringify(body)),
      'response',
    );
    return { status: response.statusCode, headers: response.headers, body: await json(response) };
  }

  return { port, mailbox, stop, openRequest, sendRequest };
}

it('bundles nothing from dev or test', async () => {
  const { sources } = JSON.parse(await readFile(`${BUNDLE_FILE}.map`, 'utf8'));

  expect(sources.filter((source) => !source.includes('/src/'))).toEqual([]);
});

describe('the running server', () => {
  let server;
  beforeAll(async () => void (server = await startBundle()));
  afterAll(() => server.stop());

  it('signs a user in over TLS', async () => {
    const account = await signIn(server);

    const response = await account.sendRequest('GET', '/sync/pull');

    expect(response.body.user).toEqual(account.user);
  });

  it('tells browsers to keep to HTTPS', async () => {
    const { headers } = await server.sendRequest('GET', '/health');

    expect(headers['strict-transport-security']).toMatch(/^max-age=/);
  });

  it('refuses a fake receipt', async () => {
    const account = await signIn(server);
    const receipt = { store: 'apple', purchaseToken: `fake:monthly:${crypto.randomUUID()}` };

    const response = await account.sendRequest('POST', '/billing/verify', receipt);

    expect(response.body.code).toBe('receipt_invalid');
  });

  it('has no route that reveals a sign-in code', async () => {
    const { user } = await signIn(server);

    const response = await server.sendRequest('GET', `/dev/sign-in-code?email=${user.email}`);

    expect(response.status).toBe(404);
  });

  it('makes a second one on its port exit with advice', async () => {
    const result = await runBundle({ PORT: String(server.port) });

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: `Port ${server.port} is already in use. Stop the program that uses it, or set PORT to another port.`,
    });
  });
});

it('finishes a request in progress before it exits on SIGTERM', async () => {
  const server = await startBundle();
  const request = server.openRequest('POST', '/auth/sign-out', { expect: '100-continue' });
  await once(request, 'continue');

  const stopping = server.stop();
  const isListening = () =>
    server.sendRequest('GET', '/health').then(
      () => true,
      () => false,
    );
  await expect.poll(isListening, JOB_POLL_OPTIONS).toBe(false);
  const [response] = await once(request.end('{"refreshToken":"unknown"}'), 'response');

  expect([response.resume().statusCode, (await stopping).exitCode]).toEqual([200, 0]);
});

it('serves only the metrics port as a worker', async () => {
  const metricsUrl = new URL(`http://127.0.0.1:${await getPort({ host: '127.0.0.1' })}/metrics`);
  const worker = await startBundle({
    PROCESS_ROLE: 'worker',
    METRICS_PORT: metricsUrl.port,
    SPEECH_ENGINE_URL: metricsUrl.origin,
  });
  onTestFinished(worker.stop);

  const metrics = await (await fetch(metricsUrl)).text();

  expect(metrics).toContain('sitelog_database_up 1');
  await expect(worker.sendRequest('GET', '/health')).rejects.toThrow('ECONNREFUSED');
});

it('exits with two lines of advice when the database is unreachable', async () => {
  const port = await getPort({ host: '127.0.0.1' });

  const result = await runBundle({ DATABASE_URL: `postgres://127.0.0.1:${port}/sitelog` });

  expect(result.exitCode).toBe(1);
  expect(result.stderr).toMatch(/^Cannot connect to PostgreSQL at .*\nStart PostgreSQL, or .*$/);
});

it('finishes a restore and exits', async () => {
  const result = await runBundle({}, ['finish-restore']);

  expect(result).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('The restore is finished'),
  });
});

import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

import { createNodeServices } from '../dev/nodeServices';
import { createSwitchableNetwork } from '../dev/switchableNetwork';
import { ApiError, startAccountManager } from '../src';
import { createTestClock } from './testClock';

/** A transcriber whose requests wait for ever, so that transcripts stay as a test left them. */
export function createIdleTranscriber() {
  return {
    transcribe: () => Promise.reject(new ApiError({ kind: 'unreachable' }, 'transcriber is idle')),
  };
}

/** Starts the real core, signed out, on its own SQLite file. The caller closes it. */
export async function startTestPhone(server, overrides = {}) {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'sitelog-phone-'));
  const clock = overrides.clock ?? createTestClock();
  const requests = [];
  const reportedErrors = [];
  let interceptor = null;

  const network = createSwitchableNetwork(async (url, init) => {
    const request = { ...init, path: url.slice(server.url.length) };
    const sendRequest = (changes = {}) => fetch(url, { ...init, ...changes });
    requests.push(request);
    return (await interceptor?.(request, sendRequest)) ?? sendRequest();
  });
  const services = createNodeServices({
    apiUrl: server.url,
    dataDirectory,
    clock,
    fetch: network.fetch,
    connectivity: network.connectivity,
    reportError: (error) => void reportedErrors.push(error),
    ...overrides,
  });

  const phone = {
    services,
    dataDirectory,
    clock,
    network,
    /** Every request that left the phone: `method`, `path`, `headers` and `body`. */
    requests,
    reportedErrors,
    manager: await startAccountManager(services),

    get account() {
      return phone.manager.state.getState().account;
    },
    get store() {
      return phone.account.store;
    },
    get files() {
      return phone.account.files;
    },

    syncNow: () => phone.account.sync.syncNow(),
    setOffline: (isOffline) => network.setState({ isConnected: !isOffline }),

    /**
     * Passes each request to `handler(request, sendRequest)`, which returns a response, throws as a
     * lost connection does, or returns nothing to let the request through. Null removes it.
     */
    interceptRequests: (handler) => void (interceptor = handler),

    /** Signs in with the e-mailed code, and waits for the first sync. */
    async signIn(email) {
      await phone.manager.requestCode(email, 'en');
      const code = await server.mailbox.getLatestCode(email.trim().toLowerCase());
      await phone.manager.signIn(email, code, 'en');
      await phone.syncNow();
    },

    async restart() {
      await phone.manager.close();
      phone.manager = await startAccountManager(services);
    },

    async close() {
      await phone.manager.close();
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
  return phone;
}

/**
 * Returns a phone that is signed in to `server`, a test server, and closes when the test ends.
 * Pass another phone's `email` to share its account. Other options replace services. An error that
 * stays in `reportedErrors` fails the test.
 */
export async function createTestPhone(
  server,
  { email = `${randomUUID()}@example.com`, ...overrides } = {},
) {
  const phone = await startTestPhone(server, overrides);
  onTestFinished(async () => {
    await phone.close();
    if (phone.reportedErrors.length > 0) throw phone.reportedErrors[0];
  });
  await phone.signIn(email);
  return Object.assign(phone, { email });
}

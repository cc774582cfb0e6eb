import { open } from 'node:fs/promises';

import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';

import { startProxiedDatabase } from '../../test/databaseProxy';
import { buildProject, buildSupportRequest } from '../../test/mutations';
import { JOB_POLL_OPTIONS } from '../../test/storedData';
import { applyMutations, pushMutations, pushRecording, uploadChunk } from '../../test/syncClient';
import { useTestServer } from '../../test/testServer';

const database = await startProxiedDatabase();
afterAll(() => database.close());
const server = useTestServer({ databaseUrl: database.url });

function waitUntilReady() {
  const getStatus = async () => (await server.sendRequest('GET', '/ready')).status;
  return expect.poll(getStatus, JOB_POLL_OPTIONS).toBe(200);
}

afterEach(async () => {
  database.resume();
  await waitUntilReady();
});

describe('while the database is down', () => {
  it('a request gets a retryable error, not a sign-out', async () => {
    const account = await server.createAccount();
    database.stop();

    const response = await account.sendRequest('GET', '/sync/pull');

    expect(response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
  });

  it.each([
    ['/health', 200],
    ['/ready', 503],
  ])('%s answers %i', async (route, expectedStatus) => {
    database.stop();

    expect((await server.sendRequest('GET', route)).status).toBe(expectedStatus);
  });
});

describe('once the database is back', () => {
  it('requests and jobs work again', async () => {
    const account = await server.createAccount();
    database.stop();
    await account.sendRequest('GET', '/sync/pull');
    database.resume();
    await waitUntilReady();

    await applyMutations(account, [buildSupportRequest()]);

    const getEmails = () => server.mailbox.getEmails(server.context.supportEmail);
    await expect.poll(getEmails, JOB_POLL_OPTIONS).toHaveLength(1);
  });

  it('the pool has not lost the connections that failed at BEGIN', async () => {
    const account = await server.createAccount();
    database.disconnectOn('begin');
    for (let index = 0; index < server.context.db.$client.options.max; index++) {
      await account.sendRequest('POST', '/sync/push', { mutations: [buildProject()] });
    }
    database.resume();

    expect(await pushMutations(account, [buildProject()])).toEqual(['applied']);
  });
});

describe('a full disk', () => {
  /** Makes the next write to any open file fail as it does on a full volume. */
  async function failNextWrite() {
    const handle = await open(import.meta.filename);
    await handle.close();
    const error = Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    vi.spyOn(Object.getPrototypeOf(handle), 'writev').mockRejectedValueOnce(error);
  }

  async function uploadToFullDisk() {
    const account = await server.createAccount();
    const { file, bytes } = await pushRecording(account);
    const repeatUpload = () => uploadChunk(account, file, bytes);
    await failNextWrite();
    return { response: await repeatUpload(), repeatUpload };
  }

  afterEach(() => vi.restoreAllMocks());

  it('gives an upload a retryable error', async () => {
    const { response } = await uploadToFullDisk();

    expect(response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
  });

  it('accepts the upload once there is space', async () => {
    const { repeatUpload } = await uploadToFullDisk();

    const response = await repeatUpload();

    expect(response.body.uploadedAt).toEqual(expect.any(String));
  });
});

import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createTemporaryDatabase } from '../dev/databases';
import { getSampleText } from '../dev/fakeSpeechEngines';
import { startServerProcess } from '../test/serverProcess';
import { authorizeRequests, createTestEmail } from '../test/signIn';
import { getUploadStatus, pullPage, pushRecording, uploadChunk } from '../test/syncClient';

const CHUNK_BYTES = 10_000;

describe('two processes, each with an API and a worker', () => {
  let database, dataDirectory, processes, senders;
  let requestCount = 0;

  function sendToNextProcess(...requestArguments) {
    return senders[requestCount++ % senders.length](...requestArguments);
  }

  async function signInAcrossProcesses() {
    const email = createTestEmail();
    await senders[0]('POST', '/auth/request-code', { email });
    const { code } = (await senders[0]('GET', `/dev/sign-in-code?email=${email}`)).body;
    const { user, refreshToken } = (await senders[1]('POST', '/auth/verify-code', { email, code }))
      .body;
    const { sessionToken } = (await senders[0]('POST', '/auth/refresh', { refreshToken })).body;
    return { user, sendRequest: authorizeRequests(sendToNextProcess, sessionToken) };
  }

  // They start together on an empty database, so both try to migrate it.
  beforeAll(async () => {
    database = await createTemporaryDatabase();
    dataDirectory = await mkdtemp(path.join(tmpdir(), 'sitelog-processes-'));
    const storage = { databaseUrl: database.url, dataDirectory };
    processes = await Promise.all([startServerProcess(storage), startServerProcess(storage)]);
    senders = processes.map(({ sendRequest }) => sendRequest);
  });

  afterAll(async () => {
    await Promise.all(processes.map((serverProcess) => serverProcess.stop()));
    await database.drop();
    await rm(dataDirectory, { recursive: true });
  });

  it('serve a phone whose requests and upload chunks alternate between them', async () => {
    const account = await signInAcrossProcesses();
    const { entry, file, bytes, mediaPath } = await pushRecording(
      account,
      randomBytes(5 * CHUNK_BYTES),
    );

    for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
      await uploadChunk(account, file, bytes.subarray(offset, offset + CHUNK_BYTES), offset);
    }
    const request = {
      entryId: entry.rowId,
      audioPath: mediaPath.replace('/media/', ''),
      spokenLang: 'pl',
      transcriptLang: 'en',
      requestId: randomUUID(),
    };
    const transcriptions = await Promise.all(
      senders.map(() => account.sendRequest('POST', '/transcribe', request)),
    );

    const expectedResult = {
      status: 'done',
      original: getSampleText('pl'),
      text: getSampleText('en'),
    };
    expect(transcriptions.map(({ body }) => body)).toMatchObject([expectedResult, expectedResult]);
    expect((await getUploadStatus(account, file)).uploadedBytes).toBe(bytes.length);
    expect((await account.sendRequest('GET', mediaPath)).body).toEqual(bytes);
    expect((await pullPage(account)).rows.entries).toMatchObject([{ id: entry.rowId }]);
  });

  it("share an address's rate limit", async () => {
    const email = createTestEmail();

    const responses = await Promise.all(
      Array.from({ length: 8 }, () => sendToNextProcess('POST', '/auth/request-code', { email })),
    );

    expect(responses.filter((response) => response.status === 200)).toHaveLength(5);
  });

  it('refuse a session at once when the other has deleted its account', async () => {
    const account = await signInAcrossProcesses();

    await account.sendRequest('DELETE', '/account');

    expect((await account.sendRequest('GET', '/sync/pull')).body.code).toBe('account_deleted');
  });
});

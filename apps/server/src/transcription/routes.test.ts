import { randomUUID } from 'node:crypto';

import { MAX_CLIP_DURATION_SEC, MAX_DAILY_TRANSCRIPTION_SEC } from '@sitelog/protocol';
import { addHours } from 'date-fns';
import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';

import { fakeRecognizer, getSampleText } from '../../dev/fakeSpeechEngines';
import { buildMutation } from '../../test/mutations';
import { applyMutations } from '../../test/syncClient';
import { startTestServer, useTestServer } from '../../test/testServer';
import { createManualRecognizer, createTestClip, startTestWorker } from '../../test/transcription';
import { deleteAccount } from '../account/deletion';
import { enqueueJob } from './jobs';
import { transcriptionJobs, transcriptionUsage } from './schema';

const server = useTestServer({ runsWorkers: false });

/** Starts a worker and returns its `recognize`, with a new account and one clip of it. */
async function setUpClip(clipOptions = {}, engines = {}) {
  const recognize = vi.fn(fakeRecognizer.recognize);
  await startTestWorker(server, { recognizers: [{ ...fakeRecognizer, recognize }], ...engines });
  const account = await server.createAccount();
  return { recognize, account, clip: await createTestClip(server, account, clipOptions) };
}

function deleteRow(account, name, rowId) {
  return applyMutations(account, [buildMutation(name, rowId)]);
}

function countJobs(account) {
  return server.context.db.$count(transcriptionJobs, eq(transcriptionJobs.userId, account.user.id));
}

it('answers with the translation and the text as spoken', async () => {
  const { clip } = await setUpClip();

  const response = await clip.transcribe({ spokenLang: 'pl', transcriptLang: 'en' });

  expect(response.body).toEqual({
    entryId: clip.entryId,
    status: 'done',
    original: getSampleText('pl'),
    text: getSampleText('en'),
  });
});

it("sends the project's name and vocabulary as the prompt", async () => {
  const project = { name: 'Dock 4', vocabulary: 'Kowalski Ltd\ngrid B2' };
  const { account, clip, recognize } = await setUpClip();
  await applyMutations(account, [buildMutation('updateProject', clip.projectId, project)]);

  await clip.transcribe();

  expect(recognize.mock.calls[0][0].prompt).toBe('Dock 4, Kowalski Ltd, grid B2.');
});

it('answers processing to a waiting request when the server shuts down', async () => {
  const recognizer = createManualRecognizer();
  const closingServer = await startTestServer({
    speechEngines: { ...server.context.speechEngines, recognizers: [recognizer] },
  });
  const clip = await createTestClip(closingServer, await closingServer.createAccount());
  const response = clip.transcribe();
  await recognizer.waitForRequest();

  await closingServer.close();

  expect((await response).body).toEqual({ entryId: clip.entryId, status: 'processing' });
});

describe('a repeated request', () => {
  it('starts one job when it arrives at the same time', async () => {
    const { clip, recognize } = await setUpClip();

    const responses = await Promise.all([clip.transcribe(), clip.transcribe(), clip.transcribe()]);

    expect(responses.map(({ body }) => body.status)).toEqual(['done', 'done', 'done']);
    expect(recognize).toHaveBeenCalledOnce();
  });

  it('gets the stored success', async () => {
    const { clip, recognize } = await setUpClip();
    const firstResponse = await clip.transcribe();

    const secondResponse = await clip.transcribe();

    expect(secondResponse.body).toEqual(firstResponse.body);
    expect(recognize).toHaveBeenCalledOnce();
  });

  it('runs again after a failure has been reported', async () => {
    const { clip, recognize } = await setUpClip();
    recognize.mockRejectedValueOnce(new Error('out of memory'));

    const responses = [await clip.transcribe(), await clip.transcribe()];

    expect(responses.map(({ body }) => body.status)).toEqual(['failed', 'done']);
  });

  it.each([{ requestId: randomUUID() }, { spokenLang: 'pl' }, { transcriptLang: 'pl' }])(
    'runs again with %o',
    async (fields) => {
      const { clip, recognize } = await setUpClip();
      await clip.transcribe();

      await clip.transcribe(fields);

      expect(recognize).toHaveBeenCalledTimes(2);
    },
  );
});

describe('refusals', () => {
  it('refuses a clip whose upload is incomplete', async () => {
    const { clip } = await setUpClip({ isUploaded: false });

    expect((await clip.transcribe()).body.code).toBe('file_not_uploaded');
  });

  it("refuses another account's clip", async () => {
    const { clip } = await setUpClip();
    const otherAccount = await server.createAccount();

    const response = await otherAccount.sendRequest('POST', '/transcribe', clip.request);

    expect(response.body.code).toBe('file_not_registered');
  });

  it.each([{ audioPath: 'note.m4a' }, { entryId: randomUUID() }, { spokenLang: 'xx' }])(
    'refuses %o',
    async (fields) => {
      const { clip } = await setUpClip();

      expect((await clip.transcribe(fields)).body.code).toBe('invalid_request');
    },
  );
});

describe('stored text', () => {
  it('is deleted with its entry', async () => {
    const { account, clip } = await setUpClip();
    await clip.transcribe();

    await deleteRow(account, 'deleteEntry', clip.entryId);

    expect(await countJobs(account)).toBe(0);
  });

  it('is deleted with its project', async () => {
    const { account, clip } = await setUpClip();
    await clip.transcribe();

    await deleteRow(account, 'deleteProject', clip.projectId);

    expect(await countJobs(account)).toBe(0);
  });

  it('is deleted with its account', async () => {
    const { account, clip } = await setUpClip();
    await clip.transcribe();

    await deleteAccount(server.context, account.user.id);

    expect(await countJobs(account)).toBe(0);
  });
});

describe('the daily quota', () => {
  const decodeAudio = async () => ({ pcm: Buffer.alloc(0), durationSec: 100, isSilent: false });

  async function setUpQuota(remainingSec) {
    const fixture = await setUpClip({}, { decodeAudio });
    await server.context.db.insert(transcriptionUsage).values({
      jobId: randomUUID(),
      userId: fixture.account.user.id,
      audioSec: MAX_DAILY_TRANSCRIPTION_SEC - remainingSec,
      createdAt: server.context.getTime().toISOString(),
    });
    return fixture;
  }

  it('refuses a job once the measured audio reaches the limit', async () => {
    const { clip } = await setUpQuota(100);
    await clip.transcribe();

    const response = await clip.transcribe({ requestId: randomUUID() });

    expect(response).toMatchObject({ status: 429, body: { code: 'transcription_quota_exceeded' } });
  });

  it('charges a repeated request once', async () => {
    const { clip } = await setUpQuota(101);
    await clip.transcribe();
    await clip.transcribe();

    const response = await clip.transcribe({ requestId: randomUUID() });

    expect(response.body.status).toBe('done');
  });

  it('charges nothing when the engine fails', async () => {
    const { clip, recognize } = await setUpQuota(1);
    recognize.mockRejectedValueOnce(new Error('out of memory'));
    await clip.transcribe();

    expect((await clip.transcribe()).body.status).toBe('done');
  });

  it('counts an unfinished job as the longest possible clip', async () => {
    const { clip, recognize } = await setUpQuota(MAX_CLIP_DURATION_SEC);
    const recognizer = createManualRecognizer();
    recognize.mockImplementationOnce(recognizer.recognize);
    const firstResponse = clip.transcribe();
    const request = await recognizer.waitForRequest();

    const secondResponse = await clip.transcribe({ requestId: randomUUID() });
    request.resolve('Done.');
    await firstResponse;

    expect(secondResponse.body.code).toBe('transcription_quota_exceeded');
  });

  it('stays used when the entry is deleted', async () => {
    const { account, clip } = await setUpQuota(100);
    await clip.transcribe();
    await deleteRow(account, 'deleteEntry', clip.entryId);

    const response = await (await createTestClip(server, account)).transcribe();

    expect(response.body.code).toBe('transcription_quota_exceeded');
  });

  it('is free again after 24 hours', async () => {
    const { clip } = await setUpQuota(0);
    const getTime = () => addHours(server.context.getTime(), 24);
    await enqueueJob({ ...server.context, getTime }, clip.jobKey);

    expect((await clip.transcribe()).body.status).toBe('done');
  });
});

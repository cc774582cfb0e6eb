import { fileURLToPath } from 'node:url';

import { sql } from 'drizzle-orm';
import { execaNode } from 'execa';
import { expect, it, onTestFinished, vi } from 'vitest';

import { fakeRecognizer } from '../../dev/fakeSpeechEngines';
import { useTestServer } from '../../test/testServer';
import { createManualRecognizer, createTestClip, startTestWorker } from '../../test/transcription';
import { deleteAccount } from '../account/deletion';
import { MAX_RESTART_COUNT } from './worker';

const WORKER_FILE = fileURLToPath(
  new URL('../../test/transcriptionWorkerProcess.ts', import.meta.url),
);

const server = useTestServer({ runsWorkers: false });

/** Queues a clip for each label, in order. The fake decoder passes the label on as the audio. */
async function enqueueClips(labels) {
  const account = await server.createAccount({ plan: 'pro' });
  const clips = [];
  for (const label of labels) {
    const clip = await createTestClip(server, account, { bytes: Buffer.from(label) });
    await clip.enqueue();
    clips.push(clip);
  }
  return clips;
}

async function waitForStatuses(clips) {
  const responses = await Promise.all(clips.map((clip) => clip.transcribe()));
  return responses.map(({ body }) => body.status);
}

it("runs another account's clip before the rest of a backlog", async () => {
  const backlog = await enqueueClips(['first', 'second', 'third']);
  await enqueueClips(['other account']);
  const recognize = vi.fn(fakeRecognizer.recognize);

  await startTestWorker(server, { recognizers: [{ ...fakeRecognizer, recognize }] });
  await waitForStatuses(backlog);

  const labels = recognize.mock.calls.map(([{ audio }]) => audio.pcm.toString());
  expect(labels).toEqual(['first', 'other account', 'second', 'third']);
});

it('uses several engines at the same time', async () => {
  const clips = await enqueueClips(['first', 'second']);
  const recognizers = [createManualRecognizer('first'), createManualRecognizer('second')];

  await startTestWorker(server, { recognizers });
  const requests = await Promise.all(recognizers.map((recognizer) => recognizer.waitForRequest()));
  for (const request of requests) request.resolve('Done.');

  expect(await waitForStatuses(clips)).toEqual(['done', 'done']);
});

it('lets only one of two workers use an engine', async () => {
  const clips = await enqueueClips(['first', 'second', 'third', 'fourth']);
  const recognizers = [1, 2].map(() => ({
    ...fakeRecognizer,
    recognize: vi.fn(async () => 'Done.'),
  }));

  await Promise.all(
    recognizers.map((recognizer) => startTestWorker(server, { recognizers: [recognizer] })),
  );
  await waitForStatuses(clips);

  const requestCounts = recognizers.map(({ recognize }) => recognize.mock.calls.length);
  expect(requestCounts.toSorted()).toEqual([0, 4]);
});

function createUnavailableRecognizer(id) {
  const recognize = () => Promise.reject(new Error('unreachable'));
  return { id, checkHealth: async () => false, recognize };
}

it('leaves the jobs to the healthy engine when another is down', async () => {
  const clips = await enqueueClips(['first', 'second', 'third']);

  await startTestWorker(server, {
    recognizers: [createUnavailableRecognizer('down'), fakeRecognizer],
  });

  expect(await waitForStatuses(clips)).toEqual(['done', 'done', 'done']);
});

it('reports a retryable failure when every engine is down', async () => {
  const [clip] = await enqueueClips(['first']);

  await startTestWorker(server, { recognizers: ['one', 'two'].map(createUnavailableRecognizer) });

  const response = await clip.transcribe();
  expect(response.body).toMatchObject({ errorCode: 'engine_failed', isRetryable: true });
});

it('finishes the job of a worker process that was killed', async () => {
  const clips = await enqueueClips(['first']);
  const subprocess = execaNode(WORKER_FILE, [server.databaseUrl, server.context.mediaDirectory], {
    nodeOptions: ['--import', 'tsx'],
    reject: false,
  });
  onTestFinished(() => void subprocess.kill('SIGKILL'));
  await subprocess.getOneMessage();
  await startTestWorker(server);

  subprocess.kill('SIGKILL');

  expect(await waitForStatuses(clips)).toEqual(['done']);
});

async function interruptNextJob() {
  const recognizer = createManualRecognizer();
  const stopWorker = await startTestWorker(server, { recognizers: [recognizer] });
  await recognizer.waitForRequest();
  await stopWorker();
}

it('hands its job to another engine when it is stopped', async () => {
  const clips = await enqueueClips(['first']);
  await interruptNextJob();

  await startTestWorker(server);

  expect(await waitForStatuses(clips)).toEqual(['done']);
});

it('reports a failure for a job that is interrupted every time', async () => {
  const clips = await enqueueClips(['first']);
  for (let index = 0; index < MAX_RESTART_COUNT; index++) await interruptNextJob();

  await startTestWorker(server);

  expect(await waitForStatuses(clips)).toEqual(['failed']);
});

it('runs its job again after losing the connection that holds its lock', async () => {
  const clips = await enqueueClips(['first']);
  const recognizer = createManualRecognizer();
  await startTestWorker(server, { recognizers: [recognizer] });
  await recognizer.waitForRequest();

  await server.context.db.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'listen %'`);
  (await recognizer.waitForRequest()).resolve('Done.');

  expect(await waitForStatuses(clips)).toEqual(['done']);
});

it('skips the job of a deleted account', async () => {
  const [deletedClip] = await enqueueClips(['deleted']);
  const clips = await enqueueClips(['kept']);
  await deleteAccount(server.context, deletedClip.jobKey.userId);
  const recognize = vi.fn(fakeRecognizer.recognize);

  await startTestWorker(server, { recognizers: [{ ...fakeRecognizer, recognize }] });
  await waitForStatuses(clips);

  expect(recognize).toHaveBeenCalledOnce();
});

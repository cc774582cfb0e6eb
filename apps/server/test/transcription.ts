import { randomUUID } from 'node:crypto';
import { EventEmitter, on, once } from 'node:events';

import { onTestFinished } from 'vitest';

import { createFakeSpeechEngines } from '../dev/fakeSpeechEngines';
import { enqueueJob } from '../src/transcription/jobs';
import { startTranscriptionWorker } from '../src/transcription/worker';
import { pushRecording, uploadFile } from './syncClient';

/** Gives the account a clip in a new project. `transcribe` asks for its text as a phone would. */
export async function createTestClip(server, account, { bytes, isUploaded = true } = {}) {
  const recording = await pushRecording(account, bytes);
  if (isUploaded) await uploadFile(account, recording.file, recording.bytes);

  const entryId = recording.entry.rowId;
  const jobFields = { requestId: randomUUID(), spokenLang: 'en', transcriptLang: 'en' };
  const request = { ...jobFields, entryId, audioPath: recording.mediaPath.replace('/media/', '') };
  const jobKey = { ...jobFields, userId: account.user.id, fileId: recording.file.rowId };
  return {
    projectId: recording.project.rowId,
    entryId,
    request,
    jobKey,
    transcribe: (fields = {}) =>
      account.sendRequest('POST', '/transcribe', { ...request, ...fields }),
    /** Queues the job that `transcribe` would, without waiting for it. */
    enqueue: () => enqueueJob(server.context, jobKey),
  };
}

/** Starts a worker for the current test, on a server that runs none. */
export async function startTestWorker(server, engines = {}) {
  const speechEngines = { ...createFakeSpeechEngines(), ...engines };
  const stopWorker = await startTranscriptionWorker({ ...server.context, speechEngines });
  onTestFinished(stopWorker);
  return stopWorker;
}

/** A recognizer whose requests stay open until the test answers them. */
export function createManualRecognizer(id = 'manual') {
  const emitter = new EventEmitter();
  const requests = on(emitter, 'request');
  return {
    id,
    checkHealth: async () => true,
    recognize: (request, signal) =>
      new Promise((resolve, reject) => {
        void once(signal, 'abort').then(() => reject(signal.reason));
        emitter.emit('request', { ...request, resolve });
      }),
    waitForRequest: async () => (await requests.next()).value[0],
  };
}

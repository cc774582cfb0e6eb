import { EventEmitter } from 'node:events';
import path from 'node:path';

import {
  getRemotePath,
  idSchema,
  transcriptionRequestSchema,
  transcriptionResultSchema,
  type TranscriptionRequest,
} from '@sitelog/protocol';

import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { HttpError } from '../http/httpError';
import { findMediaFile } from '../media/mediaFiles';
import { startConnectionTask } from './connection';
import { collectOutcome, enqueueJob, JOB_FINISHED_CHANNEL } from './jobs';
import type { TranscriptionOutcome } from './transcribeClip';
import { checkOnEvent, waitForAbort } from './waiting';

/** Well below the 60 s at which phones and proxies give up. */
const MAX_WAIT_MS = 25_000;
const FALLBACK_CHECK_INTERVAL_MS = 2000;

async function getUploadedClipId(
  { db, mediaDirectory }: Pick<ServerContext, 'db' | 'mediaDirectory'>,
  userId: string,
  { audioPath, entryId }: TranscriptionRequest,
): Promise<string> {
  const fileId = idSchema.safeParse(path.posix.parse(audioPath).name).data;
  if (!fileId) throw new HttpError('invalid_request', 'audioPath is not the path of a media file');

  const file = await findMediaFile(db, mediaDirectory, userId, fileId);
  if (!file || getRemotePath(userId, file) !== audioPath) {
    throw new HttpError('file_not_registered', `this account has no file ${fileId} at audioPath`);
  }
  if (file.kind !== 'audio' || file.entryId !== entryId) {
    throw new HttpError('invalid_request', `file ${fileId} is not a clip of entry ${entryId}`);
  }
  if (file.uploadedAt === null) {
    throw new HttpError('file_not_uploaded', `the upload of file ${fileId} is not complete`);
  }
  return fileId;
}

export function registerTranscriptionRoutes(app: App, context: ServerContext): void {
  /** Emits the id of each job that any process finishes. */
  const finishedJobs = new EventEmitter();
  const waitControllers = new Set<AbortController>();
  let isClosing = false;

  const stopListening = startConnectionTask(context, async (client, signal) => {
    client.on('notification', ({ payload = '' }) => finishedJobs.emit(payload));
    await client.query(`listen ${JOB_FINISHED_CHANNEL}`);
    await waitForAbort(signal);
  });
  app.addHook('preClose', async () => {
    isClosing = true;
    for (const controller of waitControllers) controller.abort();
    await stopListening();
  });

  async function waitForOutcome(
    jobId: string,
    controller: AbortController,
  ): Promise<TranscriptionOutcome | undefined> {
    if (isClosing) return undefined;
    const timeout = setTimeout(() => controller.abort(), MAX_WAIT_MS);
    waitControllers.add(controller);
    try {
      return await checkOnEvent(
        () => collectOutcome(context.db, jobId),
        { emitter: finishedJobs, eventName: jobId, intervalMs: FALLBACK_CHECK_INTERVAL_MS },
        controller.signal,
      );
    } finally {
      clearTimeout(timeout);
      waitControllers.delete(controller);
    }
  }

  const schema = {
    summary: 'Transcribes one uploaded clip, waiting up to 25 s for the result',
    body: transcriptionRequestSchema,
    response: { 200: transcriptionResultSchema },
  };
  app.post('/transcribe', { schema }, async ({ userId, body }, reply) => {
    const waitController = new AbortController();
    // A phone that has disconnected must not consume the one report of a failure.
    reply.raw.on('close', () => waitController.abort());

    const { entryId, requestId, spokenLang, transcriptLang } = body;
    const fileId = await getUploadedClipId(context, userId, body);
    const key = { userId, fileId, requestId, spokenLang, transcriptLang };
    const outcome = await waitForOutcome(await enqueueJob(context, key), waitController);
    // Shutdown would otherwise wait for this connection's keep-alive timeout.
    if (isClosing) reply.header('connection', 'close');
    return { entryId, ...(outcome ?? { status: 'processing' as const }) };
  });
}

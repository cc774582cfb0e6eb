import type { IncomingMessage } from 'node:http';
import path from 'node:path';

import {
  getRemotePath,
  idSchema,
  MAX_UPLOAD_CHUNK_BYTES,
  uploadQuerySchema,
  uploadStatusSchema,
} from '@sitelog/protocol';
import { z } from 'zod';

import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { HttpError } from '../http/httpError';
import { findMediaFile, type StoredMediaFile } from './mediaFiles';
import { sendFile } from './sendFile';
import { getUploadStatus, receiveChunk } from './upload';

const FILE_ROUTE = '/media/users/:uid/projects/:projectId/:ownerTable/:ownerId/:fileName';

const fileParamsSchema = z.object({
  uid: idSchema,
  projectId: idSchema,
  ownerTable: z.enum(['entries', 'reports']),
  ownerId: idSchema,
  fileName: z.string(),
});

async function getRequestedFile(
  { db, mediaDirectory }: Pick<ServerContext, 'db' | 'mediaDirectory'>,
  { userId, params }: { userId: string; params: z.infer<typeof fileParamsSchema> },
): Promise<StoredMediaFile> {
  const { uid, projectId, ownerTable, ownerId, fileName } = params;
  if (uid !== userId) throw new HttpError('forbidden', `uid ${uid} is not the session's user`);

  const remotePath = `users/${uid}/projects/${projectId}/${ownerTable}/${ownerId}/${fileName}`;
  const { data: fileId } = idSchema.safeParse(path.parse(fileName).name);
  const file = fileId && (await findMediaFile(db, mediaDirectory, userId, fileId));
  if (!file || getRemotePath(userId, file) !== remotePath) {
    throw new HttpError('file_not_registered', `no row of mediaFiles has the path ${remotePath}`);
  }
  return file;
}

function checkChunkSize(byteCount: number): void {
  if (byteCount > MAX_UPLOAD_CHUNK_BYTES) {
    const message = `chunk of ${byteCount} bytes exceeds the limit of ${MAX_UPLOAD_CHUNK_BYTES}`;
    throw new HttpError('request_too_large', message);
  }
}

async function* readBody(request: IncomingMessage): AsyncGenerator<Buffer> {
  let byteCount = 0;
  try {
    // The default iterator would destroy the socket on an error, before the response is sent.
    for await (const bytes of request.iterator({ destroyOnReturn: false })) {
      byteCount += bytes.length;
      checkChunkSize(byteCount);
      yield bytes;
    }
  } catch (error) {
    if (!request.readableAborted) throw error;
    throw new HttpError('invalid_request', `the connection closed after ${byteCount} bytes`);
  } finally {
    request.resume();
  }
}

function registerUploadRoute(app: App, context: ServerContext): void {
  // The handler streams the body, whatever its content type.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _body, done) => done(null));

  app.put(
    FILE_ROUTE,
    {
      schema: {
        tags: ['media'],
        summary: 'Upload a chunk of a file whose row has been pushed',
        description: `The body is up to ${MAX_UPLOAD_CHUNK_BYTES} bytes of the file.`,
        params: fileParamsSchema,
        querystring: uploadQuerySchema,
        response: { 200: uploadStatusSchema },
      },
    },
    async (request) => {
      checkChunkSize(Number(request.headers['content-length'] ?? 0));
      const file = await getRequestedFile(context, request);
      const chunk = { offset: request.query.offset, body: readBody(request.raw) };
      return receiveChunk(context, file, chunk);
    },
  );
}

export function registerMediaRoutes(app: App, context: ServerContext): void {
  void app.register(async (uploadApp: App) => registerUploadRoute(uploadApp, context));

  app.get(
    FILE_ROUTE,
    {
      schema: {
        tags: ['media'],
        summary: 'Download a file, or the part that the Range header names',
        params: fileParamsSchema,
      },
    },
    async (request, reply) => sendFile(reply, await getRequestedFile(context, request)),
  );

  app.get(
    `${FILE_ROUTE}/status`,
    {
      schema: {
        tags: ['media'],
        summary: 'Read the offset at which to resume an upload',
        params: fileParamsSchema,
        response: { 200: uploadStatusSchema },
      },
    },
    async (request) =>
      getUploadStatus(context.mediaDirectory, await getRequestedFile(context, request)),
  );
}

import path from 'node:path';

import send from '@fastify/send';
import { FILE_FORMATS } from '@sitelog/protocol';
import type { FastifyReply } from 'fastify';

import { HttpError } from '../http/httpError';
import type { StoredMediaFile } from './mediaFiles';

/** Streams an uploaded file, or the part of it that the request's `Range` header names. */
export async function sendFile(reply: FastifyReply, file: StoredMediaFile): Promise<FastifyReply> {
  if (!file.uploadedAt) throw new HttpError('file_not_uploaded', `file ${file.id} is incomplete`);

  const { statusCode, headers, stream } = await send(
    reply.request.raw,
    path.basename(file.diskPath),
    { root: path.dirname(file.diskPath), cacheControl: false, contentType: false },
  );
  if (statusCode === 404 || statusCode >= 500) {
    throw new Error(`file ${file.id} has uploadedAt but ${file.diskPath} is not readable`);
  }
  if (statusCode < 300) reply.type(FILE_FORMATS[file.extension].contentType);
  return reply
    .status(statusCode)
    .headers({ ...headers, 'x-content-type-options': 'nosniff' })
    .send(stream);
}

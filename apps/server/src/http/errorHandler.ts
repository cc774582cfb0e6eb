import { ERROR_STATUSES } from '@sitelog/protocol';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { getErrorCode, listCauses } from '../operations/errorCauses';
import { HttpError } from './httpError';

/** A full disk, a lost connection, and PostgreSQL's classes for the same and for a shutdown. */
const TRANSIENT_CODE_PATTERN =
  /^(ENOSPC|EDQUOT|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EAI_AGAIN|(08|40|53|57)\w{3})$/;
/** node-postgres gives these errors no code. */
const TRANSIENT_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded when trying to connect|Client has encountered a connection error)/;

function isTransientError(error: Error): boolean {
  return (
    TRANSIENT_CODE_PATTERN.test(getErrorCode(error) ?? '') ||
    TRANSIENT_MESSAGE_PATTERN.test(error.message)
  );
}

export function toHttpError(error: FastifyError, request: FastifyRequest): HttpError {
  if (error instanceof HttpError) return error;
  if (error.statusCode === 413) {
    const message = `request body exceeds ${request.routeOptions.bodyLimit} bytes`;
    return new HttpError('request_too_large', message);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new HttpError('invalid_request', error.message);
  }
  if (listCauses(error).some(isTransientError)) {
    const message = 'the database or the disk is unavailable; retry later';
    return new HttpError('service_unavailable', message, { cause: error });
  }
  return new HttpError('internal_error', 'the request failed on the server', { cause: error });
}

/** Sets the status and headers for `error`, and logs it when the server is at fault. */
export function prepareErrorReply(error: HttpError, reply: FastifyReply): FastifyReply {
  const status = ERROR_STATUSES[error.code];
  if (status >= 500) reply.log.error({ err: error }, 'request failed');
  if (error.retryAfterSec !== undefined) reply.header('retry-after', error.retryAfterSec);
  return reply.status(status);
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const httpError = toHttpError(error, request);
  void prepareErrorReply(httpError, reply)
    .type('application/json')
    .send({ code: httpError.code, message: httpError.message });
}

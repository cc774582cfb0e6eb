import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import pg from 'pg';
import pino, { type DestinationStream, type Logger } from 'pino';

import { getErrorCode } from './errorCauses';

const EMAIL_ADDRESS_PATTERN = /[\w.+'-]{1,254}@[\w.-]+/g;

/**
 * Drizzle appends a query's parameters, PostgreSQL quotes the values that it rejects, and a mail
 * server quotes the recipient.
 */
function getSafeMessage(error: Error): string {
  if (error instanceof DrizzleQueryError) return `query failed: ${error.query.slice(0, 500)}`;
  if (error instanceof pg.DatabaseError) return error.message.replace(/: ".*/s, '');
  return error.message.replace(EMAIL_ADDRESS_PATTERN, '[address]');
}

/** Copies only named fields, because the others hold request bodies, rows and program output. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: getErrorCode(error),
    message: getSafeMessage(error),
    stack: error.stack
      ?.split(error.message)
      .at(-1)
      ?.match(/^ +at .*/gm)
      ?.join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Logs the route's pattern and never the URL, which holds the token of an audio link. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url, ip: request.ip };
}

/** Writes JSON lines, to standard output unless `destination` is given. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}

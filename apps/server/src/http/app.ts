import http from 'node:http';
import https from 'node:https';

import swagger from '@fastify/swagger';
import { API_HEADER_NAME } from '@sitelog/protocol';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyRequest,
  type RawReplyDefaultExpression,
  type RawRequestDefaultExpression,
  type RawServerDefault,
} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';

import { drainConnectionsOnClose } from './drainConnections';
import { sendError } from './errorHandler';
import { HttpError } from './httpError';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export interface TransportOptions {
  /** A PEM certificate chain and key. Without them the app serves plain HTTP. */
  tls?: { cert: Buffer; key: string };
  /** Addresses or CIDR ranges whose `X-Forwarded-*` headers are believed. */
  trustedProxies?: string[];
}

/** Longer than a load balancer's usual 60 s, so that it never reuses a closed connection. */
const KEEP_ALIVE_TIMEOUT_MS = 72_000;
/** Ends a stalled upload. A slow one ends at Node's `requestTimeout` of 300 s, and resumes. */
const IDLE_SOCKET_TIMEOUT_MS = 120_000;

/** For every route that sets no limit of its own. Apple's notifications are the largest. */
export const MAX_BODY_BYTES = 100_000;

/** Monitoring calls these every few seconds, directly and without TLS. */
const PROBE_PATHS = ['/health', '/ready', '/metrics'];

const DEFAULT_HEADERS = {
  [API_HEADER_NAME]: '1',
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
};

function isProbe(request: FastifyRequest): boolean {
  return PROBE_PATHS.includes(request.url);
}

/** Returns a Fastify instance with validation, error responses and OpenAPI, and no routes. */
export async function createApp(
  logger: FastifyBaseLogger,
  { tls, trustedProxies }: TransportOptions = {},
): Promise<App> {
  const serverOptions = {
    keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    ...tls,
  };
  const app = Fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: isProbe }),
    trustProxy: trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    // Fastify's `https` option would give the instance another type.
    serverFactory: (handler) =>
      tls ? https.createServer(serverOptions, handler) : http.createServer(serverOptions, handler),
    frameworkErrors: (error, request, reply) =>
      sendError(error, request, reply.headers(DEFAULT_HEADERS)),
  }).withTypeProvider<ZodTypeProvider>();
  app.server.setTimeout(IDLE_SOCKET_TIMEOUT_MS);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);

  app.addHook('onRequest', async (request, reply) => {
    reply.headers(DEFAULT_HEADERS);
    if (request.protocol === 'https') {
      reply.header('strict-transport-security', 'max-age=31536000');
    } else if (trustedProxies && !isProbe(request)) {
      throw new HttpError('forbidden', 'X-Forwarded-Proto from a trusted proxy must be https');
    }
  });
  drainConnectionsOnClose(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new HttpError('not_found', 'no route matches this method and path');
  });

  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'SiteLog API', version: '1' },
      components: { securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}

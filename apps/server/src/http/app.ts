import swagger from '@fastify/swagger';
import { API_HEADER_NAME, ERROR_STATUSES, type ErrorResponse } from '@sitelog/protocol';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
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

import { HttpError } from './httpError';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

function toErrorResponse(error: FastifyError): ErrorResponse {
  if (error instanceof HttpError) return { code: error.code, message: error.message };
  const status = error.statusCode ?? 500;
  if (status === 413) return { code: 'request_too_large', message: error.message };
  if (status < 500) return { code: 'invalid_request', message: error.message };
  return { code: 'internal_error', message: 'the request failed on the server' };
}

/** Returns a Fastify instance with validation, error responses and OpenAPI, and no routes. */
export async function createApp(logger: FastifyBaseLogger): Promise<App> {
  const app = Fastify({ loggerInstance: logger }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);

  app.addHook('onRequest', async (_request, reply) => {
    reply.header(API_HEADER_NAME, '1');
  });
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const response = toErrorResponse(error);
    if (response.code === 'internal_error') request.log.error({ err: error }, 'request failed');
    return reply.status(ERROR_STATUSES[response.code]).send(response);
  });
  app.setNotFoundHandler(() => {
    throw new HttpError('not_found', 'no route matches this method and path');
  });

  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'SiteLog API', version: '1' } },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  return app;
}

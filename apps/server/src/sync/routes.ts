import {
  documentedPushRequestSchema,
  MAX_PUSH_BYTES,
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@sitelog/protocol';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { createFirstEpoch } from './epoch';
import { pullChanges } from './pull';
import { pushMutations } from './push';

const envelopeSchema = z.compile(pushRequestSchema);

export function registerSyncRoutes(app: App, context: ServerContext): void {
  app.addHook('onReady', () => createFirstEpoch(context.db));

  app.post(
    '/sync/push',
    {
      bodyLimit: MAX_PUSH_BYTES,
      schema: {
        tags: ['sync'],
        summary: 'Apply a batch of mutations',
        description:
          'Each mutation has its own result, at the same index. Sending a batch again changes nothing.',
        body: documentedPushRequestSchema,
        response: { 200: pushResponseSchema },
      },
      // Only the envelope is validated here, so that an invalid mutation is rejected alone.
      validatorCompiler: (route) => validatorCompiler({ ...route, schema: envelopeSchema }),
      serializerCompiler: () => JSON.stringify,
    },
    (request) => pushMutations(context, request.userId, request.body),
  );

  app.get(
    '/sync/pull',
    {
      schema: {
        tags: ['sync'],
        summary: 'Read a page of the rows and tombstones whose version is above the cursor',
        querystring: pullQuerySchema,
        response: { 200: pullResponseSchema },
      },
      // The rows were validated when they were pushed.
      serializerCompiler: () => JSON.stringify,
    },
    (request) => pullChanges(context.db, request.userId, request.query),
  );
}

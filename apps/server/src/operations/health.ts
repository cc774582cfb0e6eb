import { access, constants } from 'node:fs/promises';

import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { HttpError } from '../http/httpError';

const response = { 200: z.object({ status: z.literal('ok') }) };

export function registerHealthRoutes(
  app: App,
  { db, mediaDirectory }: Pick<ServerContext, 'db' | 'mediaDirectory'>,
): void {
  app.get('/health', { schema: { summary: 'Liveness: the process answers', response } }, () => ({
    status: 'ok' as const,
  }));

  app.get(
    '/ready',
    {
      schema: { summary: 'Readiness: the database and the media directory are usable', response },
    },
    async () => {
      try {
        await db.execute(sql`select 1`);
        await access(mediaDirectory, constants.W_OK);
      } catch (cause) {
        const message = 'the database or the media directory is unavailable';
        throw new HttpError('service_unavailable', message, { cause });
      }
      return { status: 'ok' as const };
    },
  );
}

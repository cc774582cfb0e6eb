import path from 'node:path';
import { fileURLToPath } from 'node:url';

import send from '@fastify/send';
import { z } from 'zod';

import type { App } from '../../apps/server/src/http/app';
import { renderPdf } from '../../packages/core/dev/chromiumPrinter';

const MAX_PRINT_REQUEST_BYTES = 200 * 1024 * 1024;

function findModuleDirectory(specifier: string): string {
  return path.dirname(fileURLToPath(import.meta.resolve(specifier)));
}

const LIBRARY_DIRECTORIES = {
  sqlite: findModuleDirectory('@sqlite.org/sqlite-wasm'),
  pdfjs: findModuleDirectory('pdfjs-dist/legacy/build/pdf.mjs'),
};

const libraryParamsSchema = z.object({ library: z.enum(['sqlite', 'pdfjs']), file: z.string() });

const printRequestSchema = z.object({
  html: z.string(),
  layout: z.object({
    widthPt: z.number(),
    heightPt: z.number(),
    marginsPt: z.record(z.enum(['top', 'right', 'bottom', 'left']), z.number()),
  }),
});

/** Adds what the browser preview cannot do by itself. */
export function registerPreviewRoutes(app: App): void {
  app.post(
    '/dev/print',
    { bodyLimit: MAX_PRINT_REQUEST_BYTES, schema: { hide: true, body: printRequestSchema } },
    async ({ body }, reply) =>
      reply.type('application/pdf').send(await renderPdf(body.html, body.layout)),
  );

  app.get(
    '/dev/libraries/:library/:file',
    { schema: { hide: true, params: libraryParamsSchema } },
    async ({ raw, params }, reply) => {
      const root = LIBRARY_DIRECTORIES[params.library];
      const { statusCode, headers, stream } = await send(raw, params.file, { root });
      return reply.status(statusCode).headers(headers).send(stream);
    },
  );
}

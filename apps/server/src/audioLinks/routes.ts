import { audioLinkTokenSchema, getAudioLinkPath, idSchema } from '@sitelog/protocol';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { createPageSender } from '../http/htmlPage';
import { HttpError } from '../http/httpError';
import { selectPageLanguage } from '../http/pageLanguage';
import { findMediaFile } from '../media/mediaFiles';
import { sendFile } from '../media/sendFile';
import { findLinkedEntry, type LinkProblem } from './findLinkedEntry';
import { renderEntryPage, renderProblemPage } from './page';
import { PAGE_SCRIPT, PAGE_STYLE } from './pageAssets';
import { PAGE_TEXTS } from './texts';

const LINK_ROUTE = getAudioLinkPath(':token', ':entryId');

const linkParamsSchema = z.object({ token: audioLinkTokenSchema, entryId: idSchema });

const PROBLEM_STATUSES: Record<LinkProblem, number> = {
  invalid: 404,
  notSynced: 404,
  expired: 410,
  turnedOff: 410,
  deleted: 410,
};

/** The URL is the only credential, so it must reach no other site and no search index. */
const PRIVACY_HEADERS = { 'referrer-policy': 'no-referrer', 'x-robots-tag': 'noindex, nofollow' };

const sendPage = createPageSender({ style: PAGE_STYLE, script: PAGE_SCRIPT });

function sendProblemPage(reply: FastifyReply, problem: LinkProblem): FastifyReply {
  const texts = PAGE_TEXTS[selectPageLanguage(reply.request)];
  const page = renderProblemPage(texts, problem);
  return sendPage(reply.status(PROBLEM_STATUSES[problem]).headers(PRIVACY_HEADERS), page);
}

export function registerAudioLinkRoutes(
  app: App,
  { db, getTime, mediaDirectory }: Pick<ServerContext, 'db' | 'getTime' | 'mediaDirectory'>,
): void {
  app.get(
    LINK_ROUTE,
    {
      schema: {
        tags: ['audio links'],
        summary: 'Show the page that plays one entry of a report',
        params: linkParamsSchema,
      },
      attachValidation: true,
    },
    async (request, reply) => {
      if (request.validationError) return sendProblemPage(reply, 'invalid');
      const { token, entryId } = request.params;
      const entry = await findLinkedEntry(db, getTime(), token, entryId);
      if (typeof entry === 'string') return sendProblemPage(reply, entry);
      const texts = PAGE_TEXTS[selectPageLanguage(request)];
      const page = renderEntryPage(texts, entry, getAudioLinkPath(token, entryId));
      return sendPage(reply.headers(PRIVACY_HEADERS), page);
    },
  );

  app.get(
    `${LINK_ROUTE}/:clipId`,
    {
      schema: {
        tags: ['audio links'],
        summary: 'Stream one clip of a linked entry',
        params: linkParamsSchema.extend({ clipId: idSchema }),
      },
    },
    async (request, reply) => {
      const { token, entryId, clipId } = request.params;
      const entry = await findLinkedEntry(db, getTime(), token, entryId);
      if (typeof entry === 'string') throw new HttpError('not_found', `link state is ${entry}`);

      const clip = entry.clips.find(({ id }) => id === clipId);
      const file = clip && (await findMediaFile(db, mediaDirectory, entry.userId, clip.fileId));
      if (!file) throw new HttpError('not_found', `entry ${entryId} has no clip ${clipId}`);
      return sendFile(reply.headers(PRIVACY_HEADERS), file);
    },
  );

  // A link that lost its end when it was copied.
  app.get('/listen/*', { schema: { hide: true } }, (_request, reply) =>
    sendProblemPage(reply, 'invalid'),
  );
}

import { createHash, randomBytes } from 'node:crypto';

import { addDays, addHours } from 'date-fns';
import { and, eq, gt } from 'drizzle-orm';

import type { GetTime } from '../clock';
import type { Database } from '../database/database';
import type { App } from '../http/app';
import { HttpError } from '../http/httpError';
import { sessions } from './schema';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in user. Set on the routes behind `requireSession`. */
    userId: string;
  }
}

const SESSION_LIFETIME_HOURS = 1;
const REFRESH_LIFETIME_DAYS = 180;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export async function createSession(
  db: Database,
  userId: string,
  time: Date,
): Promise<{ sessionToken: string; refreshToken: string; expiresAt: string }> {
  const sessionToken = randomBytes(32).toString('base64url');
  const refreshToken = randomBytes(32).toString('base64url');
  const expiresAt = addHours(time, SESSION_LIFETIME_HOURS).toISOString();
  await db.insert(sessions).values({
    userId,
    sessionTokenHash: hashToken(sessionToken),
    refreshTokenHash: hashToken(refreshToken),
    sessionExpiresAt: expiresAt,
    refreshExpiresAt: addDays(time, REFRESH_LIFETIME_DAYS).toISOString(),
  });
  return { sessionToken, refreshToken, expiresAt };
}

/** Makes every route of `app` refuse a request without a valid session, before reading its body. */
export function requireSession(app: App, db: Database, getTime: GetTime): void {
  app.decorateRequest('userId', '');
  app.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const [session] = await db
      .select({ userId: sessions.userId })
      .from(sessions)
      .where(
        and(
          eq(sessions.sessionTokenHash, hashToken(token)),
          gt(sessions.sessionExpiresAt, getTime().toISOString()),
        ),
      );
    if (!session) throw new HttpError('session_expired', 'the session token is not valid');
    request.userId = session.userId;
  });
}

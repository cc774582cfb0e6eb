import { createHash, randomBytes } from 'node:crypto';

import { addDays, addHours } from 'date-fns';
import { and, eq, gt, sql } from 'drizzle-orm';

import type { GetTime } from '../clock';
import type { Database, Transaction } from '../database/database';
import { prepareQuery } from '../database/prepareQuery';
import type { App } from '../http/app';
import { HttpError } from '../http/httpError';
import { sessions, sessionTokens } from './schema';

declare module 'fastify' {
  interface FastifyRequest {
    /** The signed-in user. Set on the routes behind `requireSession`. */
    userId: string;
  }
}

const TOKEN_BYTES = 32;
const SESSION_LIFETIME_HOURS = 1;
const REFRESH_LIFETIME_DAYS = 180;

interface SessionToken {
  sessionToken: string;
  expiresAt: string;
}

function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

function getRefreshExpiry(time: Date): string {
  return addDays(time, REFRESH_LIFETIME_DAYS).toISOString();
}

function createAccountDeletedError(): HttpError {
  return new HttpError('account_deleted', 'the account of this session was deleted');
}

async function issueSessionToken(
  db: Database | Transaction,
  refreshTokenHash: string,
  time: Date,
): Promise<SessionToken> {
  const sessionToken = generateToken();
  const expiresAt = addHours(time, SESSION_LIFETIME_HOURS).toISOString();
  await db
    .insert(sessionTokens)
    .values({ tokenHash: hashToken(sessionToken), refreshTokenHash, expiresAt });
  return { sessionToken, expiresAt };
}

export async function createSession(
  db: Database | Transaction,
  userId: string,
  time: Date,
): Promise<SessionToken & { refreshToken: string }> {
  const refreshToken = generateToken();
  const refreshTokenHash = hashToken(refreshToken);
  await db
    .insert(sessions)
    .values({ refreshTokenHash, userId, refreshExpiresAt: getRefreshExpiry(time) });
  return { refreshToken, ...(await issueSessionToken(db, refreshTokenHash, time)) };
}

/** Issues another session token and extends the refresh token, which does not rotate. */
export function refreshSession(
  db: Database,
  refreshToken: string,
  time: Date,
): Promise<SessionToken> {
  const refreshTokenHash = hashToken(refreshToken);
  return db.transaction(async (transaction) => {
    const [session] = await transaction
      .select()
      .from(sessions)
      .where(eq(sessions.refreshTokenHash, refreshTokenHash))
      .for('no key update');
    if (session?.userId === null) throw createAccountDeletedError();
    if (!session || session.refreshExpiresAt <= time.toISOString()) {
      throw new HttpError('refresh_refused', 'refreshToken is unknown, revoked or expired');
    }
    await transaction
      .update(sessions)
      .set({ refreshExpiresAt: getRefreshExpiry(time) })
      .where(eq(sessions.refreshTokenHash, refreshTokenHash));
    return issueSessionToken(transaction, refreshTokenHash, time);
  });
}

export async function revokeSession(db: Database, refreshToken: string): Promise<void> {
  await db.delete(sessions).where(eq(sessions.refreshTokenHash, hashToken(refreshToken)));
}

const getSessionQuery = prepareQuery((db) =>
  db
    .select({ userId: sessions.userId })
    .from(sessionTokens)
    .innerJoin(sessions, eq(sessions.refreshTokenHash, sessionTokens.refreshTokenHash))
    .where(
      and(
        eq(sessionTokens.tokenHash, sql.placeholder('tokenHash')),
        gt(sessionTokens.expiresAt, sql.placeholder('time')),
      ),
    ),
);

/** Makes every route of `app` refuse a request without a valid session, before reading its body. */
export function requireSession(app: App, db: Database, getTime: GetTime): void {
  app.decorateRequest('userId', '');
  app.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ sessionToken: [] }] };
  });
  app.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const [session] = await getSessionQuery(db).execute({
      tokenHash: hashToken(token),
      time: getTime().toISOString(),
    });
    if (!session) throw new HttpError('session_expired', 'the session token is not valid');
    if (session.userId === null) throw createAccountDeletedError();
    request.userId = session.userId;
  });
}

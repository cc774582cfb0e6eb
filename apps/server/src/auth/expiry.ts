import { and, isNotNull, lte } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { rateLimits, sessions, sessionTokens, signInCodes } from './schema';

export async function deleteExpiredCredentials({
  db,
  getTime,
}: Pick<ServerContext, 'db' | 'getTime'>): Promise<void> {
  const time = getTime();
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, time.toISOString()));
  await db.delete(sessionTokens).where(lte(sessionTokens.expiresAt, time.toISOString()));
  // A deleted account's sessions stay, so that a phone erases its copy however late it connects.
  await db
    .delete(sessions)
    .where(and(isNotNull(sessions.userId), lte(sessions.refreshExpiresAt, time.toISOString())));
  await db.delete(rateLimits).where(lte(rateLimits.expire, time.getTime()));
}

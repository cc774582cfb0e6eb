import { randomUUID } from 'node:crypto';

import type { Language, User } from '@sitelog/protocol';
import { eq } from 'drizzle-orm';

import { recordAccountCreation } from '../backup/accountLog';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { users } from './schema';

export async function findAccount(db: Database, email: string): Promise<User | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

export async function findOrCreateAccount(
  context: Pick<ServerContext, 'db' | 'getTime' | 'accountLogDirectory'>,
  email: string,
  language: Language,
): Promise<User> {
  const { db, getTime, accountLogDirectory } = context;
  await db.transaction(async (transaction) => {
    const [createdUser] = await transaction
      .insert(users)
      .values({
        id: randomUUID(),
        email,
        defaultSpokenLang: language,
        defaultTranscriptLang: language,
        createdAt: getTime().toISOString(),
      })
      .onConflictDoNothing({ target: users.email })
      .returning();
    if (createdUser) await recordAccountCreation(accountLogDirectory, createdUser);
  });
  const user = await findAccount(db, email);
  if (!user) throw new Error('the account was deleted during its sign-in');
  return user;
}

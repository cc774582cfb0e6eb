import { randomInt } from 'node:crypto';

import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MIN, type Language } from '@sitelog/protocol';
import { addMinutes } from 'date-fns';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { HttpError } from '../http/httpError';
import { isRecipientRefused } from '../mail/mailer';
import { renderCodeEmail, type CodePurpose } from './codeEmail';
import { computeKeyedHash } from './keyedHash';
import { signInCodes } from './schema';

const MAX_ATTEMPT_COUNT = 5;

interface CodeRequest {
  email: string;
  purpose: CodePurpose;
  clientIp: string;
}

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

/** E-mails a code that replaces the address's earlier one. It never looks for an account. */
export async function sendCode(
  context: Pick<ServerContext, 'db' | 'getTime' | 'secretKey' | 'signInLimiter' | 'mailer'>,
  { email, purpose, clientIp, language }: CodeRequest & { language?: Language },
): Promise<void> {
  const { db, getTime, secretKey, signInLimiter, mailer } = context;
  await signInLimiter.countClientRequest(clientIp);
  await signInLimiter.countCodeRequest(email);

  const code = generateCode();
  // Not a job: its row would hold the code in clear text, and the user is waiting.
  try {
    await mailer.sendEmail({ to: email, ...renderCodeEmail(code, purpose, language) });
  } catch (cause) {
    if (isRecipientRefused(cause)) {
      throw new HttpError('invalid_request', 'the mail server refused email as a recipient');
    }
    await signInLimiter.refundCodeRequest(email);
    throw new HttpError('service_unavailable', 'the code could not be sent by SMTP', { cause });
  }

  // Stored only once it is sent, so that a refunded request gives no new attempts.
  const row = {
    emailHash: computeKeyedHash(secretKey, email),
    codeHash: computeKeyedHash(secretKey, email, purpose, code),
    attemptCount: 0,
    expiresAt: addMinutes(getTime(), SIGN_IN_CODE_LIFETIME_MIN).toISOString(),
  };
  await db
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: row });
}

/** Uses one attempt, and uses up the code if it is correct. Throws `code_invalid` otherwise. */
export async function consumeCode(
  context: Pick<ServerContext, 'db' | 'getTime' | 'secretKey' | 'signInLimiter'>,
  { email, purpose, clientIp, code }: CodeRequest & { code: string },
): Promise<void> {
  const { db, getTime, secretKey, signInLimiter } = context;
  await signInLimiter.countClientRequest(clientIp);

  const matchesEmail = eq(signInCodes.emailHash, computeKeyedHash(secretKey, email));
  const matchesCode = eq(signInCodes.codeHash, computeKeyedHash(secretKey, email, purpose, code));
  // The update locks the row, so concurrent guesses are counted and compared one at a time.
  const isCorrect = await db.transaction(async (transaction) => {
    const attempt = await transaction
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(
        and(
          matchesEmail,
          lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
          gt(signInCodes.expiresAt, getTime().toISOString()),
        ),
      );
    if (attempt.rowCount === 0) return false;
    const deletion = await transaction.delete(signInCodes).where(and(matchesEmail, matchesCode));
    return deletion.rowCount === 1;
  });
  if (!isCorrect) {
    throw new HttpError('code_invalid', 'code is incorrect, expired, used or out of attempts');
  }
  await signInLimiter.resetCodeRequests(email);
}

import { getTableName } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { Database } from '../database/database';
import { HttpError } from '../http/httpError';
import { computeKeyedHash } from './keyedHash';
import { rateLimits } from './schema';

const HOUR_SEC = 60 * 60;
const EMAIL_BURST_LIMIT = { points: 5, duration: HOUR_SEC / 4 };
const EMAIL_DAILY_LIMIT = { points: 20, duration: 24 * HOUR_SEC };

export interface SignInLimiter {
  /** Counts a code request or a guess from `clientIp`. */
  countClientRequest(clientIp: string): Promise<void>;
  countCodeRequest(email: string): Promise<void>;
  /** Called when the code could not be sent, so that an SMTP outage locks nobody out. */
  refundCodeRequest(email: string): Promise<void>;
  /** Called after a correct code, which only the owner of the mailbox can enter. */
  resetCodeRequests(email: string): Promise<void>;
}

/** An IPv6 client chooses freely among the addresses of its /64 network. */
function getClientKey(clientIp: string): string {
  if (!ipaddr.isValid(clientIp)) return clientIp;
  const address = ipaddr.process(clientIp);
  return address.toByteArray().slice(0, 8).join('.');
}

/** The counts are in PostgreSQL, so they hold across processes. Past a limit: `rate_limited`. */
export function createSignInLimiter(
  db: Database,
  secretKey: string,
  clientRequestsPerHour: number,
): SignInLimiter {
  function createLimiter(
    keyPrefix: string,
    limit: { points: number; duration: number },
  ): RateLimiterPostgres {
    return new RateLimiterPostgres({
      ...limit,
      keyPrefix,
      storeClient: db.$client,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }

  async function consumePoint(limiter: RateLimiterPostgres, subject: string): Promise<void> {
    try {
      await limiter.consume(computeKeyedHash(secretKey, subject));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      const retryAfterSec = Math.ceil(error.msBeforeNext / 1000);
      const message = `${limiter.keyPrefix} allows ${limiter.points} requests in ${limiter.duration} s`;
      throw new HttpError('rate_limited', message, { retryAfterSec });
    }
  }

  const clientLimit = { points: clientRequestsPerHour, duration: HOUR_SEC };
  const clientLimiter = createLimiter('client_limit', clientLimit);
  const emailLimiters = [
    createLimiter('email_burst_limit', EMAIL_BURST_LIMIT),
    createLimiter('email_daily_limit', EMAIL_DAILY_LIMIT),
  ];

  return {
    countClientRequest: (clientIp) => consumePoint(clientLimiter, getClientKey(clientIp)),

    async countCodeRequest(email) {
      for (const limiter of emailLimiters) await consumePoint(limiter, email);
    },

    async refundCodeRequest(email) {
      for (const limiter of emailLimiters) await limiter.reward(computeKeyedHash(secretKey, email));
    },

    async resetCodeRequests(email) {
      for (const limiter of emailLimiters) await limiter.delete(computeKeyedHash(secretKey, email));
    },
  };
}

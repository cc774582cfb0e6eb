import { createHmac } from 'node:crypto';

/** Hashes a guessable value, such as a code, so that a copy of the database does not reveal it. */
export function computeKeyedHash(secretKey: string, ...values: string[]): string {
  return createHmac('sha256', secretKey).update(JSON.stringify(values)).digest('hex');
}

import { StartupError } from '../config/startupError';
import { getErrorCode } from '../operations/errorCauses';

const CREDENTIALS_ADVICE = 'Set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.';
const DEFAULT_ADVICE = 'Start PostgreSQL, or set DATABASE_URL to the address of a running server.';
const ADVICE_BY_CODE: Record<string, string> = {
  '28000': CREDENTIALS_ADVICE,
  '28P01': CREDENTIALS_ADVICE,
  '3D000': 'Create the database, or correct its name in DATABASE_URL.',
};

/** Explains a failed first connection, without the password in `databaseUrl`. */
export function createConnectionError(databaseUrl: string, cause: unknown): StartupError {
  const { host } = new URL(databaseUrl);
  const code = getErrorCode(cause) ?? '';
  // The AggregateError for a name with several addresses has a code and no message.
  const reason = (cause instanceof Error && cause.message) || code;
  // node-postgres reports a missing password as a SASL error without a code.
  const advice = reason.startsWith('SASL')
    ? CREDENTIALS_ADVICE
    : (ADVICE_BY_CODE[code] ?? DEFAULT_ADVICE);
  return new StartupError(`Cannot connect to PostgreSQL at ${host} (${reason}).\n${advice}`, {
    cause,
  });
}

import type { ErrorCode } from '@sitelog/protocol';

export type ApiFailure =
  /** No connection, a timeout, or an answer from a captive portal. */
  | { kind: 'unreachable' }
  /** A 429 or 5xx response. `code` is null when it came from a proxy. */
  | { kind: 'unavailable'; code: ErrorCode | null }
  /** The server refused the request, and would refuse it again. */
  | { kind: 'refused'; code: ErrorCode }
  /** The server answered with a body that does not match the protocol. */
  | { kind: 'invalid_response' };

export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly failure: ApiFailure,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** Returns the server's error code, or null when `error` is anything else. */
export function getErrorCode(error: unknown): ErrorCode | null {
  return error instanceof ApiError && 'code' in error.failure ? error.failure.code : null;
}

export function isUnreachableError(error: unknown): boolean {
  return error instanceof ApiError && error.failure.kind === 'unreachable';
}

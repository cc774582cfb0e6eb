import type { ErrorCode } from '@sitelog/protocol';

/** Thrown by a handler to answer with an error from the protocol's catalogue. */
export class HttpError extends Error {
  override readonly name = 'HttpError';
  /** Sent as the `Retry-After` header. */
  readonly retryAfterSec?: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions & { retryAfterSec?: number },
  ) {
    super(message, options);
    this.retryAfterSec = options?.retryAfterSec;
  }
}

import type { ErrorCode } from '@sitelog/protocol';

/** Thrown by a handler to answer with an error from the protocol's catalogue. */
export class HttpError extends Error {
  override readonly name = 'HttpError';

  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }
}

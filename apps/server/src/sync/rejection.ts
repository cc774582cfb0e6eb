import type { RejectionCode } from '@sitelog/protocol';

/** Why one mutation was not applied. It is returned, not thrown: the rest of the batch goes on. */
export class Rejection {
  constructor(
    readonly code: RejectionCode,
    readonly message: string,
  ) {}
}

export type CaptureErrorCode =
  | 'clip_limit_reached'
  | 'microphone_unavailable'
  | 'photo_limit_reached'
  | 'photo_too_large'
  | 'photo_unreadable'
  | 'storage_full';

/** A failure whose cause the user can act on. */
export class CaptureError extends Error {
  readonly code: CaptureErrorCode;

  constructor(code: CaptureErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'CaptureError';
    this.code = code;
  }
}

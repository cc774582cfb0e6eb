import { z } from 'zod';

/** Every error that the API returns for a whole request, with its HTTP status. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  request_too_large: 413,
  not_found: 404,
  forbidden: 403,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  code_invalid: 400,
  session_expired: 401,
  refresh_refused: 401,
  account_deleted: 401,

  epoch_changed: 409,
  push_out_of_order: 409,

  file_not_registered: 404,
  file_not_uploaded: 404,
  upload_offset_mismatch: 409,
  upload_checksum_mismatch: 422,
  storage_limit_exceeded: 422,

  transcription_quota_exceeded: 429,

  receipt_invalid: 422,
  receipt_in_use: 409,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUSES) as [ErrorCode, ...ErrorCode[]]),
  /** Technical English for logs and developers. The app never shows it. */
  message: z.string(),
});

/**
 * The server sets this header on every response. A response without it comes from a proxy or a
 * captive portal, and says nothing about the session or the request.
 */
export const API_HEADER_NAME = 'x-sitelog-api';

import {
  transcriptionResultSchema,
  type ErrorCode,
  type TranscriptErrorCode,
} from '@sitelog/protocol';

import { requestJson, type ApiClient } from '../api/apiClient';
import { ApiError, type ApiFailure } from '../api/apiError';
import type { Transcriber } from '../ports';

/** These end by themselves: the file is uploaded again after a restore, or the day passes. */
const WAITING_ERROR_CODES: (ErrorCode | null)[] = [
  'file_not_registered',
  'file_not_uploaded',
  'transcription_quota_exceeded',
];

/** Returns null when the request has to wait, which uses no attempt. */
function mapFailure(
  failure: ApiFailure,
): { errorCode: TranscriptErrorCode; isRetryable: boolean } | null {
  if ('code' in failure && WAITING_ERROR_CODES.includes(failure.code)) return null;
  switch (failure.kind) {
    case 'unreachable':
      return null;
    case 'unavailable':
      return { errorCode: 'engine_failed', isRetryable: true };
    case 'refused':
      return { errorCode: 'refused', isRetryable: false };
    case 'invalid_response':
      return { errorCode: 'invalid_response', isRetryable: false };
  }
}

export function createHttpTranscriber(api: ApiClient): Transcriber {
  return {
    async transcribe(json) {
      try {
        const request = { method: 'POST', path: '/transcribe', json } as const;
        return await requestJson(api, request, transcriptionResultSchema);
      } catch (error) {
        const failure = error instanceof ApiError ? mapFailure(error.failure) : null;
        if (!failure) throw error;
        return { entryId: json.entryId, status: 'failed', original: null, ...failure };
      }
    },
  };
}

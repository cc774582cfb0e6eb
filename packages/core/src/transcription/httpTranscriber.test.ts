import { randomUUID } from 'node:crypto';

import { API_HEADER_NAME } from '@sitelog/protocol';
import { expect, it } from 'vitest';

import { createApiClient } from '../api/apiClient';
import { ApiError } from '../api/apiError';
import { createHttpTranscriber } from './httpTranscriber';

function transcribeWithResponse(status, body, headers = { [API_HEADER_NAME]: '1' }) {
  const api = createApiClient(
    async () => Response.json(body, { status, headers }),
    'http://127.0.0.1',
  );
  return createHttpTranscriber(api).transcribe({ entryId: randomUUID() });
}

it.each([
  [429, 'rate_limited'],
  [500, 'internal_error'],
])('maps status %i to a retryable failure', async (status, code) => {
  const result = await transcribeWithResponse(status, { code, message: '' });

  expect(result).toMatchObject({ status: 'failed', isRetryable: true });
});

it('maps a refusal to a final failure', async () => {
  const result = await transcribeWithResponse(400, { code: 'invalid_request', message: '' });

  expect(result).toMatchObject({ status: 'failed', errorCode: 'refused', isRetryable: false });
});

it('maps an unparseable result to a final failure', async () => {
  const result = await transcribeWithResponse(200, { words: [] });

  expect(result).toMatchObject({
    status: 'failed',
    errorCode: 'invalid_response',
    isRetryable: false,
  });
});

it('rejects, which uses no attempt, when the daily quota is used up', async () => {
  const result = transcribeWithResponse(429, { code: 'transcription_quota_exceeded', message: '' });

  await expect(result).rejects.toThrow(ApiError);
});

it('rejects, which uses no attempt, when a captive portal answers', async () => {
  await expect(transcribeWithResponse(200, 'Log in to continue', {})).rejects.toThrow(ApiError);
});

import { API_HEADER_NAME } from '@sitelog/protocol';
import { expect, it } from 'vitest';
import { z } from 'zod';

import { createApiClient, requestJson } from './apiClient';

function requestWithBody(body: string) {
  const fetch = async () => new Response(body, { headers: { [API_HEADER_NAME]: '1' } });
  const api = createApiClient(fetch, 'http://127.0.0.1');
  return requestJson(api, { method: 'GET', path: '/text' }, z.object({ text: z.string() }));
}

it.each(['{"text":"Slab pou', ''])('treats the truncated body %j as unreachable', async (body) => {
  await expect(requestWithBody(body)).rejects.toMatchObject({ failure: { kind: 'unreachable' } });
});

it('treats complete JSON of another shape as an invalid response', async () => {
  await expect(requestWithBody('{"words":[]}')).rejects.toMatchObject({
    failure: { kind: 'invalid_response' },
  });
});

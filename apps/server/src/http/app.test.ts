import { API_HEADER_NAME } from '@sitelog/protocol';
import { expect, it } from 'vitest';

import { useTestServer } from '../../test/testServer';

const server = useTestServer();

it('answers an unknown path with the error code not_found', async () => {
  const response = await server.sendRequest('GET', '/unknown');

  expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

it('marks an error response as coming from the API', async () => {
  const response = await server.sendRequest('GET', '/unknown');

  expect(response.headers.has(API_HEADER_NAME)).toBe(true);
});

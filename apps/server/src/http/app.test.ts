import { API_HEADER_NAME } from '@sitelog/protocol';
import { describe, expect, it } from 'vitest';

import { useTestServer } from '../../test/testServer';
import { registerHealthRoutes } from '../operations/health';
import { createLogger } from '../operations/logger';
import { createApp, MAX_BODY_BYTES } from './app';

const server = useTestServer({ runsWorkers: false });

it('answers an unknown path with the error code not_found', async () => {
  const response = await server.sendRequest('GET', '/unknown');

  expect(response).toMatchObject({ status: 404, body: { code: 'not_found' } });
});

it('marks an error response as coming from the API', async () => {
  const response = await server.sendRequest('GET', '/unknown');

  expect(response.headers.has(API_HEADER_NAME)).toBe(true);
});

it.each([
  ['malformed JSON', '/auth/refresh', Buffer.from('{')],
  ['a malformed URL', '/billing/notifications/%zz', Buffer.from('{}')],
])('answers %s with invalid_request, marked as coming from the API', async (_title, path, body) => {
  const response = await server.sendRequest('POST', path, body, {
    'content-type': 'application/json',
  });

  expect([response.body.code, response.headers.has(API_HEADER_NAME)]).toEqual([
    'invalid_request',
    true,
  ]);
});

it('names the limit that a request body exceeds', async () => {
  const response = await server.sendRequest('POST', '/auth/refresh', {
    refreshToken: 'x'.repeat(MAX_BODY_BYTES),
  });

  expect(response.body).toEqual({
    code: 'request_too_large',
    message: `request body exceeds ${MAX_BODY_BYTES} bytes`,
  });
});

it("generates OpenAPI from the protocol's schemas", async () => {
  const { body } = await server.sendRequest('GET', '/openapi.json');

  const { schema } = body.paths['/auth/verify-code'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['email', 'code']);
});

it('says in OpenAPI which routes need a session token', async () => {
  const { paths } = (await server.sendRequest('GET', '/openapi.json')).body;

  expect(paths['/sync/pull'].get.security).toEqual([{ sessionToken: [] }]);
  expect(paths['/auth/refresh'].post.security).toBeUndefined();
});

describe('behind a trusted proxy', () => {
  async function sendProxiedRequest(url, protocol, remoteAddress) {
    const app = await createApp(createLogger('silent'), { trustedProxies: ['10.0.0.0/8'] });
    registerHealthRoutes(app, server.context);
    return app.inject({ url, remoteAddress, headers: { 'x-forwarded-proto': protocol } });
  }

  it.each([
    ['serves HTTPS from the proxy', '/openapi.json', 'https', '10.0.0.1', 200],
    ['refuses plain HTTP from the proxy', '/openapi.json', 'http', '10.0.0.1', 403],
    ['refuses a client that bypasses the proxy', '/openapi.json', 'https', '192.0.2.1', 403],
    ['serves a readiness probe without TLS', '/ready', 'http', '192.0.2.1', 200],
  ])('%s', async (_title, url, protocol, remoteAddress, expectedStatus) => {
    const response = await sendProxiedRequest(url, protocol, remoteAddress);

    expect(response.statusCode).toBe(expectedStatus);
  });
});

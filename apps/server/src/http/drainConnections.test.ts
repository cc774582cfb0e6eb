import { once } from 'node:events';
import http from 'node:http';

import { afterEach, expect, it, vi } from 'vitest';

import { createLogger } from '../operations/logger';
import { createApp } from './app';

/** Starts closing an app while a request to it has sent its headers but not its body. */
async function closeDuringRequest() {
  const app = await createApp(createLogger('silent'));
  app.post('/', () => ({}));
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const request = http.request(url, { method: 'POST', headers });
  await once(request, 'continue');

  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const closing = app.close();
  while (app.server.listening) await new Promise(setImmediate);
  return { request, closing };
}

afterEach(() => void vi.useRealTimers());

it('closes a kept-alive connection once its request is answered', async () => {
  const { request, closing } = await closeDuringRequest();

  const [response] = await once(request.end('{}'), 'response');
  await closing;

  expect(response.statusCode).toBe(200);
});

it('cuts off a stalled request after ten seconds', async () => {
  const { request, closing } = await closeDuringRequest();

  vi.advanceTimersByTime(10_000);

  const [[error]] = await Promise.all([once(request, 'error'), closing]);
  expect(error.code).toBe('ECONNRESET');
});

import { expect, it, vi } from 'vitest';

import { ApiError } from '../api/apiError';
import { authorizeApiClient } from './session';

const REQUEST = { method: 'GET', path: '/sync/pull' };

function createRefusal(code) {
  return new ApiError({ kind: 'refused', code }, code);
}

/** A client whose token `old` has expired, on a server that accepts `validToken`. */
function createClient({ validToken = 'new', refreshError = null } = {}) {
  const paths = [];
  const api = async ({ path, headers }) => {
    paths.push(path);
    if (path !== '/auth/refresh') {
      if (headers.authorization !== `Bearer ${validToken}`) throw createRefusal('session_expired');
      return new Uint8Array();
    }
    if (refreshError) throw refreshError;
    const body = { sessionToken: 'new', expiresAt: '2027-01-11T12:00:00.000Z' };
    return new TextEncoder().encode(JSON.stringify(body));
  };
  const listener = { onRefresh: vi.fn(), onEnd: vi.fn() };
  const session = { sessionToken: 'old', refreshToken: 'refresh' };
  return { sendRequest: authorizeApiClient(api, session, listener), paths, listener };
}

it('refreshes an expired token, stores it and repeats the request', async () => {
  const { sendRequest, paths, listener } = createClient();

  await sendRequest(REQUEST);

  expect(paths).toEqual(['/sync/pull', '/auth/refresh', '/sync/pull']);
  expect(listener.onRefresh).toHaveBeenCalledWith(expect.objectContaining({ sessionToken: 'new' }));
});

it('shares one refresh between requests that fail together', async () => {
  const { sendRequest, listener } = createClient();

  await Promise.all([sendRequest(REQUEST), sendRequest(REQUEST), sendRequest(REQUEST)]);

  expect(listener.onRefresh).toHaveBeenCalledOnce();
});

it('gives up when the new token is refused too', async () => {
  const { sendRequest, listener } = createClient({ validToken: 'other' });

  await expect(sendRequest(REQUEST)).rejects.toMatchObject({
    failure: { code: 'session_expired' },
  });

  expect(listener.onRefresh).toHaveBeenCalledOnce();
});

it.each(['refresh_refused', 'account_deleted'])('ends the session on %s', async (code) => {
  const { sendRequest, listener } = createClient({ refreshError: createRefusal(code) });

  await expect(sendRequest(REQUEST)).rejects.toMatchObject({ failure: { kind: 'unreachable' } });

  expect(listener.onEnd).toHaveBeenCalledWith(code);
});

it('keeps the session when the refresh gets no answer', async () => {
  const refreshError = new ApiError({ kind: 'unreachable' }, 'timeout');
  const { sendRequest, listener } = createClient({ refreshError });

  await expect(sendRequest(REQUEST)).rejects.toBe(refreshError);

  expect(listener.onEnd).not.toHaveBeenCalled();
});

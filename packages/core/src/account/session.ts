import { refreshResponseSchema, verifyCodeResponseSchema } from '@sitelog/protocol';
import type { z } from 'zod';

import { requestJson, type ApiClient, type ApiRequest } from '../api/apiClient';
import { ApiError, getErrorCode } from '../api/apiError';
import type { SecureStorage } from '../ports';

const SESSION_KEY = 'session';

export type Session = z.infer<typeof verifyCodeResponseSchema>;

export type SessionEndReason = 'refresh_refused' | 'account_deleted';

export async function loadSession(secureStorage: SecureStorage): Promise<Session | null> {
  const json = await secureStorage.getItem(SESSION_KEY);
  return json === null ? null : verifyCodeResponseSchema.parse(JSON.parse(json));
}

export function saveSession(secureStorage: SecureStorage, session: Session): Promise<void> {
  return secureStorage.setItem(SESSION_KEY, JSON.stringify(session));
}

export function deleteSession(secureStorage: SecureStorage): Promise<void> {
  return secureStorage.deleteItem(SESSION_KEY);
}

export interface SessionListener {
  onRefresh(session: Session): Promise<void>;
  onEnd(reason: SessionEndReason): void;
}

/** Returns a client that sends the session token, and refreshes it once after a 401 or 403. */
export function authorizeApiClient(
  api: ApiClient,
  initialSession: Session,
  listener: SessionListener,
): ApiClient {
  let session = initialSession;
  let pendingRefresh: Promise<void> | null = null;

  function sendRequest(request: ApiRequest): Promise<Uint8Array> {
    const authorization = `Bearer ${session.sessionToken}`;
    return api({ ...request, headers: { ...request.headers, authorization } });
  }

  async function refreshSession(): Promise<void> {
    const json = { refreshToken: session.refreshToken };
    const request = { method: 'POST', path: '/auth/refresh', json } as const;
    session = { ...session, ...(await requestJson(api, request, refreshResponseSchema)) };
    await listener.onRefresh(session);
  }

  async function sendWithRefresh(request: ApiRequest): Promise<Uint8Array> {
    try {
      return await sendRequest(request);
    } catch (error) {
      const code = getErrorCode(error);
      if (code !== 'session_expired' && code !== 'forbidden') throw error;
    }
    // Requests that fail together share one refresh.
    pendingRefresh ??= refreshSession().finally(() => (pendingRefresh = null));
    await pendingRefresh;
    return sendRequest(request);
  }

  return async (request) => {
    try {
      return await sendWithRefresh(request);
    } catch (error) {
      const code = getErrorCode(error);
      if (code !== 'refresh_refused' && code !== 'account_deleted') throw error;
      listener.onEnd(code);
      // To the queues this is no verdict on their work, which continues after the next sign-in.
      throw new ApiError({ kind: 'unreachable' }, `session ended: ${code}`, { cause: error });
    }
  };
}

import { verifyCodeResponseSchema, type Language } from '@sitelog/protocol';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient, requestJson } from '../api/apiClient';
import { ApiError } from '../api/apiError';
import { openAccount, type Account } from './account';
import type { CoreServices } from './coreServices';
import {
  authorizeApiClient,
  deleteSession,
  loadSession,
  saveSession,
  type Session,
  type SessionEndReason,
} from './session';

export type AccountState =
  | { status: 'signedOut'; reason: SessionEndReason | null }
  | { status: 'signedIn'; account: Account };

export interface AccountManager {
  state: StoreApi<AccountState>;
  requestCode(email: string, language: Language): Promise<void>;
  signIn(email: string, code: string, language: Language): Promise<Account>;
  /** Keeps the account's data on this phone, so unsynced work continues after the next sign-in. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, and then its data on this phone. */
  deleteAccount(): Promise<void>;
  /** Stops all work and keeps the session, as when the app exits. */
  close(): Promise<void>;
}

/** Reopens the stored session, if there is one. Rejects when the secure storage is unreadable. */
export async function startAccountManager(services: CoreServices): Promise<AccountManager> {
  const { secureStorage, accountStorage, reportError } = services;
  const api = createApiClient(services.fetch, services.apiUrl);
  const state = createStore<AccountState>(() => ({ status: 'signedOut', reason: null }));
  const transitionMutex = new Mutex();
  let active: { account: Account; session: Session } | null = null;

  function isActive(session: Session): boolean {
    return active?.session.refreshToken === session.refreshToken;
  }

  function endSession(session: Session, reason: SessionEndReason | null): Promise<void> {
    return transitionMutex.runExclusive(async () => {
      if (!active || !isActive(session)) return;
      const { account } = active;
      active = null;
      state.setState({ status: 'signedOut', reason }, true);
      if (reason === 'account_deleted') {
        // Erasing comes first: after a crash the stored session gets the same answer again.
        await account.close();
        await accountStorage.deleteAccount(account.userId);
        await deleteSession(secureStorage);
      } else {
        // The session goes first, so that a failure or a crash while closing cannot restore it.
        await deleteSession(secureStorage).finally(() => account.close());
      }
    });
  }

  function beginSession(session: Session): Promise<Account> {
    const authorizedApi = authorizeApiClient(api, session, {
      async onRefresh(refreshedSession) {
        if (isActive(session)) await saveSession(secureStorage, refreshedSession);
      },
      onEnd: (reason) => void endSession(session, reason).catch(reportError),
    });
    return transitionMutex.runExclusive(async () => {
      await saveSession(secureStorage, session);
      const account = await openAccount(services, session.user, authorizedApi);
      active = { account, session };
      state.setState({ status: 'signedIn', account }, true);
      return account;
    });
  }

  async function revokeSession({ refreshToken }: Session): Promise<void> {
    try {
      await api({ method: 'POST', path: '/auth/sign-out', json: { refreshToken } });
    } catch (error) {
      // Signing out works offline. The tokens are gone from the phone and expire on the server.
      if (!(error instanceof ApiError)) reportError(error);
    }
  }

  const storedSession = await loadSession(secureStorage);
  if (storedSession) await beginSession(storedSession);

  return {
    state,

    async requestCode(email, language) {
      await api({ method: 'POST', path: '/auth/request-code', json: { email, language } });
    },

    async signIn(email, code, language) {
      const json = { email, code, language };
      const request = { method: 'POST', path: '/auth/verify-code', json } as const;
      return beginSession(await requestJson(api, request, verifyCodeResponseSchema));
    },

    async signOut() {
      if (!active) return;
      const { session } = active;
      await endSession(session, null);
      void revokeSession(session);
    },

    async deleteAccount() {
      if (!active) return;
      const { account, session } = active;
      await account.api({ method: 'DELETE', path: '/account' });
      await endSession(session, 'account_deleted');
    },

    close: () =>
      transitionMutex.runExclusive(async () => {
        await active?.account.close();
        active = null;
      }),
  };
}

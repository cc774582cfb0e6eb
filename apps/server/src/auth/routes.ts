import {
  emptyResponseSchema,
  refreshRequestSchema,
  refreshResponseSchema,
  requestCodeRequestSchema,
  verifyCodeRequestSchema,
  verifyCodeResponseSchema,
} from '@sitelog/protocol';

import { findOrCreateAccount } from '../account/accounts';
import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { createSession, refreshSession, revokeSession } from './sessions';
import { consumeCode, sendCode } from './signInCodes';

export function registerAuthRoutes(app: App, context: ServerContext): void {
  const { db, getTime } = context;

  app.post(
    '/auth/request-code',
    {
      schema: {
        summary: 'E-mail a sign-in code',
        body: requestCodeRequestSchema,
        response: { 200: emptyResponseSchema },
      },
    },
    async ({ body, ip }) => {
      await sendCode(context, { ...body, purpose: 'signIn', clientIp: ip });
      return {};
    },
  );

  app.post(
    '/auth/verify-code',
    {
      schema: {
        summary: 'Sign in with a code, creating the account on first use',
        body: verifyCodeRequestSchema,
        response: { 200: verifyCodeResponseSchema },
      },
    },
    async ({ body, ip }) => {
      await consumeCode(context, { ...body, purpose: 'signIn', clientIp: ip });
      const user = await findOrCreateAccount(context, body.email, body.language ?? 'en');
      return { user, ...(await createSession(db, user.id, getTime())) };
    },
  );

  app.post(
    '/auth/refresh',
    {
      schema: {
        summary: 'Get a new session token',
        body: refreshRequestSchema,
        response: { 200: refreshResponseSchema },
      },
    },
    ({ body }) => refreshSession(db, body.refreshToken, getTime()),
  );

  app.post(
    '/auth/sign-out',
    {
      schema: {
        summary: 'Revoke a refresh token and its session tokens',
        body: refreshRequestSchema,
        response: { 200: emptyResponseSchema },
      },
    },
    async ({ body }) => {
      await revokeSession(db, body.refreshToken);
      return {};
    },
  );
}

import formBody from '@fastify/formbody';
import {
  emailSchema,
  SIGN_IN_CODE_LENGTH,
  signInCodeSchema,
  type ErrorCode,
} from '@sitelog/protocol';
import type { FastifyError } from 'fastify';
import { z } from 'zod';

import { consumeCode, sendCode } from '../auth/signInCodes';
import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { prepareErrorReply, toHttpError } from '../http/errorHandler';
import type { HtmlPage } from '../http/htmlPage';
import { findAccount } from './accounts';
import { deleteAccount } from './deletion';
import {
  CONFIRMATION_PATH,
  DELETION_PATH,
  renderCodePage,
  renderDeletedPage,
  renderEmailPage,
  renderNoAccountPage,
  sendDeletionPage,
} from './deletionPages';

const typedFormSchema = z.object({ email: z.string() });

const DEFAULT_ERROR_MESSAGE = 'Something went wrong on our side. Try again in a few minutes.';
const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  code_invalid: 'That code is wrong or has expired. Check the latest email, or get a new code.',
  rate_limited: 'Too many tries for now. Wait a while, then try again.',
};

/** Makes the routes of `app` answer a failure with the form again, keeping the typed address. */
function showErrorsInForm(
  app: App,
  renderForm: (email: string, error: string) => HtmlPage,
  invalidInputMessage: string,
): void {
  const messages = { ...ERROR_MESSAGES, invalid_request: invalidInputMessage };
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const httpError = toHttpError(error, request);
    const email = typedFormSchema.safeParse(request.body).data?.email ?? '';
    const page = renderForm(email, messages[httpError.code] ?? DEFAULT_ERROR_MESSAGE);
    return sendDeletionPage(prepareErrorReply(httpError, reply), page);
  });
}

/** Deletion without the app, which Google Play requires. */
export function registerDeletionPageRoutes(app: App, context: ServerContext): void {
  app.get(DELETION_PATH, { schema: { hide: true } }, (_request, reply) =>
    sendDeletionPage(reply, renderEmailPage('')),
  );

  void app.register(async (emailForm: App) => {
    await emailForm.register(formBody);
    showErrorsInForm(
      emailForm,
      renderEmailPage,
      'Check the address. It should look like name@company.com.',
    );
    const schema = { hide: true, body: z.object({ email: emailSchema }) };
    emailForm.post(DELETION_PATH, { schema }, async ({ body: { email }, ip }, reply) => {
      await sendCode(context, { email, purpose: 'deleteAccount', clientIp: ip });
      return sendDeletionPage(reply, renderCodePage(email));
    });
  });

  void app.register(async (codeForm: App) => {
    await codeForm.register(formBody);
    showErrorsInForm(
      codeForm,
      renderCodePage,
      `Enter the ${SIGN_IN_CODE_LENGTH} digits from the email.`,
    );
    const schema = { hide: true, body: z.object({ email: emailSchema, code: signInCodeSchema }) };
    codeForm.post(CONFIRMATION_PATH, { schema }, async ({ body, ip }, reply) => {
      await consumeCode(context, { ...body, purpose: 'deleteAccount', clientIp: ip });
      const user = await findAccount(context.db, body.email);
      if (!user) return sendDeletionPage(reply, renderNoAccountPage(body.email));
      await deleteAccount(context, user.id);
      return sendDeletionPage(reply, renderDeletedPage());
    });
  });
}

import formBody from '@fastify/formbody';
import { emailSchema, signInCodeSchema, type ErrorCode } from '@sitelog/protocol';
import type { FastifyError } from 'fastify';
import { z } from 'zod';

import { consumeCode, sendCode } from '../auth/signInCodes';
import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { prepareErrorReply, toHttpError } from '../http/errorHandler';
import type { HtmlPage } from '../http/htmlPage';
import { selectPageLanguage } from '../http/pageLanguage';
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
import { DELETION_TEXTS, type DeletionTexts } from './deletionTexts';

type ErrorName = keyof DeletionTexts['errors'];

const typedFormSchema = z.object({ email: z.string() });

/** Makes the routes of `app` answer a failure with the form again, keeping the typed address. */
function showErrorsInForm(
  app: App,
  renderForm: (texts: DeletionTexts, email: string, error: string) => HtmlPage,
  invalidInputError: ErrorName,
): void {
  const errorNames: Partial<Record<ErrorCode, ErrorName>> = {
    code_invalid: 'codeInvalid',
    rate_limited: 'rateLimited',
    invalid_request: invalidInputError,
  };
  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const httpError = toHttpError(error, request);
    const texts = DELETION_TEXTS[selectPageLanguage(request)];
    const email = typedFormSchema.safeParse(request.body).data?.email ?? '';
    const page = renderForm(texts, email, texts.errors[errorNames[httpError.code] ?? 'unknown']);
    return sendDeletionPage(prepareErrorReply(httpError, reply), page);
  });
}

/** Deletion without the app, which Google Play requires. */
export function registerDeletionPageRoutes(app: App, context: ServerContext): void {
  app.get(DELETION_PATH, { schema: { hide: true } }, (request, reply) =>
    sendDeletionPage(reply, renderEmailPage(DELETION_TEXTS[selectPageLanguage(request)], '')),
  );

  void app.register(async (emailForm: App) => {
    await emailForm.register(formBody);
    showErrorsInForm(emailForm, renderEmailPage, 'emailInvalid');
    const schema = { hide: true, body: z.object({ email: emailSchema }) };
    emailForm.post(DELETION_PATH, { schema }, async (request, reply) => {
      const { email } = request.body;
      const language = selectPageLanguage(request);
      await sendCode(context, { email, language, purpose: 'deleteAccount', clientIp: request.ip });
      return sendDeletionPage(reply, renderCodePage(DELETION_TEXTS[language], email));
    });
  });

  void app.register(async (codeForm: App) => {
    await codeForm.register(formBody);
    showErrorsInForm(codeForm, renderCodePage, 'codeIncomplete');
    const schema = { hide: true, body: z.object({ email: emailSchema, code: signInCodeSchema }) };
    codeForm.post(CONFIRMATION_PATH, { schema }, async (request, reply) => {
      const { email, code } = request.body;
      const texts = DELETION_TEXTS[selectPageLanguage(request)];
      await consumeCode(context, { email, code, purpose: 'deleteAccount', clientIp: request.ip });
      const user = await findAccount(context.db, email);
      if (!user) return sendDeletionPage(reply, renderNoAccountPage(texts, email));
      await deleteAccount(context, user.id);
      return sendDeletionPage(reply, renderDeletedPage(texts));
    });
  });
}

import { emptyResponseSchema } from '@sitelog/protocol';

import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { deleteAccount } from './deletion';

export function registerAccountRoutes(app: App, context: ServerContext): void {
  app.delete(
    '/account',
    {
      schema: {
        summary: 'Delete the account with all its rows and files',
        response: { 200: emptyResponseSchema },
      },
    },
    async ({ userId }) => {
      await deleteAccount(context, userId);
      return {};
    },
  );
}

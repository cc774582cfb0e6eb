import { registerDeletionPageRoutes } from '../account/deletionRoutes';
import { registerAccountRoutes } from '../account/routes';
import { registerAudioLinkRoutes } from '../audioLinks/routes';
import { registerAuthRoutes } from '../auth/routes';
import { requireSession } from '../auth/sessions';
import { registerBillingRoutes, registerStoreNotificationRoutes } from '../billing/routes';
import type { ServerContext } from '../context';
import { registerMediaRoutes } from '../media/routes';
import { registerHealthRoutes } from '../operations/health';
import { registerSyncRoutes } from '../sync/routes';
import { registerTranscriptionRoutes } from '../transcription/routes';
import type { App } from './app';

export function registerRoutes(app: App, context: ServerContext): void {
  registerHealthRoutes(app, context);
  registerAuthRoutes(app, context);
  registerAudioLinkRoutes(app, context);
  registerDeletionPageRoutes(app, context);
  registerStoreNotificationRoutes(app, context);

  void app.register(async (signedInApp: App) => {
    requireSession(signedInApp, context.db, context.getTime);
    registerAccountRoutes(signedInApp, context);
    registerBillingRoutes(signedInApp, context);
    registerSyncRoutes(signedInApp, context);
    registerMediaRoutes(signedInApp, context);
    registerTranscriptionRoutes(signedInApp, context);
  });
}

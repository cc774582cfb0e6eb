import { registerAudioLinkRoutes } from './audioLinks/routes';
import { requireSession } from './auth/sessions';
import type { ServerContext } from './context';
import { migrateDatabase, openDatabase } from './database/database';
import { createApp, type App } from './http/app';
import { startJobQueue } from './jobs/jobQueue';
import { registerMediaRoutes } from './media/routes';
import { createMediaQueues, startMediaWorker } from './media/worker';
import { registerSyncRoutes } from './sync/routes';
import { registerTranscriptionRoutes } from './transcription/routes';
import { createTranscriptionQueues, startTranscriptionWorker } from './transcription/worker';

export interface ServerOptions extends Omit<ServerContext, 'db' | 'jobQueue'> {
  databaseUrl: string;
  migrationsDirectory: string;
}

export interface Server {
  app: App;
  context: ServerContext;
  close(): Promise<void>;
}

/** Migrates the database, starts the workers and registers the routes. The caller listens. */
export async function createServer(options: ServerOptions): Promise<Server> {
  const db = openDatabase(options.databaseUrl, options.logger);
  await migrateDatabase(db, options.migrationsDirectory);
  const jobQueue = await startJobQueue(options.databaseUrl, options.logger);
  const context: ServerContext = { ...options, db, jobQueue };
  await createMediaQueues(context);
  await createTranscriptionQueues(context);
  const stopFunctions = [await startMediaWorker(context), await startTranscriptionWorker(context)];

  const app = await createApp(options.logger);
  app.get('/health', () => ({ status: 'ok' }));
  registerAudioLinkRoutes(app, context);
  void app.register(async (signedInApp: App) => {
    requireSession(signedInApp, db, options.getTime);
    registerSyncRoutes(signedInApp, context);
    registerMediaRoutes(signedInApp, context);
    registerTranscriptionRoutes(signedInApp, context);
  });

  async function close(): Promise<void> {
    await app.close();
    await Promise.all(stopFunctions.map((stopWorker) => stopWorker()));
    await jobQueue.stop();
    await db.$client.end();
  }

  return { app, context, close };
}

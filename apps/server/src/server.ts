import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { createSignInLimiter } from './auth/signInLimiter';
import type { ServerContext } from './context';
import { openDatabase, runWithSchemaLock } from './database/database';
import { createApp, type App, type TransportOptions } from './http/app';
import { registerRoutes } from './http/routes';
import { createJobQueue } from './jobs/jobQueue';
import { createQueues, startWorkers } from './jobs/workers';

export interface ServerOptions
  extends Omit<ServerContext, 'db' | 'jobQueue' | 'signInLimiter'>, TransportOptions {
  databaseUrl: string;
  migrationsDirectory: string;
  /** Code requests and guesses that one client address may make in an hour. */
  clientSignInLimit: number;
  /** False for a process that leaves the jobs to others. */
  runsWorkers?: boolean;
  /** Runs before the routes are registered, so the hooks that it adds apply to all of them. */
  extendApp?: (app: App, context: ServerContext) => void | Promise<void>;
}

interface Server {
  app: App;
  context: ServerContext;
  /** Finishes the requests and jobs in progress, then closes every connection. */
  close(): Promise<void>;
}

/** Migrates the database, starts the workers and registers the routes. The caller listens. */
export async function createServer(options: ServerOptions): Promise<Server> {
  const { databaseUrl, logger, runsWorkers = true } = options;
  const db = openDatabase(databaseUrl, logger);
  const jobQueue = createJobQueue(databaseUrl, logger);
  const signInLimiter = createSignInLimiter(db, options.secretKey, options.clientSignInLimit);
  const context: ServerContext = { ...options, db, jobQueue, signInLimiter };

  await runWithSchemaLock(databaseUrl, async () => {
    await migrate(drizzle(db.$client), { migrationsFolder: options.migrationsDirectory });
    await jobQueue.start();
    await createQueues(context);
  });
  const stopWorkers = runsWorkers ? await startWorkers(context) : undefined;

  const app = await createApp(logger, options);
  await options.extendApp?.(app, context);
  registerRoutes(app, context);

  async function close(): Promise<void> {
    await app.close();
    await stopWorkers?.();
    await jobQueue.stop();
    await db.$client.end();
  }

  return { app, context, close };
}

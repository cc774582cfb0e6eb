import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import cors from '@fastify/cors';
import { API_HEADER_NAME, emailSchema } from '@sitelog/protocol';
import { z } from 'zod';

import type { GetTime } from '../src/clock';
import { DEFAULT_STORAGE_LIMIT_GB, GIGABYTE } from '../src/config/storageLimit';
import type { App } from '../src/http/app';
import { HttpError } from '../src/http/httpError';
import { listenOnPort } from '../src/http/listen';
import { createMailer } from '../src/mail/mailer';
import { createLogger } from '../src/operations/logger';
import { createServer, type ServerOptions } from '../src/server';
import { ensureDatabase, MIGRATIONS_DIRECTORY } from './databases';
import { createDevSpeechEngines } from './devSpeechEngines';
import { createFakeSpeechEngines } from './fakeSpeechEngines';
import { createFakeStoreClients } from './fakeStoreClients';
import { startMailbox, type Mailbox, type ReceivedEmail } from './mailbox';

/** A web page from elsewhere must not read sign-in codes through the developer's browser. */
const LOCAL_ORIGIN_PATTERN =
  /^https?:\/\/(localhost|\[::1\]|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})(:\d+)?$/;

export interface DevServerOptions {
  /** 0 takes a free port. */
  port: number;
  host?: string;
  /** The database is created if it does not exist. */
  databaseUrl: string;
  dataDirectory: string;
  /** `detect` uses the speech programs that are configured or installed. */
  speech: 'detect' | 'fake';
  /** Prints no e-mails and no log. */
  isSilent?: boolean;
  extendApp?: ServerOptions['extendApp'];
}

export interface DevServer {
  url: string;
  speechDescription: string;
  close(): Promise<void>;
}

function printEmail({ recipient, code, message }: ReceivedEmail): void {
  console.log(
    code ? `Code for ${recipient}: ${code}` : `E-mail to ${recipient}: ${message.subject}`,
  );
}

async function registerDevRoutes(app: App, mailbox: Mailbox): Promise<void> {
  await app.register(cors, {
    origin: LOCAL_ORIGIN_PATTERN,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: [API_HEADER_NAME, 'content-range', 'retry-after'],
    maxAge: 3600,
  });
  const schema = { hide: true, querystring: z.object({ email: emailSchema }) };
  app.get('/dev/sign-in-code', { schema }, ({ query: { email } }) => {
    const code = mailbox.getLatestCode(email);
    if (!code) throw new HttpError('not_found', `no code has been sent to ${email}`);
    return { code };
  });
}

/** Starts the API and its workers, with stand-ins for the mail server and the stores. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { port, host = '127.0.0.1', databaseUrl, dataDirectory, isSilent = false } = options;
  const mediaDirectory = path.resolve(dataDirectory, 'media');
  await ensureDatabase(databaseUrl);
  await mkdir(mediaDirectory, { recursive: true });

  const getTime: GetTime = () => new Date();
  const speech =
    options.speech === 'detect'
      ? createDevSpeechEngines()
      : { engines: createFakeSpeechEngines(), description: 'sample text' };
  const mailbox = await startMailbox(isSilent ? undefined : printEmail);
  const server = await createServer({
    databaseUrl,
    migrationsDirectory: MIGRATIONS_DIRECTORY,
    logger: createLogger(process.env.LOG_LEVEL ?? (isSilent ? 'silent' : 'warn')),
    getTime,
    mediaDirectory,
    accountLogDirectory: path.resolve(dataDirectory, 'account-log'),
    storageLimitBytes: DEFAULT_STORAGE_LIMIT_GB * GIGABYTE,
    speechEngines: speech.engines,
    secretKey: 'development',
    // Test suites sign in hundreds of accounts from loopback.
    clientSignInLimit: 1_000_000,
    mailer: createMailer(mailbox.smtpUrl, 'no-reply@sitelog.example'),
    supportEmail: 'support@sitelog.example',
    storeClients: createFakeStoreClients(getTime),
    async extendApp(app, context) {
      await registerDevRoutes(app, mailbox);
      await options.extendApp?.(app, context);
    },
  }).catch(async (error: unknown) => {
    await mailbox.close();
    throw error;
  });

  async function close(): Promise<void> {
    await server.close();
    await mailbox.close();
  }

  try {
    const url = await listenOnPort(server.app, host, port);
    return { url, speechDescription: speech.description, close };
  } catch (error) {
    await close();
    throw error;
  }
}

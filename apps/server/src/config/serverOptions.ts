import { loadStoreClients } from '../billing/storeSettings';
import { createMailer } from '../mail/mailer';
import { createLogger } from '../operations/logger';
import type { ServerOptions } from '../server';
import { createSpeechEngines } from '../speech/speechEngines';
import type { Settings } from './settings';
import { GIGABYTE } from './storageLimit';

/** Creates the production services. No setting can select a stand-in. */
export function createServerOptions(
  settings: Settings,
  environment: NodeJS.ProcessEnv,
): Omit<ServerOptions, 'migrationsDirectory'> {
  const { TLS_CERTIFICATE_FILE: certificateFile, TLS_KEY_FILE: keyFile } = settings;
  return {
    databaseUrl: settings.DATABASE_URL,
    runsWorkers: settings.PROCESS_ROLE !== 'api',
    logger: createLogger(settings.LOG_LEVEL),
    getTime: () => new Date(),
    tls: certificateFile && keyFile && { cert: certificateFile.content, key: keyFile.content },
    trustedProxies: settings.TRUSTED_PROXIES,
    mediaDirectory: settings.MEDIA_DIRECTORY,
    accountLogDirectory: settings.ACCOUNT_LOG_DIRECTORY,
    storageLimitBytes: settings.STORAGE_LIMIT_GB * GIGABYTE,
    secretKey: settings.SECRET_KEY,
    clientSignInLimit: settings.CLIENT_SIGN_IN_LIMIT,
    mailer: createMailer(settings.SMTP_URL, settings.MAIL_FROM),
    supportEmail: settings.SUPPORT_EMAIL,
    speechEngines: createSpeechEngines(settings),
    storeClients: loadStoreClients(environment),
  };
}

import path from 'node:path';

import ipaddr from 'ipaddr.js';
import { z } from 'zod';

import { speechSettingsSchema } from '../speech/speechEngines';
import {
  certificateFileSchema,
  privateKeyFileSchema,
  writableDirectorySchema,
} from './fileSettings';
import { isLoopbackHost, isLoopbackUrl } from './loopback';
import { portSchema } from './parseSettings';
import { DEFAULT_STORAGE_LIMIT_GB } from './storageLimit';

const MIN_SECRET_KEY_LENGTH = 32;

/** A crew of 200 behind one router can each ask for a code and mistype it in the same hour. */
export const DEFAULT_CLIENT_SIGN_IN_LIMIT = 600;

function isDatabaseConnectionPrivate(databaseUrl: string): boolean {
  const { hostname, searchParams } = new URL(databaseUrl);
  // As in node-postgres, a query parameter wins over the URL's host, and the last one counts.
  const parameters = Object.fromEntries(searchParams);
  const host = parameters.host || decodeURIComponent(hostname);
  const isUnixSocket = host.startsWith('/');
  return isUnixSocket || isLoopbackHost(host) || parameters.sslmode === 'verify-full';
}

function isEngineConnectionPrivate(engineUrl: string): boolean {
  return engineUrl.startsWith('https:') || isLoopbackUrl(engineUrl);
}

function isAddressOrRange(text: string): boolean {
  return ipaddr.isValid(text) || (ipaddr.isValidCIDR(text) && !text.endsWith('/0'));
}

function isInsideDirectory(innerPath: string, directory: string): boolean {
  return `${innerPath}${path.sep}`.startsWith(`${directory}${path.sep}`);
}

function createUrlSchema(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, abort: true, error: `must be a URL such as ${example}` });
}

export const settingsSchema = z
  .object({
    PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
    HOST: z.string().default('0.0.0.0'),
    PORT: portSchema.default(3000),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: portSchema.optional(),

    TLS_CERTIFICATE_FILE: certificateFileSchema.optional(),
    TLS_KEY_FILE: privateKeyFileSchema.optional(),
    TRUSTED_PROXIES: z
      .string()
      .transform((list) => list.split(/[\s,]+/).filter(Boolean))
      .refine(
        (proxies) => proxies.length > 0 && proxies.every(isAddressOrRange),
        'must be IP addresses or CIDR ranges, separated by commas',
      )
      .optional(),

    DATABASE_URL: createUrlSchema(
      /^postgres(ql)?$/,
      'postgres://USER:PASSWORD@HOST/DATABASE',
    ).refine(
      isDatabaseConnectionPrivate,
      'needs ?sslmode=verify-full, because PostgreSQL is not on loopback',
    ),
    MEDIA_DIRECTORY: writableDirectorySchema,
    ACCOUNT_LOG_DIRECTORY: writableDirectorySchema,
    STORAGE_LIMIT_GB: z.coerce.number().positive().default(DEFAULT_STORAGE_LIMIT_GB),

    SECRET_KEY: z
      .string()
      .min(
        MIN_SECRET_KEY_LENGTH,
        `needs ${MIN_SECRET_KEY_LENGTH} characters: openssl rand -hex 32`,
      ),
    CLIENT_SIGN_IN_LIMIT: z.coerce.number().int().positive().default(DEFAULT_CLIENT_SIGN_IN_LIMIT),

    SMTP_URL: createUrlSchema(/^smtps?$/, 'smtp://USER:PASSWORD@HOST:587'),
    MAIL_FROM: z.email(),
    SUPPORT_EMAIL: z.email(),

    ...speechSettingsSchema.shape,
    SPEECH_ENGINE_URL: speechSettingsSchema.shape.SPEECH_ENGINE_URL.refine(
      (urls) => urls.filter((url) => URL.canParse(url)).every(isEngineConnectionPrivate),
      'needs https for an engine that is not on loopback',
    ),
  })
  .superRefine((settings, context) => {
    const { TLS_CERTIFICATE_FILE: certificateFile, TLS_KEY_FILE: keyFile } = settings;
    function addProblem(name: keyof typeof settings, message: string): void {
      context.addIssue({ code: 'custom', path: [name], message });
    }

    if (certificateFile) {
      if (!keyFile || !certificateFile.certificate.checkPrivateKey(keyFile.key)) {
        addProblem('TLS_KEY_FILE', 'must hold the key of TLS_CERTIFICATE_FILE');
      }
    } else if (!settings.TRUSTED_PROXIES && settings.PROCESS_ROLE !== 'worker') {
      addProblem('TLS_CERTIFICATE_FILE', 'is required, unless TRUSTED_PROXIES names a TLS proxy');
    }
    if (isInsideDirectory(settings.ACCOUNT_LOG_DIRECTORY, settings.MEDIA_DIRECTORY)) {
      addProblem(
        'ACCOUNT_LOG_DIRECTORY',
        'must be outside MEDIA_DIRECTORY, which a restore replaces',
      );
    }
  });

export type Settings = z.infer<typeof settingsSchema>;

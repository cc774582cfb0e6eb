import { z } from 'zod';

import {
  certificateFileSchema,
  privateKeyFileSchema,
  serviceAccountFileSchema,
} from '../config/fileSettings';
import { parseSettings } from '../config/parseSettings';
import { createAppStoreClient, createAppStoreEnvironments } from './appStore';
import { createGooglePlayApis, createGooglePlayClient } from './googlePlay';
import type { StoreClient, StoreClients } from './storeClient';

export const appleSettingsSchema = z.object({
  APPLE_BUNDLE_ID: z.string(),
  APPLE_APP_ID: z
    .string()
    .regex(/^\d+$/, 'must be the numeric Apple ID of the app')
    .transform(Number),
  APPLE_ROOT_CERTIFICATE_FILE: certificateFileSchema,
  APPLE_ISSUER_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  APPLE_PRIVATE_KEY_FILE: privateKeyFileSchema,
});

export const googleSettingsSchema = z.object({
  GOOGLE_PACKAGE_NAME: z.string(),
  GOOGLE_SERVICE_ACCOUNT_KEY_FILE: serviceAccountFileSchema,
  GOOGLE_PUSH_AUDIENCE: z.string(),
  GOOGLE_PUSH_SERVICE_ACCOUNT: z.email(),
});

function loadAppleClient(environment: NodeJS.ProcessEnv): StoreClient {
  const settings = parseSettings(appleSettingsSchema, environment);
  return createAppStoreClient(
    createAppStoreEnvironments({
      bundleId: settings.APPLE_BUNDLE_ID,
      appAppleId: settings.APPLE_APP_ID,
      rootCertificate: settings.APPLE_ROOT_CERTIFICATE_FILE.content,
      issuerId: settings.APPLE_ISSUER_ID,
      keyId: settings.APPLE_KEY_ID,
      privateKey: settings.APPLE_PRIVATE_KEY_FILE.content,
    }),
  );
}

function loadGoogleClient(environment: NodeJS.ProcessEnv): StoreClient {
  const settings = parseSettings(googleSettingsSchema, environment);
  return createGooglePlayClient({
    ...createGooglePlayApis(settings.GOOGLE_SERVICE_ACCOUNT_KEY_FILE),
    packageName: settings.GOOGLE_PACKAGE_NAME,
    pushAudience: settings.GOOGLE_PUSH_AUDIENCE,
    pushServiceAccount: settings.GOOGLE_PUSH_SERVICE_ACCOUNT,
  });
}

/** A store is off without any of its settings, and needs all of them once one is set. */
export function loadStoreClients(environment: NodeJS.ProcessEnv): StoreClients {
  const isConfigured = (schema: z.ZodObject): boolean =>
    Object.keys(schema.shape).some((name) => environment[name]?.trim());
  return {
    apple: isConfigured(appleSettingsSchema) ? loadAppleClient(environment) : undefined,
    google: isConfigured(googleSettingsSchema) ? loadGoogleClient(environment) : undefined,
  };
}

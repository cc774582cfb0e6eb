import Constants from 'expo-constants';
import { z } from 'zod';

import type { Services } from '../services';

export type DeviceSettings = Pick<Services, 'apiUrl' | 'legalUrls'>;

/** Reads the addresses that app.config.ts put in the build. A release build requires TLS. */
export function readDeviceSettings(): DeviceSettings {
  const urlSchema = z.url({
    protocol: __DEV__ ? /^https?$/ : /^https$/,
    error: ({ input }) => `expected an https: URL, received ${String(input)}`,
  });
  const settingsSchema = z.object({
    apiUrl: urlSchema.transform((url) => url.replace(/\/+$/, '')),
    legalUrls: z.object({ terms: urlSchema, privacy: urlSchema }),
  });
  return settingsSchema.parse(Constants.expoConfig?.extra);
}

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { startAccountManager, type AccountManager } from '@sitelog/core';
import { loadAsync } from 'expo-font';
import type { i18n } from 'i18next';

import { restoreInterfaceLanguage } from '../i18n/interfaceLanguage';
import type { CreateServices, Services } from '../services';
import { FONTS } from '../ui/tokens';

export interface Runtime {
  services: Services;
  accountManager: AccountManager;
}

/** Loads all that the first screen needs. Nothing here waits for the network. */
export async function startApp(createServices: CreateServices, i18n: i18n): Promise<Runtime> {
  const [services] = await Promise.all([
    createServices(i18n),
    loadAsync({
      [FONTS.regular]: Inter_400Regular,
      [FONTS.semibold]: Inter_600SemiBold,
      [FONTS.bold]: Inter_700Bold,
    }),
  ]);
  await restoreInterfaceLanguage(i18n, services);
  return { services, accountManager: await startAccountManager(services) };
}

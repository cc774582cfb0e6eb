import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { startAccountManager, type Account, type AccountManager } from '@sitelog/core';
import { loadAsync } from 'expo-font';
import type { i18n } from 'i18next';

import { createI18n } from '../i18n/i18n';
import { restoreInterfaceLanguage } from '../i18n/interfaceLanguage';
import type { CreateServices, Services } from '../services';
import { FONTS } from '../ui/tokens';

export interface Runtime {
  i18n: i18n;
  services: Services;
  accountManager: AccountManager;
}

export async function runQueues({ sync, transcription }: Account): Promise<void> {
  await sync.syncNow();
  await transcription.run();
}

/** Loads all that the first screen needs. Nothing here waits for the network. */
async function createRuntime(createServices: CreateServices): Promise<Runtime> {
  const i18n = createI18n();
  const [services] = await Promise.all([
    createServices(i18n),
    loadAsync({
      [FONTS.regular]: Inter_400Regular,
      [FONTS.semibold]: Inter_600SemiBold,
      [FONTS.bold]: Inter_700Bold,
    }),
  ]);
  await restoreInterfaceLanguage(i18n, services);
  const accountManager = await startAccountManager(services);
  services
    .registerBackgroundTask(async () => {
      const state = accountManager.state.getState();
      if (state.status === 'signedIn') await runQueues(state.account);
    })
    .catch(services.reportError);
  return { i18n, services, accountManager };
}

const runtimes = new WeakMap<CreateServices, Promise<Runtime>>();

/**
 * Starts the app once for each entry point. Android can destroy and recreate the React tree, for
 * example behind the camera, and a recording has to go on meanwhile.
 */
export function startApp(createServices: CreateServices): Promise<Runtime> {
  const runtime = runtimes.get(createServices) ?? createRuntime(createServices);
  runtimes.set(createServices, runtime);
  runtime.catch(() => runtimes.delete(createServices));
  return runtime;
}

import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createI18n } from '../i18n/i18n';
import type { CreateServices } from '../services';
import { ThemeProvider } from '../ui/theme';
import { ErrorScreen } from './ErrorScreen';
import { AccountManagerContext, ServicesContext } from './servicesContext';
import { startApp, type Runtime } from './startApp';

type StartState = { status: 'starting' | 'failed' } | { status: 'ready'; runtime: Runtime };

interface AppProvidersProps {
  createServices: CreateServices;
  children: ReactNode;
}

/** Starts the app behind the splash screen, and then renders `children` with its services. */
export function AppProviders({ createServices, children }: AppProvidersProps): ReactNode {
  const [fallbackI18n] = useState(() => createI18n(Intl.DateTimeFormat().resolvedOptions().locale));
  const [state, setState] = useState<StartState>({ status: 'starting' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    startApp(createServices)
      .then((runtime) => setState({ status: 'ready', runtime }))
      .catch((error: unknown) => {
        console.error(error);
        setState({ status: 'failed' });
      })
      .finally(SplashScreen.hide);
  }, [createServices, attemptCount]);

  return (
    <I18nextProvider i18n={state.status === 'ready' ? state.runtime.i18n : fallbackI18n}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <ThemeProvider>
            {state.status === 'failed' && (
              <SafeAreaProvider>
                <ErrorScreen onRetry={() => setAttemptCount(attemptCount + 1)} />
              </SafeAreaProvider>
            )}
            {state.status === 'ready' && (
              <ServicesContext value={state.runtime.services}>
                <AccountManagerContext value={state.runtime.accountManager}>
                  {children}
                </AccountManagerContext>
              </ServicesContext>
            )}
          </ThemeProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </I18nextProvider>
  );
}

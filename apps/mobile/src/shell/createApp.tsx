import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';

import { routeContext } from '../routes';
import type { CreateServices } from '../services';
import { AppProviders } from './AppProviders';

/** Returns the root component. `extras` is rendered beside the routes, with the same providers. */
export function createApp(createServices: CreateServices, extras?: ReactNode): ComponentType {
  // registerRootComponent skips the router's own hold on the splash screen.
  void SplashScreen.preventAutoHideAsync();

  return function App() {
    return (
      <AppProviders createServices={createServices}>
        <ExpoRoot context={routeContext} />
        {extras}
      </AppProviders>
    );
  };
}

// A bare import is not lazy. These compile slowly on an empty cache, and no timeout runs yet.
import '@shopify/flash-list';
import '@sitelog/core';
import 'expo-image';
import 'expo-router';
import 'react-native-reanimated';
import 'react-native-gesture-handler';
import 'react-native-svg';

import path from 'node:path';

import type { AccountManager } from '@sitelog/core';
import { waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { useEffect } from 'react';

import { AppProviders } from '../src/shell/AppProviders';
import { useAccountManager } from '../src/shell/servicesContext';
import { addCleanup } from './harness/cleanup';
import { setUpAccount, type AccountOptions } from './harness/testAccount';
import { createTestPhone, type PhoneOptions, type TestPhone } from './harness/testPhone';

const ROUTES_DIRECTORY = path.join(__dirname, '../src/app');
/** The first launch compiles the routes when Jest's cache is empty. */
const LAUNCH_TIMEOUT_MS = 240_000;

interface LaunchOptions<Data> extends PhoneOptions {
  /** The first route. A function receives what `seed` returned. */
  url?: string | ((data: Data) => string);
  isOffline?: boolean;
}

/** The router keeps its state in a module, so one app runs at a time. */
let closeRunningApp: (() => Promise<void>) | undefined;

async function launchApp({ services }: TestPhone, initialUrl = '/'): Promise<AccountManager> {
  await closeRunningApp?.();
  const createServices = async () => services;
  const onStart = jest.fn();

  function ManagerProbe() {
    const manager = useAccountManager();
    useEffect(() => void onStart(manager), [manager]);
    return null;
  }

  const { unmount } = renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders createServices={createServices}>
        <ManagerProbe />
        {children}
      </AppProviders>
    ),
  });
  // `renderRouter` turns on fake timers, which would stall the requests to the server.
  jest.useRealTimers();
  await waitFor(() => expect(onStart).toHaveBeenCalled(), {
    interval: 5,
    timeout: LAUNCH_TIMEOUT_MS,
  });
  const [manager] = onStart.mock.lastCall;

  closeRunningApp = async () => {
    closeRunningApp = undefined;
    unmount();
    await manager.close();
  };
  addCleanup(() => closeRunningApp?.());
  return manager;
}

async function startApp<Data>(phone: TestPhone, options: LaunchOptions<Data>, data?: Data) {
  const { url, isOffline = false } = options;
  phone.setAirplaneMode(isOffline);
  let manager = await launchApp(phone, typeof url === 'function' ? url(data) : url);
  return {
    ...phone,
    /** The account that the screens are using now. */
    getAccount() {
      const state = manager.state.getState();
      if (state.status !== 'signedIn') throw new Error('the app is signed out');
      return state.account;
    },
    /** Closes the app and starts it again on the same storage. */
    async restart(restartUrl?: string) {
      manager = await launchApp(phone, restartUrl);
    },
  };
}

/** Renders the real routes, signed in to the real server. */
export async function renderApp<Data = undefined>(
  options: LaunchOptions<Data> & AccountOptions<Data> = {},
) {
  const phone = createTestPhone(options);
  const { email, data } = await setUpAccount(phone, options);
  return { ...(await startApp(phone, options, data)), email, data };
}

/** Renders the real routes on a fresh install. */
export function renderSignedOutApp(options: LaunchOptions<undefined> = {}) {
  return startApp(createTestPhone(options), options);
}

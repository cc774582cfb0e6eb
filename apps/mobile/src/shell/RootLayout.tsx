import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { ToastProvider } from '../ui/Toast';
import { QueryProvider } from './QueryProvider';
import { useAccountState } from './servicesContext';
import { useStackOptions } from './useStackOptions';

export function RootLayout(): ReactNode {
  const isSignedIn = useAccountState().status === 'signedIn';
  const stackOptions = useStackOptions();
  return (
    <ToastProvider>
      <QueryProvider>
        <Stack screenOptions={{ ...stackOptions, animation: 'fade' }}>
          <Stack.Protected guard={isSignedIn}>
            <Stack.Screen name="(account)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
        </Stack>
      </QueryProvider>
    </ToastProvider>
  );
}

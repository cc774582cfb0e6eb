import { getToday } from '@sitelog/core';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from './servicesContext';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns the local date, and renders again when the app is resumed on a later one. */
export function useToday(): string {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToAppState, () => getToday(clock));
}

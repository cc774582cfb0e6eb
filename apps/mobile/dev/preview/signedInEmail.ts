import { verifyCodeResponseSchema } from '@sitelog/protocol';
import { useSyncExternalStore } from 'react';

function subscribeToStorage(listener: () => void): () => void {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

/** The phone's secure storage is this origin's `localStorage`. */
export function readSignedInEmail(): string | null {
  const json = localStorage.getItem('session');
  return json === null ? null : verifyCodeResponseSchema.parse(JSON.parse(json)).user.email;
}

export function useSignedInEmail(): string | null {
  return useSyncExternalStore(subscribeToStorage, readSignedInEmail);
}

import type { Account } from '@sitelog/core';
import { findLanguage } from '@sitelog/protocol';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getInterfaceLanguage } from '../../i18n/interfaceLanguage';
import { useAccountManager, useServices } from '../../shell/servicesContext';

export function useRequestCodeMutation(): UseMutationResult<void, Error, string> {
  const accountManager = useAccountManager();
  const language = getInterfaceLanguage(useTranslation().i18n);
  return useMutation({
    mutationFn: (email) => accountManager.requestCode(email, language),
    meta: { showsOwnError: true },
  });
}

export function useSignInMutation(email: string): UseMutationResult<Account, Error, string> {
  const accountManager = useAccountManager();
  // A new account speaks the phone's language, even one that the interface does not have.
  const language = useServices().deviceLocales.map(findLanguage).find(Boolean) ?? 'en';
  return useMutation({
    mutationFn: (code) => accountManager.signIn(email, code, language),
    meta: { showsOwnError: true },
  });
}

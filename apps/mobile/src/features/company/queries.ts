import { encodeLogo, getCompanyProfile, updateCompanyLogo, updateCompanyName } from '@sitelog/core';
import type { CompanyProfile } from '@sitelog/protocol';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount, useServices } from '../../shell/servicesContext';

export function useCompanyProfileQuery(): UseQueryResult<CompanyProfile> {
  const { store } = useAccount();
  return useQuery({ queryKey: ['companyProfile'], queryFn: () => getCompanyProfile(store) });
}

export function useUpdateCompanyNameMutation(): UseMutationResult<void, Error, string> {
  const { store } = useAccount();
  return useMutation({
    mutationFn: (name) => updateCompanyName(store, name),
    meta: { showsOwnError: true },
  });
}

export function useChooseLogoMutation(): UseMutationResult<void, Error, void> {
  const { store } = useAccount();
  const { photoPicker } = useServices();
  return useMutation({
    async mutationFn() {
      const source = await photoPicker.pickLogo();
      if (source) await updateCompanyLogo(store, await encodeLogo(source));
    },
    meta: { showsOwnError: true },
  });
}

export function useRemoveLogoMutation(): UseMutationResult<void, Error, void> {
  const { store } = useAccount();
  return useMutation({ mutationFn: () => updateCompanyLogo(store, null) });
}

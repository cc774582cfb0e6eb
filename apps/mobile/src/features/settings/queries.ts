import {
  getPreferences,
  getUser,
  updatePreferences,
  updateUser,
  type Preferences,
} from '@sitelog/core';
import type { MutationValues, User } from '@sitelog/protocol';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '../../shell/servicesContext';

export function useUserQuery(): UseQueryResult<User> {
  const { store } = useAccount();
  return useQuery({ queryKey: ['user'], queryFn: () => getUser(store) });
}

export function useUpdateUserMutation(): UseMutationResult<
  void,
  Error,
  MutationValues<'updateUser'>
> {
  const { store } = useAccount();
  return useMutation({ mutationFn: (values) => updateUser(store, values) });
}

export function usePreferencesQuery(): UseQueryResult<Preferences> {
  const { store } = useAccount();
  return useQuery({ queryKey: ['preferences'], queryFn: () => getPreferences(store) });
}

export function useUpdatePreferencesMutation(): UseMutationResult<
  void,
  Error,
  Partial<Preferences>
> {
  const { store } = useAccount();
  return useMutation({ mutationFn: (changes) => updatePreferences(store, changes) });
}

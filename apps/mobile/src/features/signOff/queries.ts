import {
  getSignOffPreview,
  signDay,
  type Day,
  type Signer,
  type SignOffPreview,
} from '@sitelog/core';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount, useServices } from '../../shell/servicesContext';

export function useSignOffPreviewQuery(day: Day): UseQueryResult<SignOffPreview> {
  const { store } = useAccount();
  return useQuery({
    queryKey: ['signOffPreview', day],
    queryFn: () => getSignOffPreview(store, day),
  });
}

/** Succeeds once the day's page holds the new sign-off, so that the previous one never flashes. */
export function useSignDayMutation(day: Day): UseMutationResult<void, Error, Signer> {
  const { store } = useAccount();
  const { clock, playHaptic } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (signer) => signDay(store, clock, day, signer),
    onSuccess() {
      playHaptic('success');
      return queryClient.refetchQueries({ queryKey: ['dayPage', day] });
    },
  });
}

import { createSupportRequest, listSupportRequests } from '@sitelog/core';
import type { SupportRequest } from '@sitelog/protocol';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '../../shell/servicesContext';

export function useSupportRequestsQuery(): UseQueryResult<SupportRequest[]> {
  const { store } = useAccount();
  return useQuery({ queryKey: ['supportRequests'], queryFn: () => listSupportRequests(store) });
}

export function useCreateSupportRequestMutation(): UseMutationResult<void, Error, string> {
  const { store } = useAccount();
  return useMutation({ mutationFn: (message) => createSupportRequest(store, message) });
}

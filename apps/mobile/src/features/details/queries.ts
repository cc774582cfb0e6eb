import { listProjectCompanies, listSiteLocations, updateEntryDetails } from '@sitelog/core';
import type { EntryDetails } from '@sitelog/protocol';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '../../shell/servicesContext';

const LIST_SUGGESTIONS = { siteLocation: listSiteLocations, defectCompany: listProjectCompanies };

export type SuggestedField = keyof typeof LIST_SUGGESTIONS;

export function useSuggestionsQuery(
  projectId: string,
  field: SuggestedField,
): UseQueryResult<string[]> {
  const { store } = useAccount();
  return useQuery({
    queryKey: ['suggestions', projectId, field],
    queryFn: () => LIST_SUGGESTIONS[field](store, projectId),
  });
}

/** A sheet sets `showsOwnError`, because it covers the toast. */
export function useUpdateDetailsMutation(
  entryId: string,
  meta: { showsOwnError?: boolean } = {},
): UseMutationResult<void, Error, Partial<EntryDetails>> {
  const { store } = useAccount();
  return useMutation({
    mutationFn: (details) => updateEntryDetails(store, entryId, details),
    meta,
  });
}

import { getEntryHistory, type EntryHistory } from '@sitelog/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '../../shell/servicesContext';

/** The data is null once the entry has been deleted. */
export function useEntryHistoryQuery(entryId: string): UseQueryResult<EntryHistory | null> {
  const { store } = useAccount();
  return useQuery({
    queryKey: ['entryHistory', entryId],
    queryFn: () => getEntryHistory(store, entryId),
  });
}

import type { EntryLocation, LocationSearch } from '@sitelog/core';

import { useCaptureState } from './useCaptureState';

/**
 * Returns the stored status, or `searching` while the latest search that `isMatch` accepts can
 * still change it. That includes the time between a stored fix and the query that reads it.
 */
export function useLocationStatus(
  storedStatus: EntryLocation['locationStatus'],
  isMatch: (search: LocationSearch) => boolean,
): EntryLocation['locationStatus'] | 'searching' {
  const search = useCaptureState(({ locationSearches }) => locationSearches.filter(isMatch).at(-1));
  const isPending = search !== undefined && search.status !== 'failed';
  return storedStatus === 'unavailable' && isPending ? 'searching' : storedStatus;
}

import { useTranslation } from 'react-i18next';

import { useWaitingCountsQuery } from './queries';

interface UnsyncedSummary {
  /** The most urgent first. Empty when everything is backed up. */
  lines: string[];
  needsAttention: boolean;
}

/** Describes what is not backed up. Returns undefined until that is known. */
export function useUnsyncedSummary(): UnsyncedSummary | undefined {
  const { t } = useTranslation();
  const counts = useWaitingCountsQuery().data;
  if (!counts) return undefined;

  const { rejectionCount, entryCount, changeCount } = counts;
  const lines = [
    rejectionCount > 0 && t('sync.attention', { count: rejectionCount }),
    entryCount > 0 && t('sync.waiting', { count: entryCount }),
    changeCount > 0 &&
      t(entryCount > 0 ? 'sync.moreChanges' : 'sync.waitingChanges', { count: changeCount }),
  ];
  return { lines: lines.filter((line) => line !== false), needsAttention: rejectionCount > 0 };
}

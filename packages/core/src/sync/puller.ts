import { pullResponseSchema, type PullResponse, type User } from '@sitelog/protocol';

import { selectUser } from '../account/user';
import { requestJson, type ApiClient } from '../api/apiClient';
import { createTransferSizer } from '../api/transferSizer';
import type { Store } from '../database/store';
import type { Clock } from '../ports';
import { applyPage, isLastPage } from './pullPage';
import { selectPosition, type SyncPosition } from './syncPosition';

/** The server pages by row count, so a size in bytes is converted with this estimate. */
const TYPICAL_ROW_BYTES = 500;
const MAX_PAGE_BYTES = 1_000_000;

type PageStart = Pick<SyncPosition, 'epoch' | 'cursor'>;

export interface PullerDependencies {
  store: Store;
  api: ApiClient;
  clock: Clock;
}

function isSameUser(first: User, second: Record<string, unknown>): boolean {
  return Object.entries(first).every(([field, value]) => second[field] === value);
}

/**
 * Returns a function that pulls every page, and calls `onPageStored` after each that changed
 * something. It resolves to false when it had to stop for a local change.
 */
export function createPuller(
  { store, api, clock }: PullerDependencies,
  onPageStored: () => void,
): () => Promise<boolean> {
  const sizer = createTransferSizer(clock, MAX_PAGE_BYTES);

  function requestPage({ epoch, cursor }: PageStart): Promise<PullResponse> {
    const sizeBytes = sizer.getSizeBytes();
    const limit = Math.ceil(sizeBytes / TYPICAL_ROW_BYTES);
    const path = `/sync/pull?cursor=${cursor}&limit=${limit}${epoch ? `&epoch=${epoch}` : ''}`;
    return sizer.measureTransfer(sizeBytes, () =>
      requestJson(api, { method: 'GET', path }, pullResponseSchema),
    );
  }

  return async function pullChanges() {
    const position = await store.read(selectPosition);
    let page = await requestPage(position);
    const hasNoNewRows = position.hasCompletedPull && page.cursor === position.cursor;
    if (hasNoNewRows && isSameUser(page.user, await store.read(selectUser))) return true;

    let start: PageStart = position;
    for (;;) {
      // The server prepares the next page while this one is written.
      const [stored, next] = await Promise.allSettled([
        store.write((transaction) => applyPage(transaction, start, page)),
        isLastPage(page) ? null : requestPage(page),
      ]);
      if (stored.status === 'rejected') throw stored.reason;
      if (!stored.value) return false;
      onPageStored();
      if (next.status === 'rejected') throw next.reason;
      if (!next.value) return true;
      [start, page] = [page, next.value];
    }
  };
}

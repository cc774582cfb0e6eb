import { entrySchema } from '@sitelog/protocol';
import { eq } from 'drizzle-orm';

import { drafts, entries } from '../database/schema';
import type { Transaction } from '../database/store';
import type { Clock, LocationFix, LocationProvider } from '../ports';
import { applyChange } from '../sync/applyChange';
import { UNAVAILABLE_LOCATION, updateDraft, type EntryLocation } from './draft';

const LOCATION_TIMEOUT_MS = 15_000;
const MAX_FIX_AGE_MS = 15_000;
const RETRY_DELAY_MS = 2000;

/** iOS reports an invalid fix with a negative accuracy. */
const fixSchema = entrySchema.pick({ lat: true, lng: true, accuracyM: true });

/** Resolves to null at the timeout, or as soon as location services turn out to be off. */
function waitForFreshFix(
  provider: LocationProvider,
  clock: Clock,
  signal: AbortSignal,
): Promise<LocationFix | null> {
  const startTimeMs = clock.getTimeMs();
  return new Promise((resolve) => {
    let isSettled = false;
    let cancelRetry: (() => void) | null = null;
    const cancelTimeout = clock.schedule(settleWithoutFix, LOCATION_TIMEOUT_MS);

    function settle(fix: LocationFix | null): void {
      isSettled = true;
      cancelTimeout();
      cancelRetry?.();
      signal.removeEventListener('abort', settleWithoutFix);
      resolve(fix);
    }

    function settleWithoutFix(): void {
      settle(null);
    }

    function handleFix(fix: LocationFix): void {
      if (isSettled) return;
      // Android suspends timers in the background, so the timeout may not have fired.
      if (clock.getTimeMs() - startTimeMs > LOCATION_TIMEOUT_MS) return settleWithoutFix();
      const isFresh = startTimeMs - fix.timeMs <= MAX_FIX_AGE_MS;
      if (isFresh && fixSchema.safeParse(fix).success) return settle(fix);
      cancelRetry = clock.schedule(requestFix, RETRY_DELAY_MS);
    }

    function requestFix(): void {
      provider.getFix().then(handleFix, settleWithoutFix);
    }

    signal.addEventListener('abort', settleWithoutFix);
    requestFix();
  });
}

export async function findLocation(
  provider: LocationProvider,
  clock: Clock,
  signal: AbortSignal,
): Promise<EntryLocation> {
  const isGranted = await provider.requestAccess();
  if (!isGranted) return { ...UNAVAILABLE_LOCATION, locationStatus: 'denied' };
  const fix = signal.aborted ? null : await waitForFreshFix(provider, clock, signal);
  if (!fix) return UNAVAILABLE_LOCATION;
  return { lat: fix.lat, lng: fix.lng, accuracyM: fix.accuracyM, locationStatus: 'ok' };
}

/** Stores `location` in the draft `id`, or in the entry that it has become since. */
export async function storeLocation(
  transaction: Transaction,
  id: string,
  location: EntryLocation,
): Promise<void> {
  const { db } = transaction;
  const draft = await db.select().from(drafts).where(eq(drafts.id, id)).get();
  if (draft) {
    await updateDraft(transaction, draft.projectId, () => ({ location }));
    return;
  }
  const entry = await db.select().from(entries).where(eq(entries.id, id)).get();
  if (entry?.locationStatus === 'unavailable' && location.locationStatus !== 'unavailable') {
    await applyChange(transaction, { name: 'updateEntryLocation', rowId: id, values: location });
  }
}

import { setTimeout } from 'node:timers/promises';

import {
  countWaitingEntries,
  getEntry,
  type Account,
  type Store,
  type TranscriptView,
} from '@sitelog/core';

import { StartupError } from '../../apps/server/src/config/startupError';

const POLL_INTERVAL_MS = 100;

/** Gives up at the first failure, because the phone's automatic retries take 12 minutes. */
async function waitForTranscript(store: Store, entryId: string): Promise<TranscriptView | null> {
  for (;;) {
    const transcript = (await getEntry(store, entryId))?.transcript ?? null;
    if (transcript === null || transcript.status === 'done') return transcript;
    if (transcript.status === 'failed' || transcript.attempts > 0) {
      throw new StartupError(
        `The recording could not be transcribed (${transcript.errorCode ?? 'engine_failed'}). Set LOG_LEVEL=warn to see the server's log.`,
      );
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Waits until the entries are on the server, and returns the text of those that have audio. */
export async function syncAndTranscribe(
  { store, sync }: Account,
  entryIds: string[],
): Promise<string[]> {
  await sync.syncNow();
  const waitingCount = await countWaitingEntries(store);
  if (waitingCount > 0) {
    throw new StartupError(
      `${waitingCount} of ${entryIds.length} entries did not sync. Set LOG_LEVEL=warn to see the server's log.`,
    );
  }
  const texts: string[] = [];
  for (const entryId of entryIds) {
    const transcript = await waitForTranscript(store, entryId);
    if (transcript) texts.push(transcript.text || '(no speech detected)');
  }
  return texts;
}

import { onTestFinished, vi } from 'vitest';

import { createSwitchableNetwork } from '../dev/switchableNetwork';
import { mediaFiles } from '../src/database/schema';
import { getEntry } from '../src/entries';
import { startTranscriptionQueue } from '../src/transcription/transcriptionQueue';
import { createTestClip, createTestEntry, createTestProject } from './factories';
import { openTestStore } from './testStore';

export function buildSuccess(text = 'Crack in wall B2', original = text) {
  return { status: 'done', text, original };
}

export function buildFailure(values = {}) {
  return {
    status: 'failed',
    errorCode: 'engine_failed',
    isRetryable: true,
    original: null,
    ...values,
  };
}

/** One entry whose audio is uploaded, and a queue that starts with the first `runQueue`. */
export async function setUpTranscription({
  clipCount = 1,
  isUploaded = true,
  ...entryValues
} = {}) {
  const account = await openTestStore();
  const clips = [];
  while (clips.length < clipCount) clips.push(await createTestClip(account));
  const projectId = await createTestProject(account);
  const entryId = await createTestEntry(account, projectId, { clips, ...entryValues });
  if (isUploaded) {
    await account.store.write(({ db, timestamp }) =>
      db.update(mediaFiles).set({ uploadedAt: timestamp }),
    );
  }

  const network = createSwitchableNetwork(fetch);
  const transcribe = vi.fn(async () => buildSuccess());
  const reportedErrors = [];
  let queue;
  onTestFinished(async () => {
    await queue?.stop();
    if (reportedErrors.length > 0) throw reportedErrors[0];
  });

  function runQueue() {
    queue ??= startTranscriptionQueue({
      ...account,
      transcriber: { transcribe },
      connectivity: network.connectivity,
      reportError: (error) => reportedErrors.push(error),
    });
    return queue.run();
  }

  return {
    ...account,
    entryId,
    network,
    transcribe,
    runQueue,
    async runQueueAfter(...delaysMs) {
      for (const delayMs of delaysMs) {
        account.clock.advanceTime(delayMs);
        await runQueue();
      }
    },
    async stopQueue() {
      await queue.stop();
      queue = undefined;
    },
    getTranscript: async () => (await getEntry(account.store, entryId)).transcript,
  };
}

import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { expect, onTestFinished } from 'vitest';

import { createFakeLocationProvider } from '../dev/fakeLocationProvider';
import { createFakeRecorder } from '../dev/fakeRecorder';
import { writeTemporaryFile } from '../dev/temporaryFiles';
import { createCaptureManager } from '../src/capture/captureManager';
import { getDraftContent } from '../src/capture/draft';
import { getEntry } from '../src/entries/entries';
import { deleteQueuedFiles } from '../src/media/fileDeletions';
import { createTestJpeg, createTestProject } from './factories';
import { openTestStore } from './testStore';

/** Opens a capture manager on a project, with fakes for the microphone and location. */
export async function openTestCapture(options = {}) {
  const account = await openTestStore(options);
  const { store, clock, directory, userId } = account;
  const projectId = await createTestProject(account);
  const locationProvider = createFakeLocationProvider(clock);
  const reportedErrors = [];

  /** Starts a new manager on the same data. An earlier one is abandoned, as in a killed process. */
  async function launch(overrides = {}) {
    const recorder = createFakeRecorder(directory);
    const reportError = (error) => reportedErrors.push(error);
    const dependencies = { ...account, recorder, locationProvider, reportError, ...overrides };
    const capture = createCaptureManager(dependencies);
    await capture.waitForRecovery();
    return { capture, recorder };
  }

  const { capture, recorder } = await launch();
  onTestFinished(() => capture.close());

  return {
    ...account,
    projectId,
    capture,
    recorder,
    locationProvider,
    reportedErrors,
    launch,
    getDraft: () => getDraftContent(store, projectId),

    /** Lists the files that remain after the sync engine has run the queued deletions. */
    async listFileNames() {
      await deleteQueuedFiles(store, account.files);
      return readdir(path.join(directory, userId, 'media'));
    },

    async recordClip(durationSec) {
      await capture.startRecording(projectId);
      recorder.feedAudio(durationSec);
      await capture.stopRecording();
    },

    async createPickedPhoto({ bytes, ...values } = {}) {
      const uri = await writeTemporaryFile(directory, 'jpg', bytes ?? (await createTestJpeg()));
      return { uri, isImported: false, takenAt: null, ...values };
    },

    async saveEntry() {
      return getEntry(store, await capture.saveDraft(projectId));
    },
  };
}

/** Like `expect.poll`, whose default timeout of one second is too short for a loaded machine. */
export function pollValue<Value>(getValue: () => Value) {
  return expect.poll(getValue, { timeout: 30_000 });
}

import { readFile } from 'node:fs/promises';

import type { CaptureManager, DraftLanguages } from '@sitelog/core';
import type { FakeRecorder } from '@sitelog/core/dev/fakeRecorder';
import { writeTemporaryFile } from '@sitelog/core/dev/temporaryFiles';
import { MAX_CLIPS_PER_ENTRY, MAX_PHOTOS_PER_ENTRY } from '@sitelog/protocol';

import { StartupError } from '../../apps/server/src/config/startupError';

interface CaptureJob extends DraftLanguages {
  projectId: string;
  clipFiles: string[];
  photoFiles: string[];
  /** For temporary files. */
  directory: string;
}

async function recordClip(
  capture: CaptureManager,
  recorder: FakeRecorder,
  projectId: string,
  clipFile: string,
): Promise<void> {
  await capture.startRecording(projectId);
  await recorder.feedFile(clipFile).catch((error: Error) => {
    throw new StartupError(`The recording cannot be decoded: ${error.message}.`);
  });
  await capture.stopRecording();
}

async function addPhoto(
  capture: CaptureManager,
  job: CaptureJob,
  photoFile: string,
): Promise<void> {
  // Capture moves the file that it is given.
  const uri = await writeTemporaryFile(job.directory, 'jpg', await readFile(photoFile));
  const { errors } = await capture.addPhotos(job.projectId, [
    { uri, isImported: true, takenAt: null },
  ]);
  if (errors[0]) throw new StartupError(`${photoFile} cannot be added: ${errors[0].message}.`);
}

/** Fills each entry up to its limits before it starts the next, and returns the entries' ids. */
export async function captureEntries(
  capture: CaptureManager,
  recorder: FakeRecorder,
  job: CaptureJob,
): Promise<string[]> {
  const { projectId, spokenLang, transcriptLang } = job;
  const clipQueue = [...job.clipFiles];
  const photoQueue = [...job.photoFiles];
  const entryIds: string[] = [];

  while (clipQueue.length + photoQueue.length > 0) {
    await capture.setLanguages(projectId, { spokenLang, transcriptLang });
    for (const clipFile of clipQueue.splice(0, MAX_CLIPS_PER_ENTRY))
      await recordClip(capture, recorder, projectId, clipFile);
    for (const photoFile of photoQueue.splice(0, MAX_PHOTOS_PER_ENTRY))
      await addPhoto(capture, job, photoFile);
    const entryId = await capture.saveDraft(projectId);
    if (entryId === null) throw new StartupError('The audio is too short to make an entry.');
    entryIds.push(entryId);
  }
  return entryIds;
}

import { MAX_CLIP_DURATION_SEC, MAX_CLIPS_PER_ENTRY } from '@sitelog/protocol';

import type { Store } from '../database/store';
import {
  RECORDER_SAMPLE_RATE_HZ,
  type CreateId,
  type FileStore,
  type Recorder,
  type ReportError,
} from '../ports';
import { CaptureError } from './captureError';
import type { AutomaticStopReason, CaptureStateStore } from './captureState';
import { createClip } from './clipFiles';
import { getDraftContent } from './draft';
import type { DraftWriter } from './draftWriter';
import { openJournal, type Journal } from './journal';
import { getLevel } from './pcm';
import { assertStorageAvailable } from './storageLevel';

const MAX_SAMPLE_COUNT = MAX_CLIP_DURATION_SEC * RECORDER_SAMPLE_RATE_HZ;
const MAX_LEVEL_COUNT = 64;

/** Records clips into drafts. The caller never overlaps two calls. */
export interface ClipRecorder {
  start(projectId: string): Promise<void>;
  stop(): Promise<void>;
  /** Keeps the clip of a recording that a crash or a failed write left unfinished. */
  recover(projectId: string): Promise<void>;
}

export interface ClipRecorderDependencies {
  store: Store;
  files: FileStore;
  recorder: Recorder;
  createId: CreateId;
  reportError: ReportError;
}

interface Recording {
  projectId: string;
  journal: Journal;
  sampleCount: number;
  isStopRequested: boolean;
}

/** `requestStop` asks the caller to call `stop` as soon as no other call is running. */
export function createClipRecorder(
  dependencies: ClipRecorderDependencies,
  state: CaptureStateStore,
  writer: DraftWriter,
  requestStop: () => void,
): ClipRecorder {
  const { store, files, recorder, createId, reportError } = dependencies;
  let currentRecording: Recording | null = null;

  function stopAutomatically(recording: Recording, reason: AutomaticStopReason): void {
    if (recording.isStopRequested) return;
    recording.isStopRequested = true;
    state.setState({ automaticStopReason: reason });
    requestStop();
  }

  /** The duration is counted in samples, because Android suspends timers behind a locked screen. */
  function handleSamples(recording: Recording, allSamples: Float32Array): void {
    const samples = allSamples.subarray(0, MAX_SAMPLE_COUNT - recording.sampleCount);
    if (samples.length === 0) return;
    recording.journal.appendSamples(samples);
    recording.sampleCount += samples.length;
    state.setState(({ levels }) => ({
      elapsedSec: Math.floor(recording.sampleCount / RECORDER_SAMPLE_RATE_HZ),
      levels: [...levels, getLevel(samples)].slice(-MAX_LEVEL_COUNT),
    }));
    if (recording.sampleCount === MAX_SAMPLE_COUNT) stopAutomatically(recording, 'durationLimit');
  }

  async function finishClip(projectId: string, m4aUri: string | null): Promise<void> {
    const { recordingId } = await getDraftContent(store, projectId);
    if (recordingId === null) return;
    const clip = await createClip(dependencies, recordingId, m4aUri);
    await writer.update(projectId, ({ clips }) => ({
      recordingId: null,
      clips: clip ? [...clips, clip] : clips,
    }));
  }

  async function recover(projectId: string): Promise<void> {
    if (currentRecording?.projectId !== projectId) await finishClip(projectId, null);
  }

  async function stop(): Promise<void> {
    const recording = currentRecording;
    if (!recording) return;
    recording.isStopRequested = true;
    try {
      const m4aUri = await recorder.stop().catch((error: unknown) => {
        reportError(error);
        return null;
      });
      await recording.journal.flush();
      await finishClip(recording.projectId, m4aUri);
    } finally {
      currentRecording = null;
      state.setState({ recordingProjectId: null, elapsedSec: 0, levels: [] });
    }
  }

  async function start(projectId: string): Promise<void> {
    if (currentRecording?.projectId === projectId) return;
    await stop();
    await recover(projectId);
    const { clips } = await getDraftContent(store, projectId);
    if (clips.length >= MAX_CLIPS_PER_ENTRY) {
      throw new CaptureError('clip_limit_reached', `draft already has ${clips.length} clips`);
    }
    await assertStorageAvailable(files);

    const recordingId = createId();
    await writer.update(projectId, () => ({ recordingId }));
    const journal = openJournal(files, recordingId, (error) => {
      if (!(error instanceof CaptureError)) reportError(error);
      stopAutomatically(recording, 'storageFull');
    });
    const recording: Recording = { projectId, journal, sampleCount: 0, isStopRequested: false };
    state.setState({ automaticStopReason: null });
    try {
      await recorder.start({
        onSamples: (samples) => handleSamples(recording, samples),
        onInterruption: () => stopAutomatically(recording, 'interruption'),
      });
    } catch (cause) {
      await finishClip(projectId, null);
      throw new CaptureError('microphone_unavailable', 'recorder.start failed', { cause });
    }
    currentRecording = recording;
    state.setState({ recordingProjectId: projectId });
    writer.locate(projectId);
  }

  return { start, stop, recover };
}

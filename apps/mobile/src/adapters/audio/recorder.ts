import {
  RECORDER_SAMPLE_RATE_HZ,
  type Recorder,
  type RecorderListener,
  type ReportError,
} from '@sitelog/core';
import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';
import type { TFunction } from 'i18next';
import {
  AudioManager,
  AudioRecorder,
  FileDirectory,
  FileFormat,
  FilePreset,
  RecordingNotificationManager,
} from 'react-native-audio-api';

import { deleteIfExists } from '../storage/deleteIfExists';
import type { AudioSession } from './audioSession';
import { hideRecordingNotification, showRecordingNotification } from './recordingNotification';

const RECORDINGS_DIRECTORY_NAME = 'recordings';

const FILE_OPTIONS = {
  // The system may empty the cache directory during a recording.
  directory: FileDirectory.Document,
  subDirectory: RECORDINGS_DIRECTORY_NAME,
  format: FileFormat.M4A,
  preset: FilePreset.Low,
  channelCount: 1,
};

const SAMPLE_OPTIONS = {
  sampleRate: RECORDER_SAMPLE_RATE_HZ,
  bufferLength: RECORDER_SAMPLE_RATE_HZ / 10,
  channelCount: 1,
};

/** The library reports a failure as a result, not as an exception. */
function assertSuccess(result: { status: 'success' } | { status: 'error'; message: string }): void {
  if (result.status === 'error') throw new Error(`AudioRecorder failed: ${result.message}`);
}

function observeInterruptions(recorder: AudioRecorder, listener: RecorderListener): () => void {
  const interrupt = (): void => listener.onInterruption();
  recorder.onError(interrupt);
  // Exclusive focus also silences Android's notification sounds.
  AudioManager.observeAudioInterruptions('gainTransientExclusive');
  const subscriptions = [
    AudioManager.addSystemEventListener('interruption', ({ type }) => {
      if (type === 'began') interrupt();
    }),
    RecordingNotificationManager.addEventListener('recordingNotificationPause', interrupt),
  ];
  return () => {
    for (const subscription of subscriptions) subscription.remove();
    AudioManager.observeAudioInterruptions(false);
    recorder.clearOnError();
  };
}

interface RecorderDependencies {
  audioSession: AudioSession;
  t: TFunction;
  reportError: ReportError;
}

export function createRecorder({ audioSession, t, reportError }: RecorderDependencies): Recorder {
  // A crash leaves an M4A file without its index. Core recovers the audio from its own journal.
  if (!AudioRecorder.isRecordingOngoing()) {
    deleteIfExists(new Directory(Paths.document, RECORDINGS_DIRECTORY_NAME));
  }

  const mutex = new Mutex();
  let recording: { recorder: AudioRecorder; release(): Promise<void> } | null = null;

  async function start(listener: RecorderListener): Promise<void> {
    if (recording) throw new Error('a recording is already running');
    const recorder = new AudioRecorder();
    const releaseSession = await audioSession.acquire('recording');
    const stopObserving = observeInterruptions(recorder, listener);

    async function release(): Promise<void> {
      stopObserving();
      recorder.clearOnAudioReady();
      // After Android loses its input, only this closes the file.
      recorder.disableFileOutput();
      await Promise.all([hideRecordingNotification(), releaseSession()]).catch(reportError);
    }

    try {
      assertSuccess(recorder.enableFileOutput(FILE_OPTIONS));
      assertSuccess(
        recorder.onAudioReady(SAMPLE_OPTIONS, ({ buffer, numFrames }) =>
          listener.onSamples(buffer.getChannelData(0).slice(0, numFrames)),
        ),
      );
      assertSuccess(await recorder.start({ fileNameOverride: randomUUID() }));
    } catch (error) {
      await release();
      throw error;
    }
    recording = { recorder, release };
    // Without the service, recording still works in the foreground.
    await showRecordingNotification(t).catch(reportError);
  }

  async function stop(): Promise<string | null> {
    if (!recording) return null;
    const { recorder, release } = recording;
    recording = null;
    try {
      const result = await recorder.stop();
      return result.status === 'success' ? (result.paths[0] ?? null) : null;
    } finally {
      await release();
    }
  }

  return {
    start: (listener) => mutex.runExclusive(() => start(listener)),
    stop: () => mutex.runExclusive(stop),
  };
}

import { readFile } from 'node:fs/promises';

import { RECORDER_SAMPLE_RATE_HZ, type Recorder, type RecorderListener } from '../src';
import { writeTemporaryFile } from './temporaryFiles';

const CHUNKS_PER_SEC = 10;
const TONE_HZ = 220;

export interface FakeRecorder extends Recorder {
  isRecording(): boolean;
  /** Delivers a tone that swells like speech. `stop` then gives no file, so the clip is a WAV. */
  feedAudio(durationSec: number, amplitude?: number): void;
  /** Makes `stop` give a copy of an M4A file, and delivers a tone of the same duration. */
  feedFile(filePath: string): Promise<void>;
  /** Simulates a call: no samples can follow, and the caller must still call `stop`. */
  interrupt(): void;
  failNextStart(): void;
}

/** Reads the duration from the movie header box of an MP4 container. */
function getM4aDurationSec(bytes: Buffer, filePath: string): number {
  const offset = bytes.indexOf('mvhd', bytes.lastIndexOf('moov'));
  if (bytes.toString('latin1', 4, 8) !== 'ftyp' || offset < 0) {
    throw new Error(`audio file ${filePath} is not a complete M4A file`);
  }
  const has64BitTimes = bytes[offset + 4] === 1;
  return has64BitTimes
    ? Number(bytes.readBigUInt64BE(offset + 28)) / bytes.readUInt32BE(offset + 24)
    : bytes.readUInt32BE(offset + 20) / bytes.readUInt32BE(offset + 16);
}

export function createFakeRecorder(temporaryDirectory: string): FakeRecorder {
  const tone = new Float32Array(RECORDER_SAMPLE_RATE_HZ / CHUNKS_PER_SEC).map((_, index) =>
    Math.sin((2 * Math.PI * TONE_HZ * index) / RECORDER_SAMPLE_RATE_HZ),
  );
  let recording: { listener: RecorderListener | null; m4aBytes: Buffer | null } | null = null;
  let shouldFailStart = false;

  function getListener(): RecorderListener {
    if (!recording?.listener) throw new Error('the recorder is not running');
    return recording.listener;
  }

  function feedAudio(durationSec: number, amplitude = 0.4): void {
    const listener = getListener();
    for (let index = 0; index < Math.round(durationSec * CHUNKS_PER_SEC); index += 1) {
      const gain = amplitude * Math.abs(Math.sin(index * 0.9) * Math.cos(index * 0.23)) ** 2;
      listener.onSamples(tone.map((sample) => sample * gain));
    }
  }

  return {
    feedAudio,
    isRecording: () => recording !== null,

    async start(listener) {
      if (recording) throw new Error('a recording is already running');
      if (shouldFailStart) {
        shouldFailStart = false;
        throw new Error('the microphone cannot be opened');
      }
      recording = { listener, m4aBytes: null };
    },

    async stop() {
      if (!recording) throw new Error('no recording is running');
      const { m4aBytes } = recording;
      recording = null;
      return m4aBytes && writeTemporaryFile(temporaryDirectory, 'm4a', m4aBytes);
    },

    async feedFile(filePath) {
      const m4aBytes = await readFile(filePath);
      const durationSec = getM4aDurationSec(m4aBytes, filePath);
      recording = { listener: getListener(), m4aBytes };
      feedAudio(durationSec);
    },

    interrupt() {
      const listener = getListener();
      recording = { listener: null, m4aBytes: recording?.m4aBytes ?? null };
      listener.onInterruption();
    },

    failNextStart() {
      shouldFailStart = true;
    },
  };
}

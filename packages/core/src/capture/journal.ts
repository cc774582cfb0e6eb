import type { FileStore } from '../ports';
import { getRecordingFileNames } from './clipFiles';
import { createWavHeader, encodeSamples } from './pcm';
import { assertStorageAvailable } from './storageLevel';

const STORAGE_CHECK_INTERVAL_BYTES = 128 * 1024;

/** The raw samples of a running recording. An M4A is undecodable until it is closed. */
export interface Journal {
  appendSamples(samples: Float32Array): void;
  /** Resolves when every appended sample has been written, or writing has failed. */
  flush(): Promise<void>;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Calls `onError` once, when a write fails or storage runs out, and writes nothing after that. */
export function openJournal(
  files: FileStore,
  recordingId: string,
  onError: (error: unknown) => void,
): Journal {
  const fileName = getRecordingFileNames(recordingId).journal;
  const pendingChunks = [createWavHeader(null)];
  let currentWrite: Promise<void> | null = null;
  let uncheckedBytes = 0;

  async function writePendingChunks(): Promise<void> {
    while (pendingChunks.length > 0) {
      const bytes = concatenateChunks(pendingChunks.splice(0));
      await files.appendBytes(fileName, bytes);
      uncheckedBytes += bytes.length;
      if (uncheckedBytes >= STORAGE_CHECK_INTERVAL_BYTES) {
        uncheckedBytes = 0;
        await assertStorageAvailable(files);
      }
    }
    // Not reached after a failure, so no later write leaves a gap in the audio.
    currentWrite = null;
  }

  return {
    appendSamples(samples) {
      pendingChunks.push(encodeSamples(samples));
      currentWrite ??= writePendingChunks().catch(onError);
    },
    async flush() {
      await currentWrite;
    },
  };
}

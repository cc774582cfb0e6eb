import { getFileName, MAX_WAVEFORM_LENGTH } from '@sitelog/protocol';

import type { NewClip } from '../entries/createEntry';
import { describeFile, storeFile, type StoredFile } from '../media/storedFiles';
import { RECORDER_SAMPLE_RATE_HZ, type FileStore, type ReportError } from '../ports';
import {
  BYTES_PER_SAMPLE,
  createWavHeader,
  decodeSamples,
  getLevel,
  WAV_HEADER_BYTES,
} from './pcm';

const COPY_CHUNK_BYTES = 1024 * 1024;
const MAX_WAVEFORM_WINDOW_SAMPLE_COUNT = RECORDER_SAMPLE_RATE_HZ / 4;

/** Returns every name under which a clip can have a file before it is finished. */
export function getRecordingFileNames(id: string): Record<'journal' | 'm4a' | 'wav', string> {
  return {
    journal: `${id}.journal`,
    m4a: getFileName({ id, extension: 'm4a' }),
    wav: getFileName({ id, extension: 'wav' }),
  };
}

/** Measures a short window of each slice, so that the cost does not grow with the duration. */
async function readWaveform(
  files: FileStore,
  fileName: string,
  sampleCount: number,
): Promise<number[]> {
  const sliceSampleCount = Math.floor(sampleCount / MAX_WAVEFORM_LENGTH);
  const windowBytes =
    Math.min(sliceSampleCount, MAX_WAVEFORM_WINDOW_SAMPLE_COUNT) * BYTES_PER_SAMPLE;
  const waveform: number[] = [];
  for (let index = 0; index < MAX_WAVEFORM_LENGTH; index += 1) {
    const offset = WAV_HEADER_BYTES + index * sliceSampleCount * BYTES_PER_SAMPLE;
    waveform.push(getLevel(decodeSamples(await files.readBytes(fileName, offset, windowBytes))));
  }
  return waveform;
}

async function convertJournalToWav(files: FileStore, id: string, dataBytes: number): Promise<void> {
  const { journal, wav } = getRecordingFileNames(id);
  try {
    await files.deleteFile(wav);
    await files.appendBytes(wav, createWavHeader(dataBytes));
    for (let offset = 0; offset < dataBytes; offset += COPY_CHUNK_BYTES) {
      const length = Math.min(COPY_CHUNK_BYTES, dataBytes - offset);
      await files.appendBytes(
        wav,
        await files.readBytes(journal, WAV_HEADER_BYTES + offset, length),
      );
    }
  } catch {
    // A rename needs no free space, and the journal is a WAV that only lacks its length.
    await files.renameFile(journal, wav);
  }
}

/**
 * Makes a clip of the recording `id`, from the M4A at `m4aUri` or else from the journal. Returns
 * null if nothing was recorded. It can be repeated after a crash at any point.
 */
export async function createClip(
  { files, reportError }: { files: FileStore; reportError: ReportError },
  id: string,
  m4aUri: string | null,
): Promise<NewClip | null> {
  const { journal, wav } = getRecordingFileNames(id);
  const hasJournal = (await files.getSizeBytes(journal)) !== null;
  const pcmFileName = hasJournal ? journal : wav;
  const pcmFileBytes = (await files.getSizeBytes(pcmFileName)) ?? 0;
  const sampleCount = Math.floor((pcmFileBytes - WAV_HEADER_BYTES) / BYTES_PER_SAMPLE);
  if (sampleCount < MAX_WAVEFORM_LENGTH) return null;

  const waveform = await readWaveform(files, pcmFileName, sampleCount);
  const durationSec = Math.max(1, Math.floor(sampleCount / RECORDER_SAMPLE_RATE_HZ));

  async function storeAudioFile(): Promise<StoredFile> {
    if (m4aUri !== null) {
      try {
        return await storeFile(files, m4aUri, { id, kind: 'audio', extension: 'm4a' });
      } catch (error) {
        reportError(error);
      }
    }
    if (hasJournal) await convertJournalToWav(files, id, sampleCount * BYTES_PER_SAMPLE);
    return describeFile(files, { id, kind: 'audio', extension: 'wav' });
  }

  return { id, durationSec, waveform, file: await storeAudioFile() };
}

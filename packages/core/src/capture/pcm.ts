import { RECORDER_SAMPLE_RATE_HZ } from '../ports';

export const BYTES_PER_SAMPLE = 2;
export const WAV_HEADER_BYTES = 44;

const MAX_SAMPLE_VALUE = 32_767;
/** By convention, decoders read a chunk of this size up to the end of the file. */
const UNKNOWN_CHUNK_SIZE = 0xffffffff;
const SILENCE_DB = -55;
const FULL_LEVEL_DB = -10;

/** Returns 16-bit little-endian PCM. */
export function encodeSamples(samples: Float32Array): Uint8Array {
  // Looked up once, because the loop runs 16,000 times for each second of audio.
  const { max, min } = Math;
  const view = new DataView(new ArrayBuffer(samples.length * BYTES_PER_SAMPLE));
  samples.forEach((sample, index) => {
    view.setInt16(index * BYTES_PER_SAMPLE, max(-1, min(1, sample)) * MAX_SAMPLE_VALUE, true);
  });
  return new Uint8Array(view.buffer);
}

export function decodeSamples(bytes: Uint8Array): Float32Array {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  return new Float32Array(Math.floor(bytes.length / BYTES_PER_SAMPLE)).map(
    (_, index) => view.getInt16(index * BYTES_PER_SAMPLE, true) / MAX_SAMPLE_VALUE,
  );
}

/** Returns the loudness from 0 to 100, on a decibel scale that spans quiet to loud speech. */
export function getLevel(samples: Float32Array): number {
  const sumOfSquares = samples.reduce((sum, sample) => sum + sample * sample, 0);
  const decibels = 10 * Math.log10(sumOfSquares / Math.max(1, samples.length));
  const fraction = (decibels - SILENCE_DB) / (FULL_LEVEL_DB - SILENCE_DB);
  return Math.round(100 * Math.max(0, Math.min(1, fraction)));
}

/** `dataBytes` is null for a file that is still growing. */
export function createWavHeader(dataBytes: number | null): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = new DataView(header.buffer);
  const writeTag = (offset: number, tag: string): void =>
    header.set(
      Array.from(tag, (character) => character.charCodeAt(0)),
      offset,
    );

  writeTag(0, 'RIFF');
  view.setUint32(4, dataBytes === null ? UNKNOWN_CHUNK_SIZE : dataBytes + 36, true);
  writeTag(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // Size of the format chunk
  view.setUint16(20, 1, true); // Integer PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, RECORDER_SAMPLE_RATE_HZ, true);
  view.setUint32(28, RECORDER_SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeTag(36, 'data');
  view.setUint32(40, dataBytes ?? UNKNOWN_CHUNK_SIZE, true);
  return header;
}

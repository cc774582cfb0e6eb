import { BYTES_PER_SAMPLE, SAMPLE_RATE_HZ } from '../transcription/engines';

const FRAME_DURATION_MS = 20;
const FRAME_SAMPLE_COUNT = (SAMPLE_RATE_HZ * FRAME_DURATION_MS) / 1000;
const FRAME_BYTES = FRAME_SAMPLE_COUNT * BYTES_PER_SAMPLE;
const FULL_SCALE_AMPLITUDE = 2 ** 15;
const MIN_AUDIBLE_LEVEL_DBFS = -55;
/** Shorter than any word, and longer than a tap on the screen. */
const MIN_AUDIBLE_DURATION_MS = 120;

function getLevelDbfs(pcm: Buffer, frameOffset: number): number {
  let squareSum = 0;
  for (let offset = frameOffset; offset < frameOffset + FRAME_BYTES; offset += BYTES_PER_SAMPLE) {
    squareSum += (pcm.readInt16LE(offset) / FULL_SCALE_AMPLITUDE) ** 2;
  }
  return 10 * Math.log10(squareSum / FRAME_SAMPLE_COUNT);
}

/** Whisper invents text for silence, so a clip without audible sound must never reach it. */
export function detectSilence(pcm: Buffer): boolean {
  let audibleDurationMs = 0;
  for (let offset = 0; offset + FRAME_BYTES <= pcm.length; offset += FRAME_BYTES) {
    if (getLevelDbfs(pcm, offset) >= MIN_AUDIBLE_LEVEL_DBFS) audibleDurationMs += FRAME_DURATION_MS;
    if (audibleDurationMs >= MIN_AUDIBLE_DURATION_MS) return false;
  }
  return true;
}

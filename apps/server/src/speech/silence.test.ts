import { expect, it } from 'vitest';

import { SAMPLE_RATE_HZ } from '../transcription/engines';
import { detectSilence } from './silence';

/** Returns two seconds of audio that begin with a square wave. */
function createPcm({ levelDbfs, durationMs }) {
  const samples = new Int16Array(2 * SAMPLE_RATE_HZ);
  const amplitude = 2 ** 15 * 10 ** (levelDbfs / 20);
  for (let index = 0; index < (SAMPLE_RATE_HZ * durationMs) / 1000; index++) {
    samples[index] = index % 80 < 40 ? amplitude : -amplitude;
  }
  return Buffer.from(samples.buffer);
}

it.each([
  ['digital silence', { levelDbfs: -Infinity, durationMs: 2000 }, true],
  ["a microphone's hiss", { levelDbfs: -60, durationMs: 2000 }, true],
  ['a tap on the screen', { levelDbfs: -10, durationMs: 40 }, true],
  ['one quiet word', { levelDbfs: -45, durationMs: 200 }, false],
])('classifies %s', (_, sound, isSilent) => {
  expect(detectSilence(createPcm(sound))).toBe(isSilent);
});

import { randomBytes } from 'node:crypto';

import { getAudioLinkPath } from '@sitelog/protocol';

import { buildReport } from './mutations';
import { applyMutations } from './syncClient';

/** Pushes a report with audio links that covers `entry`, and returns the path of its link. */
export async function pushLinkedReport(account, { project, entry }, values = {}) {
  const report = buildReport(project, {
    entryIds: [entry.rowId],
    includeAudioLinks: true,
    audioLinkToken: randomBytes(16).toString('hex'),
    createdAt: new Date().toISOString(),
    ...values,
  });
  await applyMutations(account, [report]);
  return { report, linkPath: getAudioLinkPath(report.values.audioLinkToken, entry.rowId) };
}

/** Returns a silent 8-bit mono WAV file. */
export function createSilentWav(durationSec) {
  const sampleRate = 8000;
  const wav = Buffer.alloc(44 + durationSec * sampleRate, 128);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(1, 20);
  wav.writeUInt16LE(1, 22);
  wav.writeUInt32LE(sampleRate, 24);
  wav.writeUInt32LE(sampleRate, 28);
  wav.writeUInt16LE(1, 32);
  wav.writeUInt16LE(8, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(wav.length - 44, 40);
  return wav;
}

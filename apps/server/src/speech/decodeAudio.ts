import { access } from 'node:fs/promises';
import path from 'node:path';

import { MAX_CLIP_DURATION_SEC } from '@sitelog/protocol';
import { execa } from 'execa';

import {
  BYTES_PER_SAMPLE,
  PermanentSpeechError,
  SAMPLE_RATE_HZ,
  type DecodedAudio,
} from '../transcription/engines';
import { detectSilence } from './silence';

const FFMPEG_TIMEOUT_MS = 60_000;
/** A recorder stops slightly after its limit, and an encoder adds padding. */
const DURATION_TOLERANCE_SEC = 5;
const MAX_DURATION_SEC = MAX_CLIP_DURATION_SEC + DURATION_TOLERANCE_SEC;

function getFfmpegArguments(audioFile: string): string[] {
  return [
    ['-nostdin', '-loglevel', 'quiet'],
    // Playlist formats such as HLS and concat would open the files and URLs that they name.
    ['-format_whitelist', 'mov,wav'],
    ['-protocol_whitelist', 'file'],
    ['-codec_whitelist', 'aac,pcm_s16le'],
    ['-i', `file:${path.resolve(audioFile)}`],
    ['-map', '0:a:0', '-ac', '1', '-ar', `${SAMPLE_RATE_HZ}`],
    // The extra second shows that a clip is too long, without decoding the rest of it.
    ['-t', `${MAX_DURATION_SEC + 1}`],
    ['-f', 's16le', 'pipe:1'],
  ].flat();
}

/** Decodes an M4A or WAV file in memory, so that a crash leaves no copy of it on disk. */
export async function decodeAudio(audioFile: string, signal: AbortSignal): Promise<DecodedAudio> {
  // ffmpeg's exit code does not tell a corrupt file from a missing one, which may come back.
  await access(audioFile);
  const result = await execa('ffmpeg', getFfmpegArguments(audioFile), {
    encoding: 'buffer',
    stripFinalNewline: false,
    timeout: FFMPEG_TIMEOUT_MS,
    cancelSignal: signal,
    killSignal: 'SIGKILL',
    reject: false,
  });
  if (result.exitCode === undefined) {
    const reason = result.timedOut ? `timeout of ${FFMPEG_TIMEOUT_MS} ms` : result.signal;
    throw new Error(`ffmpeg did not complete: ${reason ?? result.code}`);
  }
  if (result.failed || result.stdout.length === 0) {
    throw new PermanentSpeechError(
      'audio_unreadable',
      'the file is not decodable audio: expected M4A (AAC) or WAV (16-bit PCM)',
    );
  }

  const pcm = Buffer.from(result.stdout);
  const durationSec = pcm.length / BYTES_PER_SAMPLE / SAMPLE_RATE_HZ;
  if (durationSec > MAX_DURATION_SEC) {
    throw new PermanentSpeechError(
      'audio_too_long',
      `the audio is longer than the limit of ${MAX_CLIP_DURATION_SEC} s`,
    );
  }
  return { pcm, durationSec, isSilent: detectSilence(pcm) };
}

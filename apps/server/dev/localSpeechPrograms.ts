import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';

import { encodeWav } from '../src/speech/encodeWav';
import type { DecodedAudio } from '../src/transcription/engines';

const PROGRAM_TIMEOUT_MS = 30 * 60_000;

/** Appends a file with `input` to the arguments, because neither program reads Node's pipes. */
async function runOnFile(
  [program, ...programArguments]: [string, ...string[]],
  input: { fileName: string; content: Buffer | string },
  signal: AbortSignal,
): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'sitelog-speech-'));
  try {
    const inputFile = path.join(directory, input.fileName);
    await writeFile(inputFile, input.content);
    const { stdout } = await execa(program, [...programArguments, inputFile], {
      stderr: 'ignore',
      timeout: PROGRAM_TIMEOUT_MS,
      cancelSignal: signal,
    });
    return stdout;
  } finally {
    await rm(directory, { recursive: true });
  }
}

function formatSentence(words: string): string {
  return `${words.charAt(0).toUpperCase()}${words.slice(1)}.`;
}

/** Recognizes English. PocketSphinx prints each utterance as a line of lower-case words. */
export async function runPocketSphinx(audio: DecodedAudio, signal: AbortSignal): Promise<string> {
  const input = { fileName: 'clip.wav', content: encodeWav(audio.pcm) };
  const output = await runOnFile(['pocketsphinx_continuous', '-infile'], input, signal);
  return output.split('\n').filter(Boolean).map(formatSentence).join(' ');
}

/** Translates English into Spanish. */
export function runApertium(text: string, signal: AbortSignal): Promise<string> {
  return runOnFile(['apertium', '-u', 'eng-spa'], { fileName: 'text.txt', content: text }, signal);
}

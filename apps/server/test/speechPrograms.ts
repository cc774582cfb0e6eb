import { existsSync } from 'node:fs';

import { execa } from 'execa';
import getPort from 'get-port';
import { afterAll, beforeAll, vi } from 'vitest';
import which from 'which';

import { createWhisperRecognizer } from '../src/speech/whisperRecognizer';

/**
 * The server reads a whole clip but recognizes only its first seconds. Random weights fill every
 * window with tokens, which takes minutes for a long clip.
 */
const WHISPER_SPEED_OPTIONS = ['--duration', '4000', '--best-of', '1'];

export function requirePrograms(...programs) {
  const missingPrograms = programs.filter((program) => !which.sync(program, { nothrow: true }));
  if (missingPrograms.length > 0) {
    throw new Error(
      `test:engines needs ${missingPrograms.join(' and ')} on PATH; see docs/speech.md`,
    );
  }
}

export function getPathSetting(name) {
  const value = process.env[name];
  if (!value || !existsSync(value)) {
    throw new Error(`test:engines needs ${name} to name an existing path; see docs/speech.md`);
  }
  return value;
}

export async function runFfmpeg(inputArguments, outputFile) {
  await execa('ffmpeg', ['-nostdin', '-loglevel', 'error', ...inputArguments, outputFile]);
  return outputFile;
}

/** Writes `text` as speech, in the format that `outputFile`'s extension and the options give. */
export async function synthesizeSpeech(text, outputFile, ffmpegOptions = []) {
  const speechFile = `${outputFile}.flite.wav`;
  await execa('flite', ['-voice', 'rms', '-t', text, '-o', speechFile]);
  return runFfmpeg(['-i', speechFile, ...ffmpegOptions], outputFile);
}

/** Shares one real `whisper-server` between the tests of a file. */
export function useWhisperServer() {
  requirePrograms('whisper-server');
  const modelFile = getPathSetting('WHISPER_MODEL_PATH');
  let subprocess;

  const whisperServer = {
    url: '',
    async start() {
      const { port } = new URL(whisperServer.url);
      const options = ['--model', modelFile, '--port', port, '--threads', '1'];
      subprocess = execa('whisper-server', [...options, ...WHISPER_SPEED_OPTIONS], {
        stdio: 'ignore',
        reject: false,
      });
      const recognizer = createWhisperRecognizer(whisperServer.url);
      await vi.waitUntil(recognizer.checkHealth, { timeout: 100_000 });
    },
    async kill() {
      subprocess.kill('SIGKILL');
      await subprocess;
    },
    pause: () => subprocess.kill('SIGSTOP'),
    resume: () => subprocess.kill('SIGCONT'),
  };
  beforeAll(async () => {
    whisperServer.url = `http://127.0.0.1:${await getPort()}`;
    await whisperServer.start();
  });
  afterAll(whisperServer.kill);
  return whisperServer;
}

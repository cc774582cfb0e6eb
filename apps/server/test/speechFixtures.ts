import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { execa } from 'execa';
import { afterAll, onTestFinished } from 'vitest';

export const { signal: neverAbortedSignal } = new AbortController();

/** Returns a function that gives unused paths in a directory, which ends with the test file. */
export function useTemporaryPaths() {
  const directory = mkdtempSync(path.join(tmpdir(), 'sitelog-speech-test-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return (suffix = '') => path.join(directory, `${randomUUID()}${suffix}`);
}

/** Serves `handleRequest` on loopback for the current test, and returns the server's URL. */
export async function startHttpServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

/** Runs a file of src/commands. It sees no speech setting but those in `settings`. */
export function runSpeechCommand(name, commandArguments, settings = {}) {
  const commandFile = fileURLToPath(new URL(`../src/commands/${name}.ts`, import.meta.url));
  return execa(process.execPath, ['--import', 'tsx', commandFile, ...commandArguments], {
    env: { SPEECH_ENGINE_URL: undefined, TRANSLATION_MODELS_DIRECTORY: undefined, ...settings },
    reject: false,
  });
}

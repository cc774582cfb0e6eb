import { fileURLToPath } from 'node:url';

import { execa } from 'execa';

import { createRequestSender } from './testServer';

const ENTRY_PATH = fileURLToPath(new URL('serverProcessEntry.ts', import.meta.url));

/** Starts Node, and resolves with the first match of `readyPattern` in its output. */
export async function startNodeProcess(nodeArguments, environment, readyPattern) {
  const subprocess = execa(process.execPath, nodeArguments, {
    env: environment,
    reject: false,
    forceKillAfterDelay: false,
  });
  const match = await new Promise((resolve, reject) => {
    let output = '';
    subprocess.stdout.on('data', (bytes) => {
      output += bytes;
      if (readyPattern.test(output)) resolve(output.match(readyPattern));
    });
    subprocess.then(({ stderr }) =>
      reject(new Error(`process ended before it was ready: ${stderr}`)),
    );
  });

  /** Resolves with the result of the process. */
  async function endProcess(signal) {
    subprocess.kill(signal);
    return await subprocess;
  }

  return { match, stop: () => endProcess('SIGTERM'), kill: () => endProcess('SIGKILL') };
}

/** Starts an API and its workers in their own process, on a given database and media volume. */
export async function startServerProcess({ databaseUrl, dataDirectory }) {
  const nodeArguments = ['--import', 'tsx', ENTRY_PATH, databaseUrl, dataDirectory];
  const { match, stop, kill } = await startNodeProcess(nodeArguments, {}, /http:\S+/);
  const [url] = match;
  return { url, sendRequest: createRequestSender(url), stop, kill };
}

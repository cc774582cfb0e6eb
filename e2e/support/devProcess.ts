import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';
import getPort from 'get-port';

import { createTemporaryDatabase } from '../../apps/server/dev/databases';
import { StartupError } from '../../apps/server/src/config/startupError';

const REPOSITORY_DIRECTORY = new URL('../..', import.meta.url);

/** Runs `npm run dev` on free ports, as the leader of a process group, like a shell does. */
export async function spawnDev(environment: Record<string, string>) {
  const subprocess = execa('npm', ['run', '--silent', 'dev', '--', '--fake-speech'], {
    cwd: REPOSITORY_DIRECTORY,
    // Vitest's NODE_ENV would make Babel compile the app for tests.
    env: { NODE_ENV: 'development', PORT: '0', PREVIEW_PORT: `${await getPort()}`, ...environment },
    detached: true,
    all: true,
    reject: false,
  });
  return { subprocess };
}

export interface Preview {
  url: string;
  stop(): Promise<void>;
}

/** Starts a preview with its own database and files. `stop` presses Ctrl-C and removes them. */
async function startPreview(): Promise<Preview> {
  const database = await createTemporaryDatabase();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'sitelog-preview-'));
  const { subprocess } = await spawnDev({
    DATABASE_URL: database.url,
    DATA_DIRECTORY: dataDirectory,
  });

  const interrupt = () => {
    if (subprocess.exitCode === null) process.kill(-Number(subprocess.pid), 'SIGINT');
  };
  process.once('exit', interrupt);

  async function stop() {
    process.off('exit', interrupt);
    interrupt();
    await subprocess;
    await database.drop();
    await rm(dataDirectory, { recursive: true, force: true });
  }

  const url = await new Promise<string | undefined>((resolve) => {
    subprocess.stdout.on('data', (chunk) => {
      const match = /^Preview: (\S+)/m.exec(String(chunk));
      if (match) resolve(match[1]);
    });
    void subprocess.then(() => resolve(undefined));
  });
  if (url) return { url, stop };
  await stop();
  throw new StartupError(
    `npm run dev ended before the preview was ready:\n${(await subprocess).all}`,
  );
}

/** Uses the preview at `runningUrl` if there is one, and leaves it running. */
export async function obtainPreview(runningUrl: string | undefined): Promise<Preview> {
  return runningUrl ? { url: runningUrl, stop: async () => {} } : startPreview();
}

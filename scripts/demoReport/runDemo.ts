import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createFakeLocationProvider } from '@sitelog/core/dev/fakeLocationProvider';
import { createFakeRecorder } from '@sitelog/core/dev/fakeRecorder';
import { createNodeServices } from '@sitelog/core/dev/nodeServices';
import {
  createProject,
  startAccountManager,
  systemClock,
  type Account,
  type AccountManager,
} from '@sitelog/core';
import { createTemporaryDatabase } from '@sitelog/server/dev/databases';
import { startDevServer } from '@sitelog/server/dev/devServer';
import { z } from 'zod';

import { convertToClips } from './audioClips';
import { captureEntries } from './captureEntries';
import type { DemoOptions } from './options';
import { syncAndTranscribe } from './syncAndTranscribe';
import { writeReport } from './writeReport';
import { checkChromium } from '../dev/checkChromium';

const EMAIL = 'demo@example.com';
const PROJECT = { name: 'Demo site', client: null, siteLabel: null, vocabulary: null };
const SIGNAL_EXIT_CODES = { SIGINT: 130, SIGTERM: 143 };

/** Run in reverse order, however the command ends. */
const cleanups: (() => Promise<void>)[] = [];
let cleanupRun: Promise<void> | undefined;

function runCleanups(): Promise<void> {
  cleanupRun ??= (async () => {
    for (const cleanup of cleanups.reverse()) await cleanup().catch(console.error);
  })();
  return cleanupRun;
}

async function signIn(manager: AccountManager, apiUrl: string): Promise<Account> {
  await manager.requestCode(EMAIL, 'en');
  const response = await fetch(`${apiUrl}/dev/sign-in-code?email=${EMAIL}`);
  const { code } = z.object({ code: z.string() }).parse(await response.json());
  return manager.signIn(EMAIL, code, 'en');
}

async function runSteps(options: DemoOptions): Promise<void> {
  checkChromium();
  const directory = await mkdtemp(path.join(tmpdir(), 'sitelog-demo-'));
  cleanups.push(() => rm(directory, { recursive: true, force: true }));
  const clipFiles = await convertToClips(options.audioFiles, directory);

  const database = await createTemporaryDatabase();
  cleanups.push(database.drop);
  const server = await startDevServer({
    port: 0,
    databaseUrl: database.url,
    dataDirectory: path.join(directory, 'server'),
    speech: 'detect',
    isSilent: true,
  });
  cleanups.push(server.close);
  if (clipFiles.length > 0) console.log(`Speech: ${server.speechDescription}.`);

  // A computer has no GPS, and a record must not show invented coordinates.
  const locationProvider = createFakeLocationProvider(systemClock);
  locationProvider.setMode('denied');
  const recorder = createFakeRecorder(directory);
  const services = createNodeServices({
    apiUrl: server.url,
    dataDirectory: directory,
    recorder,
    locationProvider,
  });
  const manager = await startAccountManager(services);
  cleanups.push(manager.close);

  const account = await signIn(manager, server.url);
  const projectId = await createProject(account.store, PROJECT);
  const entryIds = await captureEntries(account.capture, recorder, {
    ...options,
    projectId,
    clipFiles,
    directory,
  });
  for (const text of await syncAndTranscribe(account, entryIds)) console.log(`Transcript: ${text}`);
  for (const file of await writeReport(services, account, projectId, options))
    console.log(`Wrote ${file}`);
}

export function runDemo(options: DemoOptions): Promise<void> {
  for (const [signal, exitCode] of Object.entries(SIGNAL_EXIT_CODES)) {
    process.once(signal, () => void runCleanups().then(() => process.exit(exitCode)));
  }
  return runSteps(options).finally(runCleanups);
}

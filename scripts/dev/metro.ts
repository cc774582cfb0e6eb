import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { execaNode } from 'execa';
import getPort from 'get-port';

import { StartupError } from '../../apps/server/src/config/startupError';

const DEV_PROJECT_DIRECTORY = fileURLToPath(new URL('../../apps/mobile/dev', import.meta.url));
const EXPO_CLI_PATH = fileURLToPath(import.meta.resolve('expo/bin/cli'));
const POLL_INTERVAL_MS = 250;

interface MetroOptions {
  port: number;
  apiPort: string;
  isOnLan: boolean;
}

interface Metro {
  /** Resolves to whether Metro ended with a failure of its own. */
  exited: Promise<boolean>;
  stop(): void;
}

/** Expo would answer a busy port with a prompt, so the port is checked first. */
export async function checkPreviewPort(port: number): Promise<void> {
  if ((await getPort({ port })) === port) return;
  throw new StartupError(
    `Port ${port} is already in use. Stop the program that uses it, or set PREVIEW_PORT to another port.`,
  );
}

export function startMetro({ port, apiPort, isOnLan }: MetroOptions): Metro {
  const stopController = new AbortController();
  const args = ['start', '--dev-client', isOnLan ? '--lan' : '--localhost', '--port', `${port}`];
  const subprocess = execaNode(EXPO_CLI_PATH, args, {
    cwd: DEV_PROJECT_DIRECTORY,
    // Makes `localhost` mean 127.0.0.1, which is also the second phone's origin.
    nodeOptions: ['--dns-result-order=ipv4first'],
    env: {
      EXPO_PUBLIC_DEV_API_PORT: apiPort,
      EXPO_OFFLINE: '1',
      // The browser needs neither the download of the native debugger nor Bonjour.
      EXPO_UNSTABLE_HEADLESS: isOnLan ? '0' : '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
    },
    // With a terminal, Expo shows the QR code that a phone needs.
    stdio: isOnLan ? 'inherit' : ['ignore', 'inherit', 'inherit'],
    ipc: false,
    cancelSignal: stopController.signal,
    reject: false,
  });
  return {
    exited: subprocess.then(({ failed }) => failed && !stopController.signal.aborted),
    stop: () => stopController.abort(),
  };
}

/** Builds the browser's bundle, so that the preview opens at once. Metro prints any error in it. */
export async function waitForBundle(previewUrl: string): Promise<void> {
  const response = await fetch(previewUrl).catch(() => null);
  if (!response) return delay(POLL_INTERVAL_MS).then(() => waitForBundle(previewUrl));

  const bundlePath = /<script src="([^"]+)"/.exec(await response.text())?.[1];
  if (!bundlePath) throw new Error(`the page at ${previewUrl} has no script`);
  await (await fetch(new URL(bundlePath, previewUrl))).arrayBuffer();
}

import { chromium, type Browser } from 'playwright-core';
import which from 'which';

const COMMAND_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns the path of `CHROMIUM_PATH`, or of the first Chromium that is installed. */
export function findChromium(): string {
  const { CHROMIUM_PATH } = process.env;
  for (const commandName of CHROMIUM_PATH ? [CHROMIUM_PATH] : COMMAND_NAMES) {
    const executablePath = which.sync(commandName, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
}

export function launchChromium(args: string[] = []): Promise<Browser> {
  // The caller handles signals, so that it can stop its other processes too.
  return chromium.launch({
    executablePath: findChromium(),
    args,
    handleSIGINT: false,
    handleSIGTERM: false,
  });
}

import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import { Command, Option } from 'commander';
import type { Browser } from 'playwright-core';

import { exitWithError, StartupError } from '../../apps/server/src/config/startupError';
import { checkChromium } from '../../scripts/dev/checkChromium';
import { DEFAULT_LOCALE, launchBrowser } from '../support/browser';
import { obtainPreview } from '../support/devProcess';
import { listLayoutProblems } from '../support/layoutProblems';
import { openPhone, type PhoneOptions } from '../support/phone';
import { captureScreen, type Theme } from './capture';
import type { Scenes } from './scene';

const SCENES_DIRECTORY = new URL('scenes/', import.meta.url);

interface Options extends Omit<PhoneOptions, 'previewUrl'> {
  outputDirectory: string;
  filter: string;
  theme?: Theme;
  previewUrl?: string;
}

type NamedScene = [name: string, run: Scenes[string]];

async function loadScenes(filter: RegExp): Promise<NamedScene[]> {
  const namedScenes: NamedScene[] = [];
  for (const fileName of await readdir(SCENES_DIRECTORY)) {
    const { scenes }: { scenes: Scenes } = await import(new URL(fileName, SCENES_DIRECTORY).href);
    namedScenes.push(...Object.entries(scenes).filter(([name]) => filter.test(name)));
  }
  if (namedScenes.length === 0) throw new StartupError(`No scene's name matches ${filter}.`);
  return namedScenes;
}

/** A scene that fails leaves `<name>-FAILED.png`, and does not stop the others. */
async function runScene(
  browser: Browser,
  [name, run]: NamedScene,
  options: Options & PhoneOptions,
) {
  const themes: Theme[] = options.theme ? [options.theme] : ['dark', 'light'];
  const getPath = (stem: string) => path.join(options.outputDirectory, `${stem}.png`);
  const phone = await openPhone(browser, options);

  const capture = (captureName: string) =>
    phone.runInLocale(async () => {
      for (const theme of themes) {
        await captureScreen(phone.page, theme, getPath(`${captureName}-${theme}`));
      }
      console.log([captureName, ...(await listLayoutProblems(phone.page))].join('\n  '));
    });

  try {
    await run(phone, capture);
    await capture(name);
  } catch (error) {
    console.error(`Scene ${name} failed:`, error);
    await phone.page.screenshot({ path: getPath(`${name}-FAILED`) });
    process.exitCode = 1;
  } finally {
    await phone.close();
  }
}

async function takeScreenshots(options: Options) {
  checkChromium();
  const scenes = await loadScenes(new RegExp(options.filter));
  await mkdir(options.outputDirectory, { recursive: true });
  const preview = await obtainPreview(options.previewUrl);
  process.once('SIGINT', () => void preview.stop().finally(() => process.exit(130)));
  try {
    const browser = await launchBrowser();
    for (const scene of scenes) {
      await runScene(browser, scene, { ...options, previewUrl: preview.url });
    }
    await browser.close();
  } finally {
    await preview.stop();
  }
}

new Command('npm run screenshots --')
  .description('Writes <screen>-<state>-<theme>.png for each scene in e2e/screenshots/scenes.')
  .option('--output-directory <directory>', 'where the pictures go', 'screenshots')
  .option('--filter <pattern>', 'a regular expression for scene names', '')
  .option('--width <points>', "the phone's width, such as 320 or 430", Number, 390)
  .addOption(new Option('--theme <theme>', 'one theme only').choices(['light', 'dark']))
  .option('--locale <tag>', "the phone's language", DEFAULT_LOCALE)
  .option('--text-scale <factor>', 'the system text size, 2 for 200%', Number, 1)
  .option('--pixel-ratio <factor>', 'pixels per point', Number, 2)
  .addOption(new Option('--preview-url <url>', 'use a running preview').env('PREVIEW_URL'))
  .action(takeScreenshots)
  .parseAsync()
  .catch(exitWithError);

import type { Browser } from 'playwright-core';

import type { PageLayout, Printer } from '../src';
import { launchChromium } from './chromium';
import { writeTemporaryFile } from './temporaryFiles';

const POINTS_PER_INCH = 72;

/** Long enough for one browser to print all the chunks of a report. */
const IDLE_TIMEOUT_MS = 1500;

let launch: Promise<Browser> | null = null;
let activeCallCount = 0;
let idleTimer: NodeJS.Timeout | undefined;

function toInches(points: number): string {
  return `${points / POINTS_PER_INCH}in`;
}

async function printPage(browser: Browser, html: string, layout: PageLayout): Promise<Uint8Array> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    const { top, right, bottom, left } = layout.marginsPt;
    return await page.pdf({
      width: toInches(layout.widthPt),
      height: toInches(layout.heightPt),
      margin: {
        top: toInches(top),
        right: toInches(right),
        bottom: toInches(bottom),
        left: toInches(left),
      },
      printBackground: true,
    });
  } finally {
    await page.close();
  }
}

/** Closes the shared Chromium now, for a caller that cannot wait for `IDLE_TIMEOUT_MS`. */
export async function closeChromium(): Promise<void> {
  clearTimeout(idleTimer);
  const closing = launch?.then((browser) => browser.close());
  launch = null;
  // A failed launch has already rejected the call that started it.
  await Promise.allSettled([closing]);
}

/**
 * Stands in for expo-print. Like it, this loads nothing that is not inside the HTML. Chromium is
 * launched on demand and closed when idle.
 */
export async function renderPdf(html: string, layout: PageLayout): Promise<Uint8Array> {
  clearTimeout(idleTimer);
  activeCallCount += 1;
  try {
    launch ??= launchChromium();
    return await printPage(await launch, html, layout);
  } finally {
    activeCallCount -= 1;
    if (activeCallCount === 0 && launch)
      idleTimer = setTimeout(() => void closeChromium(), IDLE_TIMEOUT_MS);
  }
}

export function createChromiumPrinter(temporaryDirectory: string): Printer {
  return {
    printToFile: async (html, layout) =>
      writeTemporaryFile(temporaryDirectory, 'pdf', await renderPdf(html, layout)),
  };
}

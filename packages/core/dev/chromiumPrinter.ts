import type { Browser } from 'playwright-core';

import type { PageLayout, Printer } from '../src';
import { launchChromium } from './chromium';
import { writeTemporaryFile } from './temporaryFiles';

const POINTS_PER_INCH = 72;

/** Long enough for one browser to print all the chunks of a report. */
const IDLE_TIMEOUT_MS = 1500;

type RenderPdf = (html: string, layout: PageLayout) => Promise<Uint8Array>;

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

/** Launches Chromium on demand and closes it when idle, so that callers have nothing to close. */
function createPdfRenderer(): RenderPdf {
  let launch: Promise<Browser> | null = null;
  let activeCallCount = 0;
  let idleTimer: NodeJS.Timeout | undefined;

  function closeBrowser(): void {
    // A failed launch has already rejected the call that started it.
    void Promise.allSettled([launch?.then((browser) => browser.close())]);
    launch = null;
  }

  return async (html, layout) => {
    clearTimeout(idleTimer);
    activeCallCount += 1;
    try {
      launch ??= launchChromium();
      return await printPage(await launch, html, layout);
    } finally {
      activeCallCount -= 1;
      if (activeCallCount === 0) idleTimer = setTimeout(closeBrowser, IDLE_TIMEOUT_MS);
    }
  };
}

/** Stands in for expo-print. Like it, this loads nothing that is not inside the HTML. */
export const renderPdf = createPdfRenderer();

export function createChromiumPrinter(temporaryDirectory: string): Printer {
  return {
    printToFile: async (html, layout) =>
      writeTemporaryFile(temporaryDirectory, 'pdf', await renderPdf(html, layout)),
  };
}

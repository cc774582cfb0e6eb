import type { PageLayout, Printer } from '../src';
import { launchChromium } from './chromium';
import { writeTemporaryFile } from './temporaryFiles';

const POINTS_PER_INCH = 72;

function toInches(points: number): string {
  return `${points / POINTS_PER_INCH}in`;
}

/** Stands in for expo-print. Like it, this loads nothing that is not inside the HTML. */
export async function renderPdf(html: string, layout: PageLayout): Promise<Uint8Array> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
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
    await browser.close();
  }
}

export function createChromiumPrinter(temporaryDirectory: string): Printer {
  return {
    printToFile: async (html, layout) =>
      writeTemporaryFile(temporaryDirectory, 'pdf', await renderPdf(html, layout)),
  };
}

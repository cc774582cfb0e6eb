import type { PageLayout, Printer } from '@sitelog/core';
import { Mutex } from 'async-mutex';
import { printToFileAsync, type FilePrintOptions } from 'expo-print';
import pTimeout from 'p-timeout';
import { Platform } from 'react-native';

/** Neither platform settles a call whose web view process was terminated. */
const PRINT_TIMEOUT_MS = 120_000;

function createPrintOptions(html: string, layout: PageLayout): FilePrintOptions {
  // Android takes whole points.
  const pageSize = { width: Math.round(layout.widthPt), height: Math.round(layout.heightPt) };
  if (Platform.OS === 'ios') return { ...pageSize, html, margins: layout.marginsPt };

  const { top, right, bottom, left } = layout.marginsPt;
  const pageStyle = `<style>@page { margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }</style>`;
  // Without `textZoom`, the report's text would follow the phone's font size.
  return { ...pageSize, html: html.replace('</head>', `${pageStyle}</head>`), textZoom: 100 };
}

export function createPrinter(): Printer {
  // Overlapping calls hang.
  const mutex = new Mutex();
  return {
    printToFile: (html, layout) =>
      mutex.runExclusive(async () => {
        const printing = printToFileAsync(createPrintOptions(html, layout));
        const { uri } = await pTimeout(printing, { milliseconds: PRINT_TIMEOUT_MS });
        return uri;
      }),
  };
}

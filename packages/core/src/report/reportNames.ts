import type { Report } from '@sitelog/protocol';

import { REPORT_LABELS, type ReportLanguage } from './labels';
import type { DateRange } from './reportLocale';

/** Crockford's base 32, which has no characters that look alike. */
const REFERENCE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** File systems allow 255 bytes of UTF-8, and the dates and suffix take the rest. */
const MAX_DESCRIPTION_BYTES = 180;

/** Reserved on Windows, significant in a URI, or invisible and able to reorder the name. */
const UNSAFE_CHARACTERS = /[\\/:*?"<>|#%\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

/** Returns 40 random bits of the id as `7K3M-Q9TX`. A counter could repeat on two offline phones. */
export function getReportReference(reportId: string): string {
  const code = parseInt(reportId.slice(-10), 16)
    .toString(32)
    .padStart(8, '0')
    .replace(/./g, (digit) => REFERENCE_ALPHABET.charAt(parseInt(digit, 32)));
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

export function getDefaultReportTitle(language: ReportLanguage, range: DateRange): string {
  const labels = REPORT_LABELS[language];
  return range.fromDate === range.toDate ? labels.dailyTitle : labels.periodTitle;
}

function truncateToBytes(text: string, maxBytes: number): string {
  const encoder = new TextEncoder();
  let truncated = '';
  for (const character of text) {
    if (encoder.encode(truncated + character).length > maxBytes) break;
    truncated += character;
  }
  return truncated;
}

/** Returns the name that a recipient sees. It starts with the date, so that reports sort by it. */
export function getReportFileName(
  report: Pick<Report, 'title' | 'fromDate' | 'toDate' | 'fileIds'>,
  projectName: string,
  volumeIndex: number,
): string {
  const dates = [...new Set([report.fromDate, report.toDate])].join('_');
  const description = `${report.title} - ${projectName}`
    .replace(UNSAFE_CHARACTERS, ' ')
    .replace(/\s+/g, ' ');
  const volumeCount = report.fileIds.length;
  const suffix = volumeCount > 1 ? ` (${volumeIndex + 1}-${volumeCount})` : '';
  return `${dates} ${truncateToBytes(description, MAX_DESCRIPTION_BYTES).trim()}${suffix}.pdf`;
}

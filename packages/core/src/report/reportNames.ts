import type { Report } from '@sitelog/protocol';

import { toFileNamePart } from '../text/toFileNamePart';
import { REPORT_LABELS, type ReportLanguage } from './labels';
import type { DateRange } from './reportLocale';

/** Crockford's base 32, which has no characters that look alike. */
const REFERENCE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** File systems allow 255 bytes of UTF-8, and the dates and suffix take the rest. */
const MAX_DESCRIPTION_BYTES = 180;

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

/** Returns the name that a recipient sees. It starts with the date, so that reports sort by it. */
export function getReportFileName(
  report: Pick<Report, 'title' | 'fromDate' | 'toDate' | 'fileIds'>,
  projectName: string,
  volumeIndex: number,
): string {
  const dates = [...new Set([report.fromDate, report.toDate])].join('_');
  const description = toFileNamePart(`${report.title} - ${projectName}`, MAX_DESCRIPTION_BYTES);
  const volumeCount = report.fileIds.length;
  const suffix = volumeCount > 1 ? ` (${volumeIndex + 1}-${volumeCount})` : '';
  return `${dates} ${description}${suffix}.pdf`;
}

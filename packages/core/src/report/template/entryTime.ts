import { findLanguage, type Entry } from '@sitelog/protocol';

import { formatDateHeading, formatLocalDate, formatTime, toLocalDate } from '../../time/localTime';
import { LONG_DATE_FORMAT, SHORT_DATE_FORMAT } from '../reportLocale';

export function formatDayTitle(date: string, locale: string): string {
  return formatDateHeading(date, locale, { weekday: 'long', ...LONG_DATE_FORMAT });
}

export function formatDateTime(timestamp: string, tzOffsetMin: number, locale: string): string {
  const date = formatLocalDate(toLocalDate(timestamp, tzOffsetMin), locale, SHORT_DATE_FORMAT);
  const comma = findLanguage(locale) === 'ar' ? '،' : ',';
  return `${date}${comma} ${formatTime(timestamp, tzOffsetMin, locale)}`;
}

/** Formats an instant in the entry's own time zone, with its date when that is another day. */
export function formatEntryTime(entry: Entry, timestamp: string, locale: string): string {
  const isSameDay = toLocalDate(timestamp, entry.tzOffsetMin) === entry.localDate;
  return (isSameDay ? formatTime : formatDateTime)(timestamp, entry.tzOffsetMin, locale);
}

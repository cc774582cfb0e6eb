import type { Entry } from '@sitelog/protocol';

import { formatLocalDate, formatTime, toLocalDate } from '../../time/localTime';

/** Formats an instant in the entry's own time zone, with its date when that is another day. */
export function formatEntryTime(entry: Entry, timestamp: string, locale: string): string {
  const time = formatTime(timestamp, entry.tzOffsetMin, locale);
  const localDate = toLocalDate(timestamp, entry.tzOffsetMin);
  if (localDate === entry.localDate) return time;
  const dateFormat = { day: 'numeric', month: 'short', year: 'numeric' } as const;
  return `${formatLocalDate(localDate, locale, dateFormat)}, ${time}`;
}

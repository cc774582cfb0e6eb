import type { Clock } from '../ports';

const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/**
 * Returns a date whose UTC fields read as the wall clock at `tzOffsetMin`. Format it with
 * `timeZone: 'UTC'`, so that a time reads the same on every phone.
 */
export function toWallClockDate(timestamp: string | number, tzOffsetMin: number): Date {
  return new Date(new Date(timestamp).getTime() + tzOffsetMin * MINUTE_MS);
}

export function toLocalDate(timestamp: string | number, tzOffsetMin: number): string {
  return toWallClockDate(timestamp, tzOffsetMin).toISOString().slice(0, 10);
}

export function getToday(clock: Clock): string {
  const timeMs = clock.getTimeMs();
  return toLocalDate(timeMs, clock.getTzOffsetMin(timeMs));
}

/** Local dates are counted in UTC, where no day is shortened by daylight saving. */
export function addDays(localDate: string, dayCount: number): string {
  return toLocalDate(Date.parse(localDate) + dayCount * DAY_MS, 0);
}

export function formatTime(timestamp: string, tzOffsetMin: number, locale: string): string {
  return getDateFormat(locale, { hour: '2-digit', minute: '2-digit' }).format(
    toWallClockDate(timestamp, tzOffsetMin),
  );
}

export function formatLocalDate(
  localDate: string,
  locale: string,
  options: Intl.DateTimeFormatOptions,
): string {
  return getDateFormat(locale, options).format(Date.parse(localDate));
}

/** Returns a date for a heading. Spanish, French and Polish write weekdays in lower case. */
export function formatDateHeading(
  localDate: string,
  locale: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const text = formatLocalDate(localDate, locale, options);
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns `0:24`, `10:00` or `1:02:03`. */
export function formatDuration(durationSec: number): string {
  const [hours, minutes, seconds] = [durationSec / 3600, (durationSec / 60) % 60, durationSec % 60];
  const padNumber = (value: number): string => String(Math.floor(value)).padStart(2, '0');
  return hours >= 1
    ? `${Math.floor(hours)}:${padNumber(minutes)}:${padNumber(seconds)}`
    : `${Math.floor(minutes)}:${padNumber(seconds)}`;
}

/** Creating a formatter crosses into native code on Hermes, which is too slow for each list row. */
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = JSON.stringify([locale, options]);
  const format =
    dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
  dateFormats.set(key, format);
  return format;
}

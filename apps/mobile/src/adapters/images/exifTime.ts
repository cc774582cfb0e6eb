const EXIF_TIME_PATTERN = /^([1-9]\d{3}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/;
const EXIF_OFFSET_PATTERN = /^[+-]\d\d:\d\d$/;

/**
 * Returns when a photo was taken, or null if its EXIF data does not say. A time without an offset
 * is read in the phone's time zone; the Android picker never passes the offset on.
 */
export function getExifTime(exif: Record<string, unknown>): string | null {
  const match = EXIF_TIME_PATTERN.exec(String(exif.DateTimeOriginal));
  if (!match) return null;
  const [, year, month, day, time] = match;
  const offset = EXIF_OFFSET_PATTERN.exec(String(exif.OffsetTimeOriginal))?.[0] ?? '';
  const date = new Date(`${year}-${month}-${day}T${time}${offset}`);
  return Number.isNaN(date.getTime()) ? null : date.toISOString();
}

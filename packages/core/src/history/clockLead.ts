import type { Entry } from '@sitelog/protocol';
import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';

/** Clocks that are set by the network differ by less than this. */
const CLOCK_TOLERANCE_MIN = 2;

export interface ClockLead {
  unit: 'minutes' | 'hours' | 'days';
  count: number;
}

/**
 * Returns roughly how far the recording time lies after the receipt, which only a phone clock that
 * is ahead can cause. A later receipt says nothing about the clock, since the phone may be offline.
 */
export function getClockLead({
  recordedAt,
  receivedAt,
}: Pick<Entry, 'recordedAt' | 'receivedAt'>): ClockLead | null {
  if (receivedAt === null) return null;
  const leadMin = Math.round(
    (Date.parse(recordedAt) - Date.parse(receivedAt)) / millisecondsInMinute,
  );
  if (leadMin <= CLOCK_TOLERANCE_MIN) return null;
  if (leadMin < minutesInHour) return { unit: 'minutes', count: leadMin };
  if (leadMin < minutesInDay) return { unit: 'hours', count: Math.round(leadMin / minutesInHour) };
  return { unit: 'days', count: Math.round(leadMin / minutesInDay) };
}

import { MAX_DELAY_MIN } from '@sitelog/protocol';
import { minutesInHour } from 'date-fns/constants';
import { z } from 'zod';

import { parseHours, parseNumber } from '../text/parseNumber';

export interface DurationTexts {
  hours: string;
  minutes: string;
}

function createPartSchema(parseText: (text: string) => number | null): z.ZodType<number, string> {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? 0 : parseText(text)))
    .pipe(z.number().nonnegative());
}

/** Turns typed hours and minutes into `delayMin`. Blank or zero means no duration. */
export const delayDurationSchema: z.ZodType<number | null, DurationTexts> = z
  .object({ hours: createPartSchema(parseHours), minutes: createPartSchema(parseNumber) })
  .transform(({ hours, minutes }) => Math.round(hours * minutesInHour + minutes))
  .refine((delayMin) => delayMin <= MAX_DELAY_MIN, { path: ['hours'] })
  .transform((delayMin) => delayMin || null);

export function toDurationTexts(delayMin: number | null): DurationTexts {
  const totalMin = delayMin ?? 0;
  return {
    hours: String(Math.floor(totalMin / minutesInHour) || ''),
    minutes: String(totalMin % minutesInHour || ''),
  };
}

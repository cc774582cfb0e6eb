import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  lineSchema,
  localDateSchema,
  timestampSchema,
} from '../fields';
import { MAX_CREW_SIZE, MAX_DAY_NOTE_LENGTH } from '../limits';

/** The fields that identify a row belonging to one day of a project. */
export const dayFields = { id: idSchema, projectId: idSchema, date: localDateSchema };

const hoursSchema = z.number().min(0).max(24);

export const weatherSchema = z.enum(['clear', 'cloudy', 'rain', 'wind', 'snow']);
export type Weather = z.infer<typeof weatherSchema>;

/**
 * Its id is derived from the project and date. A phone creates it empty and then updates it,
 * because the server ignores the second of two creations.
 */
export const daySheetSchema = z.object({
  ...dayFields,
  weather: weatherSchema.nullable(),
  temperatureC: z.number().min(-70).max(70).nullable(),
  note: createTextSchema(MAX_DAY_NOTE_LENGTH).nullable(),
  isNoWorkDay: z.boolean(),
  noWorkReason: lineSchema.nullable(),
});
export type DaySheet = z.infer<typeof daySheetSchema>;

const resourceFields = {
  ...dayFields,
  createdAt: timestampSchema,
  /** A copied row has a derived id, so it is hidden instead of deleted and can be copied again. */
  isRemoved: z.boolean(),
  /** Gives the row's copies their ids. Set by a copy or the first rename, and then never changed. */
  originalNameId: idSchema.nullable(),
};

export const crewSchema = z.object({
  ...resourceFields,
  company: lineSchema.min(1),
  trade: lineSchema.nullable(),
  peopleCount: z.int().min(0).max(MAX_CREW_SIZE),
  /** Worked by each person. */
  hours: hoursSchema.nullable(),
});
export type Crew = z.infer<typeof crewSchema>;

export const equipmentSchema = z.object({
  ...resourceFields,
  name: lineSchema.min(1),
  workingHours: hoursSchema.nullable(),
  idleHours: hoursSchema.nullable(),
});
export type Equipment = z.infer<typeof equipmentSchema>;

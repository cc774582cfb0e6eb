import { z } from 'zod';

import { idSchema, lineSchema, localDateSchema, timestampSchema, tzOffsetSchema } from '../fields';
import { languageSchema } from '../languages';
import { MAX_DELAY_MIN } from '../limits';

export const categorySchema = z.enum([
  'progress',
  'inspection',
  'defect',
  'delay',
  'safety',
  'delivery',
  'instruction',
  'visitor',
]);
export type Category = z.infer<typeof categorySchema>;

/**
 * What a user can add to an entry. A delay's or defect's fields stay when the category changes, so
 * that a mistaken tap loses nothing, and they count only under their own category.
 */
export const entryDetailsSchema = z.object({
  title: lineSchema.nullable(),
  category: categorySchema.nullable(),
  /** Such as "Level 2, grid B2". */
  siteLocation: lineSchema.nullable(),
  delayMin: z.int().positive().max(MAX_DELAY_MIN).nullable(),
  delayCause: lineSchema.nullable(),
  defectCompany: lineSchema.nullable(),
  defectDueDate: localDateSchema.nullable(),
  /** Null while the defect is open. */
  defectClosedAt: timestampSchema.nullable(),
  /** The entry that shows the repair. It may have been deleted since. */
  defectClosingEntryId: idSchema.nullable(),
});
export type EntryDetails = z.infer<typeof entryDetailsSchema>;

export const entrySchema = z.object({
  id: idSchema,
  projectId: idSchema,
  ...entryDetailsSchema.shape,
  recordedAt: timestampSchema,
  tzOffsetMin: tzOffsetSchema,
  localDate: localDateSchema,
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  accuracyM: z.number().nonnegative().nullable(),
  locationStatus: z.enum(['ok', 'denied', 'unavailable']),
  spokenLang: languageSchema,
  transcriptLang: languageSchema,
  updatedAt: timestampSchema,
  /** When a photo was last removed from the saved entry. */
  photoRemovedAt: timestampSchema.nullable(),
  /** Stamped by the server. Null on a phone until the entry has been pulled back. */
  receivedAt: timestampSchema.nullable(),
  /** Assigned by the server when the entry first is a defect, and never reused in its project. */
  defectNumber: z.int32().positive().nullable(),
});
export type Entry = z.infer<typeof entrySchema>;

/** The fields that identify a row belonging to an entry. */
export const entryChildFields = { id: idSchema, projectId: idSchema, entryId: idSchema };

import { z } from 'zod';

import { idSchema, lineSchema, localDateSchema, timestampSchema } from '../fields';
import { languageSchema } from '../languages';

const MAX_TZ_OFFSET_MIN = 14 * 60;

export const entrySchema = z.object({
  id: idSchema,
  projectId: idSchema,
  title: lineSchema.nullable(),
  recordedAt: timestampSchema,
  /** Minutes east of UTC where the entry was recorded: 60 in Stockholm in winter. */
  tzOffsetMin: z.int().min(-MAX_TZ_OFFSET_MIN).max(MAX_TZ_OFFSET_MIN),
  localDate: localDateSchema,
  lat: z.number().min(-90).max(90).nullable(),
  lng: z.number().min(-180).max(180).nullable(),
  accuracyM: z.number().nonnegative().nullable(),
  locationStatus: z.enum(['ok', 'denied', 'unavailable']),
  spokenLang: languageSchema,
  transcriptLang: languageSchema,
  updatedAt: timestampSchema,
  /** Stamped by the server. Null on a phone until the entry has been pulled back. */
  receivedAt: timestampSchema.nullable(),
});
export type Entry = z.infer<typeof entrySchema>;

/** The fields that identify a row belonging to an entry. */
export const entryChildFields = { id: idSchema, projectId: idSchema, entryId: idSchema };

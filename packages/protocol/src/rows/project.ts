import { z } from 'zod';

import {
  createLineSchema,
  createTextSchema,
  idSchema,
  lineSchema,
  timestampSchema,
} from '../fields';
import { MAX_PROJECT_NAME_LENGTH, MAX_VOCABULARY_LENGTH } from '../limits';

export const projectSchema = z.object({
  id: idSchema,
  name: createLineSchema(MAX_PROJECT_NAME_LENGTH).min(1),
  client: lineSchema.nullable(),
  siteLabel: lineSchema.nullable(),
  /** Names and trade terms, separated by commas or line breaks, for the recognizer's prompt. */
  vocabulary: createTextSchema(MAX_VOCABULARY_LENGTH).nullable(),
  status: z.enum(['active', 'archived']),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Project = z.infer<typeof projectSchema>;

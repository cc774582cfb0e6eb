import { z } from 'zod';

import { idSchema } from '../fields';
import { languageSchema } from '../languages';
import { transcriptErrorCodeSchema } from '../rows/transcript';

export const transcriptionRequestSchema = z.object({
  entryId: idSchema,
  /** The clip's remote path, from `getRemotePath`. */
  audioPath: z.string().max(300),
  spokenLang: languageSchema,
  transcriptLang: languageSchema,
  /** Repeating a request with the same id starts no second job. A manual retry has a new id. */
  requestId: idSchema,
});
export type TranscriptionRequest = z.infer<typeof transcriptionRequestSchema>;

export const transcriptionResultSchema = z.discriminatedUnion('status', [
  z.object({
    entryId: idSchema,
    status: z.literal('done'),
    /** The text in the spoken language. Empty when no speech was detected. */
    original: z.string(),
    text: z.string(),
  }),
  z.object({ entryId: idSchema, status: z.literal('processing') }),
  z.object({
    entryId: idSchema,
    status: z.literal('failed'),
    errorCode: transcriptErrorCodeSchema,
    isRetryable: z.boolean(),
    /** The text in the spoken language, when only the translation failed. */
    original: z.string().nullable(),
  }),
]);
export type TranscriptionResult = z.infer<typeof transcriptionResultSchema>;

import { z } from 'zod';

import { createTextSchema, idSchema, timestampSchema } from '../fields';
import { MAX_TRANSCRIPT_LENGTH } from '../limits';
import { entryChildFields } from './entry';

const transcriptTextSchema = createTextSchema(MAX_TRANSCRIPT_LENGTH);

export const transcriptErrorCodeSchema = z.enum([
  'audio_unreadable',
  'audio_too_long',
  'engine_failed',
  'translation_failed',
  'language_unsupported',
  'transcript_too_long',
  'refused',
  'invalid_response',
]);
export type TranscriptErrorCode = z.infer<typeof transcriptErrorCodeSchema>;

/** The machine's text. A user's corrections are separate rows, so no result can overwrite one. */
export const transcriptSchema = z.object({
  ...entryChildFields,
  /** Empty with status `done` means that no speech was detected. */
  text: transcriptTextSchema,
  /** The text in the spoken language, when that differs from the transcript language. */
  originalText: transcriptTextSchema.nullable(),
  status: z.enum(['pending', 'processing', 'done', 'failed']),
  errorCode: transcriptErrorCodeSchema.nullable(),
  attempts: z.int32().nonnegative(),
  /** The edits that the user agreed to replace, recorded when that retry succeeded. */
  supersededEditIds: z.array(idSchema),
});
export type Transcript = z.infer<typeof transcriptSchema>;

/** One correction, append-only. The highest `(revision, id)` that is not superseded is shown. */
export const transcriptEditSchema = z.object({
  ...entryChildFields,
  /** One more than the highest revision that the editing phone had, so no clock orders edits. */
  revision: z.int32().positive(),
  text: transcriptTextSchema,
  editedAt: timestampSchema,
});
export type TranscriptEdit = z.infer<typeof transcriptEditSchema>;

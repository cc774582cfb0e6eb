import { z } from 'zod';

import { idSchema, lineSchema, timestampSchema } from '../fields';
import { MAX_PHOTO_POSITION } from '../limits';
import { annotationSchema } from './annotation';
import { entryChildFields } from './entry';

export const photoSchema = z.object({
  ...entryChildFields,
  /** Two phones can add photos at one position, so order by `position` and then by `id`. */
  position: z.int().nonnegative().max(MAX_PHOTO_POSITION),
  takenAt: timestampSchema,
  /** When it was added to its saved entry. Null for a photo that was saved with the entry. */
  addedAt: timestampSchema.nullable(),
  caption: lineSchema.nullable(),
  /** True for a photo chosen from the library instead of taken for this entry. */
  isImported: z.boolean(),
  /** Size of the upright original. An annotated photo has the aspect ratio of `annotation.crop`. */
  width: z.int32().positive(),
  height: z.int32().positive(),
  originalFileId: idSchema,
  annotation: annotationSchema.nullable(),
  annotatedFileId: idSchema.nullable(),
  /** Downscaled copies without EXIF, of the annotated image if there is one. */
  thumbnailFileId: idSchema,
  printFileId: idSchema,
});
export type Photo = z.infer<typeof photoSchema>;

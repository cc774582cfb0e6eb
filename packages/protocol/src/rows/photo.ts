import { z } from 'zod';

import { idSchema, lineSchema, timestampSchema } from '../fields';
import { MAX_PHOTOS_PER_ENTRY } from '../limits';
import { annotationSchema } from './annotation';
import { entryChildFields } from './entry';

export const photoSchema = z.object({
  ...entryChildFields,
  position: z.int().nonnegative().lt(MAX_PHOTOS_PER_ENTRY),
  takenAt: timestampSchema,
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

import { z } from 'zod';

import { timestampSchema } from '../fields';

export const uploadQuerySchema = z.object({
  /** The index in the file of the chunk's first byte. It must not exceed `uploadedBytes`. */
  offset: z.coerce.number().int().nonnegative().default(0),
});

/** The response to `PUT /media/{path}` and to `GET /media/{path}/status`. */
export const uploadStatusSchema = z.object({
  /** The offset of the next chunk. It stays below the file's size until `uploadedAt` is set. */
  uploadedBytes: z.int(),
  uploadedAt: timestampSchema.nullable(),
});
export type UploadStatus = z.infer<typeof uploadStatusSchema>;

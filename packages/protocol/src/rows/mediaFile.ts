import { z } from 'zod';

import { idSchema, sha256Schema, timestampSchema } from '../fields';
import { MAX_AUDIO_FILE_BYTES, MAX_PHOTO_FILE_BYTES, MAX_REPORT_FILE_BYTES } from '../limits';

export const FILE_FORMATS = {
  m4a: { contentType: 'audio/mp4', maxBytes: MAX_AUDIO_FILE_BYTES },
  wav: { contentType: 'audio/wav', maxBytes: MAX_AUDIO_FILE_BYTES },
  jpg: { contentType: 'image/jpeg', maxBytes: MAX_PHOTO_FILE_BYTES },
  pdf: { contentType: 'application/pdf', maxBytes: MAX_REPORT_FILE_BYTES },
} as const;

/** One immutable file. It belongs to an entry or to a report. */
export const mediaFileSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  entryId: idSchema.nullable(),
  reportId: idSchema.nullable(),
  /** Set, with `entryId`, for every version and copy of a photo. */
  photoId: idSchema.nullable(),
  kind: z.enum(['audio', 'thumbnail', 'print', 'annotated', 'original', 'report']),
  extension: z.enum(['m4a', 'wav', 'jpg', 'pdf']),
  sizeBytes: z.int32().positive(),
  sha256: sha256Schema,
  /** Stamped by the server once the whole file is verified and on disk. */
  uploadedAt: timestampSchema.nullable(),
});
export type MediaFile = z.infer<typeof mediaFileSchema>;

export function getFileName(file: Pick<MediaFile, 'id' | 'extension'>): string {
  return `${file.id}.${file.extension}`;
}

/** Returns the file's path below `/media/`, which is also its path below the media directory. */
export function getRemotePath(
  userId: string,
  file: Pick<MediaFile, 'id' | 'extension' | 'projectId' | 'entryId' | 'reportId'>,
): string {
  const owner = file.entryId === null ? `reports/${file.reportId}` : `entries/${file.entryId}`;
  return `users/${userId}/projects/${file.projectId}/${owner}/${getFileName(file)}`;
}

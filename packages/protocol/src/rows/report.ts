import { z } from 'zod';

import { idSchema, lineSchema, localDateSchema, timestampSchema } from '../fields';

/** The ids of this many entries take 2 MB, which fits in one push batch. */
export const MAX_REPORT_ENTRY_COUNT = 50_000;

export const audioLinkTokenSchema = z.string().regex(/^[0-9a-f]{32}$/);

export const reportSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  title: lineSchema.min(1),
  inspectorName: lineSchema,
  fromDate: localDateSchema,
  toDate: localDateSchema,
  entryIds: z.array(idSchema).max(MAX_REPORT_ENTRY_COUNT),
  includePhotos: z.boolean(),
  includeGps: z.boolean(),
  includeAudioLinks: z.boolean(),
  /** 128 random bits. Null when the report has no audio links or they were turned off. */
  audioLinkToken: audioLinkTokenSchema.nullable(),
  /** The PDF of each volume, in order. */
  fileIds: z.array(idSchema).min(1),
  createdAt: timestampSchema,
});
export type Report = z.infer<typeof reportSchema>;

/** Returns the path of the public page that plays one entry's clips. */
export function getAudioLinkPath(audioLinkToken: string, entryId: string): string {
  return `/listen/${audioLinkToken}/${entryId}`;
}

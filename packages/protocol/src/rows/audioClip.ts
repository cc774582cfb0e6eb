import { z } from 'zod';

import { idSchema } from '../fields';
import { MAX_CLIP_DURATION_SEC, MAX_CLIPS_PER_ENTRY, MAX_WAVEFORM_LENGTH } from '../limits';
import { entryChildFields } from './entry';

export const audioClipSchema = z.object({
  ...entryChildFields,
  position: z.int().nonnegative().lt(MAX_CLIPS_PER_ENTRY),
  fileId: idSchema,
  durationSec: z.int().positive().max(MAX_CLIP_DURATION_SEC),
  /** Loudness from 0 to 100 in equal slices of the clip, drawn by the player. */
  waveform: z.array(z.int().min(0).max(100)).max(MAX_WAVEFORM_LENGTH),
});
export type AudioClip = z.infer<typeof audioClipSchema>;

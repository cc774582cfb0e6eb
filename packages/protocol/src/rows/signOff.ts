import { z } from 'zod';

import { idSchema, lineSchema, sha256Schema, timestampSchema, tzOffsetSchema } from '../fields';
import { MAX_SIGNATURE_LENGTH, MAX_SIGNED_ITEM_COUNT } from '../limits';
import { dayFields } from './daySheet';

export const SIGNATURE_SIZE = { width: 600, height: 300 };

const signedItemSchema = z.object({
  kind: z.enum(['entry', 'daySheet', 'crew', 'equipment']),
  id: idSchema,
  /** Of the item's content when it was signed. */
  sha256: sha256Schema,
  /** An entry's time, which names it after it has been deleted. */
  recordedAt: timestampSchema.nullable(),
});
export type SignedItem = z.infer<typeof signedItemSchema>;

/** Append-only: signing a day again adds a row. The highest `(revision, id)` is the current one. */
export const signOffSchema = z.object({
  ...dayFields,
  revision: z.int32().positive(),
  signerName: lineSchema.min(1),
  /** SVG path data in a box of `SIGNATURE_SIZE`. */
  signature: z
    .string()
    .max(MAX_SIGNATURE_LENGTH)
    .regex(/^M[\dMLQ. -]+$/),
  signedAt: timestampSchema,
  tzOffsetMin: tzOffsetSchema,
  items: z.array(signedItemSchema).max(MAX_SIGNED_ITEM_COUNT),
  /** Stamped by the server. Null on a phone until the row has been pulled back. */
  receivedAt: timestampSchema.nullable(),
});
export type SignOff = z.infer<typeof signOffSchema>;

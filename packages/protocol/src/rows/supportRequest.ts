import { z } from 'zod';

import { createTextSchema, idSchema, timestampSchema } from '../fields';
import { MAX_SUPPORT_MESSAGE_LENGTH } from '../limits';

export const supportRequestSchema = z.object({
  id: idSchema,
  message: createTextSchema(MAX_SUPPORT_MESSAGE_LENGTH).min(1),
  /** Stamped by the server from the account's plan. Null on a phone until pulled back. */
  priority: z.boolean().nullable(),
  createdAt: timestampSchema,
});
export type SupportRequest = z.infer<typeof supportRequestSchema>;

import { z } from 'zod';

import { idSchema, timestampSchema } from '../fields';
import { languageSchema } from '../languages';

export const planSchema = z.enum(['free', 'pro']);
export type Plan = z.infer<typeof planSchema>;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  plan: planSchema,
  defaultSpokenLang: languageSchema,
  defaultTranscriptLang: languageSchema,
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

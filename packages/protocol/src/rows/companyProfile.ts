import { z } from 'zod';

import { idSchema, lineSchema } from '../fields';
import { MAX_LOGO_LENGTH } from '../limits';

/** The letterhead of an account's reports. Like a day sheet, it has a derived id. */
export const companyProfileSchema = z.object({
  id: idSchema,
  name: lineSchema.nullable(),
  /** A data URI. It is small enough to sync as text, so every phone has it for offline reports. */
  logo: z
    .string()
    .max(MAX_LOGO_LENGTH)
    .regex(/^data:image\/(png|jpeg);base64,[A-Za-z0-9+/]+={0,2}$/)
    .nullable(),
});
export type CompanyProfile = z.infer<typeof companyProfileSchema>;

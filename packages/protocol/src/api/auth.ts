import { z } from 'zod';

import { timestampSchema } from '../fields';
import { languageSchema } from '../languages';
import { SIGN_IN_CODE_LENGTH } from '../limits';
import { userSchema } from '../rows/user';
import { toAsciiDigits } from '../toAsciiDigits';

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z.string().trim().toLowerCase().max(MAX_EMAIL_LENGTH).check(z.email());

/** Accepts a code as people paste it: `123 456`, `123-456`, or full-width digits. */
export const signInCodeSchema = z
  .string()
  .overwrite((code) => toAsciiDigits(code.normalize('NFKC')).replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`));

export const requestCodeRequestSchema = z.object({
  email: emailSchema,
  /** The language of the e-mail. */
  language: languageSchema.optional(),
});

export const verifyCodeRequestSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  /** The default spoken and transcript language, if this sign-in creates the account. */
  language: languageSchema.optional(),
});

export const refreshRequestSchema = z.object({ refreshToken: z.string().max(200) });

export const refreshResponseSchema = z.object({
  sessionToken: z.string(),
  expiresAt: timestampSchema,
});

export const verifyCodeResponseSchema = refreshResponseSchema.extend({
  refreshToken: z.string(),
  user: userSchema,
});

/** The body of a success that has nothing to return. */
export const emptyResponseSchema = z.object({});

import { z } from 'zod';

/** Adapts a nullable field of the protocol to a text input, where blank means null. */
export function createOptionalField(
  schema: z.ZodType<string | null, string | null>,
): z.ZodType<string | null, string> {
  return z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(schema);
}

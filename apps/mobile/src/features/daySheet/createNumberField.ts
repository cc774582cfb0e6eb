import { z } from 'zod';

/** Adapts a number of the protocol to a text input. Blank means null, and unreadable text fails. */
export function createNumberField<Value extends number | null>(
  parseText: (text: string) => number | null,
  schema: z.ZodType<Value>,
): z.ZodType<Value, string> {
  return z
    .string()
    .transform((text): unknown => (text.trim() === '' ? null : (parseText(text) ?? NaN)))
    .pipe(schema);
}

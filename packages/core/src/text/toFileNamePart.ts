/** Reserved on Windows, significant in a URI, or invisible and able to reorder the name. */
const UNSAFE_CHARACTERS = /[\\/:*?"<>|#%\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

/** Returns `text` as the middle of a file name that is valid on every system, in any script. */
export function toFileNamePart(text: string, maxBytes: number): string {
  const safeText = text.replace(UNSAFE_CHARACTERS, ' ').replace(/\s+/g, ' ').trim();
  const encoder = new TextEncoder();
  const bytes = encoder.encode(safeText);
  if (bytes.length <= maxBytes) return safeText;

  const characters = [...safeText].slice(0, maxBytes);
  while (encoder.encode(characters.join('')).length > maxBytes) characters.pop();
  return characters.join('').trim();
}

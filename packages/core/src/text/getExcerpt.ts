/** Returns `text` on one line, cut to `maxLength` characters, between words where it has any. */
export function getExcerpt(text: string, maxLength: number): string {
  const characters = [...text.trim().replace(/\s+/g, ' ')];
  if (characters.length <= maxLength) return characters.join('');
  const spaceIndex = characters.lastIndexOf(' ', maxLength);
  return `${characters.slice(0, spaceIndex > maxLength / 2 ? spaceIndex : maxLength).join('')}…`;
}

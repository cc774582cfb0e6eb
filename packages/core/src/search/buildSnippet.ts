import type { TextRange } from './searchText';

const LEADING_LENGTH = 32;
const SNIPPET_LENGTH = 160;

export type Snippet = { text: string; isMatch: boolean }[];

/** Starts shortly before `matchStart`, at a word if there is one. */
function findSnippetStart(text: string, matchStart: number): number {
  if (matchStart <= LEADING_LENGTH) return 0;
  const spaceIndex = text.indexOf(' ', matchStart - LEADING_LENGTH);
  return spaceIndex !== -1 && spaceIndex < matchStart ? spaceIndex + 1 : matchStart;
}

/** Cuts `text` around its first match, and splits it into matched and other parts. */
export function buildSnippet(text: string, matches: TextRange[]): Snippet {
  const start = findSnippetStart(text, matches[0]?.start ?? 0);
  const end = start + SNIPPET_LENGTH;
  const parts: Snippet = [{ text: start > 0 ? '…' : '', isMatch: false }];

  let index = start;
  for (const match of matches.filter((range) => range.start < end)) {
    parts.push({ text: text.slice(index, match.start), isMatch: false });
    parts.push({ text: text.slice(match.start, match.end), isMatch: true });
    index = match.end;
  }
  parts.push({ text: text.slice(index, end) + (end < text.length ? '…' : ''), isMatch: false });

  return parts
    .filter((part) => part.text !== '')
    .map((part) => ({ ...part, text: part.text.replace(/\s+/g, ' ') }));
}

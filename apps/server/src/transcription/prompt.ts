/** Joins lists of terms into one sentence, so that Whisper continues with punctuation. */
export function createPrompt(termLists: string[]): string {
  const terms = termLists
    .flatMap((list) => list.split(/[,;，、；،](?!\d)|[\r\n]/))
    .map((term) => term.trim().replace(/\s+/g, ' '))
    .filter(Boolean);
  return terms.length > 0 ? `${[...new Set(terms)].join(', ')}.` : '';
}

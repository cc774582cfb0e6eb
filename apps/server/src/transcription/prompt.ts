/** Lists the project's name and vocabulary as a sentence, a style that Whisper then continues. */
export function createPrompt(projectName: string, vocabulary: string | null): string {
  const terms = [projectName, ...(vocabulary ?? '').split(/[,;\r\n，、；،]/)]
    .map((term) => term.trim().replace(/\s+/g, ' '))
    .filter(Boolean);
  return terms.length > 0 ? `${[...new Set(terms)].join(', ')}.` : '';
}

import type { Language } from '@sitelog/protocol';

const LANGUAGES_WITHOUT_SPACES: Language[] = ['ja', 'zh'];

/** Bergamot's own splitter does not know the full stops of Chinese, Japanese and Hindi. */
export function splitSentences(text: string, language: Language): string[] {
  const segments = new Intl.Segmenter(language, { granularity: 'sentence' }).segment(text);
  return Array.from(segments, ({ segment }) => segment.trim()).filter(Boolean);
}

export function joinSentences(sentences: string[], language: Language): string {
  return sentences.join(LANGUAGES_WITHOUT_SPACES.includes(language) ? '' : ' ');
}

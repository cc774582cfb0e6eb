import { readFile } from 'node:fs/promises';

import type { Language } from '@sitelog/protocol';

import type { SpeechEngines, SpeechRecognizer, Translator } from '../src/transcription/engines';

const ESTIMATED_BYTES_PER_SEC = 8000;

type SampleNote = { en: string } & Partial<Record<Language, string>>;

const SAMPLE_NOTE: SampleNote = {
  en: 'Sample text: Crack in wall B2. The scaffolding on the north side needs inspection.',
  de: 'Beispieltext: Riss in Wand B2. Das Gerüst an der Nordseite muss geprüft werden.',
  es: 'Texto de ejemplo: Grieta en el muro B2. Hay que inspeccionar el andamio del lado norte.',
  fr: 'Texte d’exemple : Fissure dans le mur B2. L’échafaudage côté nord doit être inspecté.',
  it: 'Testo di esempio: Crepa nel muro B2. Il ponteggio sul lato nord va ispezionato.',
  pl: 'Tekst przykładowy: Pęknięcie w ścianie B2. Rusztowanie od północy wymaga przeglądu.',
  pt: 'Texto de exemplo: Fissura na parede B2. O andaime do lado norte precisa de inspeção.',
  uk: 'Зразок тексту: Тріщина в стіні B2. Риштування з північного боку потребує огляду.',
};

/** Returns what the fake engines answer in `language`. It begins by saying that it is a sample. */
export function getSampleText(language: Language): string {
  return SAMPLE_NOTE[language] ?? SAMPLE_NOTE.en;
}

export const fakeRecognizer: SpeechRecognizer = {
  id: 'fake',
  checkHealth: async () => true,
  recognize: async ({ language }) => getSampleText(language),
};

export const fakeTranslator: Translator = {
  translate: async ({ targetLanguage }) => getSampleText(targetLanguage),
};

/** Engines that answer any file with sample text, and need no program. */
export function createFakeSpeechEngines(): SpeechEngines {
  return {
    async decodeAudio(audioFile) {
      const pcm = await readFile(audioFile);
      return { pcm, durationSec: pcm.length / ESTIMATED_BYTES_PER_SEC, isSilent: false };
    },
    recognizers: [fakeRecognizer],
    translator: fakeTranslator,
  };
}

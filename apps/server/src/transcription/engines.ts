// PLACEHOLDER: the interfaces `SpeechRecognizer` and `Translator` belong here.
export type SpeechEngines = Record<string, never>;

import type { SpeechEngines } from '../src/transcription/engines';

// PLACEHOLDER
export function createFakeSpeechEngines(): SpeechEngines {
  return {};
}

import type { TranscriptView } from '@sitelog/core';

/**
 * Returns the transcript or, after a failure, the words as spoken. An edit always wins, so that text
 * which the user has deleted does not come back in the spoken language.
 */
export function getTranscriptText({ text, originalText, edited }: TranscriptView): string {
  return edited || text !== '' ? text : (originalText ?? '');
}

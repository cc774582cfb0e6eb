export { createHttpTranscriber } from './httpTranscriber';
export {
  editTranscript,
  retryTranscription,
  type LanguagePair,
  type RetryRequest,
} from './transcriptionJobs';
export type { TranscriptView } from './transcriptView';

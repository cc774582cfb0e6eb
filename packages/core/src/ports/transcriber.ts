import type { TranscriptionRequest, TranscriptionResult } from '@sitelog/protocol';

export interface Transcriber {
  /**
   * Transcribes one clip. A `failed` result uses one attempt. A rejection with `ApiError` means
   * that the request has to wait (no connection, no upload yet, no quota left) and uses none.
   */
  transcribe(request: TranscriptionRequest): Promise<TranscriptionResult>;
}

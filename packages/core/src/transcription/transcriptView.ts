import type { Transcript, TranscriptEdit } from '@sitelog/protocol';

import type { TranscriptionJob } from './transcriptionJobs';

/** A transcript as the user sees it: the current edit if there is one, else the machine's text. */
export interface TranscriptView extends Pick<
  Transcript,
  'text' | 'originalText' | 'status' | 'errorCode' | 'attempts'
> {
  edited: boolean;
  editedAt: string | null;
  /** The edits in force. Pass them to `retryTranscription` once the user has confirmed. */
  editIds: string[];
}

function compareEdits(left: TranscriptEdit, right: TranscriptEdit): number {
  return left.revision - right.revision || (left.id < right.id ? -1 : 1);
}

export function buildTranscriptView(
  transcript: Transcript,
  edits: TranscriptEdit[],
  job: TranscriptionJob | undefined,
): TranscriptView {
  const editsInForce = edits
    .filter((edit) => !transcript.supersededEditIds.includes(edit.id))
    .sort(compareEdits);
  const currentEdit = editsInForce.at(-1);

  return {
    text: currentEdit?.text ?? transcript.text,
    originalText: transcript.originalText,
    status: job?.status ?? transcript.status,
    errorCode: job ? null : transcript.errorCode,
    attempts: job?.failedAttemptCount ?? transcript.attempts,
    edited: currentEdit !== undefined,
    editedAt: currentEdit?.editedAt ?? null,
    editIds: editsInForce.map((edit) => edit.id),
  };
}

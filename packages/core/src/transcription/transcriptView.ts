import type { Transcript, TranscriptEdit } from '@sitelog/protocol';

import type { TranscriptionJob } from './transcriptionJobs';

/** A transcript as the user sees it: the current edit if there is one, else the machine's text. */
export interface TranscriptView extends Pick<
  Transcript,
  'text' | 'originalText' | 'status' | 'errorCode' | 'attempts'
> {
  edited: boolean;
  editedAt: string | null;
  /** True when the current edit was made without seeing another phone's, which it now hides. */
  hasConcurrentEdit: boolean;
  /** The edits in force. Pass them to `retryTranscription` once the user has confirmed. */
  editIds: string[];
}

/** Oldest first. Two phones that edit one text give the same revision, and then the time decides. */
export function compareEdits(left: TranscriptEdit, right: TranscriptEdit): number {
  return (
    left.revision - right.revision ||
    Date.parse(left.editedAt) - Date.parse(right.editedAt) ||
    (left.id < right.id ? -1 : 1)
  );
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
    hasConcurrentEdit:
      editsInForce.filter((edit) => edit.revision === currentEdit?.revision).length > 1,
    editIds: editsInForce.map((edit) => edit.id),
  };
}

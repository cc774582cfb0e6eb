import type { AudioClip, Entry, EntryDetails, Photo } from '@sitelog/protocol';

import type { Transaction } from '../database/store';
import type { PhotoCopies } from '../media/photoCopies';
import { registerFile, type StoredFile } from '../media/storedFiles';
import { applyChange } from '../sync/applyChange';
import { toLocalDate } from '../time/localTime';
import { createTranscript } from '../transcription/transcriptionJobs';

export interface NewClip extends Pick<AudioClip, 'id' | 'durationSec' | 'waveform'> {
  file: StoredFile;
}

export interface NewPhoto
  extends
    Pick<Photo, 'id' | 'takenAt' | 'isImported' | 'width' | 'height' | 'annotation'>,
    PhotoCopies {
  caption?: string | null;
  original: StoredFile;
  annotated: StoredFile | null;
}

export interface NewEntry
  extends
    Omit<
      Entry,
      | keyof EntryDetails
      | 'localDate'
      | 'updatedAt'
      | 'receivedAt'
      | 'defectNumber'
      | 'photoRemovedAt'
    >,
    Partial<EntryDetails> {
  clips: NewClip[];
  photos: NewPhoto[];
}

/** Writes a photo and then its files, which the server accepts only for a photo that it has. */
export async function createPhoto(
  transaction: Transaction,
  { id, original, annotated, thumbnail, print, ...photoValues }: NewPhoto,
  placement: Pick<Photo, 'projectId' | 'entryId' | 'position'> & { addedAt?: string },
): Promise<void> {
  const values = {
    ...placement,
    ...photoValues,
    originalFileId: original.id,
    annotatedFileId: annotated?.id ?? null,
    thumbnailFileId: thumbnail.id,
    printFileId: print.id,
  };
  await applyChange(transaction, { name: 'createPhoto', rowId: id, values });

  const { projectId, entryId } = placement;
  const owner = { projectId, entryId, reportId: null, photoId: id };
  for (const file of [original, annotated, thumbnail, print]) {
    if (file) await registerFile(transaction, file, owner);
  }
}

/** Writes an entry with its clips, photos and files, and queues its transcription. */
export async function createEntry(transaction: Transaction, entry: NewEntry): Promise<void> {
  const { id: entryId, clips, photos, ...entryValues } = entry;
  if (clips.length + photos.length === 0) {
    throw new Error(`entry ${entryId} has no clip and no photo`);
  }
  const scope = { projectId: entry.projectId, entryId };
  const owner = { ...scope, reportId: null };

  await applyChange(transaction, {
    name: 'createEntry',
    rowId: entryId,
    values: {
      ...entryValues,
      localDate: toLocalDate(entry.recordedAt, entry.tzOffsetMin),
      updatedAt: transaction.timestamp,
    },
  });

  for (const [position, { id, file, ...clipValues }] of clips.entries()) {
    await registerFile(transaction, file, owner);
    const values = { ...scope, ...clipValues, position, fileId: file.id };
    await applyChange(transaction, { name: 'createAudioClip', rowId: id, values });
  }

  for (const [position, photo] of photos.entries()) {
    await createPhoto(transaction, photo, { ...scope, position });
  }

  if (clips.length > 0) await createTranscript(transaction, entry);
}

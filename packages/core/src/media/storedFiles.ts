import { getFileName, type MediaFile } from '@sitelog/protocol';

import { localFiles, uploads } from '../database/schema';
import type { Transaction } from '../database/store';
import type { FileStore } from '../ports';
import { applyChange } from '../sync/applyChange';

/** A complete file in the file store, which need not have a row yet. */
export type StoredFile = Pick<MediaFile, 'id' | 'kind' | 'extension' | 'sizeBytes' | 'sha256'>;

export type FileIdentity = Pick<MediaFile, 'id' | 'kind' | 'extension'>;

export type FileOwner = Pick<MediaFile, 'projectId' | 'entryId' | 'reportId'> &
  Partial<Pick<MediaFile, 'photoId'>>;

export async function describeFile(files: FileStore, identity: FileIdentity): Promise<StoredFile> {
  const fileName = getFileName(identity);
  const sizeBytes = await files.getSizeBytes(fileName);
  if (!sizeBytes) throw new Error(`file ${fileName} is missing or empty`);
  return { ...identity, sizeBytes, sha256: await files.getSha256(fileName) };
}

/** Moves the temporary file at `sourceUri` into the file store. */
export async function storeFile(
  files: FileStore,
  sourceUri: string,
  identity: FileIdentity,
): Promise<StoredFile> {
  await files.importFile(sourceUri, getFileName(identity));
  return describeFile(files, identity);
}

/** Gives a stored file its row, and puts it in the upload queue. */
export async function registerFile(
  transaction: Transaction,
  { id, ...description }: StoredFile,
  owner: FileOwner,
): Promise<void> {
  const values = { ...description, ...owner };
  await applyChange(transaction, { name: 'createMediaFile', rowId: id, values });
  await transaction.db.insert(localFiles).values({ id });
  await transaction.db.insert(uploads).values({ fileId: id, kind: description.kind });
}

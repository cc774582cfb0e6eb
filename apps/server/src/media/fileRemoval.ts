import { rm } from 'node:fs/promises';
import path from 'node:path';

import { idSchema } from '@sitelog/protocol';

import type { Database, Transaction } from '../database/database';
import { getJobDatabase, PERSISTENT_RETRY_OPTIONS, type JobQueue } from '../jobs/jobQueue';
import type { DeletedRow } from '../sync/batch';
import { listDirectory } from './disk';
import { findMediaFile, getUserDirectory } from './mediaFiles';
import { removePartialFiles } from './partialFiles';

export const FILE_REMOVAL_QUEUE = 'remove-files';

export interface FileRemovalJob {
  userId: string;
  deletedRows: DeletedRow[];
  /** Below the media directory. */
  photoFilePaths: string[];
}

/** The job commits with the tombstones, so a crash at any point still ends with the files gone. */
export async function queueFileRemoval(
  transaction: Transaction,
  jobQueue: JobQueue,
  job: FileRemovalJob,
): Promise<void> {
  await jobQueue.send(FILE_REMOVAL_QUEUE, job, {
    ...PERSISTENT_RETRY_OPTIONS,
    db: getJobDatabase(transaction),
  });
}

async function listRowDirectories(projectsDirectory: string, row: DeletedRow): Promise<string[]> {
  if (row.tableName === 'photos') return [];
  if (row.tableName === 'projects') return [path.join(projectsDirectory, row.id)];
  // The project is unknown when a restore lost the row and left its files.
  const projectIds = row.projectId ? [row.projectId] : await listDirectory(projectsDirectory);
  return projectIds.map((id) => path.join(projectsDirectory, id, row.tableName, row.id));
}

export async function removeDeletedFiles(
  db: Database,
  mediaDirectory: string,
  { userId, deletedRows, photoFilePaths }: FileRemovalJob,
): Promise<void> {
  const projectsDirectory = path.join(getUserDirectory(mediaDirectory, userId), 'projects');
  for (const row of deletedRows) {
    for (const directory of await listRowDirectories(projectsDirectory, row)) {
      await rm(directory, { recursive: true, force: true });
    }
  }
  for (const filePath of photoFilePaths) {
    await rm(path.join(mediaDirectory, filePath), { force: true });
  }
  await removePartialFiles(
    mediaDirectory,
    userId,
    async ({ fileId }) =>
      idSchema.safeParse(fileId).success &&
      !(await findMediaFile(db, mediaDirectory, userId, fileId)),
  );
}

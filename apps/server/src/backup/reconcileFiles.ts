import { and, asc, eq, gt } from 'drizzle-orm';

import { users } from '../account/schema';
import type { ServerContext } from '../context';
import { setUploadedAt } from '../media/completeUpload';
import { findMediaFile, isFileOnDisk } from '../media/mediaFiles';
import { mediaFiles } from '../sync/schema';
import { lockUserState } from '../sync/userState';

type Services = Pick<ServerContext, 'db' | 'getTime' | 'mediaDirectory'>;

export interface FileCounts {
  /** Files on the volume that the backup did not know were uploaded. */
  adoptedFileCount: number;
  /** Uploaded files that the volume lacks. A phone that holds one uploads it again. */
  missingFileCount: number;
}

const PAGE_ROW_COUNT = 1000;

async function* listFiles(
  db: Services['db'],
  userId: string,
): AsyncGenerator<typeof mediaFiles.$inferSelect> {
  let lastId: string | undefined;
  do {
    const files = await db
      .select()
      .from(mediaFiles)
      .where(and(eq(mediaFiles.userId, userId), lastId ? gt(mediaFiles.id, lastId) : undefined))
      .orderBy(asc(mediaFiles.id))
      .limit(PAGE_ROW_COUNT);
    yield* files;
    lastId = files[PAGE_ROW_COUNT - 1]?.id;
  } while (lastId);
}

function correctFile(
  { db, getTime, mediaDirectory }: Services,
  userId: string,
  fileId: string,
  isOnDisk: boolean,
): Promise<void> {
  return db.transaction(async (transaction) => {
    const { latestVersion } = await lockUserState(transaction, userId);
    const file = await findMediaFile(transaction, mediaDirectory, userId, fileId);
    if (!file || isOnDisk === (file.uploadedAt !== null)) return;
    const uploadedAt = isOnDisk ? getTime().toISOString() : null;
    await setUploadedAt(transaction, file, uploadedAt, latestVersion + 1);
  });
}

/** Makes every `uploadedAt` agree with the media volume, which is older or newer than a backup. */
export async function reconcileFiles(services: Services): Promise<FileCounts> {
  const counts = { adoptedFileCount: 0, missingFileCount: 0 };
  for (const { id: userId } of await services.db.select({ id: users.id }).from(users)) {
    for await (const file of listFiles(services.db, userId)) {
      const isOnDisk = await isFileOnDisk(services.mediaDirectory, userId, file);
      if (isOnDisk === (file.uploadedAt !== null)) continue;
      await correctFile(services, userId, file.id, isOnDisk);
      counts[isOnDisk ? 'adoptedFileCount' : 'missingFileCount'] += 1;
    }
  }
  return counts;
}

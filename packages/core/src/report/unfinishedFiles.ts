import { eq, like } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '../database/database';
import { preferences } from '../database/schema';
import { queueFileDeletions } from '../media/fileDeletions';

// The deletion queue is emptied after every commit, so it cannot hold a file that is being written.
const KEY_PREFIX = 'unfinishedReportFiles:';

const fileNamesSchema = z.array(z.string());

/** Records the names of a report's files before any is written. */
export async function recordUnfinishedFiles(
  db: Database,
  reportId: string,
  fileNames: string[],
): Promise<void> {
  await db.insert(preferences).values({ key: KEY_PREFIX + reportId, value: fileNames });
}

export async function clearUnfinishedFiles(db: Database, reportId: string): Promise<void> {
  await db.delete(preferences).where(eq(preferences.key, KEY_PREFIX + reportId));
}

/** Queues the deletion of what a killed process left. Call it only while no report is generated. */
export async function queueUnfinishedReportFiles(db: Database): Promise<void> {
  const isRecord = like(preferences.key, `${KEY_PREFIX}%`);
  const rows = await db.select().from(preferences).where(isRecord);
  await queueFileDeletions(
    db,
    rows.flatMap((row) => fileNamesSchema.parse(row.value)),
  );
  await db.delete(preferences).where(isRecord);
}

import type { Entry, Project } from '@sitelog/protocol';
import { and, desc, eq, isNull, lt, sum } from 'drizzle-orm';

import type { Database } from '../database/database';
import { dailyLogs, deferredTombstones, entries, photos, projects } from '../database/schema';
import type { Store } from '../database/store';
import { selectOpenDefectCount } from '../defects';

const COVER_PHOTO_COUNT = 3;

export interface ProjectSummary extends Project {
  entryCount: number;
  openDefectCount: number;
  lastEntry: Pick<Entry, 'recordedAt' | 'tzOffsetMin' | 'localDate'> | null;
  /** Thumbnails of the latest photos. */
  coverFileIds: string[];
}

async function selectSummary(db: Database, project: Project): Promise<ProjectSummary> {
  const totals = await db
    .select({ entryCount: sum(dailyLogs.entryCount).mapWith(Number) })
    .from(dailyLogs)
    .where(eq(dailyLogs.projectId, project.id))
    .get();
  const { recordedAt, tzOffsetMin, localDate } = entries;
  const [lastEntry] = await db
    .select({ recordedAt, tzOffsetMin, localDate })
    .from(entries)
    .where(eq(entries.projectId, project.id))
    .orderBy(desc(localDate), desc(recordedAt))
    .limit(1);
  const coverPhotos = await db
    .select({ fileId: photos.thumbnailFileId })
    .from(photos)
    .where(eq(photos.projectId, project.id))
    .orderBy(desc(photos.takenAt))
    .limit(COVER_PHOTO_COUNT);

  return {
    ...project,
    entryCount: totals?.entryCount ?? 0,
    openDefectCount: await selectOpenDefectCount(db, project.id),
    lastEntry: lastEntry ?? null,
    coverFileIds: coverPhotos.map((photo) => photo.fileId),
  };
}

function getActivityTimeMs(project: ProjectSummary): number {
  return Date.parse(project.lastEntry?.recordedAt ?? project.createdAt);
}

/** Returns all projects, archived ones included, the most recently active first. */
export function listProjects(store: Store): Promise<ProjectSummary[]> {
  return store.read(async (db) => {
    const summaries: ProjectSummary[] = [];
    for (const project of await db.select().from(projects)) {
      summaries.push(await selectSummary(db, project));
    }
    return summaries.sort((left, right) => getActivityTimeMs(right) - getActivityTimeMs(left));
  });
}

export function countOverdueDefects(
  store: Store,
  projectId: string,
  today: string,
): Promise<number> {
  const isOverdue = and(
    eq(entries.projectId, projectId),
    eq(entries.category, 'defect'),
    isNull(entries.defectClosedAt),
    lt(entries.defectDueDate, today),
  );
  return store.read((db) => db.$count(entries, isOverdue));
}

/** Lists the projects that another phone deleted, which stay here while they hold unsynced work. */
export async function listDeletedProjectIds(store: Store): Promise<string[]> {
  const rows = await store.read((db) =>
    db.select().from(deferredTombstones).where(eq(deferredTombstones.tableName, 'projects')),
  );
  return rows.map((row) => row.id);
}

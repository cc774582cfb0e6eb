import { and, eq, isNull, or, sql } from 'drizzle-orm';

import type { Database } from '../database/database';
import { companyProfiles, mediaFiles, outbox, projects, uploads } from '../database/schema';
import type { Day } from '../daySheet/days';
import { selectDaysByRowId } from './dayRows';

/** What this phone has yet to send, apart from entries. */
export interface WaitingChanges {
  /** The newest days with an unsent sheet, crew, piece of equipment or sign-off. */
  days: (Day & { projectName: string | null })[];
  hasCompanyChange: boolean;
  /** Earlier days, projects, deletions, reports, settings and support requests. */
  otherChangeCount: number;
  /** The total of the above, in which a day counts once. */
  changeCount: number;
}

/** Any other error code is a rejection, which `listRejections` reports. */
const isUploadWaiting = or(
  isNull(uploads.errorCode),
  eq(uploads.errorCode, 'storage_limit_exceeded'),
);

/** A report's rows and files count as the report. */
async function selectChangedIds(db: Database): Promise<string[]> {
  const changes = await db
    .selectDistinct({ id: sql<string>`coalesce(${outbox.reportId}, ${outbox.rowId})` })
    .from(outbox)
    .where(isNull(outbox.entryId));
  const reportFiles = await db
    .select({ id: mediaFiles.reportId })
    .from(uploads)
    .innerJoin(mediaFiles, eq(mediaFiles.id, uploads.fileId))
    .where(and(eq(uploads.kind, 'report'), isUploadWaiting));
  return [...new Set([...changes, ...reportFiles].flatMap(({ id }) => id ?? []))];
}

export async function selectWaitingChanges(db: Database, limit: number): Promise<WaitingChanges> {
  const changedIds = await selectChangedIds(db);
  const daysByRowId = await selectDaysByRowId(db, changedIds);
  const daysByKey = new Map(
    [...daysByRowId.values()].map((day) => [day.date + day.projectId, day]),
  );
  const days = [...daysByKey.values()].sort((first, second) =>
    second.date.localeCompare(first.date),
  );
  const projectRows = await db.select({ id: projects.id, name: projects.name }).from(projects);
  const projectNames = new Map(projectRows.map(({ id, name }) => [id, name]));

  const profile = await db.select({ id: companyProfiles.id }).from(companyProfiles).get();
  const otherIds = changedIds.filter((id) => !daysByRowId.has(id) && id !== profile?.id);
  const hasCompanyChange = profile !== undefined && changedIds.includes(profile.id);
  return {
    days: days
      .slice(0, limit)
      .map((day) => ({ ...day, projectName: projectNames.get(day.projectId) ?? null })),
    hasCompanyChange,
    otherChangeCount: otherIds.length + days.slice(limit).length,
    changeCount: days.length + otherIds.length + Number(hasCompanyChange),
  };
}

import { AUDIO_LINK_LIFETIME_DAYS, type Report } from '@sitelog/protocol';
import { and, desc, eq, getTableColumns, isNull, sql, type SQL } from 'drizzle-orm';

import type { Database } from '../database/database';
import { mediaFiles, outbox, projects, reports } from '../database/schema';
import type { Store } from '../database/store';
import type { Clock } from '../ports';
import { applyChange } from '../sync/applyChange';
import { DAY_MS } from '../time/localTime';

const PAGE_REPORT_COUNT = 40;

/** `revoking` means that the links still play, because the server has not been told yet. */
export type AudioLinkState = 'none' | 'active' | 'revoking' | 'revoked' | 'expired';

export interface ReportView extends Omit<Report, 'entryIds' | 'audioLinkToken'> {
  projectName: string;
  entryCount: number;
  sizeBytes: number;
  audioLinkState: AudioLinkState;
  audioLinkExpiryTimeMs: number;
}

export type ReportCursor = Pick<Report, 'createdAt' | 'id'>;

export interface ReportPage {
  reports: ReportView[];
  nextCursor: ReportCursor | null;
}

function getAudioLinkState(
  report: Pick<Report, 'includeAudioLinks' | 'audioLinkToken'>,
  isExpired: boolean,
  isRevocationQueued: boolean,
): AudioLinkState {
  if (!report.includeAudioLinks) return 'none';
  if (isExpired) return 'expired';
  if (report.audioLinkToken !== null) return 'active';
  return isRevocationQueued ? 'revoking' : 'revoked';
}

async function selectQueuedRevocationIds(db: Database): Promise<string[]> {
  const rows = await db
    .select({ reportId: sql<string>`${outbox.mutation} ->> 'rowId'` })
    .from(outbox)
    .where(and(isNull(outbox.entryId), eq(sql`${outbox.mutation} ->> 'name'`, 'revokeAudioLinks')));
  return rows.map((row) => row.reportId);
}

async function selectReportViews(
  db: Database,
  clock: Clock,
  where: SQL | undefined,
): Promise<ReportView[]> {
  const { entryIds, ...columns } = getTableColumns(reports);
  const rows = await db
    .select({
      ...columns,
      projectName: projects.name,
      entryCount: sql<number>`json_array_length(${entryIds})`,
      sizeBytes: sql<number>`(
        select total(${mediaFiles.sizeBytes}) from ${mediaFiles}
        where ${mediaFiles.id} in (select value from json_each(${reports.fileIds}))
      )`,
    })
    .from(reports)
    .innerJoin(projects, eq(projects.id, reports.projectId))
    .where(where)
    .orderBy(desc(reports.createdAt), desc(reports.id))
    .limit(PAGE_REPORT_COUNT);
  const queuedRevocationIds = await selectQueuedRevocationIds(db);

  return rows.map((row) => {
    const { audioLinkToken, ...report } = row;
    const audioLinkExpiryTimeMs = Date.parse(row.createdAt) + AUDIO_LINK_LIFETIME_DAYS * DAY_MS;
    const isExpired = clock.getTimeMs() >= audioLinkExpiryTimeMs;
    const audioLinkState = getAudioLinkState(row, isExpired, queuedRevocationIds.includes(row.id));
    return { ...report, audioLinkState, audioLinkExpiryTimeMs };
  });
}

/** Returns the project's reports that follow `cursor`, newest first. */
export async function getReportPage(
  store: Store,
  clock: Clock,
  projectId: string,
  cursor: ReportCursor | null,
): Promise<ReportPage> {
  const isAfterCursor = cursor
    ? sql`(${reports.createdAt}, ${reports.id}) < (${cursor.createdAt}, ${cursor.id})`
    : undefined;
  const where = and(eq(reports.projectId, projectId), isAfterCursor);
  const views = await store.read((db) => selectReportViews(db, clock, where));
  return { reports: views, nextCursor: views[PAGE_REPORT_COUNT - 1] ?? null };
}

export async function getReport(
  store: Store,
  clock: Clock,
  reportId: string,
): Promise<ReportView | null> {
  const [report] = await store.read((db) => selectReportViews(db, clock, eq(reports.id, reportId)));
  return report ?? null;
}

export function revokeAudioLinks(store: Store, reportId: string): Promise<void> {
  return store.write((transaction) =>
    applyChange(transaction, {
      name: 'revokeAudioLinks',
      rowId: reportId,
      values: { audioLinkToken: null },
    }),
  );
}

export function deleteReport(store: Store, reportId: string): Promise<void> {
  return store.write((transaction) =>
    applyChange(transaction, { name: 'deleteReport', rowId: reportId, values: {} }),
  );
}

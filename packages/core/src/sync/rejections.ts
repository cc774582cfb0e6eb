import type { Entry, Report } from '@sitelog/protocol';
import { asc, eq } from 'drizzle-orm';

import type { Database } from '../database/database';
import { inList } from '../database/inList';
import { drafts, entries, projects, reports } from '../database/schema';
import type { Store } from '../database/store';
import { getGroupScope, selectContent } from './copyContent';
import {
  DELETION_REASONS,
  listDates,
  listOwnerIds,
  selectProblemGroups,
  type ProblemGroup,
} from './problemGroups';
import type { RejectionReason } from './problems';

/** `move` is `moveRejection`, `keep` is `keepRejectedPhoto`, and so on. */
export type Remedy = 'retry' | 'move' | 'keep' | 'discard';

const REMEDIES: Record<RejectionReason, Remedy[]> = {
  project_limit_exceeded: ['move', 'discard'],
  project_deleted: ['move', 'discard'],
  row_deleted: ['move', 'discard'],
  photo_deleted: ['keep', 'discard'],
  row_missing: ['retry', 'discard'],
  entry_limit_exceeded: ['retry', 'discard'],
  invalid_mutation: ['retry', 'discard'],
  server_failed: ['retry', 'discard'],
  upload_refused: ['retry'],
  file_damaged: ['retry'],
};

/** Everything that did not sync for one cause, under the thing that the user knows it by. */
export interface Rejection extends Omit<ProblemGroup, 'problems'> {
  remedies: Remedy[];
  projectName: string | null;
  /** The affected entries and reports, oldest first. */
  entries: Pick<Entry, 'id' | 'title' | 'recordedAt' | 'tzOffsetMin'>[];
  reports: Pick<Report, 'id' | 'title'>[];
  /** The dates of the affected day sheets and sign-offs, oldest first. */
  dates: string[];
  /** True when no remedy can keep a recording or photo, which this phone never downloaded. */
  hasLostMedia: boolean;
  /** A deleted project stays until its draft is saved or discarded in Capture. */
  hasDraft: boolean;
}

async function describeGroup(db: Database, group: ProblemGroup): Promise<Rejection> {
  const { problems, ...summary } = group;
  const projectId = group.projectId ?? '';
  const project = await db.select().from(projects).where(eq(projects.id, projectId)).get();
  const { id, title, recordedAt, tzOffsetMin } = entries;
  const affected = {
    entries: await db
      .select({ id, title, recordedAt, tzOffsetMin })
      .from(entries)
      .where(inList(id, listOwnerIds(group, 'entryId')))
      .orderBy(asc(recordedAt)),
    reports: await db
      .select({ id: reports.id, title: reports.title })
      .from(reports)
      .where(inList(reports.id, listOwnerIds(group, 'reportId')))
      .orderBy(asc(reports.createdAt)),
    dates: listDates(group),
  };
  const isMovable = Object.values(affected).some((items) => items.length > 0);
  // The server has deleted the files of a deleted row, so only those on this phone are left.
  const isIncomplete =
    DELETION_REASONS.includes(group.reason) &&
    (await selectContent(db, getGroupScope(group))).missingFileIds.length > 0;
  const isAvailable: Record<Remedy, boolean> = {
    retry: true,
    move: isMovable,
    keep: !isIncomplete,
    // A deleted project that only its draft keeps here has nothing to discard.
    discard: isMovable || problems.some((problem) => problem.name !== null),
  };
  return {
    ...summary,
    ...affected,
    remedies: REMEDIES[group.reason].filter((remedy) => isAvailable[remedy]),
    projectName: project?.name ?? null,
    hasLostMedia: isIncomplete,
    hasDraft:
      group.subject === 'project' && (await db.$count(drafts, eq(drafts.projectId, projectId))) > 0,
  };
}

/** Lists what needs the user's attention, oldest first. */
export function listRejections(store: Store, limit = Infinity): Promise<Rejection[]> {
  return store.read(async (db) => {
    const rejections = [];
    for (const group of [...(await selectProblemGroups(db)).values()].slice(0, limit)) {
      rejections.push(await describeGroup(db, group));
    }
    return rejections;
  });
}

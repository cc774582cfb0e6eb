import { asc, eq, inArray, sql } from 'drizzle-orm';

import type { Database } from '../database/database';
import { deferredTombstones, mediaFiles, rejectedMutations, uploads } from '../database/schema';
import type { Day } from '../daySheet/days';
import { getDaySheetId } from '../daySheet/daySheetViews';
import { selectDaysByRowId } from './dayRows';
import type { RejectedMutation } from './mutationLog';

/**
 * - `project_limit_exceeded`: syncs by itself after an upgrade, or after a project is deleted.
 * - `project_deleted`, `row_deleted`: another phone deleted the project, or the entry or report.
 * - `row_missing`: the server was restored, and the phone that made the row has not synced since.
 *   It syncs by itself when that phone has.
 * - `entry_limit_exceeded`: the entry has too many clips or photos.
 * - `invalid_mutation`, `server_failed`, `upload_refused`: the server would not or could not save it.
 * - `file_damaged`: a recording or photo on this phone is missing or corrupt.
 */
export type RejectionReason = RejectedMutation['code'] | 'upload_refused' | 'file_damaged';

export interface RejectionSubject {
  /** The id of the subject's row. `daySheet` stands for all rows of its day. */
  id: string;
  subject:
    'project' | 'entry' | 'report' | 'daySheet' | 'companyProfile' | 'supportRequest' | 'settings';
}

/** Not a day sheet's or the company profile's: another phone may have created the same row. */
const SUBJECT_CREATION_NAMES: (string | null)[] = [
  'createProject',
  'createEntry',
  'createReport',
  'createSupportRequest',
];

type Problem = Pick<RejectedMutation, 'rowId' | 'projectId' | 'entryId' | 'reportId'> & {
  reason: RejectionReason;
  /** The mutation's name, or null for a file or a deferred tombstone. */
  name: string | null;
  /** Set for a day sheet, a crew, a piece of equipment and a sign-off. */
  day?: Day;
};

async function selectProblems(db: Database): Promise<Problem[]> {
  const { rowId, projectId, entryId, reportId, code, mutation, sequence } = rejectedMutations;
  const mutations = await db
    .select({
      rowId,
      projectId,
      entryId,
      reportId,
      reason: code,
      name: sql<string>`${mutation} ->> 'name'`,
    })
    .from(rejectedMutations)
    .orderBy(asc(sequence));
  const files = await db
    .select({ file: mediaFiles, reason: sql<RejectionReason>`${uploads.errorCode}` })
    .from(uploads)
    .innerJoin(mediaFiles, eq(mediaFiles.id, uploads.fileId))
    .where(inArray(uploads.errorCode, ['row_deleted', 'upload_refused', 'file_damaged']));
  const deletedProjects = await db
    .select()
    .from(deferredTombstones)
    .where(eq(deferredTombstones.tableName, 'projects'));

  const days = await selectDaysByRowId(
    db,
    mutations.map((row) => row.rowId),
  );

  const noScope = { entryId: null, reportId: null, name: null };
  return [
    ...deletedProjects.map(({ id }): Problem => ({
      ...noScope,
      rowId: id,
      projectId: id,
      reason: 'project_deleted',
    })),
    ...mutations.map((row) => ({ ...row, day: days.get(row.rowId) })),
    ...files.map(({ file, reason }) => ({ ...file, rowId: file.id, reason, name: null })),
  ];
}

function isProjectWide({ reason, name }: Problem): boolean {
  return reason === 'project_deleted' || name === 'createProject';
}

function getSubject(problem: Problem, projectWideIds: Set<string | null>): RejectionSubject {
  const { projectId, entryId, reportId, rowId, name, day } = problem;
  if (projectId !== null && projectWideIds.has(projectId))
    return { id: projectId, subject: 'project' };
  if (entryId !== null || name === 'deleteEntry') return { id: entryId ?? rowId, subject: 'entry' };
  if (reportId !== null || name === 'deleteReport')
    return { id: reportId ?? rowId, subject: 'report' };
  if (day) return { id: getDaySheetId(day), subject: 'daySheet' };
  if (name === 'createCompanyProfile' || name === 'updateCompanyProfile')
    return { id: rowId, subject: 'companyProfile' };
  if (name === 'createSupportRequest') return { id: rowId, subject: 'supportRequest' };
  if (projectId !== null || name === 'deleteProject')
    return { id: projectId ?? rowId, subject: 'project' };
  return { id: rowId, subject: 'settings' };
}

export interface ProblemGroup extends RejectionSubject {
  reason: RejectionReason;
  projectId: string | null;
  /** True when discarding deletes the subject. Otherwise it undoes only this phone's changes. */
  isSubjectUnsynced: boolean;
  problems: Problem[];
}

/** Groups problems by subject. A deletion explains a group, and otherwise its first problem does. */
export async function selectProblemGroups(db: Database): Promise<Map<string, ProblemGroup>> {
  const problems = await selectProblems(db);
  const projectWideIds = new Set(problems.filter(isProjectWide).map((row) => row.projectId));
  const deletedIds = new Set((await db.select().from(deferredTombstones)).map(({ id }) => id));

  const groups = new Map<string, ProblemGroup>();
  for (const problem of problems) {
    const { id, subject } = getSubject(problem, projectWideIds);
    const reason = subject !== 'project' && deletedIds.has(id) ? 'row_deleted' : problem.reason;
    const isDeleted = reason === 'row_deleted' || reason === 'project_deleted';
    const group = groups.get(id) ?? {
      id,
      subject,
      reason,
      projectId: problem.projectId,
      isSubjectUnsynced:
        isDeleted || (problem.rowId === id && SUBJECT_CREATION_NAMES.includes(problem.name)),
      problems: [],
    };
    group.problems.push(problem);
    groups.set(id, group);
  }
  return groups;
}

export function listOwnerIds({ problems }: ProblemGroup, field: 'entryId' | 'reportId'): string[] {
  return [...new Set(problems.map((problem) => problem[field]).filter((id) => id !== null))];
}

/** Returns the dates of the days that have a problem, oldest first. */
export function listDates({ problems }: ProblemGroup): string[] {
  return [...new Set(problems.flatMap((problem) => problem.day?.date ?? []))].sort();
}

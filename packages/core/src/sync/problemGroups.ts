import type { Database } from '../database/database';
import { deferredTombstones } from '../database/schema';
import { getDaySheetId } from '../daySheet/daySheetViews';
import { selectProblems, type Problem, type RejectionReason } from './problems';

export interface RejectionSubject {
  /** The id of the subject's row. `daySheet` stands for all rows of its day. */
  id: string;
  subject:
    | 'project'
    | 'entry'
    | 'photo'
    | 'report'
    | 'daySheet'
    | 'companyProfile'
    | 'supportRequest'
    | 'settings';
}

/** Not a day sheet's or the company profile's: another phone may have created the same row. */
const SUBJECT_CREATION_NAMES: (string | null)[] = [
  'createProject',
  'createEntry',
  'createReport',
  'createSupportRequest',
];

export const DELETION_REASONS: RejectionReason[] = [
  'project_deleted',
  'row_deleted',
  'photo_deleted',
];

function isProjectWide({ reason, name }: Problem): boolean {
  return reason === 'project_deleted' || name === 'createProject';
}

/**
 * Returns the photos that another phone removed from entries that still exist. The server refuses a
 * photo of a deleted entry with the same code, so the entry must have other proof of its deletion.
 */
function listRemovedPhotoIds(
  problems: Problem[],
  deferredIds: Set<string | null>,
): (string | null)[] {
  const deletedEntryIds = problems
    .filter(({ reason, photoId }) => reason === 'row_deleted' && photoId === null)
    .map(({ entryId }) => entryId);
  return problems
    .filter(({ reason, photoId }) => reason === 'row_deleted' || deferredIds.has(photoId))
    .filter(({ entryId }) => !deferredIds.has(entryId) && !deletedEntryIds.includes(entryId))
    .map(({ photoId }) => photoId);
}

function getSubject(
  problem: Problem,
  projectWideIds: Set<string | null>,
  removedPhotoIds: Set<string | null>,
): RejectionSubject {
  const { projectId, entryId, reportId, photoId, rowId, name, day } = problem;
  if (projectId !== null && projectWideIds.has(projectId))
    return { id: projectId, subject: 'project' };
  if (photoId !== null && removedPhotoIds.has(photoId)) return { id: photoId, subject: 'photo' };
  if (name === 'deletePhoto') return { id: rowId, subject: 'photo' };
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
  const removedPhotoIds = new Set(listRemovedPhotoIds(problems, deletedIds));

  function getReason({ id, subject }: RejectionSubject, problem: Problem): RejectionReason {
    if (subject === 'photo' && removedPhotoIds.has(id)) return 'photo_deleted';
    return subject !== 'project' && deletedIds.has(id) ? 'row_deleted' : problem.reason;
  }

  const groups = new Map<string, ProblemGroup>();
  for (const problem of problems) {
    const { id, subject } = getSubject(problem, projectWideIds, removedPhotoIds);
    const reason = getReason({ id, subject }, problem);
    const isDeleted = DELETION_REASONS.includes(reason);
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

import { FREE_PROJECT_LIMIT, type MutationValues, type Project } from '@sitelog/protocol';
import { and, eq, ne, notInArray } from 'drizzle-orm';

import { selectUser } from '../account/user';
import { hasDraftMedia } from '../capture/draft';
import type { Database } from '../database/database';
import { deferredTombstones, drafts, entries, projects } from '../database/schema';
import type { Store } from '../database/store';
import { applyChange } from '../sync/applyChange';
import { entrySyncState } from '../sync/syncState';

export type ProjectDetails = Pick<Project, 'name' | 'client' | 'siteLabel' | 'vocabulary'>;

export class ProjectLimitError extends Error {
  override readonly name = 'ProjectLimitError';
}

/** Archived projects count. One that another phone deleted, and that awaits a remedy, does not. */
async function isBelowProjectLimit(db: Database): Promise<boolean> {
  const { plan } = await selectUser(db);
  const deletedIds = db.select({ id: deferredTombstones.id }).from(deferredTombstones);
  const projectCount = await db.$count(projects, notInArray(projects.id, deletedIds));
  return plan === 'pro' || projectCount < FREE_PROJECT_LIMIT;
}

export function canCreateProject(store: Store): Promise<boolean> {
  return store.read(isBelowProjectLimit);
}

export async function getProject(store: Store, projectId: string): Promise<Project | null> {
  const [project] = await store.read((db) =>
    db.select().from(projects).where(eq(projects.id, projectId)),
  );
  return project ?? null;
}

/** Returns the new project's id. */
export function createProject(store: Store, details: ProjectDetails): Promise<string> {
  return store.write(async (transaction) => {
    if (!(await isBelowProjectLimit(transaction.db))) {
      throw new ProjectLimitError(`plan free allows ${FREE_PROJECT_LIMIT} projects`);
    }
    const rowId = transaction.createId();
    const { timestamp } = transaction;
    await applyChange(transaction, {
      name: 'createProject',
      rowId,
      values: { ...details, status: 'active', createdAt: timestamp, updatedAt: timestamp },
    });
    return rowId;
  });
}

export function updateProject(
  store: Store,
  projectId: string,
  changes: Omit<MutationValues<'updateProject'>, 'updatedAt'>,
): Promise<void> {
  return store.write((transaction) =>
    applyChange(transaction, {
      name: 'updateProject',
      rowId: projectId,
      values: { ...changes, updatedAt: transaction.timestamp },
    }),
  );
}

/** What deleting a project removes. */
export interface ProjectContents {
  entryCount: number;
  unsyncedEntryCount: number;
  hasDraft: boolean;
}

export function getProjectContents(store: Store, projectId: string): Promise<ProjectContents> {
  const isInProject = eq(entries.projectId, projectId);
  return store.read(async (db) => {
    const draft = await db.select().from(drafts).where(eq(drafts.projectId, projectId)).get();
    return {
      entryCount: await db.$count(entries, isInProject),
      unsyncedEntryCount: await db.$count(entries, and(isInProject, ne(entrySyncState, 'synced'))),
      hasDraft: draft !== undefined && hasDraftMedia(draft.content),
    };
  });
}

export function deleteProject(store: Store, projectId: string): Promise<void> {
  return store.write((transaction) =>
    applyChange(transaction, { name: 'deleteProject', rowId: projectId, values: {} }),
  );
}

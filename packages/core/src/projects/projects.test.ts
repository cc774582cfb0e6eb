import { expect, it } from 'vitest';

import { createTestEntry, createTestPhoto, createTestProject } from '../../test/factories';
import { openTestStore } from '../../test/testStore';
import { storePlan } from '../account/user';
import { getEntry } from '../entries';
import {
  canCreateProject,
  deleteProject,
  getProject,
  getProjectContents,
  ProjectLimitError,
  updateProject,
} from './projects';
import { listProjects } from './projectSummaries';

async function openStoreWithProjects(projectCount, plan = 'free') {
  const account = await openTestStore({ plan });
  const projectIds = [];
  while (projectIds.length < projectCount) projectIds.push(await createTestProject(account));
  return { ...account, projectIds };
}

it('refuses a third project on the free plan', async () => {
  const account = await openStoreWithProjects(2);

  await expect(createTestProject(account)).rejects.toThrow(ProjectLimitError);
});

it('counts an archived project towards the limit', async () => {
  const { store, projectIds } = await openStoreWithProjects(2);

  await updateProject(store, projectIds[0], { status: 'archived' });

  expect(await canCreateProject(store)).toBe(false);
});

it('does not count a deleted project towards the limit', async () => {
  const { store, projectIds } = await openStoreWithProjects(2);

  await deleteProject(store, projectIds[0]);

  expect(await canCreateProject(store)).toBe(true);
});

it('refuses a new project after Pro lapses', async () => {
  const { store } = await openStoreWithProjects(3, 'pro');

  await storePlan(store, 'free');

  expect(await canCreateProject(store)).toBe(false);
});

it('keeps a project editable after Pro lapses', async () => {
  const { store, projectIds } = await openStoreWithProjects(3, 'pro');
  await storePlan(store, 'free');

  await updateProject(store, projectIds[2], { name: 'Mill Lane' });

  expect(await getProject(store, projectIds[2])).toMatchObject({ name: 'Mill Lane' });
});

it('refuses a blank name', async () => {
  const account = await openTestStore();

  await expect(createTestProject(account, { name: '   ' })).rejects.toThrow(/name/);
});

it('counts the entries that a deletion would remove', async () => {
  const account = await openStoreWithProjects(2);
  await createTestEntry(account, account.projectIds[0]);
  await createTestEntry(account, account.projectIds[1]);

  const contents = await getProjectContents(account.store, account.projectIds[0]);

  expect(contents).toEqual({ entryCount: 1, unsyncedEntryCount: 1, hasDraft: false });
});

it('deletes the entries with their project', async () => {
  const account = await openStoreWithProjects(1);
  const entryId = await createTestEntry(account, account.projectIds[0]);

  await deleteProject(account.store, account.projectIds[0]);

  expect(await getEntry(account.store, entryId)).toBeNull();
});

it('lists the project with the latest entry first', async () => {
  const account = await openStoreWithProjects(2);
  const [firstId, secondId] = account.projectIds;
  await createTestEntry(account, firstId, { recordedAt: '2027-01-12T08:00:00.000Z' });
  await createTestEntry(account, secondId, { recordedAt: '2027-01-13T08:00:00.000Z' });

  const projects = await listProjects(account.store);

  expect(projects.map((project) => project.id)).toEqual([secondId, firstId]);
});

it('uses thumbnails for the cover', async () => {
  const account = await openStoreWithProjects(1);
  const photo = await createTestPhoto(account);
  await createTestEntry(account, account.projectIds[0], { photos: [photo] });

  const [project] = await listProjects(account.store);

  expect(project.coverFileIds).toEqual([photo.thumbnail.id]);
});

import { MAX_CLIPS_PER_ENTRY, MAX_PHOTOS_PER_ENTRY } from '@sitelog/protocol';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import {
  buildAudioClip,
  buildEntry,
  buildMediaFile,
  buildMutation,
  buildPhoto,
  buildProject,
  buildSupportRequest,
} from '../../../test/mutations';
import { applyMutations, pullRows, pushMutations } from '../../../test/syncClient';
import { useTestServer } from '../../../test/testServer';
import { users } from '../../account/schema';

const server = useTestServer({ runsWorkers: false });

async function createAccountWithProjects(projectCount, plan = 'free') {
  const account = await server.createAccount({ plan });
  const projects = Array.from({ length: projectCount }, () => buildProject());
  await applyMutations(account, projects);
  return { account, project: projects[0] };
}

function downgradeAccount({ user }) {
  return server.context.db.update(users).set({ plan: 'free' }).where(eq(users.id, user.id));
}

describe('the free project limit', () => {
  it('rejects a third project, counting archived ones', async () => {
    const account = await server.createAccount();
    const projects = [buildProject({ status: 'archived' }), buildProject(), buildProject()];

    const outcomes = await pushMutations(account, projects);

    expect(outcomes).toEqual(['applied', 'applied', 'project_limit_exceeded']);
  });

  it('gives the last slot to one of two phones that push at once', async () => {
    const { account } = await createAccountWithProjects(1);

    const outcomes = await Promise.all([
      pushMutations(account, [buildProject()]),
      pushMutations(account, [buildProject()]),
    ]);

    expect(outcomes.flat().sort()).toEqual(['applied', 'project_limit_exceeded']);
  });

  it('frees a slot for a deletion earlier in the batch', async () => {
    const { account, project } = await createAccountWithProjects(2);
    const deletion = buildMutation('deleteProject', project.rowId);

    const outcomes = await pushMutations(account, [deletion, buildProject()]);

    expect(outcomes).toEqual(['applied', 'applied']);
  });

  it('does not apply to Pro', async () => {
    const { account } = await createAccountWithProjects(2, 'pro');

    expect(await pushMutations(account, [buildProject()])).toEqual(['applied']);
  });

  it('allows edits but no new project after a downgrade', async () => {
    const { account, project } = await createAccountWithProjects(3, 'pro');
    await downgradeAccount(account);
    const rename = buildMutation('updateProject', project.rowId, { name: 'Block C' });

    const outcomes = await pushMutations(account, [rename, buildEntry(project), buildProject()]);

    expect(outcomes).toEqual(['applied', 'applied', 'project_limit_exceeded']);
  });
});

it.each([
  ['clip', buildAudioClip, MAX_CLIPS_PER_ENTRY],
  ['photo', buildPhoto, MAX_PHOTOS_PER_ENTRY],
])('rejects the first %s above the limit of an entry', async (_, buildChild, maxRowCount) => {
  const { account, project } = await createAccountWithProjects(1);
  const entry = buildEntry(project);
  const children = Array.from({ length: maxRowCount - 1 }, () => buildChild(entry));
  await applyMutations(account, [entry, ...children]);

  const outcomes = await pushMutations(account, [buildChild(entry), buildChild(entry)]);

  expect(outcomes).toEqual(['applied', 'entry_limit_exceeded']);
});

describe('stamped fields', () => {
  it("takes receivedAt from the server's clock", async () => {
    const { account, project } = await createAccountWithProjects(1);
    const mutations = [buildEntry(project, { receivedAt: '2001-01-01T00:00:00.000Z' })];

    const { body } = await account.sendRequest('POST', '/sync/push', { mutations });

    expect((await pullRows(account)).entries[0].receivedAt).toBe(body.receivedAt);
  });

  it('does not take uploadedAt from the phone', async () => {
    const { account, project } = await createAccountWithProjects(1);
    const entry = buildEntry(project);
    const file = buildMediaFile(entry, undefined, { uploadedAt: '2027-01-11T10:42:00.000Z' });

    await applyMutations(account, [entry, file]);

    expect((await pullRows(account)).mediaFiles[0].uploadedAt).toBeNull();
  });

  it.each([
    ['free', false],
    ['pro', true],
  ])('sets the priority of a support request on plan %s to %s', async (plan, priority) => {
    const account = await server.createAccount({ plan });

    await applyMutations(account, [buildSupportRequest({ priority: !priority })]);

    expect((await pullRows(account)).supportRequests).toMatchObject([{ priority }]);
  });
});

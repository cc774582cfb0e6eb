import { describe, expect, it } from 'vitest';

import { createTestEntry } from '../../test/factories';
import { openTestCapture } from '../../test/testCapture';
import { deleteEntry, getEntry } from '../entries';

async function setUpDefect() {
  const setup = await openTestCapture();
  const values = { category: 'defect', siteLocation: 'Level 2' };
  return { ...setup, defectId: await createTestEntry(setup, setup.projectId, values) };
}

it('saves the category and location on site that were set before a crash', async () => {
  const { capture, projectId, store, recordClip, launch } = await openTestCapture();
  await recordClip(3);
  await capture.setDetails(projectId, { category: 'safety', siteLocation: 'Roof' });

  const entryId = await (await launch()).capture.saveDraft(projectId);

  expect(await getEntry(store, entryId)).toMatchObject({
    category: 'safety',
    siteLocation: 'Roof',
  });
});

describe('a draft that is linked to a defect', () => {
  it('closes the defect when it is saved, also after a crash', async () => {
    const { capture, projectId, defectId, store, clock, recordClip, launch } = await setUpDefect();
    await capture.linkDefect(projectId, defectId);
    await recordClip(3);

    const entryId = await (await launch()).capture.saveDraft(projectId);

    expect(await getEntry(store, defectId)).toMatchObject({
      defectClosedAt: new Date(clock.getTimeMs()).toISOString(),
      defectClosingEntryId: entryId,
    });
  });

  it('takes the location on site of the defect', async () => {
    const { capture, projectId, defectId, getDraft } = await setUpDefect();

    await capture.linkDefect(projectId, defectId);

    expect((await getDraft()).siteLocation).toBe('Level 2');
  });

  it('is saved when the defect has been deleted meanwhile', async () => {
    const { capture, projectId, defectId, store, recordClip, saveEntry } = await setUpDefect();
    await capture.linkDefect(projectId, defectId);
    await recordClip(3);
    await deleteEntry(store, defectId);

    expect((await saveEntry()).clips).toHaveLength(1);
  });

  it('passes no link to the next draft when it is left empty', async () => {
    const { capture, projectId, defectId, getDraft } = await setUpDefect();
    await capture.linkDefect(projectId, defectId);

    await capture.releaseDraft(projectId);

    expect((await getDraft()).repairedDefectId).toBeNull();
  });
});

it('does not link a draft that already has a clip', async () => {
  const { capture, projectId, defectId, recordClip, getDraft } = await setUpDefect();
  await recordClip(3);

  await capture.linkDefect(projectId, defectId);

  expect((await getDraft()).repairedDefectId).toBeNull();
});

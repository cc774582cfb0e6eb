import { describe, expect, it } from 'vitest';

import { createBackup, restoreAndSignIn } from '../../../test/backup';
import { buildEntry, buildMutation, buildProject } from '../../../test/mutations';
import { acknowledgeMutations, applyMutations, pullPage, pullRows } from '../../../test/syncClient';
import { useTestServer } from '../../../test/testServer';

const server = useTestServer({ runsWorkers: false });

async function createAccountWithProject() {
  const [account, project] = [await server.createAccount(), buildProject()];
  await applyMutations(account, [project]);
  return { account, project };
}

function buildDefect(project, values = {}) {
  return buildEntry(project, { category: 'defect', ...values });
}

function buildCategoryUpdate(entry, category) {
  return buildMutation('updateEntry', entry.rowId, { category });
}

async function pullDefectNumbers(account, entries, cursor = 0) {
  const rows = (await pullRows(account, cursor)).entries;
  return entries.map(({ rowId }) => rows.find((row) => row.id === rowId).defectNumber);
}

it('numbers only defects, from 1 in each project', async () => {
  const { account, project } = await createAccountWithProject();
  const otherProject = buildProject();
  const entries = [
    buildDefect(project),
    buildEntry(project),
    buildDefect(otherProject),
    buildDefect(project),
  ];

  await applyMutations(account, [otherProject, ...entries]);

  expect(await pullDefectNumbers(account, entries)).toEqual([1, null, 1, 2]);
});

it('numbers an entry that becomes a defect in a later push', async () => {
  const { account, project } = await createAccountWithProject();
  const entry = buildEntry(project);
  await applyMutations(account, [entry, buildDefect(project)]);
  const { cursor } = await pullPage(account);

  await applyMutations(account, [buildCategoryUpdate(entry, 'defect')]);

  expect(await pullDefectNumbers(account, [entry], cursor)).toEqual([2]);
});

it('keeps a number while the category changes and returns', async () => {
  const { account, project } = await createAccountWithProject();
  const defects = [buildDefect(project), buildDefect(project)];
  await applyMutations(account, [defects[0]]);

  await applyMutations(account, [buildCategoryUpdate(defects[0], 'safety'), defects[1]]);
  await applyMutations(account, [buildCategoryUpdate(defects[0], 'defect')]);

  expect(await pullDefectNumbers(account, defects)).toEqual([1, 2]);
});

it("does not reuse a deleted defect's number", async () => {
  const { account, project } = await createAccountWithProject();
  const [deletedDefect, newDefect] = [buildDefect(project), buildDefect(project)];
  await applyMutations(account, [deletedDefect]);
  await applyMutations(account, [buildMutation('deleteEntry', deletedDefect.rowId)]);

  await applyMutations(account, [newDefect]);

  expect(await pullDefectNumbers(account, [newDefect])).toEqual([2]);
});

it('gives different numbers to phones that push at once', async () => {
  const { account, project } = await createAccountWithProject();
  const defects = [buildDefect(project), buildDefect(project), buildDefect(project)];

  await Promise.all(defects.map((defect) => applyMutations(account, [defect])));

  expect((await pullDefectNumbers(account, defects)).sort()).toEqual([1, 2, 3]);
});

it('does not take a number from the phone', async () => {
  const { account, project } = await createAccountWithProject();
  const defect = buildDefect(project, { defectNumber: 7 });
  const update = buildMutation('updateEntry', defect.rowId, { defectNumber: 8 });

  await applyMutations(account, [defect, update]);

  expect(await pullDefectNumbers(account, [defect])).toEqual([1]);
});

describe('after a restore from an older backup', () => {
  it('keeps the numbers when a new defect comes first and replays come in reverse', async () => {
    const { account, project } = await createAccountWithProject();
    const backup = await createBackup(server);
    const defects = [buildDefect(project), buildDefect(project), buildDefect(project)];
    const replays = await acknowledgeMutations(account, defects.slice(0, 2));
    const restoredAccount = await restoreAndSignIn(server, backup, account);

    for (const mutation of [defects[2], replays[1], replays[0]]) {
      await applyMutations(restoredAccount, [mutation]);
    }

    expect(await pullDefectNumbers(restoredAccount, defects)).toEqual([1, 2, 3]);
  });

  it('gives its number back to an entry that is no longer a defect', async () => {
    const { account, project } = await createAccountWithProject();
    const backup = await createBackup(server);
    const entry = buildDefect(project);
    const replays = [
      ...(await acknowledgeMutations(account, [entry])),
      ...(await acknowledgeMutations(account, [buildCategoryUpdate(entry, 'safety')])),
    ];
    const restoredAccount = await restoreAndSignIn(server, backup, account);

    await applyMutations(restoredAccount, replays);

    expect(await pullDefectNumbers(restoredAccount, [entry])).toEqual([1]);
  });
});

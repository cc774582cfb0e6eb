import { useTestServer } from '@sitelog/server/test/testServer';
import { expect, it } from 'vitest';

import { IncompleteEntryError, moveEntry } from '.';
import { createTestEntry, createTestProject } from '../../test/factories';
import { createPhonePair, listEntryRows, readMediaFile, syncInTurn } from '../../test/syncFixtures';
import { getEntry, updateEntryDetails } from '../entries';
import { updatePosition } from './syncPosition';

const server = useTestServer({ runsWorkers: false });

/** `phone` recorded the entry, and `otherPhone` has its rows and none of its files. */
async function setUpMove(entryValues = {}) {
  const pair = await createPhonePair(server, entryValues);
  const targetId = await createTestProject(pair.phone, { name: 'Mill Lane' });
  await syncInTurn(pair.phone, pair.otherPhone);
  return { ...pair, targetId, move: (phone) => moveEntry(phone.account, pair.entryId, targetId) };
}

it('leaves one entry, in the other project and with its recorded time', async () => {
  const recordedAt = '2027-01-05T11:30:00.000Z';
  const { phone, otherPhone, targetId, move } = await setUpMove({ recordedAt });

  await move(phone);
  await syncInTurn(phone, otherPhone);

  expect(await listEntryRows(otherPhone)).toMatchObject([{ projectId: targetId, recordedAt }]);
});

it('downloads the files that the moving phone lacks', async () => {
  const { phone, otherPhone, entryId, move } = await setUpMove();
  const readClip = async (id) =>
    readMediaFile(phone, (await getEntry(phone.store, id)).clips[0].fileId);
  const bytes = await readClip(entryId);

  const newId = await move(otherPhone);
  await syncInTurn(otherPhone, phone);

  expect(await readClip(newId)).toEqual(bytes);
});

it('refuses without a signal when a file is only on the server', async () => {
  const { otherPhone, move } = await setUpMove();
  otherPhone.setOffline(true);

  await expect(move(otherPhone)).rejects.toThrow(IncompleteEntryError);
});

it('refuses while a pull is incomplete', async () => {
  const { phone, move } = await setUpMove();
  phone.setOffline(true);
  await phone.store.write(({ db }) => updatePosition(db, { cursor: 1 }));

  await expect(move(phone)).rejects.toThrow(IncompleteEntryError);
});

it("drops a defect's link to its repair in the old project", async () => {
  const { phone, projectId, entryId, move } = await setUpMove({ category: 'defect' });
  const defectClosingEntryId = await createTestEntry(phone, projectId);
  await updateEntryDetails(phone.store, entryId, { defectClosingEntryId });

  const newId = await move(phone);

  expect((await getEntry(phone.store, newId)).defectClosingEntryId).toBeNull();
});

import { expect } from 'vitest';

import {
  deleteEntry,
  discardRejection,
  getEntry,
  keepRejectedPhoto,
  listRejections,
  moveRejection,
  retryRejection,
} from '../../src';
import { addEntry } from './actions/entries';
import { addProject } from './actions/projects';
import {
  checkAddedFilesAreIdentical,
  checkReports,
  checkUnsyncedFilesAreKept,
} from './fileInvariants';
import {
  checkConvergence,
  checkMediaIsIdentical,
  checkNoEditIsLost,
  checkNothingIsLostOrResurrected,
  checkSyncedIsNotEarly,
  checkUnsyncedContentIsKept,
} from './invariants';
import {
  checkCopiedPhotos,
  checkPhotos,
  checkUnsyncedPhotoEditsAreKept,
  recordPhotosToCopy,
} from './photoInvariants';
import {
  checkDayRows,
  checkDefectNumbers,
  checkMovedDays,
  checkNoSheetEditIsLost,
  checkUnsyncedDaysAreKept,
  readDayContent,
} from './recordInvariants';
import { createWorld } from './world';

const MAX_ROUND_COUNT = 12;

/** Syncs the phones in turn until a round in which each only asked for changes and got none. */
async function syncUntilStable({ phones, syncPhone }) {
  for (let round = 0; round < MAX_ROUND_COUNT; round++) {
    const previousPaths = phones.map((phone) => phone.requests.at(-1).path);
    for (const phone of phones) phone.requests.length = 0;
    for (const phone of phones) await syncPhone(phone);
    const paths = phones.map((phone) => phone.requests.map(({ path }) => path).join());
    if (
      paths.every((path, index) => path.startsWith('/sync/pull') && path === previousPaths[index])
    )
      return;
  }
  expect.fail(`the phones still exchange changes after ${MAX_ROUND_COUNT} rounds`);
}

/** Does what the sync screen offers, and returns the moves: `{ phone, entry }` for each entry. */
async function applyRemedies(world) {
  const moves = [];
  for (const phone of world.phones) {
    await recordPhotosToCopy(world, phone);
    for (const { id, reason, remedies, entries, reports, dates } of await listRejections(
      phone.store,
    )) {
      expect(['server_failed', 'row_deleted', 'project_deleted', 'photo_deleted']).toContain(
        reason,
      );
      if (remedies.includes('retry')) await retryRejection(phone.store, id);
      if (remedies.includes('keep')) await keepRejectedPhoto(phone, id);
      else if (reason === 'photo_deleted') await discardRejection(phone.store, id);
      if (!remedies.includes('move')) continue;
      const projectId = await addProject(world, phone);
      for (const date of dates) {
        const content = await readDayContent(phone, { projectId: id, date });
        world.model.movedDays.push({ targetDay: { projectId, date }, content });
      }
      await moveRejection(phone, id, projectId);
      world.model.movedReports.push(...reports);
      moves.push(...entries.map((entry) => ({ phone, entry: world.model.entries.get(entry.id) })));
    }
    await world.syncPhone(phone);
  }
  return moves;
}

/** The server keeps the original of a move that crossed another phone's edit. A user deletes it. */
async function deleteKeptOriginals(world) {
  for (const entryId of world.model.keptOriginalIds) {
    for (const phone of world.phones) {
      if (!(await getEntry(phone.store, entryId))) continue;
      world.model.recordDeletion(phone, entryId);
      await deleteEntry(phone.store, entryId);
      await syncUntilStable(world);
      break;
    }
  }
}

/** Every phone starts with one project and one entry, so that short schedules have conflicts. */
async function seedDiary(world) {
  const [phone] = world.phones;
  await addEntry(world, phone, await addProject(world, phone), { hasPhoto: true, sizeBytes: 500 });
  for (const seededPhone of world.phones) await world.syncPhone(seededPhone);
}

/** Runs `actions`, ends the faults, and checks every invariant. */
export async function runSchedule(server, plan, actions) {
  const world = await createWorld(server, plan);
  try {
    await seedDiary(world);
    for (const action of actions) {
      const phone = world.phones[action.phoneIndex];
      await action.run(world, phone);
      await world.syncPhone(phone);
      await checkSyncedIsNotEarly(world, phone);
      await checkDefectNumbers(world, phone);
    }

    await world.upgradeAccount();
    for (const phone of world.phones) {
      phone.faults = [];
      phone.setOffline(false);
      await world.syncPhone(phone);
    }
    // The fault is still there, so this proves that a mutation that always fails blocks no other.
    await syncUntilStable(world);
    await deleteKeptOriginals(world);
    for (const phone of world.phones) {
      await checkUnsyncedContentIsKept(world, phone);
      await checkUnsyncedDaysAreKept(world, phone);
      await checkUnsyncedFilesAreKept(world, phone);
      await checkUnsyncedPhotoEditsAreKept(world, phone);
    }

    await world.repairServer();
    const moves = await applyRemedies(world);
    await syncUntilStable(world);

    await checkConvergence(world);
    await checkNothingIsLostOrResurrected(world, moves);
    await checkNoEditIsLost(world);
    await checkNoSheetEditIsLost(world);
    await checkDayRows(world);
    await checkMovedDays(world);
    await checkDefectNumbers(world, world.phones[0]);
    await checkReports(world);
    await checkPhotos(world);
    await checkCopiedPhotos(world);
    await checkMediaIsIdentical(world, moves);
    await checkAddedFilesAreIdentical(world);
  } finally {
    await world.close();
  }
}

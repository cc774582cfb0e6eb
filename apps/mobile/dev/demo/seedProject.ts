import {
  addCrew,
  addDays,
  addEquipment,
  createProject,
  editTranscript,
  getToday,
  signDay,
  updateDaySheet,
  updateProject,
  type Account,
  type Clock,
} from '@sitelog/core';
import { createFinishedEntry } from '@sitelog/core/dev/finishedEntry';

import type { Services } from '../../src/services';
import type { DayDescription, EntryDescription, ProjectDescription } from './descriptions';
import { seedClip, seedPhoto } from './seedMedia';

const DEFAULT_CLIP_DURATION_SEC = 8;
const SIGNATURE =
  'M70 220Q150 20 170 90Q185 160 160 225Q230 120 255 170Q275 230 320 160Q345 130 360 185Q380 220 430 165L540 140';

export interface SeededProject {
  projectId: string;
  /** In the order of the description. */
  entries: { entryId: string; photoIds: string[] }[];
}

function getRecordingTime(clock: Clock, { daysAgo = 0, time }: EntryDescription): Date {
  const date = new Date(clock.getTimeMs());
  date.setDate(date.getDate() - daysAgo);
  if (time) date.setHours(Number(time.slice(0, 2)), Number(time.slice(3)), 0, 0);
  return date;
}

async function seedEntry(
  services: Services,
  { store, files }: Account,
  projectId: string,
  description: EntryDescription,
): Promise<SeededProject['entries'][number]> {
  const {
    spokenLang = 'en',
    transcriptLang = 'en',
    locationStatus = 'ok',
    dueInDays,
  } = description;
  const recordingTime = getRecordingTime(services.clock, description);
  const recordedAt = recordingTime.toISOString();
  const dependencies = { ...services, files };
  const [clips, photos] = await Promise.all([
    Promise.all(
      (description.clips ?? [DEFAULT_CLIP_DURATION_SEC]).map((clip) =>
        seedClip(dependencies, clip),
      ),
    ),
    Promise.all(
      (description.photos ?? []).map((photo) => seedPhoto(dependencies, photo, recordedAt)),
    ),
  ]);

  // Entries lie a few metres apart, as on a walk round the site.
  const offset = recordingTime.getMinutes() / 100_000;
  const location =
    locationStatus === 'ok'
      ? { lat: 51.4484 + offset, lng: -2.6068 - offset, accuracyM: 5 }
      : { lat: null, lng: null, accuracyM: null };

  const entryId = services.createId();
  const entry = {
    id: entryId,
    projectId,
    title: description.title ?? null,
    defectDueDate: dueInDays === undefined ? null : addDays(getToday(services.clock), dueInDays),
    ...description.details,
    recordedAt,
    tzOffsetMin: services.clock.getTzOffsetMin(recordingTime.getTime()),
    ...location,
    locationStatus,
    spokenLang,
    transcriptLang,
    clips,
    photos,
  };
  await createFinishedEntry(store, entry, description);
  if (description.editedText) await editTranscript(store, entryId, description.editedText);
  return { entryId, photoIds: photos.map((photo) => photo.id) };
}

async function seedDay(
  clock: Clock,
  { store }: Account,
  projectId: string,
  description: DayDescription,
): Promise<void> {
  const { daysAgo, sheet, crews = [], equipment = [], signerName } = description;
  const day = { projectId, date: addDays(getToday(clock), -daysAgo) };
  if (sheet) await updateDaySheet(store, day, sheet);
  for (const crew of crews) await addCrew(store, day, crew);
  for (const item of equipment) await addEquipment(store, day, item);
  if (signerName) await signDay(store, clock, day, { signerName, signature: SIGNATURE });
}

/** Writes the project with the same mutations as the app, so that it syncs like any other. */
export async function seedProject(
  services: Services,
  account: Account,
  description: ProjectDescription,
): Promise<SeededProject> {
  const { name, client = null, siteLabel = null, vocabulary = null } = description;
  const projectId = await createProject(account.store, { name, client, siteLabel, vocabulary });
  const entries = await Promise.all(
    (description.entries ?? []).map((entry) => seedEntry(services, account, projectId, entry)),
  );
  for (const day of description.days ?? []) await seedDay(services.clock, account, projectId, day);
  if (description.isArchived) await updateProject(account.store, projectId, { status: 'archived' });
  return { projectId, entries };
}

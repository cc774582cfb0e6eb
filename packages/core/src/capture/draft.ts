import { getFileName, type Entry } from '@sitelog/protocol';
import { millisecondsInHour } from 'date-fns/constants';
import { eq } from 'drizzle-orm';

import { selectUser } from '../account/user';
import type { Database } from '../database/database';
import { drafts } from '../database/schema';
import type { Store, Transaction } from '../database/store';
import type { NewClip, NewPhoto } from '../entries/createEntry';
import type { PhotoCopies } from '../media/photoCopies';
import { toLocalDate } from '../time/localTime';
import { getRecordingFileNames } from './clipFiles';

export type EntryLocation = Pick<Entry, 'lat' | 'lng' | 'accuracyM' | 'locationStatus'>;
export type DraftLanguages = Pick<Entry, 'spokenLang' | 'transcriptLang'>;

export interface DraftDetails extends Pick<Entry, 'category' | 'siteLocation'> {
  /** The defect that saving closes, with this draft as its "after" entry. */
  repairedDefectId: string | null;
}

export interface DraftPhoto extends Omit<NewPhoto, keyof PhotoCopies> {
  /** Null from the moment the original is stored until its copies are made. */
  copies: PhotoCopies | null;
}

export interface DraftContent
  extends DraftLanguages, DraftDetails, Pick<Entry, 'recordedAt' | 'tzOffsetMin'> {
  location: EntryLocation;
  clips: NewClip[];
  photos: DraftPhoto[];
  /** The clip whose journal is being written, or was when the process ended. */
  recordingId: string | null;
  /** Marks the draft that receives the photo if Android destroys the app behind the picker. */
  isAwaitingPhoto: boolean;
}

export type Draft = typeof drafts.$inferSelect;

export interface DraftSummary extends Pick<Entry, 'projectId' | 'recordedAt' | 'tzOffsetMin'> {
  clipCount: number;
  photoCount: number;
}

export const UNAVAILABLE_LOCATION: EntryLocation = {
  lat: null,
  lng: null,
  accuracyM: null,
  locationStatus: 'unavailable',
};

export function hasDraftMedia({ clips, photos, recordingId }: DraftContent): boolean {
  return clips.length > 0 || photos.length > 0 || recordingId !== null;
}

/** A log that merely runs past midnight is younger than this. */
const MIN_STALE_AGE_MS = 2 * millisecondsInHour;

/** Returns whether the draft belongs to an earlier day, under which new work must not be saved. */
export function isDraftStale(content: DraftContent, today: string, timeMs: number): boolean {
  const { recordedAt, tzOffsetMin } = content;
  const isOld = timeMs - Date.parse(recordedAt) > MIN_STALE_AGE_MS;
  return hasDraftMedia(content) && isOld && toLocalDate(recordedAt, tzOffsetMin) < today;
}

export function selectDraft(db: Database, projectId: string): Promise<Draft | undefined> {
  return db.select().from(drafts).where(eq(drafts.projectId, projectId)).get();
}

async function createEmptyContent(db: Database): Promise<DraftContent> {
  const user = await selectUser(db);
  return {
    // The first clip or photo sets the time.
    recordedAt: user.createdAt,
    tzOffsetMin: 0,
    spokenLang: user.defaultSpokenLang,
    transcriptLang: user.defaultTranscriptLang,
    category: null,
    siteLocation: null,
    repairedDefectId: null,
    location: UNAVAILABLE_LOCATION,
    clips: [],
    photos: [],
    recordingId: null,
    isAwaitingPhoto: false,
  };
}

/** Returns empty content in the user's default languages when the project has no draft. */
export function getDraftContent(store: Store, projectId: string): Promise<DraftContent> {
  return store.read(
    async (db) => (await selectDraft(db, projectId))?.content ?? createEmptyContent(db),
  );
}

export function getDrafts(store: Store): Promise<Draft[]> {
  return store.read((db) => db.select().from(drafts));
}

/** Lists the drafts that hold a clip or a photo, newest first. */
export async function listDraftSummaries(store: Store): Promise<DraftSummary[]> {
  return (await getDrafts(store))
    .filter(({ content }) => hasDraftMedia(content))
    .map(({ projectId, content }) => ({
      projectId,
      recordedAt: content.recordedAt,
      tzOffsetMin: content.tzOffsetMin,
      clipCount: content.clips.length + (content.recordingId === null ? 0 : 1),
      photoCount: content.photos.length,
    }))
    .sort((first, second) => Date.parse(second.recordedAt) - Date.parse(first.recordedAt));
}

/** Applies the changes that `getChanges` returns, creating the project's draft if it has none. */
export async function updateDraft(
  { db, createId }: Transaction,
  projectId: string,
  getChanges: (content: DraftContent) => Partial<DraftContent>,
): Promise<Draft> {
  const current = await selectDraft(db, projectId);
  const currentContent = current?.content ?? (await createEmptyContent(db));
  const content = { ...currentContent, ...getChanges(currentContent) };
  const draft = { id: current?.id ?? createId(), projectId, content };
  await db.insert(drafts).values(draft).onConflictDoUpdate({ target: drafts.id, set: { content } });
  return draft;
}

export function toNewPhoto({ copies, ...photo }: DraftPhoto): NewPhoto {
  if (!copies) throw new Error(`photo ${photo.id} has no copies`);
  return { ...photo, ...copies };
}

export function getPhotoFileNames({ original, annotated, copies }: DraftPhoto): string[] {
  return [original, annotated, copies?.thumbnail, copies?.print].flatMap((file) =>
    file ? [getFileName(file)] : [],
  );
}

export function getDraftFileNames({ clips, photos, recordingId }: DraftContent): string[] {
  return [
    ...clips.map((clip) => getFileName(clip.file)),
    ...photos.flatMap(getPhotoFileNames),
    ...(recordingId === null ? [] : Object.values(getRecordingFileNames(recordingId))),
  ];
}

import { and, asc, eq } from 'drizzle-orm';

import type { Database } from '../database/database';
import { audioClips, entries, mediaFiles, projects, reports, tombstones } from '../sync/schema';
import { audioLinks } from './schema';

export interface LinkedClip {
  id: string;
  fileId: string;
  durationSec: number;
  waveform: number[];
  isUploaded: boolean;
}

/** The page is public, so it shows no location, photo or transcript. */
export interface LinkedEntry {
  userId: string;
  projectName: string;
  reportTitle: string;
  title: string | null;
  recordedAt: string;
  tzOffsetMin: number;
  expiresAt: string;
  clips: LinkedClip[];
}

/** Why a link plays nothing. A token that was never issued cannot be told from `notSynced`. */
export type LinkProblem = 'invalid' | 'notSynced' | 'expired' | 'turnedOff' | 'deleted';

async function listClips(db: Database, userId: string, entryId: string): Promise<LinkedClip[]> {
  const rows = await db
    .select({ clip: audioClips, uploadedAt: mediaFiles.uploadedAt })
    .from(audioClips)
    .leftJoin(mediaFiles, and(eq(mediaFiles.userId, userId), eq(mediaFiles.id, audioClips.fileId)))
    .where(and(eq(audioClips.userId, userId), eq(audioClips.entryId, entryId)))
    .orderBy(asc(audioClips.position));
  return rows.map(({ clip, uploadedAt }) => ({ ...clip, isUploaded: uploadedAt !== null }));
}

export async function findLinkedEntry(
  db: Database,
  time: Date,
  token: string,
  entryId: string,
): Promise<LinkedEntry | LinkProblem> {
  const [match] = await db
    .select({ link: audioLinks, report: reports })
    .from(audioLinks)
    .leftJoin(
      reports,
      and(eq(reports.userId, audioLinks.userId), eq(reports.id, audioLinks.reportId)),
    )
    .where(eq(audioLinks.token, token));
  if (!match) return 'notSynced';
  const { userId, expiresAt } = match.link;
  if (match.report?.audioLinkToken !== token) return 'turnedOff';
  if (time >= new Date(expiresAt)) return 'expired';
  if (!match.report.entryIds.includes(entryId)) return 'invalid';

  const [entry] = await db
    .select({
      projectName: projects.name,
      title: entries.title,
      recordedAt: entries.recordedAt,
      tzOffsetMin: entries.tzOffsetMin,
    })
    .from(entries)
    .innerJoin(projects, and(eq(projects.userId, userId), eq(projects.id, entries.projectId)))
    .where(and(eq(entries.userId, userId), eq(entries.id, entryId)));
  if (!entry) {
    const condition = and(eq(tombstones.userId, userId), eq(tombstones.id, entryId));
    return (await db.$count(tombstones, condition)) > 0 ? 'deleted' : 'notSynced';
  }

  const clips = await listClips(db, userId, entryId);
  if (!clips.some((clip) => clip.isUploaded)) return 'notSynced';
  return { ...entry, userId, expiresAt, reportTitle: match.report.title, clips };
}

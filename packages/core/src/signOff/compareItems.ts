import type { SignedItem, SignOff } from '@sitelog/protocol';

import { hashDayItem, type DayItem } from './dayItems';
import type { EntryContent } from './entryContents';

export interface DayItemLabel extends Pick<SignedItem, 'kind' | 'id' | 'recordedAt'> {
  /** An entry's title, a crew's company or a piece of equipment's name. */
  name: string | null;
  /** The offset in which `recordedAt` is shown. */
  tzOffsetMin: number;
}

export interface DayChange extends DayItemLabel {
  type: 'added' | 'edited' | 'deleted';
}

/** Something that has happened to an entry whose signed content is provably intact. */
export interface DayFollowUp extends DayItemLabel {
  type: 'transcribed' | 'defectClosed';
}

export interface SignOffComparison {
  /** Empty while the signature still covers the day. */
  changes: DayChange[];
  followUps: DayFollowUp[];
}

function getItemName({ kind, row }: DayItem): string | null {
  if (kind === 'daySheet') return null;
  if (kind === 'entry') return row.title;
  return kind === 'crew' ? row.company : row.name;
}

export function buildItemLabel(item: DayItem): DayItemLabel {
  const { recordedAt, tzOffsetMin } =
    item.kind === 'entry' ? item.row : { recordedAt: null, tzOffsetMin: 0 };
  return { kind: item.kind, id: item.row.id, name: getItemName(item), recordedAt, tzOffsetMin };
}

/** Returns the follow-ups without which `entry` has the signed hash, or null if it was edited. */
function findFollowUpTypes(entry: EntryContent, sha256: string): DayFollowUp['type'][] | null {
  // Text that a person typed is an edit, also where the machine's text was still missing.
  const untranscribed = { transcript: entry.transcript?.edited ? entry.transcript : null };
  const open = { defectClosedAt: null };
  const candidates: [DayFollowUp['type'][], EntryContent][] = [
    [['transcribed'], { ...entry, ...untranscribed }],
    [['defectClosed'], { ...entry, ...open }],
    [['transcribed', 'defectClosed'], { ...entry, ...untranscribed, ...open }],
  ];
  return candidates.find(([, row]) => hashDayItem({ kind: 'entry', row }) === sha256)?.[0] ?? null;
}

/** A deleted item has no name here. */
export function compareItems(signOff: SignOff, items: DayItem[]): SignOffComparison {
  const signedHashes = new Map(signOff.items.map((item) => [item.id, item.sha256]));
  const changes: DayChange[] = [];
  const followUps: DayFollowUp[] = [];

  for (const item of items) {
    const label = buildItemLabel(item);
    const signedHash = signedHashes.get(label.id);
    if (signedHash === undefined) {
      changes.push({ ...label, type: 'added' });
    } else if (signedHash !== hashDayItem(item)) {
      const types = item.kind === 'entry' ? findFollowUpTypes(item.row, signedHash) : null;
      if (types) followUps.push(...types.map((type) => ({ ...label, type })));
      else changes.push({ ...label, type: 'edited' });
    }
  }

  const currentIds = new Set(items.map((item) => item.row.id));
  const { tzOffsetMin } = signOff;
  for (const { kind, id, recordedAt } of signOff.items) {
    if (currentIds.has(id)) continue;
    changes.push({ kind, id, name: null, recordedAt, tzOffsetMin, type: 'deleted' });
  }
  return { changes, followUps };
}

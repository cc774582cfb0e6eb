import { SIGNATURE_SIZE } from '@sitelog/protocol';

import type { Store } from '../database/store';
import type { DayChange } from '../signOff/compareItems';
import { isDrawnSignature } from '../signOff/signature';
import { selectSignOffViews } from '../signOff/signOffViews';
import type { ArchiveWriter } from './archiveWriter';
import { createPagedTable, formatTimestamp, type Columns, type CsvTable } from './csvTable';
import type { ProjectSnapshot } from './projectSnapshot';

type SnapshotSignOff = ProjectSnapshot['signOffs'][number];

/** `changes` is null for a sign-off that a later one has replaced. */
type SignOffRow = SnapshotSignOff & { changes: DayChange[] | null };

const ITEM_KIND_TEXTS: Record<DayChange['kind'], string> = {
  entry: 'entry',
  daySheet: 'day sheet',
  crew: 'crew',
  equipment: 'equipment',
};

/** Two offline phones can sign the same revision, so the name also has a part of the id. */
function getSignaturePath({ id, date, revision, signature }: SnapshotSignOff): string | null {
  if (!isDrawnSignature(signature)) return null;
  return `signatures/${date} revision ${revision} ${id.slice(-8)}.svg`;
}

function describeChange({ type, kind, name, recordedAt, tzOffsetMin }: DayChange): string {
  const parts = [type, ITEM_KIND_TEXTS[kind], formatTimestamp(recordedAt, tzOffsetMin), name];
  return parts.filter(Boolean).join(' ');
}

const SIGN_OFF_COLUMNS: Columns<SignOffRow> = {
  Date: (row) => row.date,
  Revision: (row) => row.revision,
  Current: (row) => row.changes !== null,
  'Signed by': (row) => row.signerName,
  'Signed (site time)': (row) => formatTimestamp(row.signedAt, row.tzOffsetMin),
  'Signed (UTC)': (row) => formatTimestamp(row.signedAt),
  'Received by server (UTC)': (row) => formatTimestamp(row.receivedAt),
  'Signed with': (row) => (isDrawnSignature(row.signature) ? 'drawn signature' : 'typed name'),
  'Signature file': getSignaturePath,
  'Changed since signing': (row) => row.changes && row.changes.length > 0,
  Changes: (row) => row.changes?.map(describeChange).join('\n'),
};

export function createSignOffTable(store: Store, { project, signOffs }: ProjectSnapshot): CsvTable {
  return createPagedTable('sign-offs', SIGN_OFF_COLUMNS, signOffs, async (page) => {
    const dates = page.map((signOff) => signOff.date);
    const views = await store.read((db) => selectSignOffViews(db, project.id, dates));
    return page.map((signOff) => {
      const view = views.get(signOff.date);
      return { ...signOff, changes: view?.current.id === signOff.id ? view.changes : null };
    });
  });
}

/** The protocol allows only path commands and numbers in a signature, so it needs no escaping. */
export async function writeSignatures(
  archive: ArchiveWriter,
  signOffs: SnapshotSignOff[],
): Promise<void> {
  const { width, height } = SIGNATURE_SIZE;
  for (const signOff of signOffs) {
    const path = getSignaturePath(signOff);
    if (!path) continue;
    await archive.addText(
      path,
      `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">
  <path d="${signOff.signature}" fill="none" stroke="black" stroke-width="4" stroke-linecap="round" stroke-linejoin="round"/>
</svg>
`,
    );
  }
}

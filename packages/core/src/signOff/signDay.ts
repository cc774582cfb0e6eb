import type { SignedItem, SignOff } from '@sitelog/protocol';
import { max } from 'drizzle-orm';

import { selectPreferences, writePreferences } from '../account/preferences';
import type { Database } from '../database/database';
import { signOffs } from '../database/schema';
import type { Store } from '../database/store';
import { isOnDates, type Day } from '../daySheet/days';
import type { Clock } from '../ports';
import { applyChange } from '../sync/applyChange';
import { buildItemLabel } from './compareItems';
import { hashDayItem, selectDayItems, type DayItem } from './dayItems';

export type Signer = Pick<SignOff, 'signerName' | 'signature'>;

async function selectItems(db: Database, { projectId, date }: Day): Promise<DayItem[]> {
  return (await selectDayItems(db, projectId, [date])).get(date) ?? [];
}

function toSignedItem(item: DayItem): SignedItem {
  const { kind, id, recordedAt } = buildItemLabel(item);
  return { kind, id, recordedAt, sha256: hashDayItem(item) };
}

/** What the Sign-off screen shows beside the day sheet. */
export interface SignOffPreview {
  /** The name that this phone last put on a sign-off or a report. */
  signerName: string;
  /** Entries, crews and equipment, and one for the sheet's own fields. */
  itemCount: number;
  entryCount: number;
  photoCount: number;
}

export function getSignOffPreview(store: Store, day: Day): Promise<SignOffPreview> {
  return store.read(async (db) => {
    const { inspectorName } = await selectPreferences(db);
    const items = await selectItems(db, day);
    const entries = items.flatMap((item) => (item.kind === 'entry' ? [item.row] : []));
    return {
      signerName: inspectorName,
      itemCount: items.length,
      entryCount: entries.length,
      photoCount: entries.reduce((count, entry) => count + entry.photos.length, 0),
    };
  });
}

/** Adds a sign-off of the day as it is on this phone, and remembers the signer's name. */
export function signDay(store: Store, clock: Clock, day: Day, signer: Signer): Promise<void> {
  return store.write(async (transaction) => {
    const { db, timestamp } = transaction;
    const [last] = await db
      .select({ revision: max(signOffs.revision) })
      .from(signOffs)
      .where(isOnDates(signOffs, day.projectId, [day.date]));

    await applyChange(transaction, {
      name: 'createSignOff',
      rowId: transaction.createId(),
      values: {
        ...day,
        ...signer,
        revision: (last?.revision ?? 0) + 1,
        signedAt: timestamp,
        tzOffsetMin: clock.getTzOffsetMin(Date.parse(timestamp)),
        items: (await selectItems(db, day)).map(toSignedItem),
      },
    });
    await writePreferences(db, { inspectorName: signer.signerName });
  });
}

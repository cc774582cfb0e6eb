import type { SupportRequest } from '@sitelog/protocol';
import { desc } from 'drizzle-orm';

import { supportRequests } from '../database/schema';
import type { Store } from '../database/store';
import { applyChange } from '../sync/applyChange';

export function createSupportRequest(store: Store, message: string): Promise<void> {
  return store.write((transaction) =>
    applyChange(transaction, {
      name: 'createSupportRequest',
      rowId: transaction.createId(),
      values: { message, createdAt: transaction.timestamp },
    }),
  );
}

export function listSupportRequests(store: Store): Promise<SupportRequest[]> {
  return store.read((db) =>
    db.select().from(supportRequests).orderBy(desc(supportRequests.createdAt)),
  );
}

import { normalizeText, type CompanyProfile } from '@sitelog/protocol';
import { eq } from 'drizzle-orm';

import type { Database } from '../database/database';
import { deriveId } from '../database/deriveId';
import { companyProfiles } from '../database/schema';
import type { Store } from '../database/store';
import { applyChange } from '../sync/applyChange';

/** The server scopes ids by account, so all accounts can share this one. */
const PROFILE_ID = deriveId('companyProfile');

const EMPTY_PROFILE: CompanyProfile = { id: PROFILE_ID, name: null, logo: null };

/** Both fields are null until the user has set them. */
export async function selectCompanyProfile(db: Database): Promise<CompanyProfile> {
  return (await db.select().from(companyProfiles).get()) ?? EMPTY_PROFILE;
}

export function getCompanyProfile(store: Store): Promise<CompanyProfile> {
  return store.read(selectCompanyProfile);
}

/** Each update carries one field, so that another phone's change of the other one survives. */
function updateProfile(
  store: Store,
  values: Pick<CompanyProfile, 'name'> | Pick<CompanyProfile, 'logo'>,
): Promise<void> {
  return store.write(async (transaction) => {
    const rowId = PROFILE_ID;
    if ((await transaction.db.$count(companyProfiles, eq(companyProfiles.id, rowId))) === 0) {
      await applyChange(transaction, { name: 'createCompanyProfile', rowId, values: {} });
    }
    await applyChange(transaction, { name: 'updateCompanyProfile', rowId, values });
  });
}

/** A blank name removes it. */
export function updateCompanyName(store: Store, name: string): Promise<void> {
  return updateProfile(store, { name: normalizeText(name) || null });
}

export function updateCompanyLogo(store: Store, logo: string | null): Promise<void> {
  return updateProfile(store, { logo });
}

import { languageSchema } from '@sitelog/protocol';
import { z } from 'zod';

import type { Database } from '../database/database';
import { preferences } from '../database/schema';
import type { Store } from '../database/store';

/** Choices that stay on this phone, with their defaults. */
const preferencesSchema = z.object({
  recordsOnOpen: z.boolean().default(true),
  uploadsPhotosOnWifiOnly: z.boolean().default(false),
  recentLanguages: z.array(languageSchema).default([]),
  inspectorName: z.string().default(''),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export async function selectPreferences(db: Database): Promise<Preferences> {
  const rows = await db.select().from(preferences);
  return preferencesSchema.parse(Object.fromEntries(rows.map(({ key, value }) => [key, value])));
}

export function getPreferences(store: Store): Promise<Preferences> {
  return store.read(selectPreferences);
}

export async function writePreferences(db: Database, changes: Partial<Preferences>): Promise<void> {
  for (const [key, value] of Object.entries(changes)) {
    await db
      .insert(preferences)
      .values({ key, value })
      .onConflictDoUpdate({ target: preferences.key, set: { value } });
  }
}

export function updatePreferences(store: Store, changes: Partial<Preferences>): Promise<void> {
  return store.write(({ db }) => writePreferences(db, changes));
}

import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { selectPreferences, writePreferences } from '../account/preferences';
import type { Database } from '../database/database';
import { preferences } from '../database/schema';
import type { Store } from '../database/store';
import { reportLanguageSchema } from './labels';
import type { DateRange } from './reportLocale';
import { selectInitialRange } from './reportPeriods';

/** What a project's next report starts from. Audio links are absent, so they always start off. */
const projectChoicesSchema = z.object({
  /** Empty means the default title of the report's language. */
  title: z.string().default(''),
  includePhotos: z.boolean().default(true),
  includeGps: z.boolean().default(true),
  /** Null means the language of the transcripts. */
  language: reportLanguageSchema.nullable().default(null),
});

export interface ReportChoices extends z.infer<typeof projectChoicesSchema> {
  inspectorName: string;
  includeAudioLinks: boolean;
}

export interface ReportDefaults {
  choices: ReportChoices;
  /** Null when the project has no entries. */
  range: DateRange | null;
}

function getPreferenceKey(projectId: string): string {
  return `reportChoices:${projectId}`;
}

export function getReportDefaults(
  store: Store,
  projectId: string,
  today: string,
): Promise<ReportDefaults> {
  return store.read(async (db) => {
    const key = getPreferenceKey(projectId);
    const row = await db.select().from(preferences).where(eq(preferences.key, key)).get();
    const { inspectorName } = await selectPreferences(db);
    return {
      choices: {
        ...projectChoicesSchema.parse(row?.value ?? {}),
        inspectorName,
        includeAudioLinks: false,
      },
      range: await selectInitialRange(db, projectId, today),
    };
  });
}

export async function writeReportChoices(
  db: Database,
  projectId: string,
  choices: ReportChoices,
): Promise<void> {
  const value = projectChoicesSchema.parse(choices);
  await db
    .insert(preferences)
    .values({ key: getPreferenceKey(projectId), value })
    .onConflictDoUpdate({ target: preferences.key, set: { value } });
  await writePreferences(db, { inspectorName: choices.inspectorName });
}

import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { selectPreferences, writePreferences } from '../account/preferences';
import type { Database } from '../database/database';
import { preferences } from '../database/schema';
import type { Store } from '../database/store';
import { reportLanguageSchema } from './labels';
import type { DateRange } from './reportLocale';
import { selectInitialRange } from './reportPeriods';
import { categoryOptionSchema, type CategoryOption, type ReportSelection } from './reportSelection';

/** What a project's next report starts from. Audio links are absent, so they always start off. */
const projectChoicesSchema = z.object({
  /** Empty means the default title of the report's language. */
  title: z.string().default(''),
  /** Covers sign-offs too. */
  includeDaySheets: z.boolean().default(true),
  /** Lists the open defects from before the date range. */
  includeEarlierDefects: z.boolean().default(false),
  includePhotos: z.boolean().default(true),
  includeGps: z.boolean().default(true),
  /** Null means the language of the transcripts. */
  language: reportLanguageSchema.nullable().default(null),
});

const preferenceSchema = projectChoicesSchema.extend({
  excludedCategories: z.array(categoryOptionSchema).default([]),
});

export interface ReportChoices extends z.infer<typeof projectChoicesSchema> {
  inspectorName: string;
  includeAudioLinks: boolean;
}

export interface ReportDefaults {
  choices: ReportChoices;
  excludedCategories: CategoryOption[];
  /** Null when the project has no entries and no day sheets. */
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
    const { excludedCategories, ...choices } = preferenceSchema.parse(row?.value ?? {});
    return {
      choices: { ...choices, inspectorName, includeAudioLinks: false },
      excludedCategories,
      range: await selectInitialRange(db, projectId, today),
    };
  });
}

export async function writeReportChoices(
  db: Database,
  { projectId, excludedCategories }: ReportSelection,
  choices: ReportChoices,
): Promise<void> {
  const value = preferenceSchema.parse({ ...choices, excludedCategories });
  await db
    .insert(preferences)
    .values({ key: getPreferenceKey(projectId), value })
    .onConflictDoUpdate({ target: preferences.key, set: { value } });
  await writePreferences(db, { inspectorName: choices.inspectorName });
}

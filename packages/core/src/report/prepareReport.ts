import { MAX_REPORT_ENTRY_COUNT, normalizeText, reportSchema } from '@sitelog/protocol';

import type { Store } from '../database/store';
import type { Clock, CreateId } from '../ports';
import { getProject } from '../projects';
import type { ReportChoices } from './reportChoices';
import { ReportGenerationError } from './reportError';
import { createReportLocale } from './reportLocale';
import { getDefaultReportTitle } from './reportNames';
import { groupByDate, selectOutline } from './reportOutline';
import type { ReportSelection } from './reportSelection';
import { selectReportSummary } from './reportSummary';
import type { ReportContent } from './template/reportContent';

export interface ReportRequest {
  selection: ReportSelection;
  choices: ReportChoices;
  /** Prints a notice in place of each photo that cannot be downloaded, instead of failing. */
  allowsMissingPhotos?: boolean;
}

export interface PreparationDependencies {
  store: Store;
  clock: Clock;
  createId: CreateId;
  apiUrl: string;
  /** BCP-47 tags. The first decides the paper size and the regional date format. */
  deviceLocales: string[];
}

const reportDetailsSchema = reportSchema.omit({ entryIds: true, fileIds: true });

/** Only the first and last groups of a UUID are wholly random. */
function createAudioLinkToken(createId: CreateId): string {
  return [createId(), createId()].map((id) => id.slice(0, 8) + id.slice(-8)).join('');
}

/** Validates the request, and fixes the report's identity and entries before any slow work. */
export async function prepareReport(
  { store, clock, createId, apiUrl, deviceLocales }: PreparationDependencies,
  { selection, choices }: ReportRequest,
): Promise<ReportContent> {
  const project = await getProject(store, selection.projectId);
  const { summary, outline } = await store.read(async (db) => {
    const summary = await selectReportSummary(db, selection);
    if (summary.entryCount > MAX_REPORT_ENTRY_COUNT)
      throw new ReportGenerationError({ kind: 'too_many_entries' });
    return { summary, outline: await selectOutline(db, selection, choices.includePhotos) };
  });
  if (!project || outline.length === 0) throw new ReportGenerationError({ kind: 'no_entries' });

  const language = choices.language ?? summary.language;
  const timeMs = clock.getTimeMs();
  const report = reportDetailsSchema.parse({
    ...selection,
    ...choices,
    id: createId(),
    title: normalizeText(choices.title) || getDefaultReportTitle(language, selection),
    audioLinkToken: choices.includeAudioLinks ? createAudioLinkToken(createId) : null,
    createdAt: new Date(timeMs).toISOString(),
  });
  return {
    report,
    project,
    locale: createReportLocale(language, deviceLocales),
    tzOffsetMin: clock.getTzOffsetMin(timeMs),
    apiUrl,
    days: groupByDate(outline),
    omittedEntryCount: summary.omittedEntryCount,
  };
}

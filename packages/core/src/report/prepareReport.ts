import { MAX_REPORT_ENTRY_COUNT, normalizeText, reportSchema } from '@sitelog/protocol';
import { asc } from 'drizzle-orm';

import { selectCompanyProfile } from '../company/companyProfile';
import { entries } from '../database/schema';
import type { Store } from '../database/store';
import { selectDaySheets, type DaySheetView } from '../daySheet/daySheetViews';
import { selectEntryViews } from '../entries/entryViews';
import type { Clock, CreateId } from '../ports';
import { getProject } from '../projects';
import { toLocalDate } from '../time/localTime';
import type { ReportChoices } from './reportChoices';
import { ReportGenerationError } from './reportError';
import { createReportLocale } from './reportLocale';
import { getDefaultReportTitle } from './reportNames';
import { listOutlineEntries, selectOutline } from './reportOutline';
import { matchEarlierDefects, type ReportSelection } from './reportSelection';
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

/** Only the last group of an id is wholly random. */
function createAudioLinkToken(createId: CreateId): string {
  return Array.from({ length: 4 }, () => createId().slice(-8)).join('');
}

/** Crews on a day without work were on site, but their hours were not worked. */
function sumLabourHours(
  sheets: DaySheetView[],
): Pick<ReportContent, 'labourHours' | 'hasUnrecordedHours'> {
  const workDays = sheets.filter((sheet) => !sheet.isNoWorkDay);
  return {
    labourHours: workDays.reduce((sum, sheet) => sum + sheet.totals.labourHours, 0),
    hasUnrecordedHours: workDays.some(({ crews }) => crews.some((crew) => crew.hours === null)),
  };
}

/** Validates the request, and fixes the report's identity and entries before any slow work. */
export async function prepareReport(
  { store, clock, createId, apiUrl, deviceLocales }: PreparationDependencies,
  { selection, choices }: ReportRequest,
): Promise<ReportContent> {
  const project = await getProject(store, selection.projectId);
  const { summary, outline, sheets, earlierDefects, company } = await store.read(async (db) => {
    const summary = await selectReportSummary(db, selection);
    if (summary.entryCount > MAX_REPORT_ENTRY_COUNT)
      throw new ReportGenerationError({ kind: 'too_many_entries' });
    const outline = await selectOutline(db, selection, choices);
    const sheetDates = choices.includeDaySheets ? outline.map((day) => day.date) : [];
    const sheets = await selectDaySheets(db, selection.projectId, sheetDates);
    const earlierDefects = choices.includeEarlierDefects
      ? await selectEntryViews(db, {
          where: matchEarlierDefects(selection),
          orderBy: [asc(entries.recordedAt)],
          limit: summary.earlierDefectCount,
        })
      : [];
    return { summary, outline, sheets, earlierDefects, company: await selectCompanyProfile(db) };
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
    company,
    includeDaySheets: choices.includeDaySheets,
    locale: createReportLocale(language, deviceLocales),
    issueDate: toLocalDate(report.createdAt, clock.getTzOffsetMin(timeMs)),
    apiUrl,
    days: new Map(outline.map((day) => [day.date, day])),
    entryNumbers: new Map(
      listOutlineEntries(outline).map((entry) => [entry.id, entry.entryNumber]),
    ),
    earlierDefects,
    ...sumLabourHours([...sheets.values()]),
    omittedEntryCount: summary.omittedEntryCount,
  };
}

import type { Entry } from '@sitelog/protocol';

import type { EntryView } from '../../entries';
import { formatLocalDate } from '../../time/localTime';
import type { ReportLabels } from '../labels/reportLabels';
import { SHORT_DATE_FORMAT } from '../reportLocale';
import { formatEntryTime } from './entryTime';
import { html, renderIsolated, renderParts, type Html } from './html';
import type { ReportContent } from './reportContent';

function renderField({ colon }: ReportLabels, label: string, value: string | null): Html | null {
  return value ? html`<b>${label}${colon}</b> ${renderIsolated(value)}` : null;
}

function listDefectFields({ locale, entryNumbers }: ReportContent, entry: Entry): (Html | null)[] {
  const { labels, tag } = locale;
  const { defectDueDate, defectClosedAt, defectClosingEntryId } = entry;
  const repairNumber =
    defectClosedAt && defectClosingEntryId && entryNumbers.get(defectClosingEntryId);
  return [
    renderField(labels, labels.defect.company, entry.defectCompany),
    renderField(
      labels,
      labels.defect.dueDate,
      defectDueDate && formatLocalDate(defectDueDate, tag, SHORT_DATE_FORMAT),
    ),
    renderField(
      labels,
      labels.defect.closedAt,
      defectClosedAt && formatEntryTime(entry, defectClosedAt, tag),
    ),
    renderField(
      labels,
      labels.defect.repairEntry,
      repairNumber ? labels.entryNumber(repairNumber) : null,
    ),
  ];
}

/** The defect's title is printed only when its entry is in the report. */
export function renderRepairFields(
  { locale: { labels }, entryNumbers }: ReportContent,
  { repairedDefect }: EntryView,
): Html | null {
  const entryNumber = repairedDefect && entryNumbers.get(repairedDefect.id);
  if (!entryNumber) return null;
  const field = renderField(labels, labels.defect.defectEntry, labels.entryNumber(entryNumber));
  return html`<p class="entry-fields">${renderParts([field, repairedDefect.title])}</p>`;
}

/** An entry keeps the fields of its former categories, which must not be printed. */
export function renderEntryFields(content: ReportContent, entry: Entry): Html | null {
  const { labels } = content.locale;
  const fields = renderParts([
    renderField(labels, labels.defectTable.siteLocation, entry.siteLocation),
    ...(entry.category === 'defect' ? listDefectFields(content, entry) : []),
    entry.category === 'delay' && renderField(labels, labels.delayCause, entry.delayCause),
  ]);
  return fields && html`<p class="entry-fields">${fields}</p>`;
}

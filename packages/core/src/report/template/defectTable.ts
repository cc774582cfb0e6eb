import { getDefectStatus } from '../../defects/defectStatus';
import type { EntryView } from '../../entries';
import { getExcerpt } from '../../text/getExcerpt';
import { formatLocalDate } from '../../time/localTime';
import { SHORT_DATE_FORMAT } from '../reportLocale';
import { html, renderIsolated, type Html } from './html';
import type { ReportContent } from './reportContent';

const MAX_DESCRIPTION_LENGTH = 120;

/** Sorts after every date, so that defects without a due date come last. */
const NO_DUE_DATE = '9999-99-99';

function describeDefect({ title, transcript }: EntryView): string {
  return getExcerpt(title ?? transcript?.text ?? '', MAX_DESCRIPTION_LENGTH) || '–';
}

function compareDefects(a: EntryView, b: EntryView): number {
  const [dueDateA, dueDateB] = [a.defectDueDate ?? NO_DUE_DATE, b.defectDueDate ?? NO_DUE_DATE];
  if (dueDateA === dueDateB) return 0;
  return dueDateA < dueDateB ? -1 : 1;
}

function renderRow({ locale, issueDate, entryNumbers }: ReportContent, defect: EntryView): Html {
  const { labels, tag } = locale;
  const formatDate = (date: string): string => formatLocalDate(date, tag, SHORT_DATE_FORMAT);
  const isOverdue = getDefectStatus(defect, issueDate) === 'overdue';
  const entryNumber = entryNumbers.get(defect.id);
  return html`<tr>
    <td><b>${defect.defectNumber ?? '–'}</b></td>
    <td>${renderIsolated(describeDefect(defect))}</td>
    <td>${renderIsolated(defect.siteLocation ?? '–')}</td>
    <td>${renderIsolated(defect.defectCompany ?? '–')}</td>
    <td>
      ${defect.defectDueDate ? formatDate(defect.defectDueDate) : '–'}
      ${isOverdue && html`<p class="overdue">${labels.defect.statuses.overdue}</p>`}
    </td>
    <td>
      ${entryNumber !== undefined && labels.entryNumber(entryNumber)}
      <p class="note">${formatDate(defect.localDate)}</p>
    </td>
  </tr>`;
}

/** Lists `defects`, which are in time order, with the earliest due date first. */
export function renderDefectTable(
  content: ReportContent,
  defects: EntryView[],
  { title, scope }: { title: string; scope: string },
): Html {
  const { defectTable, defect, categories } = content.locale.labels;
  return html`<section class="continuation defects keep">
    <header class="day-heading"><h2>${title}</h2></header>
    <p class="note">${scope}</p>
    <table>
      <thead>
        <tr>
          <th style="width: 9%">${categories.defect}</th>
          <th>${defectTable.description}</th>
          <th style="width: 17%">${defectTable.siteLocation}</th>
          <th style="width: 18%">${defect.company}</th>
          <th style="width: 14%">${defect.dueDate}</th>
          <th style="width: 12%">${defectTable.entry}</th>
        </tr>
      </thead>
      ${[...defects].sort(compareDefects).map((entry) => renderRow(content, entry))}
    </table>
  </section>`;
}

import { formatLocalDate } from '../../time/localTime';
import { formatDateRange, LONG_DATE_FORMAT } from '../reportLocale';
import { getReportReference } from '../reportNames';
import { listOutlineEntries } from '../reportOutline';
import { renderFigures } from './figures';
import { html, joinParts, renderIsolated, type Html } from './html';
import type { ReportContent, VolumeContent } from './reportContent';

/** Past either length the text wraps so much that the cover needs smaller type to fit one page. */
const MAX_LARGE_TITLE_LENGTH = 50;
const MAX_SPACIOUS_TEXT_LENGTH = 200;

/** The share of the printable height that the cover may take. Its photo shrinks to fit. */
const MAX_HEIGHT_RATIO = 0.92;

export function formatReference({ report, locale }: ReportContent, volume: VolumeContent): string {
  const { labels } = locale;
  return joinParts([
    labels.reference(getReportReference(report.id)),
    volume.volumeCount > 1 && labels.volume(volume.volumeNumber, volume.volumeCount),
  ]);
}

function describeVolume({ locale }: ReportContent, volume: VolumeContent): string | null {
  const [firstDay, lastDay] = [volume.outline.at(0), volume.outline.at(-1)];
  if (volume.volumeCount === 1 || !firstDay || !lastDay) return null;
  const entries = listOutlineEntries(volume.outline);
  const [first, last] = [entries.at(0), entries.at(-1)];
  return joinParts([
    formatDateRange({ fromDate: firstDay.date, toDate: lastDay.date }, locale.tag),
    first && last ? locale.labels.entryRange(first.entryNumber, last.entryNumber) : null,
  ]);
}

function renderLetterhead(content: ReportContent, volume: VolumeContent): Html {
  const { name, logo } = content.company;
  return html`<div class="letterhead">
    ${logo && html`<img src="${logo}" />`}
    <p class="company-name">${renderIsolated(name)}</p>
    <p class="cover-reference">${formatReference(content, volume)}</p>
  </div>`;
}

function renderDetails(content: ReportContent, volume: VolumeContent): Html {
  const { report, project, locale } = content;
  const { labels, tag } = locale;
  const details: [string, string | null][] = [
    [labels.client, project.client],
    [labels.site, project.siteLabel],
    [labels.period, formatDateRange(report, tag)],
    [labels.thisVolume, describeVolume(content, volume)],
    [labels.inspector, report.inspectorName],
    [labels.issued, formatLocalDate(content.issueDate, tag, LONG_DATE_FORMAT)],
  ];
  const rows = details.map(
    ([label, value]) =>
      value &&
      html`<div class="detail keep">
        <dt>${label}</dt>
        <dd>${renderIsolated(value)}</dd>
      </div>`,
  );
  return html`<dl>${rows}</dl>`;
}

function renderOmissions(content: ReportContent): Html[] {
  const { locale, omittedEntryCount, labourHours, hasUnrecordedHours } = content;
  return [
    labourHours > 0 && hasUnrecordedHours && locale.labels.unrecordedHours,
    omittedEntryCount > 0 && locale.selectPlural(locale.labels.omittedEntries, omittedEntryCount),
  ]
    .filter(Boolean)
    .map((sentence) => html`<p class="cover-omission">${sentence}</p>`);
}

export function renderCover(
  content: ReportContent,
  volume: VolumeContent,
  photoSource: Html | null,
): Html {
  const { report, project, locale } = content;
  const texts = [
    content.company.name,
    report.title,
    report.inspectorName,
    project.name,
    project.client,
    project.siteLabel,
  ];
  const isCompact =
    report.title.length > MAX_LARGE_TITLE_LENGTH ||
    texts.join('').length > MAX_SPACIOUS_TEXT_LENGTH;
  const { heightPt, marginsPt } = locale.layout;
  const maxHeightPt = MAX_HEIGHT_RATIO * (heightPt - marginsPt.top - marginsPt.bottom);
  const variants = `${isCompact ? 'cover-compact' : ''} ${photoSource ? '' : 'cover-without-photo'}`;

  return html`<section class="page cover ${variants}" style="max-height: ${maxHeightPt}pt">
    ${renderLetterhead(content, volume)}
    <div class="cover-accent"></div>
    <h1>${renderIsolated(report.title)}</h1>
    <p class="cover-project">${renderIsolated(project.name)}</p>
    ${photoSource && html`<img class="cover-photo" src="${photoSource}" />`}
    ${renderDetails(content, volume)} ${renderFigures(content)} ${renderOmissions(content)}
  </section>`;
}

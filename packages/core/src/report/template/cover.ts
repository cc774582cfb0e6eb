import { formatLocalDate, toLocalDate } from '../../time/localTime';
import type { PluralForms } from '../labels/reportLabels';
import { formatDateRange, LONG_DATE_FORMAT } from '../reportLocale';
import { getReportReference } from '../reportNames';
import { listOutlinePhotos } from '../reportOutline';
import { html, joinParts, type Html } from './html';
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
  const [first, last] = [volume.outline.at(0), volume.outline.at(-1)];
  if (volume.volumeCount === 1 || !first || !last) return null;
  return joinParts([
    formatDateRange({ fromDate: first.localDate, toDate: last.localDate }, locale.tag),
    locale.labels.entryRange(first.entryNumber, last.entryNumber),
  ]);
}

function renderDetails(content: ReportContent, volume: VolumeContent): Html {
  const { report, project, locale } = content;
  const { labels, tag } = locale;
  const issueDate = toLocalDate(report.createdAt, content.tzOffsetMin);
  const details: [string, string | null][] = [
    [labels.client, project.client],
    [labels.site, project.siteLabel],
    [labels.period, formatDateRange(report, tag)],
    [labels.thisVolume, describeVolume(content, volume)],
    [labels.inspector, report.inspectorName],
    [labels.issued, formatLocalDate(issueDate, tag, LONG_DATE_FORMAT)],
  ];
  const rows = details.map(
    ([label, value]) =>
      value &&
      html`<div class="detail keep">
        <dt>${label}</dt>
        <dd dir="auto">${value}</dd>
      </div>`,
  );
  return html`<dl>${rows}</dl>`;
}

function renderFigures({ days, locale }: ReportContent): Html {
  const outline = [...days.values()].flat();
  const figures: [number, PluralForms][] = [
    [outline.length, locale.labels.entries],
    [days.size, locale.labels.days],
    [listOutlinePhotos(outline).length, locale.labels.photos],
    [outline.reduce((sum, entry) => sum + entry.clipCount, 0), locale.labels.recordings],
  ];
  const cells = figures.map(
    ([count, forms]) =>
      count > 0 &&
      html`<p class="figure">
        <b>${locale.formatCount(count)}</b> ${locale.selectPlural(forms, count)}
      </p>`,
  );
  return html`<div class="figures keep">${cells}</div>`;
}

export function renderCover(
  content: ReportContent,
  volume: VolumeContent,
  photoSource: string | null,
): Html {
  const { report, project, locale, omittedEntryCount } = content;
  const texts = [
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
    <p class="cover-reference">${formatReference(content, volume)}</p>
    <div class="cover-accent"></div>
    <h1 dir="auto">${report.title}</h1>
    <p class="cover-project" dir="auto">${project.name}</p>
    ${photoSource && html`<img class="cover-photo" src="${photoSource}" />`}
    ${renderDetails(content, volume)} ${renderFigures(content)}
    ${omittedEntryCount > 0 && html`<p class="cover-omission">${locale.selectPlural(locale.labels.omittedEntries, omittedEntryCount)}</p>`}
  </section>`;
}

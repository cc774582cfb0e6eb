import { SIGNATURE_SIZE, type SignOff } from '@sitelog/protocol';

import { isDrawnSignature, type DayItemLabel, type SignOffView } from '../../signOff';
import { formatTime } from '../../time/localTime';
import type { ReportLocale } from '../reportLocale';
import { formatDateTime, formatDayTitle } from './entryTime';
import { html, joinParts, renderParts, type Html, type HtmlValue } from './html';
import type { ReportContent } from './reportContent';

function renderSignature({ labels }: ReportLocale, { signature }: SignOff): Html {
  if (!isDrawnSignature(signature)) return html`<p class="note">${labels.signOff.typedName}</p>`;
  return html`<svg class="signature" viewBox="0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}">
    <path d="${signature}" />
  </svg>`;
}

function renderList(heading: string, items: HtmlValue[]): Html | null {
  if (items.length === 0) return null;
  return html`<div class="sign-off-list">
    <h4>${heading}</h4>
    ${items.map((item) => html`<p>${item}</p>`)}
  </div>`;
}

function describeItem(
  { locale, entryNumbers }: ReportContent,
  event: string,
  item: DayItemLabel,
): Html | null {
  const entryNumber = entryNumbers.get(item.id);
  if (entryNumber !== undefined)
    return renderParts([event, locale.labels.entryNumber(entryNumber), item.name]);
  const time = item.recordedAt && formatTime(item.recordedAt, item.tzOffsetMin, locale.tag);
  return renderParts([event, time && locale.labels.signOff.recordedAt(time), item.name]);
}

/** A change to an entry that is left out is counted but not named, and a deleted entry has only its time. */
function listChanges(content: ReportContent, { changes }: SignOffView): HtmlValue[] {
  const { locale, entryNumbers } = content;
  const labels = locale.labels.signOff;
  const namedChanges = changes.filter(
    ({ kind, type, id }) => kind !== 'entry' || type === 'deleted' || entryNumbers.has(id),
  );
  const omittedCount = changes.length - namedChanges.length;
  return [
    ...namedChanges.map((change) =>
      describeItem(content, labels.changes[change.kind][change.type], change),
    ),
    ...(omittedCount > 0 ? [locale.selectPlural(labels.omittedChanges, omittedCount)] : []),
  ];
}

/** These leave what was signed as it was, so they are notes and not changes. */
function renderFollowUps({ locale, entryNumbers }: ReportContent, view: SignOffView): HtmlValue {
  const { labels } = locale;
  return Object.entries(labels.signOff.followUps).map(([type, label]) => {
    const entryNames = view.followUps
      .filter((followUp) => followUp.type === type)
      .flatMap(({ id }) => entryNumbers.get(id) ?? [])
      .sort((a, b) => a - b)
      .map(labels.entryNumber);
    return (
      entryNames.length > 0 &&
      html`<p class="sign-off-follow-up note">${label}${labels.colon} ${joinParts(entryNames)}</p>`
    );
  });
}

/** Names its day, because it can be alone on a page and can have been signed on a later day. */
export function renderSignOff(content: ReportContent, view: SignOffView): Html {
  const { locale } = content;
  const labels = locale.labels.signOff;
  const { current } = view;
  const formatSigningTime = ({ signedAt, tzOffsetMin }: SignOff): string =>
    formatDateTime(signedAt, tzOffsetMin, locale.tag);
  const earlier = view.earlier.map((signOff) =>
    renderParts([signOff.signerName, formatSigningTime(signOff)]),
  );

  return html`<div class="sign-off keep">
    <div class="sign-off-signer">
      <div>
        <p class="sign-off-day note">${formatDayTitle(current.date, locale.tag)}</p>
        <b>${labels.signedBy(current.signerName)}</b>
        <p>
          ${renderParts([formatSigningTime(current), view.changes.length === 0 && labels.unchanged])}
        </p>
      </div>
      ${renderSignature(locale, current)}
    </div>
    <div class="sign-off-changes">
      ${renderList(labels.changesTitle, listChanges(content, view))}
    </div>
    ${renderFollowUps(content, view)} ${renderList(labels.earlier, earlier)}
  </div>`;
}

import type { Crew, Equipment } from '@sitelog/protocol';

import type { DaySheetView } from '../../daySheet/daySheetViews';
import type { ReportLocale } from '../reportLocale';
import { html, renderIsolated, renderParts, type Html } from './html';
import { renderParagraphs } from './transcript';

/** Up to this many rows fit on one page, which the two columns of a flex container must. */
const MAX_SIDE_BY_SIDE_ROW_COUNT = 12;

function renderCrew({ formatCount }: ReportLocale, crew: Crew): Html {
  const { peopleCount, hours } = crew;
  return html`<tr>
    <td>${renderIsolated(crew.company)}</td>
    <td>${renderIsolated(crew.trade)}</td>
    <td class="number">${formatCount(peopleCount)}</td>
    <td class="number">${hours === null ? '–' : formatCount(hours)}</td>
    <td class="number">${hours === null ? '–' : formatCount(peopleCount * hours)}</td>
  </tr>`;
}

function renderCrews(locale: ReportLocale, { crews, totals }: DaySheetView): Html | null {
  if (crews.length === 0) return null;
  const labels = locale.labels.daySheet;
  const totalRow = html`<tr class="total">
    <td colspan="2">${labels.total}</td>
    <td class="number">${locale.formatCount(totals.peopleCount)}</td>
    <td></td>
    <td class="number">${totals.labourHours > 0 && locale.formatCount(totals.labourHours)}</td>
  </tr>`;
  return html`<table class="crews">
    <thead>
      <tr>
        <th style="width: 33%">${labels.crew}</th>
        <th style="width: 26%">${labels.trade}</th>
        <th class="number">${labels.people}</th>
        <th class="number">${labels.hoursEach}</th>
        <th class="number">${labels.totalHours}</th>
      </tr>
    </thead>
    ${crews.map((crew) => renderCrew(locale, crew))} ${crews.length > 1 && totalRow}
  </table>`;
}

function describeEquipment({ labels, formatHours }: ReportLocale, item: Equipment): Html {
  const hours = renderParts([
    item.workingHours !== null && labels.daySheet.working(formatHours(item.workingHours)),
    item.idleHours !== null && labels.daySheet.idle(formatHours(item.idleHours)),
  ]);
  return html`${renderIsolated(item.name)} <span class="equipment-hours note">${hours}</span>`;
}

function renderList(heading: string, items: Html[]): Html | null {
  if (items.length === 0) return null;
  return html`<table>
    <thead>
      <tr>
        <th>${heading}</th>
      </tr>
    </thead>
    ${items.map(
      (item) =>
        html`<tr>
          <td>${item}</td>
        </tr>`,
    )}
  </table>`;
}

function renderTables(locale: ReportLocale, sheet: DaySheetView): Html {
  const labels = locale.labels.daySheet;
  const weather = renderParts([
    sheet.weather && labels.conditions[sheet.weather],
    sheet.temperatureC !== null && locale.formatTemperature(sheet.temperatureC),
  ]);
  const crews = renderCrews(locale, sheet);
  const lists = [
    renderList(labels.weather, weather ? [weather] : []),
    renderList(
      labels.equipment,
      sheet.equipment.map((item) => describeEquipment(locale, item)),
    ),
  ].filter(Boolean);
  const rowCount = Math.max(sheet.crews.length, sheet.equipment.length);

  if (!crews || lists.length === 0 || rowCount > MAX_SIDE_BY_SIDE_ROW_COUNT)
    return html`${crews}${lists}`;
  return html`<div class="keep">
    <div class="sheet-columns">
      ${crews}
      <div class="sheet-lists">${lists}</div>
    </div>
  </div>`;
}

export function renderDaySheet(locale: ReportLocale, sheet: DaySheetView): Html {
  const labels = locale.labels.daySheet;
  const noWork = renderParts([html`<b>${labels.noWork}</b>`, sheet.noWorkReason]);
  return html`<div class="sheet">
    ${sheet.isNoWorkDay && html`<p class="no-work">${noWork}</p>`} ${renderTables(locale, sheet)}
    ${
      sheet.note &&
      html`<div class="sheet-note">
        <h4>${labels.note}</h4>
        ${renderParagraphs(sheet.note)}
      </div>`
    }
  </div>`;
}

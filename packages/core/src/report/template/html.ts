import escapeHtml from 'escape-html';

import { getTextDirection } from './direction';

/** Markup that is already escaped. */
export interface Html {
  readonly markup: string;
}

export type HtmlValue = Html | string | number | false | null | HtmlValue[];

/** `join` always copies the photos' megabytes, whereas an engine may defer the copy for `+`. */
function concatenate(parts: string[]): string {
  return parts.reduce((text, part) => text + part, '');
}

function toMarkup(value: HtmlValue): string {
  if (value === null || value === false) return '';
  if (Array.isArray(value)) return concatenate(value.map(toMarkup));
  return typeof value === 'object' ? value.markup : escapeHtml(String(value));
}

/** A template tag that escapes every string, so that a user's text always prints as text. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  const parts = literals.map((literal, index) => literal + toMarkup(values[index] ?? null));
  return { markup: concatenate(parts) };
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(parts: (string | false | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Gives `value` its own direction inside a line, which keeps the page's alignment. */
export function renderIsolated(value: HtmlValue): Html {
  const direction = typeof value === 'string' ? getTextDirection(value) : 'auto';
  return html`<bdi dir="${direction}">${value}</bdi>`;
}

/** Like `joinParts`, but each part keeps its own direction, as a user's text and coordinates must. */
export function renderParts(parts: HtmlValue[]): Html | null {
  const items = parts
    .filter(Boolean)
    .map((part, index) => html`${index > 0 && ' · '}${renderIsolated(part)}`);
  return items.length > 0 ? html`${items}` : null;
}

import escapeHtml from 'escape-html';

import { createPageSender, type HtmlPage } from '../http/htmlPage';
import type { DeletionTexts } from './deletionTexts';

export const DELETION_PATH = '/delete-account';
export const CONFIRMATION_PATH = '/delete-account/confirm';

const STYLE = `
h1 + p, .card { margin-block: 8px 16px; }
strong { color: var(--text); }
a { display: inline-block; padding-block: 12px; color: var(--text); font-weight: 600; }
p + .card { margin-block-start: 16px; }
.warning, .warning strong { background: var(--warningFill); color: var(--warning); }
.warning strong { display: block; }
label { display: block; margin-block-end: 8px; font-weight: 600; }
input { width: 100%; min-height: 56px; padding-inline: 16px; border-radius: 14px; font: inherit;
  border: 1px solid var(--secondaryText); background: none; color: inherit; }
input[name='code'] { font-size: 1.5rem; font-weight: 700; letter-spacing: 0.2em; }
input[aria-invalid] { border: 2px solid var(--danger); }
.error { margin-block-start: 8px; color: var(--danger); font-size: 0.9375rem; font-weight: 600; }
button { width: 100%; min-height: 60px; margin-block-start: 16px; padding: 8px 16px; border: 0;
  border-radius: 18px;
  background: var(--accent); color: var(--onAccent); font: inherit; font-weight: 700; }
button.destructive { background: var(--danger); color: var(--surface); }
button:active { filter: brightness(0.9); }
`;

export const sendDeletionPage = createPageSender({ style: STYLE });

function renderSubscriptionWarning(texts: DeletionTexts): string {
  return `<p class="card warning"><strong>${escapeHtml(texts.subscriptionTitle)}</strong>
${escapeHtml(texts.subscriptionMessage)}</p>`;
}

function renderAddress(sentence: string, email: string): string {
  return `<p>${escapeHtml(sentence)}<br><strong dir="ltr">${escapeHtml(email)}</strong></p>`;
}

/** An address and a code run left to right in every language. */
function renderField(label: string, attributes: string, error: string | undefined): string {
  const errorAttributes = error ? 'aria-invalid="true" aria-describedby="error" autofocus' : '';
  return `<label for="field">${escapeHtml(label)}</label>
<input id="field" dir="ltr" required ${attributes} ${errorAttributes}>
${error ? `<p id="error" class="error" role="alert">${escapeHtml(error)}</p>` : ''}`;
}

function renderPage({ locale }: DeletionTexts, title: string, bodyHtml: string): HtmlPage {
  return { title, locale, contentHtml: `<h1>${escapeHtml(title)}</h1>\n${bodyHtml}` };
}

export function renderEmailPage(texts: DeletionTexts, email: string, error?: string): HtmlPage {
  const attributes = `name="email" type="email" autocomplete="email" value="${escapeHtml(email)}"`;
  const bodyHtml = `<p>${escapeHtml(texts.scope)} <strong>${escapeHtml(texts.irreversible)}</strong></p>
<form class="card" method="post" action="${DELETION_PATH}">
${renderField(texts.emailLabel, attributes, error)}
<button>${escapeHtml(texts.sendCode)}</button>
</form>
${renderSubscriptionWarning(texts)}
<p>${escapeHtml(texts.retention)}</p>`;
  return renderPage(texts, texts.title, bodyHtml);
}

export function renderCodePage(texts: DeletionTexts, email: string, error?: string): HtmlPage {
  const attributes = 'name="code" inputmode="numeric" autocomplete="one-time-code"';
  const bodyHtml = `${renderAddress(texts.sentTo, email)}
<form class="card" method="post" action="${CONFIRMATION_PATH}">
<input type="hidden" name="email" value="${escapeHtml(email)}">
${renderField(texts.codeLabel, attributes, error)}
<button class="destructive">${escapeHtml(texts.confirm)}</button>
</form>
<a href="${DELETION_PATH}">${escapeHtml(texts.newCode)}</a>`;
  return renderPage(texts, texts.codeTitle, bodyHtml);
}

export function renderDeletedPage(texts: DeletionTexts): HtmlPage {
  const bodyHtml = `<p>${escapeHtml(texts.phones)} ${escapeHtml(texts.retention)}</p>
${renderSubscriptionWarning(texts)}`;
  return renderPage(texts, texts.deletedTitle, bodyHtml);
}

export function renderNoAccountPage(texts: DeletionTexts, email: string): HtmlPage {
  const bodyHtml = `${renderAddress(texts.noAccount, email)}
<a href="${DELETION_PATH}">${escapeHtml(texts.otherEmail)}</a>`;
  return renderPage(texts, texts.noAccountTitle, bodyHtml);
}

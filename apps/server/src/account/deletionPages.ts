import { BACKUP_RETENTION_DAYS, SIGN_IN_CODE_LIFETIME_MIN } from '@sitelog/protocol';
import escapeHtml from 'escape-html';

import { createPageSender, type HtmlPage } from '../http/htmlPage';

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
button { width: 100%; min-height: 60px; margin-block-start: 16px; border: 0; border-radius: 18px;
  background: var(--accent); color: var(--onAccent); font: inherit; font-weight: 700; }
button.destructive { background: var(--danger); color: var(--surface); }
button:active { filter: brightness(0.9); }
`;

export const sendDeletionPage = createPageSender({ style: STYLE });

const SUBSCRIPTION_WARNING = `<p class="card warning"><strong>A Pro subscription carries on</strong>
Deleting your account doesn’t stop the payments. Cancel it in the App Store or Google Play.</p>`;

const RETENTION_NOTE = `Your recordings, photos and reports leave our servers within minutes, and
our backups within ${BACKUP_RETENTION_DAYS} days.`;

function renderField(label: string, attributes: string, error: string | undefined): string {
  const errorAttributes = error ? 'aria-invalid="true" aria-describedby="error" autofocus' : '';
  return `<label for="field">${label}</label>
<input id="field" required ${attributes} ${errorAttributes}>
${error ? `<p id="error" class="error" role="alert">${escapeHtml(error)}</p>` : ''}`;
}

export function renderEmailPage(email: string, error?: string): HtmlPage {
  const attributes = `name="email" type="email" autocomplete="email" value="${escapeHtml(email)}"`;
  return {
    title: 'Delete your account',
    contentHtml: `<h1>Delete your account</h1>
<p>This deletes your account with all its projects, entries, recordings, photos and
reports. <strong>It can’t be undone</strong>, so save any reports you need first.</p>
<form class="card" method="post" action="${DELETION_PATH}">
${renderField('The email you sign in with', attributes, error)}
<button>Email me a code</button>
</form>
${SUBSCRIPTION_WARNING}
<p>${RETENTION_NOTE}</p>`,
  };
}

export function renderCodePage(email: string, error?: string): HtmlPage {
  const attributes = 'name="code" inputmode="numeric" autocomplete="one-time-code"';
  return {
    title: 'Enter your code',
    contentHtml: `<h1>Enter your code</h1>
<p>We sent a code to <strong>${escapeHtml(email)}</strong>. It works for
${SIGN_IN_CODE_LIFETIME_MIN} minutes.</p>
<form class="card" method="post" action="${CONFIRMATION_PATH}">
<input type="hidden" name="email" value="${escapeHtml(email)}">
${renderField('Code from the email', attributes, error)}
<button class="destructive">Delete account and data</button>
</form>
<a href="${DELETION_PATH}">Get a new code</a>`,
  };
}

export function renderDeletedPage(): HtmlPage {
  return {
    title: 'Your account is deleted',
    contentHtml: `<h1>Your account is deleted</h1>
<p>Your phones sign out and erase their copies the next time SiteLog connects.
${RETENTION_NOTE}</p>
${SUBSCRIPTION_WARNING}`,
  };
}

export function renderNoAccountPage(email: string): HtmlPage {
  return {
    title: 'Nothing to delete',
    contentHtml: `<h1>Nothing to delete</h1>
<p>There is no SiteLog account for <strong>${escapeHtml(email)}</strong>.</p>
<a href="${DELETION_PATH}">Try another email address</a>`,
  };
}

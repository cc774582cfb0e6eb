import { addMinutes } from 'date-fns';
import escapeHtml from 'escape-html';

import type { HtmlPage } from '../http/htmlPage';
import type { LinkedClip, LinkedEntry, LinkProblem } from './findLinkedEntry';
import type { PageTexts } from './texts';

const WAVEFORM_BAR_COUNT = 32;

const CIRCLE_PATH = 'M12 2a10 10 0 1 0 0 20a10 10 0 1 0 0-20';
const ICON_PATHS = {
  play: 'M8 4l12 8-12 8z',
  pause: 'M6 4h3v16H6zM15 4h3v16h-3z',
  invalid: `${CIRCLE_PATH}M12 7v6M12 17h.01`,
  notSynced: `${CIRCLE_PATH}M12 17V7M8 11l4-4 4 4`,
  expired: `${CIRCLE_PATH}M12 6v6l4 2`,
  turnedOff: `${CIRCLE_PATH}M5 5l14 14`,
  deleted: `${CIRCLE_PATH}M9 9l6 6M15 9l-6 6`,
};

function renderIcon(name: keyof typeof ICON_PATHS): string {
  return `<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[name]}"/></svg>`;
}

function formatDuration(durationSec: number): string {
  return `${Math.floor(durationSec / 60)}:${String(durationSec % 60).padStart(2, '0')}`;
}

function renderWaveform(waveform: number[], className: string): string {
  const bars = Array.from({ length: WAVEFORM_BAR_COUNT }, (_, index) => {
    const loudness = waveform[Math.floor((index * waveform.length) / WAVEFORM_BAR_COUNT)] ?? 0;
    const height = Math.max(loudness, 4);
    return `M${index + 0.5} ${55 - height / 2}v${height}`;
  });
  return `<svg class="${className}" viewBox="0 0 ${WAVEFORM_BAR_COUNT} 110" preserveAspectRatio="none" aria-hidden="true"><path d="${bars.join('')}"/></svg>`;
}

function renderPlayer(texts: PageTexts, clip: LinkedClip, linkPath: string): string {
  return `<audio controls preload="none" src="${linkPath}/${clip.id}"></audio>
<div class="player" hidden>
  <button aria-label="${escapeHtml(texts.play)}">${renderIcon('play')}</button>
  <button aria-label="${escapeHtml(texts.pause)}" hidden>${renderIcon('pause')}</button>
  <div class="track">
    ${renderWaveform(clip.waveform, 'remaining')}${renderWaveform(clip.waveform, 'played')}
    <input type="range" max="${clip.durationSec}" value="0" aria-label="${escapeHtml(texts.seek)}">
  </div>
</div>
<p class="notice" role="alert" hidden>${escapeHtml(texts.clipFailed)}</p>`;
}

function renderClips(texts: PageTexts, clips: LinkedClip[], linkPath: string): string {
  const cards = clips.map((clip, index) => {
    const name = clips.length > 1 ? texts.formatClipName(index + 1, clips.length) : texts.onlyClip;
    const content = clip.isUploaded
      ? renderPlayer(texts, clip, linkPath)
      : `<p class="notice">${escapeHtml(texts.clipNotSynced)}</p>`;
    return `<section class="card" aria-label="${escapeHtml(name)}">
<div class="heading">
  <h2>${escapeHtml(name)}</h2>
  <span class="time"><span class="position">0:00</span> / ${formatDuration(clip.durationSec)}</span>
</div>
${content}
</section>`;
  });
  return cards.join('\n');
}

export function renderEntryPage(texts: PageTexts, entry: LinkedEntry, linkPath: string): HtmlPage {
  const formatSiteTime = (time: string, options: Intl.DateTimeFormatOptions): string =>
    addMinutes(time, entry.tzOffsetMin).toLocaleString(texts.locale, {
      ...options,
      timeZone: 'UTC',
    });
  const recordedAt = texts.formatRecordedAt(
    formatSiteTime(entry.recordedAt, { dateStyle: 'full' }),
    formatSiteTime(entry.recordedAt, { timeStyle: 'short' }),
  );
  const expiry = texts.formatExpiry(formatSiteTime(entry.expiresAt, { dateStyle: 'long' }));
  const title = entry.title || texts.untitledEntry;

  const contentHtml = `<p class="project"><bdi>${escapeHtml(entry.projectName)}</bdi></p>
<h1><bdi>${escapeHtml(title)}</bdi></h1>
<p>${escapeHtml(recordedAt)}</p>
<div class="clips">${renderClips(texts, entry.clips, linkPath)}</div>
<footer>
<p>${escapeHtml(texts.formatSource(entry.reportTitle))}</p>
<p>${escapeHtml(expiry)}</p>
</footer>`;
  return { title, contentHtml, locale: texts.locale };
}

export function renderProblemPage(texts: PageTexts, problem: LinkProblem): HtmlPage {
  const { heading, explanation } = texts.problems[problem];
  const reloadLink = `<a class="action" href="">${escapeHtml(texts.reload)}</a>`;
  const contentHtml = `<div class="card problem">
<span class="badge">${renderIcon(problem)}</span>
<h1>${escapeHtml(heading)}</h1>
<p>${escapeHtml(explanation)}</p>
${problem === 'notSynced' ? reloadLink : ''}
</div>`;
  return { title: heading, contentHtml, locale: texts.locale };
}

export const PAGE_STYLE = `
[hidden] { display: none !important; }
.track:has(:focus-visible) { outline: 3px solid var(--text); outline-offset: 3px; }
h2 { font-size: inherit; }
.time { color: var(--secondaryText); }
footer { margin-block-start: 24px; font-size: 0.9375rem; }
.icon { width: 24px; height: 24px; fill: none; stroke: currentColor; stroke-width: 2;
  stroke-linecap: round; stroke-linejoin: round; }
.badge, button { display: grid; flex: none; place-items: center; }
.project { font-weight: 600; }
.clips { display: grid; gap: 12px; margin-block-start: 24px; }
.heading { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 12px; }
.time { font-variant-numeric: tabular-nums; }
audio { width: 100%; margin-block-start: 12px; }
.player, .time { direction: ltr; }
.player { display: flex; align-items: center; gap: 16px; margin-block-start: 12px; }
button, .action { border: 0; background: var(--accent); color: var(--onAccent); }
button:active, .action:active { filter: brightness(0.9); }
button { width: 60px; height: 60px; border-radius: 50%; }
.card + .card button { background: var(--text); color: var(--background); }
button .icon { fill: currentColor; }
.track { position: relative; flex: 1; height: 48px; border-radius: 4px; }
.track > * { position: absolute; inset: 0; width: 100%; height: 100%; }
.track path { stroke: var(--text); stroke-width: 3; stroke-linecap: round;
  vector-effect: non-scaling-stroke; }
.track .remaining { opacity: 0.45; }
.track .played { clip-path: inset(0 calc(100% - var(--progress, 0%)) 0 0); }
.track input { opacity: 0; cursor: pointer; }
.notice { margin-block-start: 12px; padding: 12px; border-radius: 12px; font-size: 0.9375rem;
  background: var(--warningFill); color: var(--warning); }
.notice[role='alert'] { background: var(--dangerFill); color: var(--danger); }
.problem { padding: 24px; }
.badge { width: 56px; height: 56px; margin-block-end: 20px; border-radius: 50%;
  background: var(--warningFill); color: var(--warning); }
.action { display: grid; place-items: center; min-height: 60px; margin-block-start: 24px;
  border-radius: 18px; font-weight: 700; text-decoration: none; }
`;

/** Replaces the browser's controls, which remain for a reader who has scripts turned off. */
export const PAGE_SCRIPT = `
const audios = [...document.querySelectorAll('audio')];
for (const [index, audio] of audios.entries()) {
  const card = audio.closest('.card');
  const [playButton, pauseButton] = card.querySelectorAll('button');
  const slider = card.querySelector('input');

  function showPosition() {
    const seconds = Math.floor(slider.value);
    const time = Math.floor(seconds / 60) + ':' + String(seconds % 60).padStart(2, '0');
    card.querySelector('.position').textContent = time;
    slider.setAttribute('aria-valuetext', time);
    card.style.setProperty('--progress', (100 * slider.value) / slider.max + '%');
  }

  function swapButtons(previous, next) {
    const hadFocus = document.activeElement === previous;
    previous.hidden = true;
    next.hidden = false;
    if (hadFocus) next.focus();
  }

  playButton.onclick = () => audio.play();
  pauseButton.onclick = () => audio.pause();
  slider.oninput = () => {
    audio.currentTime = slider.value;
    showPosition();
  };
  audio.ontimeupdate = () => {
    slider.value = audio.ended ? slider.max : audio.currentTime;
    showPosition();
  };
  audio.onplay = () => {
    for (const other of audios) if (other !== audio) other.pause();
    swapButtons(playButton, pauseButton);
  };
  audio.onpause = () => swapButtons(pauseButton, playButton);
  audio.onended = () => audios[index + 1]?.play();
  audio.onerror = () => {
    swapButtons(pauseButton, playButton);
    card.querySelector('[role=alert]').hidden = false;
  };
  audio.hidden = true;
  card.querySelector('.player').hidden = false;
}
`;

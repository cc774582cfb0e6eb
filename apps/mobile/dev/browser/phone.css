.phone {
  --inset-top: 47px;
  --inset-bottom: 34px;
  color-scheme: light dark;
}

.phone * {
  scrollbar-width: none;
}

.phone :is(#root, [aria-modal]) input,
.phone textarea {
  outline: none;
}

/* An iframe has no safe area, so the element that measures env(safe-area-inset-*) gets one. */
.phone body > [style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.status-bar {
  position: fixed;
  inset: 0;
  /* Below the app's modals, whose grey backdrop would cancel the blend. */
  z-index: 1000;
  display: flex;
  align-items: start;
  gap: 8px;
  padding: 14px 26px 0 34px;
  color: white;
  font:
    600 16px/24px Inter_600SemiBold,
    system-ui,
    sans-serif;
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar svg {
  height: 24px;
}

.status-bar::before {
  content: attr(data-time);
  flex: 1;
}

.phone body::after {
  content: '';
  position: fixed;
  z-index: 100000;
  inset: auto 33% 8px;
  height: 5px;
  border-radius: 3px;
  background: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

.pdf-view {
  /* A right-to-left canvas would draw each glyph to the left of its position. */
  direction: ltr;
  flex: 1 1 0;
  align-self: stretch;
  overflow-y: auto;
  padding: 0 16px;
}

.pdf-view canvas {
  display: block;
  width: 100%;
  margin: 16px 0;
  background: white;
  box-shadow: 0 1px 4px #0003;
}

.system-sheet,
.system-camera {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  border: 0;
  font:
    17px/1.35 system-ui,
    sans-serif;
  text-align: center;
}

.phone dialog h2 {
  margin: 0 0 12px;
  font-size: 17px;
}

.phone dialog :is(button, input) {
  box-sizing: border-box;
  min-height: 48px;
  padding: 0 16px;
  border: 0;
  border-radius: 14px;
  background: #8883;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.system-sheet {
  margin: auto 0 0;
  padding: 24px 16px var(--inset-bottom);
  border-radius: 24px 24px 0 0;
  overflow-wrap: anywhere;
}

.system-sheet::backdrop {
  background: #0007;
}

.system-sheet :is(button, input) {
  width: 100%;
  margin-top: 8px;
}

.system-camera {
  display: flex;
  flex-direction: column;
  height: 100%;
  max-height: none;
  padding: var(--inset-top) 0 var(--inset-bottom);
  background: black;
  color: white;
}

.system-camera :is(img, video) {
  flex: 1;
  min-height: 0;
  width: 100%;
  object-fit: contain;
}

.system-camera nav {
  display: flex;
  justify-content: center;
  gap: 8px;
  font-size: 15px;
}

.system-camera footer {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  place-items: center;
  padding: 24px 0;
}

.phone .system-camera .shutter {
  width: 76px;
  height: 76px;
  padding: 4px;
  border: 4px solid white;
  border-radius: 50%;
  background: white content-box;
}

/* A phone swaps left and right alignment in a right-to-left layout. */
html[dir='rtl'] [style*='text-align: left'] {
  text-align: right !important;
}

/* A covered screen keeps its layout, as on a phone. Without one, a list mounts every loaded row. */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

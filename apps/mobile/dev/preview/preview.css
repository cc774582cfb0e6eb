.preview-page {
  --page: light-dark(#e7e7e2, #08090a);
  --surface: light-dark(#fff, #1b1e21);
  --track: light-dark(#efefeb, #0f1113);
  --text: light-dark(#14171a, #fff);
  --secondary: light-dark(#4c535a, #b4bac0);
  color-scheme: light dark;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 system-ui,
    sans-serif;
}

.preview-page body {
  overflow: auto;
}

.preview-page #root {
  display: none;
}

.preview {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 24px 48px;
  box-sizing: border-box;
  min-height: 100vh;
  padding: 12px;
}

.preview.second-tab {
  flex-direction: column;
  gap: 12px;
  font-size: 17px;
}

.phone-frame {
  padding: 10px;
  border-radius: 54px;
  background: #14171a;
  box-shadow:
    0 0 0 2px #464c52,
    0 24px 60px #0004;
}

.phone-frame iframe {
  display: block;
  width: 390px;
  height: clamp(600px, 100vh - 44px, 844px);
  border: 0;
  border-radius: 44px;
  /* Without a mask, Chromium's software compositor paints outside the rounded corners. */
  mask: linear-gradient(black, black);
}

.preview aside {
  display: grid;
  gap: 12px;
  width: 400px;
}

.preview :is(h1, h2, p) {
  margin: 0;
}

.preview h2 {
  font-size: 15px;
}

.preview p {
  color: var(--secondary);
}

.preview a {
  display: block;
  color: var(--text);
}

.preview [role='alert'] {
  color: light-dark(#8f1d12, #ffb4a9);
}

.preview section {
  display: grid;
  gap: 8px;
  padding: 16px;
  border-radius: 18px;
  background: var(--surface);
}

.preview .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  overflow-wrap: anywhere;
}

.preview output {
  flex: none;
  font:
    700 26px ui-monospace,
    monospace;
  user-select: all;
}

.preview :where(button, input[type='number'], .segments) {
  box-sizing: border-box;
  min-height: 34px;
  border: 0;
  border-radius: 10px;
  background: var(--track);
  color: inherit;
  font: inherit;
}

.preview button {
  padding: 0 14px;
  cursor: pointer;
}

.preview button:hover {
  filter: brightness(0.96);
}

.preview .primary {
  min-height: 52px;
  border-radius: 14px;
  background: #ffd21f;
  color: #14171a;
  font-size: 17px;
  font-weight: 700;
}

.preview .primary:disabled {
  opacity: 0.6;
}

.preview input[type='number'] {
  width: 72px;
  padding: 0 8px 0 14px;
}

.segments {
  display: flex;
  flex: 0 0 276px;
  padding: 3px;
  font-size: 13px;
}

.segments label {
  position: relative;
  display: grid;
  flex: 1;
  place-items: center;
  padding: 0 8px;
  border-radius: 8px;
  white-space: nowrap;
}

.segments input {
  position: absolute;
  width: 100%;
  height: 100%;
  margin: 0;
  appearance: none;
  cursor: pointer;
}

.segments label:has(:checked) {
  background: var(--text);
  color: var(--surface);
}

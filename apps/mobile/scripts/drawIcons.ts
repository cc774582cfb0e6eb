import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { DARK_COLORS, LIGHT_COLORS } from '../src/ui/tokens';

const ASSETS_DIRECTORY = path.join(__dirname, '../assets');
const SIZE_PX = 1024;
const { accent, onAccent } = LIGHT_COLORS;

/** A hard hat with a sound wave cut out of its shell, centred on the origin and 680 wide. */
function drawMark(color: string, scale: number): string {
  const bars = [56, 116, 180, 116, 56].map((height, index) => {
    const x = (index - 2) * 76 - 20;
    return `<rect x="${x}" y="${18 - height / 2}" width="40" height="${height}" rx="20"/>`;
  });
  return `
    <mask id="hat" maskUnits="userSpaceOnUse" x="-512" y="-512" width="1024" height="1024">
      <g fill="white">
        <path d="M-288 140V52a288 288 0 0 1 576 0v88z"/>
        <rect x="-72" y="-268" width="144" height="160" rx="32"/>
        <path d="M-310 166h620a30 30 0 0 1 6 59.5Q0 284-316 225.5a30 30 0 0 1 6-59.5z"/>
      </g>
      <g fill="black">${bars.join('')}</g>
      <path d="M-85-280v166M85-280v166" stroke="black" stroke-width="26" stroke-linecap="round"/>
    </mask>
    <g transform="scale(${scale})">
      <rect x="-512" y="-512" width="1024" height="1024" fill="${color}" mask="url(#hat)"/>
    </g>`;
}

function drawBackground(color: string): string {
  return `<rect x="-512" y="-512" width="1024" height="1024" fill="${color}"/>`;
}

const IMAGES = {
  'icon.png': drawBackground(accent) + drawMark(onAccent, 1.06),
  'icon-dark.png': drawBackground(DARK_COLORS.background) + drawMark(accent, 1.06),
  // Launchers crop an adaptive icon to a circle of 61% of its width.
  'adaptive-icon.png': drawMark(onAccent, 0.68),
  'splash.png': `<circle r="512" fill="${accent}"/>${drawMark(onAccent, 0.94)}`,
};

async function drawIcons(): Promise<void> {
  for (const [fileName, content] of Object.entries(IMAGES)) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 ${SIZE_PX} ${SIZE_PX}">${content}</svg>`;
    const png = await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toBuffer();
    await writeFile(path.join(ASSETS_DIRECTORY, fileName), png);
  }
}

void drawIcons();

import sharp from 'sharp';

import { drawPicture, PICTURE_NAMES } from '../../apps/mobile/dev/demo/pictures';
import type { Phone } from './phone';

export async function chooseFiles({ page, press }: Phone, buttonName: string, buffers: Buffer[]) {
  const chooser = page.waitForEvent('filechooser');
  await press(buttonName);
  const files = buffers.map((buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }));
  await (await chooser).setFiles(files);
}

export function waitForCopies({ page }: Phone) {
  return page.locator('[aria-busy=true]').waitFor({ state: 'detached', timeout: 180_000 });
}

export async function createPictures(count: number) {
  const pictures = await Promise.all(
    PICTURE_NAMES.slice(0, count).map((name) =>
      sharp(Buffer.from(drawPicture(name)))
        .resize(320)
        .jpeg()
        .toBuffer(),
    ),
  );
  return Array.from({ length: count }, (_, index) => pictures[index % pictures.length]);
}

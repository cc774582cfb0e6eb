import type { LogoSource } from '@sitelog/core';

import { convertToJpeg, encodePng, loadImage } from './images';

/** A phone's pickers deliver JPEG. An unreadable file is passed on, for the app to refuse. */
async function toJpegUri(file: File): Promise<string> {
  const uri = URL.createObjectURL(file);
  if (file.type === 'image/jpeg') return uri;
  return convertToJpeg(uri).then(
    (image) => image.uri,
    () => uri,
  );
}

async function chooseFiles(maxCount: number): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: maxCount > 1 });
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  return [...(input.files ?? [])].slice(0, maxCount);
}

/** Opens the browser's file chooser, and returns the URIs of at most `maxCount` photos. */
export async function choosePhotoFiles(maxCount: number): Promise<string[]> {
  return Promise.all((await chooseFiles(maxCount)).map(toJpegUri));
}

export async function chooseLogoFile(): Promise<LogoSource | null> {
  const [file] = await chooseFiles(1);
  if (!file) return null;
  const image = await loadImage(URL.createObjectURL(file));
  return {
    width: image.width,
    height: image.height,
    encodePng: async (size) => encodePng(image, size),
  };
}

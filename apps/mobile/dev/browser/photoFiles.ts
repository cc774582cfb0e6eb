import { convertToJpeg } from './images';

/** A phone's pickers deliver JPEG. An unreadable file is passed on, for the app to refuse. */
async function toJpegUri(file: File): Promise<string> {
  const uri = URL.createObjectURL(file);
  if (file.type === 'image/jpeg') return uri;
  return convertToJpeg(uri).then(
    (image) => image.uri,
    () => uri,
  );
}

/** Opens the browser's file chooser, and returns the URIs of at most `maxCount` photos. */
export async function choosePhotoFiles(maxCount: number): Promise<string[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: maxCount > 1 });
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  return Promise.all([...(input.files ?? [])].slice(0, maxCount).map(toJpegUri));
}

import {
  buildOverlaySvg,
  getOutputSize,
  RECORDER_SAMPLE_RATE_HZ,
  type FileStore,
} from '@sitelog/core';
import {
  createClipFromSamples,
  createPhotoCopies,
  storeFile,
  type NewClip,
  type NewPhoto,
} from '@sitelog/core/dev/finishedEntry';

import type { Services } from '../../src/services';
import { convertToJpeg, toSvgUri } from '../browser/images';
import type { PhotoDescription } from './descriptions';
import { drawPicture } from './pictures';

type MediaDependencies = Pick<
  Services,
  'annotationRenderer' | 'createId' | 'imageProcessor' | 'reportError'
> & {
  files: FileStore;
};

const TONE_HZ = 180;

/** A hum whose loudness rises and falls like speech. */
function synthesizeTone(durationSec: number): Float32Array {
  return new Float32Array(durationSec * RECORDER_SAMPLE_RATE_HZ).map((_, index) => {
    const timeSec = index / RECORDER_SAMPLE_RATE_HZ;
    const envelope = (Math.sin(timeSec * 7.3) * Math.sin(timeSec * 1.9 + 1)) ** 2;
    return 0.3 * envelope * Math.sin(2 * Math.PI * TONE_HZ * timeSec);
  });
}

export async function seedClip(
  dependencies: MediaDependencies,
  source: number | string,
): Promise<NewClip> {
  if (typeof source === 'number') {
    return createClipFromSamples(dependencies, synthesizeTone(source), null);
  }
  const m4aUri = `/demo/${source}.m4a`;
  const context = new OfflineAudioContext(1, 1, RECORDER_SAMPLE_RATE_HZ);
  const audio = await context.decodeAudioData(await (await fetch(m4aUri)).arrayBuffer());
  return createClipFromSamples(dependencies, audio.getChannelData(0), m4aUri);
}

export async function seedPhoto(
  dependencies: MediaDependencies,
  description: PhotoDescription,
  takenAt: string,
): Promise<NewPhoto> {
  const { files, createId, annotationRenderer } = dependencies;
  const {
    picture,
    annotation = null,
    caption,
  } = typeof description === 'string' ? { picture: description } : description;
  const image = await convertToJpeg(toSvgUri(drawPicture(picture)));
  const annotatedImage =
    annotation &&
    (await annotationRenderer.render({
      imageUri: image.uri,
      crop: annotation.crop,
      outputSize: getOutputSize(annotation.crop),
      overlaySvg: buildOverlaySvg(annotation),
    }));
  const copies = await createPhotoCopies(dependencies, annotatedImage ?? image);

  const storeImage = (uri: string, kind: 'original' | 'annotated'): Promise<NewPhoto['original']> =>
    storeFile(files, uri, { id: createId(), kind, extension: 'jpg' });
  return {
    id: createId(),
    takenAt,
    caption,
    isImported: false,
    width: image.width,
    height: image.height,
    original: await storeImage(image.uri, 'original'),
    annotation,
    annotated: annotatedImage && (await storeImage(annotatedImage.uri, 'annotated')),
    ...copies,
  };
}

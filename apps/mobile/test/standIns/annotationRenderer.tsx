import { fileURLToPath } from 'node:url';

import { writeTemporaryFile } from '@sitelog/core/dev/temporaryFiles';
import { useEffect } from 'react';
import sharp from 'sharp';

import type { AnnotationRenderer } from '../../src/services';

/** Draws with sharp what a phone captures from a view. A crop outside the image rejects. */
export function createSharpAnnotationRenderer(temporaryDirectory: string): AnnotationRenderer {
  let surfaceCount = 0;

  return {
    Surface() {
      useEffect(() => {
        surfaceCount += 1;
        return () => void (surfaceCount -= 1);
      }, []);
      return null;
    },

    async render({ imageUri, crop, outputSize, overlaySvg }) {
      if (surfaceCount !== 1) throw new Error(`${surfaceCount} surfaces are mounted, expected 1`);
      const size = { ...outputSize, fit: 'fill' } as const;
      const overlay = await sharp(Buffer.from(overlaySvg)).resize(size).png().toBuffer();
      const jpeg = await sharp(fileURLToPath(imageUri))
        .autoOrient()
        .extract({ left: crop.x, top: crop.y, width: crop.width, height: crop.height })
        .resize(size)
        .composite([{ input: overlay }])
        .jpeg({ quality: 90 })
        .toBuffer();
      return { ...outputSize, uri: await writeTemporaryFile(temporaryDirectory, 'jpg', jpeg) };
    },
  };
}

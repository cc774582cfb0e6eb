import { fileURLToPath } from 'node:url';

import sharp from 'sharp';

import type { ImageProcessor } from '../src';
import { writeTemporaryFile } from './temporaryFiles';

export function createSharpImageProcessor(temporaryDirectory: string): ImageProcessor {
  return {
    async getSize(uri) {
      const { autoOrient } = await sharp(fileURLToPath(uri)).metadata();
      return autoOrient;
    },
    async resize(uri, size, quality) {
      const bytes = await sharp(fileURLToPath(uri))
        .autoOrient()
        .resize({ ...size, fit: 'fill' })
        .jpeg({ quality: Math.round(quality * 100) })
        .toBuffer();
      return { ...size, uri: await writeTemporaryFile(temporaryDirectory, 'jpg', bytes) };
    },
  };
}

import { MAX_LOGO_LENGTH } from '@sitelog/protocol';

import { fitSize } from '../media/photoCopies';
import type { ImageSize } from '../ports';

/** Even random pixels fit in `MAX_LOGO_LENGTH` at the last size. */
const LOGO_LONG_SIDES_PX = [800, 600, 450, 340, 256];

/** An image from the photo library, which keeps its transparency. Its size is the upright one. */
export interface LogoSource extends ImageSize {
  /** Returns a PNG of exactly `size` as a data URI. */
  encodePng(size: ImageSize): Promise<string>;
}

/** Returns the largest rendering of `source` that fits in the company profile's row. */
export async function encodeLogo(source: LogoSource): Promise<string> {
  for (const longSidePx of LOGO_LONG_SIDES_PX) {
    const logo = await source.encodePng(fitSize(source, longSidePx));
    if (logo.length <= MAX_LOGO_LENGTH) return logo;
  }
  throw new Error(`logo of ${source.width}x${source.height} exceeds length ${MAX_LOGO_LENGTH}`);
}

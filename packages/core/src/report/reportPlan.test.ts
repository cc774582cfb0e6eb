import fc from 'fast-check';
import { expect, it } from 'vitest';

import { listOutlinePhotos } from './reportOutline';
import { estimateOutlineSize, planVolumes } from './reportPlan';

/** `days` holds the photo count of each entry of each day. */
function createOutline(days: number[][]) {
  return days.flatMap((photoCounts, dayIndex) =>
    photoCounts.map((photoCount, entryIndex) => ({
      id: `${dayIndex}.${entryIndex}`,
      localDate: `day ${dayIndex}`,
      photos: Array.from({ length: photoCount }, () => ({ sizeBytes: 150_000 })),
    })),
  );
}

it('starts a new chunk instead of dividing a day that fits in one', () => {
  const [chunks] = planVolumes(createOutline([[20], [15, 15]]));

  expect(chunks.map((chunk) => chunk.map((entry) => entry.id))).toEqual([['0.0'], ['1.0', '1.1']]);
});

it('keeps every entry in order, in bounded chunks and volumes', () => {
  const outlines = fc
    .array(fc.array(fc.nat(20), { maxLength: 12 }), { maxLength: 12 })
    .map(createOutline);

  fc.assert(
    fc.property(outlines, (outline) => {
      const volumes = planVolumes(outline);

      expect(volumes.flat(2).map((entry) => entry.id)).toEqual(outline.map((entry) => entry.id));
      expect(volumes.flat().every((chunk) => listOutlinePhotos(chunk).length <= 40)).toBe(true);
      expect(volumes.every((volume) => estimateOutlineSize(volume.flat()).sizeBytes <= 18e6)).toBe(
        true,
      );
    }),
    { seed: 1 },
  );
});

import fc from 'fast-check';
import { expect, it } from 'vitest';

import { listOutlineEntries, listOutlinePhotos } from './reportOutline';
import { estimateOutlineSize, planVolumes } from './reportPlan';

/** `days` holds the photo count of each entry of each day. */
function createOutline(days: number[][]) {
  return days.map((photoCounts, dayIndex) => ({
    date: `day ${dayIndex}`,
    entries: photoCounts.map((photoCount, entryIndex) => ({
      id: `${dayIndex}.${entryIndex}`,
      photos: Array.from({ length: photoCount }, () => ({ sizeBytes: 150_000 })),
    })),
  }));
}

function listEntryIds(days) {
  return listOutlineEntries(days).map((entry) => entry.id);
}

it('starts a new chunk instead of dividing a day that fits in one', () => {
  const [chunks] = planVolumes(createOutline([[20], [15, 15]]));

  expect(chunks.map(listEntryIds)).toEqual([['0.0'], ['1.0', '1.1']]);
});

it('keeps every day and entry in order, in bounded chunks and volumes', () => {
  const outlines = fc
    .array(fc.array(fc.nat(20), { maxLength: 12 }), { maxLength: 12 })
    .map(createOutline);

  fc.assert(
    fc.property(outlines, (outline) => {
      const volumes = planVolumes(outline);

      expect(listEntryIds(volumes.flat(2))).toEqual(listEntryIds(outline));
      expect(new Set(volumes.flat(2).map((day) => day.date)).size).toBe(outline.length);
      expect(volumes.flat().every((chunk) => listOutlinePhotos(chunk).length <= 40)).toBe(true);
      expect(volumes.every((volume) => estimateOutlineSize(volume.flat()).sizeBytes <= 18e6)).toBe(
        true,
      );
    }),
    { seed: 1 },
  );
});

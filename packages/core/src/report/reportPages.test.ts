import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { createTestFile, createTestJpeg } from '../../test/factories';
import { readPdf } from '../../test/readPdf';
import {
  addEntry,
  createPhotos,
  importPhoto,
  openReportPhone,
  printReport,
  readReport,
} from '../../test/reportFixtures';
import { getReportFileName } from './reportNames';

const SENTENCE = 'The concrete delivery arrived late and the gang moved to the north side. ';

/** Returns a 12-megapixel JPEG of over 5 MB, with detail that survives downscaling. */
async function createLargeJpeg() {
  const createNoise = (width, height, sigma) =>
    sharp({
      create: {
        width,
        height,
        channels: 3,
        background: 'black',
        noise: { type: 'gaussian', mean: 128, sigma },
      },
    });
  const detail = await createNoise(400, 300, 30).png().toBuffer();
  const grain = await createNoise(400, 300, 14).png().toBuffer();
  return sharp(detail)
    .resize(4000, 3000)
    .composite([{ input: grain, tile: true, blend: 'overlay' }])
    .jpeg({ quality: 92 })
    .toBuffer();
}

describe('photos', () => {
  it('prints seven photos offline, two to a row, with no blank last page', async () => {
    const phone = await openReportPhone();
    await addEntry(phone, { photos: await createPhotos(phone, 7) });

    const { pages } = await readReport(phone, { readsImages: true });

    const rows = pages
      .slice(1)
      .flatMap((page, index) => page.images.map(({ y }) => `${index}:${y}`));
    expect(rows).toHaveLength(7);
    expect(new Set(rows).size).toBe(4);
    expect(pages.at(-1).text).toContain('Photo 1.7 · 10:42');
  });

  it('keeps the proportions of every photo, inside the margins', async () => {
    const phone = await openReportPhone();
    const sizes = [
      [400, 300],
      [300, 400],
      [900, 100],
      [60, 600],
      [200, 200],
    ];
    const photos = await Promise.all(
      sizes.map(([width, height]) => createPhotos(phone, 1, { width, height })),
    );
    await addEntry(phone, { photos: photos.flat() });

    const { pages } = await readReport(phone, { readsImages: true });

    const images = pages.slice(1).flatMap((page) => page.images);
    expect(images).toHaveLength(sizes.length);
    for (const { width, height, widthPx, heightPx, x } of images) {
      expect(width / height / (widthPx / heightPx)).toBeCloseTo(1, 1);
      expect(x + width).toBeLessThan(595 - 43);
    }
  });

  it('prints a photo upright when its EXIF data rotates it', async () => {
    const phone = await openReportPhone();
    const jpeg = await sharp(await createTestJpeg())
      .withMetadata({ orientation: 6 })
      .toBuffer();
    await addEntry(phone, { photos: [await importPhoto(phone, jpeg)] });

    const { pages } = await readReport(phone, { readsImages: true });

    expect(pages[1].images).toMatchObject([{ widthPx: 48, heightPx: 64 }]);
  });

  it('flags an imported and a marked-up photo, and dates one from another day', async () => {
    const phone = await openReportPhone();
    const [imported] = await createPhotos(phone, 1, {
      isImported: true,
      takenAt: '2026-12-24T09:00:00.000Z',
    });
    const [markedUp, { original: annotated }] = await createPhotos(phone, 2);
    await addEntry(phone, { photos: [imported, { ...markedUp, annotated }] });

    const { text } = await readReport(phone);

    expect(text).toContain('Photo 1.1 · 24 Dec 2026, 09:00 · imported');
    expect(text).toContain('Photo 1.2 · 10:42 · marked up');
  });

  it('keeps fifty 5 MB photos under 10 MB, in one file', async () => {
    const phone = await openReportPhone();
    const jpeg = await createLargeJpeg();
    const { print } = await importPhoto(phone, jpeg);
    const printBytes = await phone.files.readBytes(`${print.id}.jpg`, 0, print.sizeBytes);
    for (let entryIndex = 0; entryIndex < 5; entryIndex += 1) {
      const photos = [];
      for (const placeholder of await createPhotos(phone, 10, { width: 40, height: 30 })) {
        // A distinct trailer stops the printer from storing the same image only once.
        const bytes = Buffer.concat([printBytes, Buffer.from(randomUUID())]);
        photos.push({ ...placeholder, print: await createTestFile(phone, 'print', 'jpg', bytes) });
      }
      await addEntry(phone, { photos });
    }

    const { volumes } = await printReport(phone);

    expect(jpeg.length).toBeGreaterThan(5_000_000);
    expect(volumes).toHaveLength(1);
    expect(volumes[0].length).toBeGreaterThan(50 * print.sizeBytes);
    expect(volumes[0].length).toBeLessThan(10_000_000);
  });

  it('holds no coordinate when GPS is off and the photos carry EXIF GPS', async () => {
    const phone = await openReportPhone();
    const gpsData = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 47/1 35/1' } };
    const jpeg = await sharp(await createTestJpeg())
      .withExif(gpsData)
      .toBuffer();
    await addEntry(phone, { photos: [await importPhoto(phone, jpeg)] });

    const { volumes } = await printReport(phone, { includeGps: false });

    expect(jpeg.includes('Exif')).toBe(true);
    expect(volumes[0].includes('Exif')).toBe(false);
    expect(volumes[0].includes('53.793')).toBe(false);
    expect((await readPdf(volumes[0])).text).not.toMatch(/53\.793|1\.538/);
  });
});

describe('text', () => {
  it('gives each paragraph its own direction, and keeps digits in order in Arabic', async () => {
    const phone = await openReportPhone();
    await addEntry(phone, { transcriptLang: 'ar', text: 'تم صب 50 متر\nChecked by the engineer' });

    const { runs, width } = (await readReport(phone)).pages[1];

    expect(runs.find((run) => /^50$/.test(run.text.trim())).x).toBeGreaterThan(width / 2);
    expect(runs.find((run) => run.text.startsWith('Checked')).x).toBeLessThan(width / 2);
  });

  it.each(['<img src=x>', 'Block A/B'])('prints the title %s as text', async (title) => {
    const phone = await openReportPhone({ client: title });
    await addEntry(phone, { title, text: title });

    const { report, volumes } = await printReport(phone, { title });

    expect((await readPdf(volumes[0])).text.split(title)).toHaveLength(5);
    expect(getReportFileName(report, report.projectName, 0)).not.toMatch(/[<>/]/);
  });

  it('prints a ten-minute transcript in full, starting on the page of its day', async () => {
    const phone = await openReportPhone();
    await addEntry(phone, { text: SENTENCE.repeat(120) });

    const { pages, text } = await readReport(phone);

    expect(pages[1].text).toContain(SENTENCE);
    expect(text.match(/concrete/g)).toHaveLength(120);
  });

  it("never leaves an entry's heading at the foot of a page", async () => {
    const phone = await openReportPhone();
    // Each day pushes its long entry one line further down, across the foot of the page.
    for (let lineCount = 30; lineCount < 40; lineCount += 1) {
      const date = `2027-03-${lineCount - 20}`;
      await addEntry(phone, {
        text: 'Filler\n'.repeat(lineCount),
        recordedAt: `${date}T08:00:00.000Z`,
      });
      await addEntry(phone, {
        title: 'Walk-round',
        text: SENTENCE.repeat(20),
        recordedAt: `${date}T09:00:00.000Z`,
      });
    }

    const { text } = await readReport(phone, { selection: { toDate: '2027-03-31' } });

    expect(text.match(/09:00 No. \d+ \d+ Mar Walk-round The concrete/g)).toHaveLength(10);
  });
});

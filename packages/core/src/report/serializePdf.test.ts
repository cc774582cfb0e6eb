import { PDFDocument } from '@cantoo/pdf-lib';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { serializePdf } from './serializePdf';

async function createPdfWithPhoto() {
  const create = { width: 40, height: 30, channels: 3, background: 'orange' };
  const jpeg = new Uint8Array(await sharp({ create }).jpeg().toBuffer());
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.addPage().drawImage(await pdf.embedJpg(jpeg));
  return pdf;
}

it("returns the same bytes as the library's own writer", async () => {
  const expected = await (await createPdfWithPhoto()).save({ useObjectStreams: false });

  const actual = await serializePdf(await createPdfWithPhoto());

  expect(actual).toEqual(expected);
});

import { createRequire } from 'node:module';
import path from 'node:path';

import { getDocument, OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

const pdfjsDirectory = path.dirname(
  createRequire(import.meta.url).resolve('pdfjs-dist/package.json'),
);

/** Returns each image's size in pixels and its rectangle on the page, in points. */
async function listImages(page) {
  const { fnArray, argsArray } = await page.getOperatorList();
  const images = [];
  const savedMatrices = [];
  let matrix = [1, 0, 0, 1, 0, 0];
  for (const [index, operator] of fnArray.entries()) {
    if (operator === OPS.save) savedMatrices.push(matrix);
    if (operator === OPS.restore) matrix = savedMatrices.pop();
    if (operator === OPS.transform) matrix = Util.transform(matrix, argsArray[index]);
    if (operator === OPS.paintImageXObject) {
      const [, widthPx, heightPx] = argsArray[index];
      const [width, , , height, x, y] = matrix;
      images.push({ widthPx, heightPx, x, y, width, height });
    }
  }
  return images;
}

async function readPage(page, readsImages) {
  const { items } = await page.getTextContent();
  const [, , width, height] = page.view;
  return {
    width,
    height,
    text: items
      .map((item) => item.str + (item.hasEOL ? ' ' : ''))
      .join('')
      .replace(/\s+/g, ' '),
    runs: items.map((item) => ({ text: item.str, x: item.transform[4], width: item.width })),
    links: (await page.getAnnotations()).map((annotation) => annotation.url),
    images: readsImages ? await listImages(page) : [],
  };
}

/** Reads a PDF as a viewer does. Images are listed only on request, because that decodes them. */
export async function readPdf(bytes: Uint8Array, { readsImages = false } = {}) {
  const pdf = await getDocument({
    data: new Uint8Array(bytes),
    standardFontDataUrl: path.join(pdfjsDirectory, 'standard_fonts/'),
    verbosity: 0,
  }).promise;
  const pages = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
    pages.push(await readPage(await pdf.getPage(pageNumber), readsImages));
  }
  await pdf.destroy();
  return { pages, text: pages.map((page) => page.text).join('\n') };
}

import { ParseSpeeds, PDFDocument, rgb, StandardFonts, type PDFPage } from '@cantoo/pdf-lib';

import type { PageLayout } from '../ports';
import type { ReportLabels } from './labels/reportLabels';
import { serializePdf } from './serializePdf';

const FOOTER_HEIGHT_PT = 16;
const FOOTER_BOTTOM_PT = 22;
const PAGE_NUMBER_BASELINE_PT = 29;
const PAGE_NUMBER_SIZE_PT = 7.5;
const PAGE_NUMBER_COLOR = rgb(0.3, 0.33, 0.35);

export interface PdfMetadata {
  title: string;
  author: string;
  language: string;
  direction: ReportLabels['direction'];
  createdAt: string;
}

/** Joins printed chunks into one PDF. The first page of the first chunk is the footer page. */
export interface VolumePdf {
  appendChunk(chunkBytes: Uint8Array): Promise<void>;
  /** Stamps the footer and number on every page, and returns the file's bytes. */
  finish(): Promise<Uint8Array>;
}

async function stampFooters(
  pdf: PDFDocument,
  pages: PDFPage[],
  footerPage: PDFPage,
  { marginsPt }: PageLayout,
  direction: PdfMetadata['direction'],
): Promise<void> {
  const top = footerPage.getHeight() - marginsPt.top;
  const footer = await pdf.embedPage(footerPage, {
    left: 0,
    right: footerPage.getWidth(),
    top,
    bottom: top - FOOTER_HEIGHT_PT,
  });
  const font = await pdf.embedFont(StandardFonts.Helvetica);

  for (const [pageIndex, page] of pages.entries()) {
    const pageNumber = `${pageIndex + 1} / ${pages.length}`;
    const widthPt = font.widthOfTextAtSize(pageNumber, PAGE_NUMBER_SIZE_PT);
    page.drawPage(footer, { x: 0, y: FOOTER_BOTTOM_PT });
    page.drawText(pageNumber, {
      x: direction === 'rtl' ? marginsPt.left : page.getWidth() - marginsPt.right - widthPt,
      y: PAGE_NUMBER_BASELINE_PT,
      font,
      size: PAGE_NUMBER_SIZE_PT,
      color: PAGE_NUMBER_COLOR,
    });
  }
}

export async function createVolumePdf(
  layout: PageLayout,
  metadata: PdfMetadata,
): Promise<VolumePdf> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(metadata.title, { showInWindowTitleBar: true });
  pdf.setAuthor(metadata.author);
  pdf.setLanguage(metadata.language);
  pdf.setCreationDate(new Date(metadata.createdAt));
  pdf.setCreator('SiteLog');
  const copiedPages: PDFPage[] = [];

  return {
    async appendChunk(chunkBytes) {
      const chunk = await PDFDocument.load(chunkBytes, { parseSpeed: ParseSpeeds.Fastest });
      copiedPages.push(...(await pdf.copyPages(chunk, chunk.getPageIndices())));
    },

    async finish() {
      const [footerPage, ...pages] = copiedPages;
      if (!footerPage) throw new Error('the printer returned a PDF without pages');
      for (const page of pages) pdf.addPage(page);
      await stampFooters(pdf, pages, footerPage, layout, metadata.direction);
      return serializePdf(pdf);
    },
  };
}

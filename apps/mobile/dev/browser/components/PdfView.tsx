import type * as PdfJs from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import type { PdfViewProps } from '../../../src/services';
import { getLibraryUrl } from '../devApi';

async function loadPages(uri: string, signal: AbortSignal): Promise<PdfJs.PDFPageProxy[]> {
  const pdfJs: typeof PdfJs = await import(
    /* @metro-ignore */ getLibraryUrl('pdfjs', 'pdf.min.mjs')
  );
  pdfJs.GlobalWorkerOptions.workerSrc = getLibraryUrl('pdfjs', 'pdf.worker.min.mjs');
  const data = await (await fetch(uri, { signal })).arrayBuffer();
  const task = pdfJs.getDocument({ data });
  signal.addEventListener('abort', () => void task.destroy());
  const pdf = await task.promise;
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
}

/** Draws a page when it first scrolls into view, so that a long report opens at once. */
function PdfPage({ page }: { page: PdfJs.PDFPageProxy }): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const [isDrawn, setIsDrawn] = useState(false);
  const { width, height } = page.getViewport({ scale: 1 });

  useEffect(() => {
    const canvas = canvasRef.current;
    const canvasContext = canvas?.getContext('2d');
    if (!canvas || !canvasContext) return;
    const observer = new IntersectionObserver((entries) => {
      if (!entries.some((entry) => entry.isIntersecting)) return;
      observer.disconnect();
      const viewport = page.getViewport({ scale: 2 });
      Object.assign(canvas, { width: viewport.width, height: viewport.height });
      page.render({ canvasContext, viewport }).promise.then(() => setIsDrawn(true), console.warn);
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [page]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={`PDF page ${page.pageNumber}`}
      aria-busy={!isDrawn}
      style={{ aspectRatio: width / height }}
    />
  );
}

export function PdfView({ uri, onPageChange, onError }: PdfViewProps): ReactElement {
  const [pages, setPages] = useState<PdfJs.PDFPageProxy[]>([]);
  const handleError = useEffectEvent(onError);
  const handleLoad = useEffectEvent((loadedPages: PdfJs.PDFPageProxy[]) => {
    setPages(loadedPages);
    onPageChange(0, loadedPages.length);
  });

  useEffect(() => {
    const controller = new AbortController();
    loadPages(uri, controller.signal).then(
      (loadedPages) => handleLoad(loadedPages),
      (error) => controller.signal.aborted || handleError(error),
    );
    return () => controller.abort();
  }, [uri]);

  function reportPage({ scrollTop, scrollHeight, clientHeight }: HTMLElement): void {
    const progress = scrollTop / (scrollHeight - clientHeight);
    onPageChange(Math.round(progress * (pages.length - 1)), pages.length);
  }

  return (
    <div className="pdf-view" onScroll={(event) => reportPage(event.currentTarget)}>
      {pages.map((page) => (
        <PdfPage key={page.pageNumber} page={page} />
      ))}
    </div>
  );
}

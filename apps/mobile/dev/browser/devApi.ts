import type { PageLayout } from '@sitelog/core';
import { z } from 'zod';

import { getApiUrl } from '../devUrls';

export const API_URL = getApiUrl('127.0.0.1');

/** Calls a route that only the dev server has. Airplane mode does not apply to these. */
async function requestDevRoute(path: string, request?: RequestInit): Promise<Response> {
  const response = await fetch(`${API_URL}/dev/${path}`, request);
  if (!response.ok) throw new Error(`/dev/${path} answered ${response.status}`);
  return response;
}

export async function fetchSignInCode(email: string): Promise<string> {
  const response = await requestDevRoute(`sign-in-code?${new URLSearchParams({ email })}`);
  return z.object({ code: z.string() }).parse(await response.json()).code;
}

export async function printPdf(html: string, layout: PageLayout): Promise<Blob> {
  const response = await requestDevRoute('print', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ html, layout }),
  });
  return response.blob();
}

/** SQLite and PDF.js locate their own files through `import.meta.url`, so they are not bundled. */
export function getLibraryUrl(library: 'sqlite' | 'pdfjs', filePath: string): string {
  return `${API_URL}/dev/libraries/${library}/${filePath}`;
}

import { execFileSync } from 'node:child_process';

import { generateReport, getReportDefaults } from '@sitelog/core';
import { closeChromium } from '@sitelog/core/dev/chromiumPrinter';
import { createTestEntry, createTestPhoto, createTestProject } from '@sitelog/core/test/factories';
import { waitFor } from '@testing-library/react-native';

import { renderApp } from './renderApp';

/** Printing launches Chromium. */
const PRINT_TIMEOUT_MS = 45_000;

// Jest ends a worker sooner than an idle Chromium closes itself.
afterAll(closeChromium);

/** Returns the id of a project with two entries today, 11 January, and one on 8 January. */
export async function seedDiary(account) {
  const projectId = await createTestProject(account);
  const photos = [await createTestPhoto(account)];
  await createTestEntry(account, projectId, { title: 'East scaffold', photos });
  await createTestEntry(account, projectId, {
    title: 'Slab pour',
    recordedAt: '2027-01-11T07:50:00.000Z',
  });
  await createTestEntry(account, projectId, {
    title: 'Rebar check',
    recordedAt: '2027-01-08T09:15:00.000Z',
  });
  return projectId;
}

export function renderBuilder(options = {}) {
  return renderApp({
    seed: seedDiary,
    url: (projectId) => `/projects/${projectId}/reports/new`,
    ...options,
  });
}

/** Seeds a diary and today's report, and returns their ids. */
export async function seedReport(account, { services }, choices = {}) {
  const projectId = await seedDiary(account);
  const defaults = await getReportDefaults(account.store, projectId, '2027-01-11');
  const reportId = await generateReport(
    { ...services, ...account },
    {
      selection: { projectId, ...defaults.range, exclusions: {} },
      choices: { ...defaults.choices, ...choices },
    },
  );
  return { projectId, reportId };
}

/** pdf.js is an ES module that Jest cannot load, so it runs in its own process. */
function readPdf(bytes) {
  const script = `
    import { buffer } from 'node:stream/consumers';
    import { readPdf } from '@sitelog/core/test/readPdf';
    console.log(JSON.stringify(await readPdf(await buffer(process.stdin))));`;
  const nodeArguments = ['--import', 'tsx', '--input-type', 'module', '--eval', script];
  return JSON.parse(
    execFileSync(process.execPath, nodeArguments, { input: bytes, encoding: 'utf8' }),
  );
}

export function waitForPreview({ pdfView }) {
  return waitFor(() => expect(pdfView.isMounted()).toBe(true), { timeout: PRINT_TIMEOUT_MS });
}

/** Returns the contents of the PDF that the preview shows. */
export async function readPreview(app) {
  await waitForPreview(app);
  return readPdf(app.pdfView.readBytes());
}

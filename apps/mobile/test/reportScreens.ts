import { generateReport, getReportDefaults } from '@sitelog/core';
import { createTestEntry, createTestPhoto, createTestProject } from '@sitelog/core/test/factories';
import { waitFor } from '@testing-library/react-native';

import { nodeHost } from './harness/nodeHost';
import { renderApp } from './renderApp';

/** Printing launches Chromium. */
const PRINT_TIMEOUT_MS = 45_000;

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

async function readPdf(bytes) {
  return (await nodeHost.importModule('@sitelog/core/test/readPdf')).readPdf(bytes);
}

/** Waits for the preview, and returns the contents of the PDF that it shows. */
export async function readPreview({ pdfView }) {
  await waitFor(() => expect(pdfView.isMounted()).toBe(true), { timeout: PRINT_TIMEOUT_MS });
  return readPdf(pdfView.readBytes());
}

// Reports, with random bytes in place of a PDF.

import { randomBytes, randomUUID } from 'node:crypto';

import { buildReport } from '@sitelog/server/test/mutations';

import { deleteReport, revokeAudioLinks } from '../../../src';
import { projects, reports } from '../../../src/database/schema';
import { registerFile } from '../../../src/media/storedFiles';
import { applyChange } from '../../../src/sync/applyChange';
import { createTestFile } from '../../factories';
import { defineRowAction } from './action';

export async function addFile(model, phone, owner, kind, extension) {
  const bytes = randomBytes(100);
  const file = await createTestFile(phone, kind, extension, bytes);
  model.addedFiles.set(file.id, { ...file, owner, phone, bytes });
  return file;
}

async function createReport(model, phone, { id: projectId }) {
  const title = `report ${model.createNumber()}`;
  const audioLinkToken = randomBytes(16).toString('hex');
  const report = { id: randomUUID(), projectId, title, audioLinkToken };
  const file = await addFile(model, phone, report, 'report', 'pdf');
  const { values } = buildReport(
    { rowId: projectId },
    { title, audioLinkToken, includeAudioLinks: true, fileIds: [file.id] },
  );
  model.reports.set(report.id, report);

  await phone.store.write(async (transaction) => {
    await applyChange(transaction, { name: 'createReport', rowId: report.id, values });
    await registerFile(transaction, file, { projectId, entryId: null, reportId: report.id });
  });
}

export const fileActions = [
  defineRowAction('createReport', 2, projects, 'projects', createReport),

  defineRowAction('revokeAudioLinks', 1, reports, 'reports', (_model, phone, report) => {
    report.audioLinkToken = null;
    return revokeAudioLinks(phone.store, report.id);
  }),

  defineRowAction('deleteReport', 1, reports, 'reports', (model, phone, report) => {
    model.recordDeletion(phone, report.id);
    return deleteReport(phone.store, report.id);
  }),
];

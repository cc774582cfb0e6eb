import { randomBytes, randomUUID } from 'node:crypto';

import {
  buildAudioClip,
  buildCrew,
  buildDaySheet,
  buildEntry,
  buildEquipment,
  buildMediaFile,
  buildMutation,
  buildPhoto,
  buildProject,
  buildReport,
  buildSignOff,
  buildSupportRequest,
  buildTranscript,
  buildTranscriptEdit,
} from './mutations';
import { applyMutations, getMediaPath, uploadChunk, uploadFile } from './syncClient';

/**
 * Gives `account` a row of every kind, an uploaded file, a partial one, a transcription and a
 * purchase. Every text that a user would have written contains the returned `secret`.
 */
export async function fillAccount(account) {
  const secret = `secret-${randomUUID()}`;
  const bytes = Buffer.from(secret.repeat(50));
  const project = buildProject({ name: secret });
  const entry = buildEntry(project, { title: secret, category: 'defect', defectCompany: secret });
  const companyProfile = buildMutation('createCompanyProfile', randomUUID());
  const file = buildMediaFile(entry, bytes);
  const partialFile = buildMediaFile(entry, bytes);
  const rows = {
    project,
    entry,
    file,
    partialFile,
    clip: buildAudioClip(entry, { fileId: file.rowId }),
    photo: buildPhoto(entry, { caption: secret }),
    transcript: buildTranscript(entry, { text: secret }),
    transcriptEdit: buildTranscriptEdit(entry, { text: secret }),
    daySheet: buildDaySheet(project, { note: secret }),
    crew: buildCrew(project, { company: secret }),
    equipment: buildEquipment(project, { name: secret }),
    signOff: buildSignOff(project, { signerName: secret }),
    companyProfile,
    companyName: buildMutation('updateCompanyProfile', companyProfile.rowId, { name: secret }),
    report: buildReport(project, {
      title: secret,
      entryIds: [entry.rowId],
      includeAudioLinks: true,
      audioLinkToken: randomBytes(16).toString('hex'),
    }),
    supportRequest: buildSupportRequest({ message: secret }),
  };
  await applyMutations(account, Object.values(rows));
  await uploadFile(account, file, bytes);
  await uploadChunk(account, partialFile, bytes.subarray(0, 100));

  const transcriptionRequest = {
    entryId: entry.rowId,
    audioPath: getMediaPath(account, file).replace('/media/', ''),
    spokenLang: 'en',
    transcriptLang: 'en',
    requestId: randomUUID(),
  };
  await account.sendRequest('POST', '/transcribe', transcriptionRequest);
  const receipt = { store: 'apple', purchaseToken: `fake:monthly:${randomUUID()}` };
  await account.sendRequest('POST', '/billing/verify', receipt);

  return { ...account, secret, bytes, rows, transcriptionRequest, receipt };
}

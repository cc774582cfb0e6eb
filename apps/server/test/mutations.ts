import { createHash, randomBytes, randomUUID } from 'node:crypto';

const TIMESTAMP = '2027-01-11T10:42:00.000Z';

export function buildMutation(name, rowId, values = {}) {
  return { id: randomUUID(), name, rowId, values };
}

// Each builder returns a valid create mutation. A child takes the mutation of its parent.

function buildEntryChild(name, entry, values) {
  const parentIds = { projectId: entry.values.projectId, entryId: entry.rowId };
  return buildMutation(name, randomUUID(), { ...parentIds, ...values });
}

export function buildProject(values = {}) {
  return buildMutation('createProject', randomUUID(), {
    name: 'Dock Street Block B',
    client: null,
    siteLabel: null,
    vocabulary: null,
    status: 'active',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...values,
  });
}

export function buildEntry(project, values = {}) {
  return buildMutation('createEntry', randomUUID(), {
    projectId: project.rowId,
    title: null,
    recordedAt: TIMESTAMP,
    tzOffsetMin: 0,
    localDate: '2027-01-11',
    lat: 53.79312,
    lng: -1.53874,
    accuracyM: 4,
    locationStatus: 'ok',
    spokenLang: 'en',
    transcriptLang: 'en',
    updatedAt: TIMESTAMP,
    ...values,
  });
}

export function buildAudioClip(entry, values = {}) {
  const defaults = { position: 0, fileId: randomUUID(), durationSec: 24, waveform: [20, 80, 50] };
  return buildEntryChild('createAudioClip', entry, { ...defaults, ...values });
}

export function buildPhoto(entry, values = {}) {
  return buildEntryChild('createPhoto', entry, {
    position: 0,
    takenAt: TIMESTAMP,
    caption: null,
    isImported: false,
    width: 4000,
    height: 3000,
    originalFileId: randomUUID(),
    annotation: null,
    annotatedFileId: null,
    thumbnailFileId: randomUUID(),
    printFileId: randomUUID(),
    ...values,
  });
}

export function buildTranscript(entry, values = {}) {
  return buildEntryChild('createTranscript', entry, {
    text: 'Crack in wall B2',
    originalText: null,
    status: 'done',
    errorCode: null,
    attempts: 1,
    supersededEditIds: [],
    ...values,
  });
}

export function buildTranscriptEdit(entry, values = {}) {
  const defaults = { revision: 1, text: 'Crack in wall B3', editedAt: TIMESTAMP };
  return buildEntryChild('createTranscriptEdit', entry, { ...defaults, ...values });
}

function buildDayRow(name, project, values) {
  const day = { projectId: project.rowId, date: '2027-01-11' };
  return buildMutation(name, randomUUID(), { ...day, ...values });
}

export function buildDaySheet(project, values = {}) {
  return buildDayRow('createDaySheet', project, {
    weather: 'rain',
    temperatureC: 4,
    note: null,
    isNoWorkDay: false,
    noWorkReason: null,
    ...values,
  });
}

export function buildCrew(project, values = {}) {
  return buildDayRow('createCrew', project, {
    createdAt: TIMESTAMP,
    isRemoved: false,
    originalNameId: null,
    company: 'Northern Formwork',
    trade: null,
    peopleCount: 4,
    hours: 8,
    ...values,
  });
}

export function buildEquipment(project, values = {}) {
  return buildDayRow('createEquipment', project, {
    createdAt: TIMESTAMP,
    isRemoved: false,
    originalNameId: null,
    name: 'Tower crane',
    workingHours: 6,
    idleHours: 2,
    ...values,
  });
}

export function buildSignOff(project, values = {}) {
  return buildDayRow('createSignOff', project, {
    revision: 1,
    signerName: 'Site manager',
    signature: 'M10 10L200 120',
    signedAt: TIMESTAMP,
    tzOffsetMin: 0,
    items: [],
    ...values,
  });
}

export function buildReport(project, values = {}) {
  return buildMutation('createReport', randomUUID(), {
    projectId: project.rowId,
    title: 'Weekly site report',
    inspectorName: '',
    fromDate: '2027-01-11',
    toDate: '2027-01-15',
    entryIds: [],
    includePhotos: true,
    includeGps: true,
    includeAudioLinks: false,
    audioLinkToken: null,
    fileIds: [randomUUID()],
    createdAt: TIMESTAMP,
    ...values,
  });
}

/** `owner` is the mutation of an entry or a report. */
export function buildMediaFile(owner, bytes = randomBytes(100), values = {}) {
  const isReport = owner.name === 'createReport';
  return buildMutation('createMediaFile', randomUUID(), {
    projectId: owner.values.projectId,
    entryId: isReport ? null : owner.rowId,
    reportId: isReport ? owner.rowId : null,
    kind: isReport ? 'report' : 'audio',
    extension: isReport ? 'pdf' : 'm4a',
    sizeBytes: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
    ...values,
  });
}

export function buildSupportRequest(values = {}) {
  const defaults = { message: 'The report has no cover.', createdAt: TIMESTAMP };
  return buildMutation('createSupportRequest', randomUUID(), { ...defaults, ...values });
}

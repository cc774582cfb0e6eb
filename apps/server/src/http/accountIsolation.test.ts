import { randomBytes } from 'node:crypto';

import { getAudioLinkPath, MUTATIONS } from '@sitelog/protocol';
import { beforeAll, describe, expect, it } from 'vitest';

import { fillAccount } from '../../test/filledAccount';
import { buildMutation, buildProject, buildReport } from '../../test/mutations';
import { requestCode } from '../../test/signIn';
import { readAllFiles } from '../../test/storedData';
import { applyMutations, getMediaPath, pullPage, pushMutations } from '../../test/syncClient';
import { useTestServer } from '../../test/testServer';
import { getUserDirectory } from '../media/mediaFiles';

const MEDIA_ROUTE = '/media/users/:uid/projects/:projectId/:ownerTable/:ownerId/:fileName';

const registeredRoutes = new Set();
const server = useTestServer({
  extendApp(app) {
    app.addHook('onRoute', ({ method, url }) => {
      if (method !== 'HEAD') registeredRoutes.add(`${method} ${url}`);
    });
  },
});

/** Account A. Each case is run by a new account B, which knows all of A's ids. */
let owner;
let ownerState;

async function readOwnerState() {
  const directory = getUserDirectory(server.context.mediaDirectory, owner.user.id);
  const linkPath = getAudioLinkPath(
    owner.rows.report.values.audioLinkToken,
    owner.rows.entry.rowId,
  );
  return {
    page: await pullPage(owner),
    files: await readAllFiles(directory),
    linkedClip: (await server.sendRequest('GET', `${linkPath}/${owner.rows.clip.rowId}`)).body,
  };
}

beforeAll(async () => {
  owner = await fillAccount(await server.createAccount());
  ownerState = await readOwnerState();
});

/** Sends the request with A's user id in the path, and again with B's own. */
function sendMediaRequests(other, method, file, suffix = '', body?) {
  const sendAs = (account) => other.sendRequest(method, getMediaPath(account, file) + suffix, body);
  return Promise.all([sendAs(owner), sendAs(other)]);
}

/** B makes a report of its own that lists A's entry. */
async function createForeignLink(other) {
  const audioLinkToken = randomBytes(16).toString('hex');
  const entryId = owner.rows.entry.rowId;
  const project = { ...buildProject(), rowId: owner.rows.project.rowId };
  const report = buildReport(project, {
    entryIds: [entryId],
    includeAudioLinks: true,
    audioLinkToken,
  });
  await applyMutations(other, [project, report]);
  return getAudioLinkPath(audioLinkToken, entryId);
}

/** For each route, B's attempt on A's data and the statuses that it gets. */
const ROUTE_CASES = {
  'GET /health': [(other) => other.sendRequest('GET', '/health'), [200]],
  'GET /ready': [(other) => other.sendRequest('GET', '/ready'), [200]],
  'POST /auth/request-code': [
    (other) => other.sendRequest('POST', '/auth/request-code', owner.user),
    [200],
  ],
  'POST /auth/verify-code': [
    async (other) => {
      const body = { email: owner.user.email, code: await requestCode(server, other.user.email) };
      return other.sendRequest('POST', '/auth/verify-code', body);
    },
    [400],
  ],
  'POST /auth/refresh': [
    (other) => other.sendRequest('POST', '/auth/refresh', { refreshToken: owner.user.id }),
    [401],
  ],
  'POST /auth/sign-out': [
    (other) =>
      other.sendRequest('POST', '/auth/sign-out', { ...other.session, userId: owner.user.id }),
    [200],
  ],
  'DELETE /account': [
    (other) => other.sendRequest('DELETE', `/account?userId=${owner.user.id}`),
    [200],
  ],
  'GET /delete-account': [(other) => other.sendRequest('GET', '/delete-account'), [200]],
  'POST /delete-account': [
    (other) => other.sendRequest('POST', '/delete-account', owner.user),
    [200],
  ],
  'POST /delete-account/confirm': [
    async (other) => {
      await other.sendRequest('POST', '/delete-account', other.user);
      const body = {
        email: owner.user.email,
        code: server.mailbox.getLatestCode(other.user.email),
      };
      return other.sendRequest('POST', '/delete-account/confirm', body);
    },
    [400],
  ],
  'POST /billing/verify': [
    (other) => other.sendRequest('POST', '/billing/verify', owner.receipt),
    [409],
  ],
  'POST /billing/notifications/:store': [
    (other) => other.sendRequest('POST', '/billing/notifications/apple', owner.receipt),
    [403],
  ],
  'GET /sync/pull': [
    (other) => other.sendRequest('GET', `/sync/pull?userId=${owner.user.id}`),
    [200],
  ],
  'POST /sync/push': [
    (other) => other.sendRequest('POST', '/sync/push', { mutations: Object.values(owner.rows) }),
    [200],
  ],
  [`GET ${MEDIA_ROUTE}`]: [(other) => sendMediaRequests(other, 'GET', owner.rows.file), [403, 404]],
  [`GET ${MEDIA_ROUTE}/status`]: [
    (other) => sendMediaRequests(other, 'GET', owner.rows.partialFile, '/status'),
    [403, 404],
  ],
  [`PUT ${MEDIA_ROUTE}`]: [
    (other) => sendMediaRequests(other, 'PUT', owner.rows.partialFile, '', owner.bytes),
    [403, 404],
  ],
  'POST /transcribe': [
    (other) => other.sendRequest('POST', '/transcribe', owner.transcriptionRequest),
    [404],
  ],
  'GET /listen/:token/:entryId': [
    async (other) => other.sendRequest('GET', await createForeignLink(other)),
    [404],
  ],
  'GET /listen/:token/:entryId/:clipId': [
    async (other) =>
      other.sendRequest('GET', `${await createForeignLink(other)}/${owner.rows.clip.rowId}`),
    [404],
  ],
  'GET /listen/*': [
    (other) => other.sendRequest('GET', `/listen/${owner.rows.entry.rowId}`),
    [404],
  ],
};

/** For each mutation, the row of A that B aims it at, and the values that B sends. */
const MUTATION_CASES = {
  updateUser: ['user', { defaultSpokenLang: 'pl' }],
  createProject: ['project', { name: 'Changed' }],
  updateProject: ['project', { name: 'Changed' }],
  deleteProject: ['project', {}],
  createEntry: ['entry', { title: 'Changed' }],
  updateEntry: ['entry', { title: 'Changed' }],
  updateEntryLocation: ['entry', { lat: 1, lng: 1, accuracyM: 1, locationStatus: 'ok' }],
  deleteEntry: ['entry', {}],
  createAudioClip: ['clip', { durationSec: 1 }],
  createPhoto: ['photo', { width: 1 }],
  updatePhotoCaption: ['photo', { caption: 'Changed' }],
  updatePhotoAnnotation: ['photo', { thumbnailFileId: crypto.randomUUID() }],
  deletePhoto: ['photo', {}],
  createTranscript: ['transcript', { text: 'Changed' }],
  updateTranscript: ['transcript', { text: 'Changed' }],
  createTranscriptEdit: ['transcriptEdit', { text: 'Changed' }],
  createDaySheet: ['daySheet', { note: 'Changed' }],
  updateDaySheet: ['daySheet', { note: 'Changed' }],
  createCrew: ['crew', { company: 'Changed' }],
  updateCrew: ['crew', { company: 'Changed' }],
  createEquipment: ['equipment', { name: 'Changed' }],
  updateEquipment: ['equipment', { name: 'Changed' }],
  createSignOff: ['signOff', { signerName: 'Changed' }],
  createReport: ['report', { title: 'Changed' }],
  revokeAudioLinks: ['report', { audioLinkToken: null }],
  deleteReport: ['report', {}],
  createMediaFile: ['file', { sizeBytes: 1 }],
  createCompanyProfile: ['companyProfile', {}],
  updateCompanyProfile: ['companyProfile', { name: 'Changed' }],
  createSupportRequest: ['supportRequest', { message: 'Changed' }],
};

function serializeBody({ body }) {
  return Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
}

describe('every route', () => {
  it('has a case', () => {
    expect(Object.keys(ROUTE_CASES).sort()).toEqual([...registeredRoutes].sort());
  });

  it.each(Object.keys(ROUTE_CASES))(
    "%s neither reads nor changes another account's data",
    async (route) => {
      const [sendRequests, expectedStatuses] = ROUTE_CASES[route];

      const responses = [await sendRequests(await server.createAccount())].flat();

      expect(responses.map((response) => response.status)).toEqual(expectedStatuses);
      expect(responses.map(serializeBody).join()).not.toContain(owner.secret);
      expect(await readOwnerState()).toEqual(ownerState);
    },
  );
});

describe('every mutation', () => {
  /** A's mutations under A's ids, without A's text. */
  function copyOwnerRows() {
    return JSON.parse(JSON.stringify(owner.rows).replaceAll(owner.secret, 'Copy'));
  }

  function buildCaseMutation(name) {
    const [rowName, values] = MUTATION_CASES[name];
    const row = copyOwnerRows()[rowName] ?? { rowId: owner.user.id };
    return buildMutation(name, row.rowId, { ...row.values, ...values });
  }

  it('has a case', () => {
    expect(Object.keys(MUTATION_CASES).sort()).toEqual(Object.keys(MUTATIONS).sort());
  });

  describe.each([
    ['no rows', () => []],
    ['rows with the same ids', () => Object.values(copyOwnerRows())],
  ])('from an account with %s', (_title, createOwnRows) => {
    it.each(Object.keys(MUTATION_CASES))(
      "%s neither reads nor changes another account's data",
      async (name) => {
        const other = await server.createAccount();
        await pushMutations(other, createOwnRows());

        const outcomes = await pushMutations(other, [buildCaseMutation(name)]);

        expect(outcomes).not.toEqual(['invalid_mutation']);
        expect(JSON.stringify(await pullPage(other))).not.toContain(owner.secret);
        expect(await readOwnerState()).toEqual(ownerState);
      },
    );
  });
});

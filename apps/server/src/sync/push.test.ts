import { randomUUID } from 'node:crypto';

import { MAX_PUSH_BYTES, MAX_PUSH_MUTATION_COUNT, MUTATIONS } from '@sitelog/protocol';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  buildAudioClip,
  buildEntry,
  buildMediaFile,
  buildMutation,
  buildPhoto,
  buildProject,
  buildReport,
  buildTranscript,
  buildTranscriptEdit,
} from '../../test/mutations';
import {
  acknowledgeMutations,
  applyMutations,
  pullPage,
  pullRows,
  pushMutations,
} from '../../test/syncClient';
import { useTestServer } from '../../test/testServer';

const server = useTestServer({ runsWorkers: false });
let account, project, entry;

beforeEach(async () => {
  account = await server.createAccount();
  project = buildProject();
  entry = buildEntry(project);
  await applyMutations(account, [project, entry]);
});

const annotation = {
  crop: { x: 0, y: 0, width: 10, height: 10 },
  shapes: [{ type: 'text', color: 'red', size: 1.5, center: { x: 1, y: 2 }, text: '裂缝 "B2"' }],
};

function buildRename(title) {
  return buildMutation('updateEntry', entry.rowId, { title });
}

describe('creating rows', () => {
  it.each([
    ['audioClips', () => buildAudioClip(entry)],
    ['photos', () => buildPhoto(entry, { annotation, addedAt: null })],
    ['transcripts', () => buildTranscript(entry, { supersededEditIds: [randomUUID()] })],
    ['transcriptEdits', () => buildTranscriptEdit(entry, { text: "Pęknięcie'); --\\\n50%" })],
    ['reports', () => buildReport(project, { entryIds: [entry.rowId] })],
  ])('returns a row of %s exactly as it was pushed', async (tableName, buildRow) => {
    const mutation = buildRow();

    await applyMutations(account, [mutation]);

    const rows = await pullRows(account);
    expect(rows[tableName]).toEqual([{ id: mutation.rowId, ...mutation.values }]);
  });

  it.each(['a\tb', 'a\r\nb', '\\N', 'a\n\\.\nb', 'C:\\new\\table'])(
    'stores the text %j, which has a meaning in COPY',
    async (text) => {
      await applyMutations(account, [buildTranscriptEdit(entry, { text })]);

      expect((await pullRows(account)).transcriptEdits).toMatchObject([{ text }]);
    },
  );

  it('stores a title that holds U+0000 and half an emoji', async () => {
    await applyMutations(account, [buildRename('Wall\0 B2\ud83d')]);

    expect((await pullRows(account)).entries[0].title).toBe('Wall B2');
  });

  it('leaves an existing row alone when another mutation creates it again', async () => {
    const secondCreate = { ...buildEntry(project, { title: 'Other' }), rowId: entry.rowId };

    const outcomes = await pushMutations(account, [secondCreate]);

    expect(outcomes).toEqual(['applied']);
    expect((await pullRows(account)).entries).toMatchObject([{ title: null }]);
  });

  it('rejects a row whose parent is missing', async () => {
    const outcomes = await pushMutations(account, [buildTranscript(buildEntry(project))]);

    expect(outcomes).toEqual(['row_missing']);
  });

  it("rejects a row whose projectId differs from its entry's", async () => {
    const otherProject = buildProject();
    const file = buildMediaFile(entry, undefined, { projectId: otherProject.rowId });

    const outcomes = await pushMutations(account, [otherProject, file]);

    expect(outcomes).toEqual(['applied', 'invalid_mutation']);
  });
});

describe('updating rows', () => {
  it('keeps updates to different fields of one row', async () => {
    await applyMutations(account, [buildRename('Wall B2')]);
    await applyMutations(account, [
      buildMutation('updateEntry', entry.rowId, { spokenLang: 'pl' }),
    ]);

    const { entries } = await pullRows(account);
    expect(entries).toMatchObject([{ title: 'Wall B2', spokenLang: 'pl' }]);
  });

  it('keeps the values of the fields that an update leaves out', async () => {
    const photo = buildPhoto(entry, { annotation, takenAt: '2027-01-11T10:42:00.120Z' });
    await applyMutations(account, [photo]);

    await applyMutations(account, [
      buildMutation('updatePhotoCaption', photo.rowId, { caption: 'B2' }),
    ]);

    expect((await pullRows(account)).photos).toMatchObject([{ ...photo.values, caption: 'B2' }]);
  });

  it('lets the last update to arrive win, whatever the device clock says', async () => {
    const buildUpdate = (title, updatedAt) =>
      buildMutation('updateEntry', entry.rowId, { title, updatedAt });

    await applyMutations(account, [buildUpdate('First', '2099-01-01T00:00:00.000Z')]);
    await applyMutations(account, [buildUpdate('Second', '2001-01-01T00:00:00.000Z')]);

    expect((await pullRows(account)).entries[0].title).toBe('Second');
  });

  it('ignores an immutable field', async () => {
    const values = { recordedAt: '2020-01-01T00:00:00.000Z' };

    await applyMutations(account, [buildMutation('updateEntry', entry.rowId, values)]);

    expect((await pullRows(account)).entries[0].recordedAt).toBe(entry.values.recordedAt);
  });

  it("does not find another account's row", async () => {
    const outcomes = await pushMutations(await server.createAccount(), [buildRename('Mine')]);

    expect(outcomes).toEqual(['row_missing']);
  });

  it("updates the account's default languages", async () => {
    const values = { defaultSpokenLang: 'pl' };

    await applyMutations(account, [buildMutation('updateUser', account.user.id, values)]);

    expect((await pullPage(account)).user).toMatchObject(values);
  });

  it('applies an update without values', async () => {
    const outcomes = await pushMutations(account, [buildMutation('updateUser', account.user.id)]);

    expect(outcomes).toEqual(['applied']);
  });

  it("rejects an update to another account's user row", async () => {
    const { user } = await server.createAccount();

    const outcomes = await pushMutations(account, [buildMutation('updateUser', user.id)]);

    expect(outcomes).toEqual(['row_missing']);
  });
});

describe('repeating mutations', () => {
  it('stores one row when the same entry is pushed twice at once', async () => {
    const newEntry = buildEntry(project);
    const { cursor } = await pullPage(account);

    await Promise.all([applyMutations(account, [newEntry]), applyMutations(account, [newEntry])]);

    const page = await pullPage(account, cursor);
    expect(page).toMatchObject({ rows: { entries: [{ id: newEntry.rowId }] }, cursor: cursor + 1 });
  });

  it('does not let a repeated update overwrite a later one', async () => {
    const firstRename = buildRename('First');
    await applyMutations(account, [firstRename]);
    await applyMutations(account, [buildRename('Second')]);

    await applyMutations(account, [firstRename]);

    expect((await pullRows(account)).entries[0].title).toBe('Second');
  });

  it('applies a mutation once when one batch holds it twice', async () => {
    const firstRename = buildRename('First');

    await applyMutations(account, [firstRename, buildRename('Second'), firstRename]);

    expect((await pullRows(account)).entries[0].title).toBe('Second');
  });

  it('acknowledges a repeated mutation with its first appliedAtUs', async () => {
    const rename = buildRename('First');
    const firstResult = await acknowledgeMutations(account, [rename]);

    expect(await acknowledgeMutations(account, [rename])).toEqual(firstResult);
  });

  it("raises appliedAtUs even when the server's clock steps back", async () => {
    const [first] = await acknowledgeMutations(account, [buildRename('First')]);
    server.advanceTime(-60_000);

    const [second] = await acknowledgeMutations(account, [buildRename('Second')]);

    expect(second.appliedAtUs).toBeGreaterThan(first.appliedAtUs);
  });

  it('applies a rejected mutation that is sent again after its parent', async () => {
    const lateEntry = buildEntry(project);
    const transcript = buildTranscript(lateEntry);
    await pushMutations(account, [transcript]);

    await pushMutations(account, [lateEntry, transcript]);

    expect((await pullRows(account)).transcripts).toHaveLength(1);
  });
});

describe('the request', () => {
  it('applies the other two when the second of three entries is invalid', async () => {
    const entries = [{}, { lat: 91 }, {}].map((values) => buildEntry(project, values));

    const outcomes = await pushMutations(account, entries);

    expect(outcomes).toEqual(['applied', 'invalid_mutation', 'applied']);
  });

  it('applies nothing under another epoch', async () => {
    const body = { epoch: randomUUID(), mutations: [buildRename('Wall B2')] };

    const response = await account.sendRequest('POST', '/sync/push', body);

    expect(response.body.code).toBe('epoch_changed');
    expect((await pullRows(account)).entries[0].title).toBeNull();
  });

  it('refuses a batch above the limit', async () => {
    const mutations = Array.from({ length: MAX_PUSH_MUTATION_COUNT + 1 }, () => buildRename('A'));

    const response = await account.sendRequest('POST', '/sync/push', { mutations });

    expect(response.body.code).toBe('invalid_request');
  });

  it('refuses a body above the limit', async () => {
    const mutations = [buildRename('A'.repeat(MAX_PUSH_BYTES))];

    const response = await account.sendRequest('POST', '/sync/push', { mutations });

    expect(response.body.code).toBe('request_too_large');
  });

  it('has every mutation in the OpenAPI document', async () => {
    const { body } = await server.sendRequest('GET', '/openapi.json');

    const description = JSON.stringify(body.paths['/sync/push']);
    expect(Object.keys(MUTATIONS).filter((name) => !description.includes(`"${name}"`))).toEqual([]);
  });
});

import { addDays, subDays } from 'date-fns';
import { beforeEach, describe, expect, it } from 'vitest';

import { pushLinkedReport } from '../../test/audioLinks';
import { buildAudioClip, buildEntry, buildMutation } from '../../test/mutations';
import { applyMutations, pushRecording, uploadRecording } from '../../test/syncClient';
import { useTestServer } from '../../test/testServer';

const DAY_MS = 24 * 60 * 60 * 1000;

const server = useTestServer({ runsWorkers: false });
let account, recording, report, linkPath;

beforeEach(async () => {
  account = await server.createAccount();
  recording = await uploadRecording(account);
  ({ report, linkPath } = await pushLinkedReport(account, recording));
});

async function getPage(pagePath = linkPath) {
  return (await server.sendRequest('GET', pagePath)).body.toString();
}

function getClip(pagePath = linkPath, clip = recording.clip, headers = {}) {
  return server.sendRequest('GET', `${pagePath}/${clip.rowId}`, undefined, headers);
}

describe('a live link', () => {
  it('streams any range of a clip without a session', async () => {
    const response = await getClip(linkPath, recording.clip, { range: 'bytes=500-' });

    expect(response).toMatchObject({ status: 206, body: recording.bytes.subarray(500) });
  });

  it("shows the time in the entry's own zone", async () => {
    const values = { recordedAt: '2027-01-11T23:30:00.000Z', tzOffsetMin: 60 };
    const entry = buildEntry(recording.project, values);
    await applyMutations(account, [entry, buildAudioClip(entry, { fileId: recording.file.rowId })]);
    const link = await pushLinkedReport(account, { ...recording, entry });

    expect(await getPage(link.linkPath)).toContain('12 January 2027 at 00:30');
  });

  it('shows titles and names as text', async () => {
    const markup = '<img src=x>';
    await applyMutations(account, [
      buildMutation('updateEntry', recording.entry.rowId, { title: markup }),
      buildMutation('updateProject', recording.project.rowId, { name: markup }),
    ]);
    const link = await pushLinkedReport(account, recording, { title: markup });

    const page = await getPage(link.linkPath);

    expect(page).toContain('&lt;img src=x&gt;');
    expect(page).not.toContain(markup);
  });

  it('keeps its address out of referrers, search indexes and caches', async () => {
    const { headers } = await server.sendRequest('GET', linkPath);

    expect(Object.fromEntries(headers)).toMatchObject({
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
      'cache-control': 'no-store',
    });
  });

  it('marks a clip that has not synced beside one that has', async () => {
    await applyMutations(account, [buildAudioClip(recording.entry, { position: 1 })]);

    const page = await getPage();

    expect(page.match(/<audio /g)).toHaveLength(1);
    expect(page).toContain('This part is still on the phone');
  });
});

describe('scope', () => {
  it('does not play an entry that the report leaves out', async () => {
    const link = await pushLinkedReport(account, recording, { entryIds: [] });

    expect((await getClip(link.linkPath)).status).toBe(404);
  });

  it("does not play another entry's clip", async () => {
    const { clip } = await uploadRecording(account);

    expect((await getClip(linkPath, clip)).status).toBe(404);
  });

  it('stays with its report when another account reuses the token', async () => {
    const otherAccount = await server.createAccount();
    const otherRecording = await uploadRecording(otherAccount);
    const { audioLinkToken } = report.values;

    const otherLink = await pushLinkedReport(otherAccount, otherRecording, { audioLinkToken });

    expect((await getClip()).status).toBe(200);
    expect((await getClip(otherLink.linkPath, otherRecording.clip)).status).toBe(404);
  });
});

describe('a link that plays nothing', () => {
  it('says so when the report has not synced', async () => {
    const unknownPath = linkPath.replace(report.values.audioLinkToken, '0'.repeat(32));

    expect(await getPage(unknownPath)).toContain('not here yet');
  });

  it('says so when the audio has not synced', async () => {
    const link = await pushLinkedReport(account, await pushRecording(account));

    expect(await getPage(link.linkPath)).toContain('not here yet');
  });

  it.each([5, 50])('says so when its last %i characters are cut off', async (cutLength) => {
    expect(await getPage(linkPath.slice(0, -cutLength))).toContain('This link is not right');
  });

  it.each([
    ['revokeAudioLinks', () => report, 'turned off'],
    ['deleteReport', () => report, 'turned off'],
    ['deleteProject', () => recording.project, 'turned off'],
    ['deleteEntry', () => recording.entry, 'has been deleted'],
  ])('stops after %s', async (name, getTarget, expectedText) => {
    const mutation = buildMutation(name, getTarget().rowId, { audioLinkToken: null });

    await applyMutations(account, [mutation]);

    expect(await getPage()).toContain(expectedText);
    expect((await getClip()).status).toBe(404);
  });

  it.each([
    [89, 200],
    [91, 410],
  ])('answers %i days after the report was made with status %i', async (dayCount, status) => {
    const createdAt = subDays(new Date(), dayCount).toISOString();
    const link = await pushLinkedReport(account, recording, { createdAt });

    expect((await server.sendRequest('GET', link.linkPath)).status).toBe(status);
  });

  it('expires after 90 days even if the device clock was ahead', async ({ onTestFinished }) => {
    const createdAt = addDays(new Date(), 365).toISOString();
    const link = await pushLinkedReport(account, recording, { createdAt });

    server.advanceTime(90 * DAY_MS);
    onTestFinished(() => server.advanceTime(-90 * DAY_MS));

    expect(await getPage(link.linkPath)).toContain('has expired');
  });
});

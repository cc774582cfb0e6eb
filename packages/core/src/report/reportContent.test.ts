import { describe, expect, it } from 'vitest';

import { createTestEntry, createTestJpeg } from '../../test/factories';
import { addEntry, createPhotos, openReportPhone, readReport } from '../../test/reportFixtures';
import { updateCompanyLogo, updateCompanyName } from '../company/companyProfile';
import { editTranscript } from '../transcription';

const TRANSLATION = {
  spokenLang: 'pl',
  text: 'Crack in wall B2',
  transcript: { originalText: 'Pęknięcie w ścianie B2' },
};

async function addCompany({ store }, name) {
  const logo = await createTestJpeg({ width: 400, height: 100 });
  await updateCompanyName(store, name);
  await updateCompanyLogo(store, `data:image/jpeg;base64,${logo.toString('base64')}`);
}

describe('the cover', () => {
  it("starts with the company's name and its logo in proportion", async () => {
    const phone = await openReportPhone();
    await addCompany(phone, 'Calder & Sons');
    await addEntry(phone);

    const { pages } = await readReport(phone, { readsImages: true });

    const [logo] = pages[0].images;
    expect(pages[0].text).toMatch(/^Calder & Sons/);
    expect(Math.abs(logo.width / logo.height)).toBeCloseTo(4, 0);
  });

  it('names the title, project, client, site, period and inspector', async () => {
    const phone = await openReportPhone({ client: 'Northgate Estates', siteLabel: 'Leeds' });
    await addEntry(phone);

    const { pages } = await readReport(phone);

    expect(pages[0].text).toContain(
      'Weekly site inspection Dock Street Block B Client Northgate Estates Site Leeds ' +
        'Period 5 – 11 January 2027 Inspector A. Inspector',
    );
  });

  it('counts only the selected entries, and says how many were left out', async () => {
    const phone = await openReportPhone();
    await addEntry(phone, { photos: await createPhotos(phone, 2) });
    const omittedId = await addEntry(phone, { photos: await createPhotos(phone, 3) });

    const { pages } = await readReport(phone, {
      selection: { exclusions: { '2027-01-11': [omittedId] } },
    });

    expect(pages[0].text).toContain('1 entry 2 photos 1 voice note');
    expect(pages[0].text).toContain('1 other entry from this period is not included');
  });

  it('fits one Letter page with the longest text that its fields allow', async () => {
    const longText = 'Northgate Western Extension '.repeat(7);
    const details = { name: longText.slice(0, 80), client: longText, siteLabel: longText };
    const phone = { ...(await openReportPhone(details)), deviceLocales: ['en-US'] };
    await addCompany(phone, longText);
    await addEntry(phone, { photos: await createPhotos(phone, 1) });

    const { pages } = await readReport(phone, { title: longText, inspectorName: longText });

    expect(pages[0]).toMatchObject({ width: 612, height: 792 });
    expect(pages[1].text).toMatch(/^Monday, January 11, 2027/);
  });
});

describe('the days', () => {
  it('prints days and their entries in time order', async () => {
    const phone = await openReportPhone();
    await addEntry(phone, { text: 'Third', recordedAt: '2027-01-11T00:01:00.000Z' });
    await addEntry(phone, { text: 'Second', recordedAt: '2027-01-10T23:59:00.000Z' });
    await addEntry(phone, { text: 'First', recordedAt: '2027-01-10T08:00:00.000Z' });

    const { pages } = await readReport(phone);

    expect(pages[1].text).toMatch(
      /^Sunday,? 10 January 2027.*08:00 No. 1 10 Jan First.*23:59 No. 2 10 Jan Second/,
    );
    expect(pages[2].text).toMatch(/^Monday,? 11 January 2027.*00:01 No. 3 11 Jan Third/);
  });

  it("gives each entry's own offset on a day with two time zones", async () => {
    const phone = await openReportPhone();
    await addEntry(phone, { recordedAt: '2027-01-11T13:00:00.000Z', tzOffsetMin: 60 });
    await addEntry(phone, { recordedAt: '2027-01-11T20:00:00.000Z', tzOffsetMin: -210 });

    const { text } = await readReport(phone);

    expect(text).toMatch(/14:00 UTC\+1 .*16:30 UTC−3:30/);
  });

  it('prints nothing from an entry that is left out or outside the range', async () => {
    const phone = await openReportPhone();
    await addEntry(phone);
    const photos = await createPhotos(phone, 1);
    await addEntry(phone, { text: 'Private', photos, recordedAt: '2027-01-06T08:00:00.000Z' });
    await addEntry(phone, { text: 'Private', recordedAt: '2027-01-12T08:00:00.000Z' });

    const selection = { exclusions: { '2027-01-06': 'all' } };
    const { text, pages } = await readReport(phone, { selection, readsImages: true });

    expect(text).not.toContain('Private');
    expect(pages.flatMap((page) => page.images)).toEqual([]);
  });

  it('puts the project, the reference and the page number on every page', async () => {
    const phone = await openReportPhone({ name: 'Łódź Fabryczna' });
    await addEntry(phone);

    const { pages } = await readReport(phone);

    expect(pages.map((page) => page.text)).toEqual([
      expect.stringMatching(/Łódź Fabryczna · Report \w{4}-\w{4} ?1 \/ 2$/),
      expect.stringMatching(/Łódź Fabryczna · Report \w{4}-\w{4} ?2 \/ 2$/),
    ]);
  });

  it("uses the transcripts' language for its labels", async () => {
    const phone = await openReportPhone();
    await addEntry(phone, { transcriptLang: 'es', transcript: { originalText: 'Slab poured.' } });

    const { text } = await readReport(phone, { title: ' ' });

    expect(text).toMatch(/Informe de obra.*\nLunes, 11 de enero de 2027 1 registro.*en inglés/);
  });
});

describe('an entry', () => {
  it('gives its coordinates, or says that none were recorded', async () => {
    const phone = await openReportPhone();
    await addEntry(phone, { lat: 0, lng: 32.5, accuracyM: 6.4 });
    await addEntry(phone, { lat: null, lng: null, accuracyM: null, locationStatus: 'denied' });

    const { text } = await readReport(phone);

    expect(text).toContain('0.00000, 32.50000 (±6 m)');
    expect(text).toContain('Location not recorded');
  });

  it('prints a translation with the words as spoken', async () => {
    const phone = await openReportPhone();
    await addEntry(phone, TRANSLATION);

    const { text } = await readReport(phone, { includeGps: false });

    expect(text).toContain(
      'Crack in wall B2 As spoken, in Polish Pęknięcie w ścianie B2 Transcript not edited',
    );
  });

  it('marks an edited transcript and leaves out the words as spoken', async () => {
    const phone = await openReportPhone();
    await editTranscript(phone.store, await addEntry(phone, TRANSLATION), 'Hairline crack');

    const { text } = await readReport(phone, { includeGps: false });

    expect(text).toContain('Hairline crack Transcript edited 10:42');
    expect(text).not.toContain('B2');
  });

  it('says why it has no text', async () => {
    const phone = await openReportPhone();
    await createTestEntry(phone, phone.projectId);
    await addEntry(phone, { text: '', transcript: { status: 'failed' } });
    await addEntry(phone, { text: '' });

    const { text } = await readReport(phone);

    expect(text).toContain('The transcript was still pending');
    expect(text).toContain('The recording could not be transcribed.');
    expect(text).toContain('No speech detected.');
  });

  it('prints its audio link in full, with the expiry date', async () => {
    const phone = await openReportPhone();
    const entryId = await addEntry(phone);

    const { pages } = await readReport(phone, { includeAudioLinks: true });

    const [url] = pages[1].links;
    expect(url).toMatch(new RegExp(`^https://api.example.com/listen/[0-9a-f]{32}/${entryId}$`));
    expect(pages[1].text).toContain(`(0:24) until 11 April 2027 ${url}`);
  });

  it('has no link, location or photo when the switches are off', async () => {
    const phone = await openReportPhone();
    await addEntry(phone, { lat: null, lng: null, photos: await createPhotos(phone, 1) });

    const { text } = await readReport(phone, { includeGps: false, includePhotos: false });

    expect(text).not.toMatch(/listen|location|photo/i);
  });
});

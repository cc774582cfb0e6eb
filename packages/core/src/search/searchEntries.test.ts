import { expect, it } from 'vitest';

import { createTestEntry, createTestPhoto, createTestProject } from '../../test/factories';
import { openTestStore } from '../../test/testStore';
import { buildSuccess, setUpTranscription } from '../../test/transcriptionSetup';
import { deleteEntry, removeEntryPhoto, updateEntryDetails } from '../entries';
import { editTranscript } from '../transcription';
import { searchEntries } from './searchEntries';
import { updateSearchIndex } from './searchIndex';

async function runSearch(store, query, options = {}) {
  await updateSearchIndex(store);
  return searchEntries(store, { query, projectId: null, cursor: null, ...options });
}

async function findHighlights(store, query) {
  const { results } = await runSearch(store, query);
  const parts = results.flatMap((result) => result.snippets).flatMap(({ snippet }) => snippet);
  return parts
    .filter((part) => part.isMatch)
    .map((part) => part.text)
    .join('');
}

async function openDiary(...entryValues) {
  const account = await openTestStore();
  const projectId = await createTestProject(account);
  const entryIds = [];
  for (const values of entryValues)
    entryIds.push(await createTestEntry(account, projectId, values));
  return { ...account, projectId, entryIds };
}

it.each([
  ['lodz', 'Delivery from Łódź', 'Łódź'],
  ['peknie', 'Pęknięcie w ścianie', 'Pęknięcie'],
  ['B2', 'Wall b2, not B3', 'b2'],
  ['裂缝', '墙体裂缝', '裂缝'],
  ['50%', 'Slab is 50% done, with 500 bricks left', '50%'],
  ['"', 'A 6" pipe', '"'],
  ['6”', 'A 6" pipe', '6"'],
  ['O’Brien', "Visit by O'Brien", "O'Brien"],
  ['٥٠', 'Delivery of 50 bags', '50'],
  ['decke', 'Betondecke gegossen', 'Betondecke'],
  ['ТРЕЩИНА', 'Трещина в стене', 'Трещина'],
  ['جدار', 'شق في الجِدار', 'الجِدار'],
  ['दरार', 'दीवार में दरार', 'दरार'],
  ['균열', '벽에 균열이 있음', '균열이'],
  ['ひび', '壁にひびがある', 'ひび'],
])('finds and highlights %s in %s', async (query, title, expectedHighlight) => {
  const { store } = await openDiary({ title }, { title: 'Unrelated' });

  expect(await findHighlights(store, query)).toBe(expectedHighlight);
});

it.each(['NEAR(a b)', 'a OR', '"unclosed', '*', "'; --", 'text:x', '\u0000', '\ud83d', '   '])(
  'treats the query %j as text',
  async (query) => {
    const { store } = await openDiary({ title: 'Slab pour' });

    expect((await runSearch(store, query)).results).toEqual([]);
  },
);

it('requires every word, in any field and order', async () => {
  const { store, entryIds } = await openDiary(
    { title: 'Crack', siteLocation: 'Level 2' },
    { title: 'Crack' },
  );

  const { results } = await runSearch(store, 'level crack');

  expect(results.map((result) => result.entry.id)).toEqual([entryIds[0]]);
});

it('finds a photo caption', async () => {
  const diary = await openDiary();
  const photos = [await createTestPhoto(diary, { caption: 'Toe board' })];
  await createTestEntry(diary, diary.projectId, { photos });

  expect(await findHighlights(diary.store, 'toe')).toBe('Toe');
});

it('forgets the caption of a removed photo', async () => {
  const diary = await openDiary();
  const photo = await createTestPhoto(diary, { caption: 'Toe board' });
  const entryId = await createTestEntry(diary, diary.projectId, { photos: [photo] });
  await runSearch(diary.store, 'toe');

  await removeEntryPhoto(diary.store, entryId, photo.id);

  expect((await runSearch(diary.store, 'toe')).results).toEqual([]);
});

it('finds the spoken text of a transcript that arrived after the last search', async () => {
  const { store, transcribe, runQueue } = await setUpTranscription({ spokenLang: 'pl' });
  await runSearch(store, 'burty');
  transcribe.mockResolvedValue(buildSuccess('Toe board missing', 'Brak burty'));

  await runQueue();

  expect(await findHighlights(store, 'burty')).toBe('burty');
});

it('no longer finds text that an edit replaced', async () => {
  const { store, entryIds } = await openDiary({});
  await editTranscript(store, entryIds[0], 'Crack in wall');
  await runSearch(store, 'crack');

  await editTranscript(store, entryIds[0], 'Stain on wall');

  expect((await runSearch(store, 'crack')).results).toEqual([]);
});

it.each([
  ['defect', 'defectCompany'],
  ['delay', 'delayCause'],
])('finds a %s by a %s that was added after indexing', async (category, field) => {
  const { store, entryIds } = await openDiary({ category });
  await runSearch(store, 'apex');

  await updateEntryDetails(store, entryIds[0], { [field]: 'Apex Scaffolding' });

  expect(await findHighlights(store, 'apex')).toBe('Apex');
});

it('no longer finds the company of a defect that changed category', async () => {
  const { store, entryIds } = await openDiary({ category: 'defect', defectCompany: 'Apex' });
  await runSearch(store, 'apex');

  await updateEntryDetails(store, entryIds[0], { category: 'progress' });

  expect((await runSearch(store, 'apex')).results).toEqual([]);
});

it('no longer finds a deleted entry', async () => {
  const { store, entryIds } = await openDiary({ title: 'Crack' });
  await runSearch(store, 'crack');

  await deleteEntry(store, entryIds[0]);

  expect((await runSearch(store, 'crack')).results).toEqual([]);
});

it('leaves out other projects when one is given', async () => {
  const diary = await openDiary({ title: 'Crack' });
  const projectId = await createTestProject(diary);

  expect((await runSearch(diary.store, 'crack', { projectId })).results).toEqual([]);
});

it('pages through the matches, newest first', async () => {
  const times = Array.from({ length: 25 }, (_, index) =>
    new Date(Date.UTC(2027, 0, 25 - index)).toISOString(),
  );
  const { store } = await openDiary(...times.map((recordedAt) => ({ title: 'Crack', recordedAt })));

  const firstPage = await runSearch(store, 'crack');
  const secondPage = await runSearch(store, 'crack', { cursor: firstPage.nextCursor });

  const results = [...firstPage.results, ...secondPage.results];
  expect(results.map((result) => result.entry.recordedAt)).toEqual(times);
});

it('finds entries of the same second that were indexed apart', async () => {
  const diary = await openDiary({ title: 'Crack' }, { title: 'Crack' });
  await runSearch(diary.store, 'crack');

  await createTestEntry(diary, diary.projectId, { title: 'Crack' });

  expect((await runSearch(diary.store, 'crack')).results).toHaveLength(3);
});

it('cuts a long text around its first match', async () => {
  const { store, entryIds } = await openDiary({});
  await editTranscript(store, entryIds[0], `${'before '.repeat(100)}crack ${'after '.repeat(100)}`);

  const { results } = await runSearch(store, 'crack');

  const text = results[0].snippets[0].snippet.map((part) => part.text).join('');
  expect(text).toMatch(/^…(before ){1,5}crack .{100,160}…$/);
});

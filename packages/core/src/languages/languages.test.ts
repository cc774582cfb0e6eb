import { expect, it } from 'vitest';

import { openTestStore } from '../../test/testStore';
import { getPreferences } from '../account/preferences';
import { addRecentLanguage, searchLanguages } from './languages';

it.each([
  ['POLSKI ', 'pl'],
  ['polish', 'pl'],
  ['cestina', 'cs'],
  ['tieng viet', 'vi'],
  ['中文', 'zh'],
])('finds %s', (query, expectedLanguage) => {
  expect(searchLanguages(query)).toEqual([expectedLanguage]);
});

it('lists each recent language once, the latest first', async () => {
  const { store } = await openTestStore();

  for (const language of ['pl', 'es', 'pl']) await addRecentLanguage(store, language);

  expect((await getPreferences(store)).recentLanguages).toEqual(['pl', 'es']);
});

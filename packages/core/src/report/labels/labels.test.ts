import { expect, it } from 'vitest';

import { addEntry, openReportPhone, readReport } from '../../../test/reportFixtures';

it.each([
  ['de', 'Baustelle', '2 Einträge'],
  ['fr', 'Chantier', '2 entrées'],
  ['pl', 'Budowa', '2 wpisy'],
])('prints the cover in %s when the transcripts are', async (transcriptLang, label, countText) => {
  const phone = await openReportPhone({ siteLabel: 'Leeds' });
  await addEntry(phone, { transcriptLang });
  await addEntry(phone, { transcriptLang });

  const { pages } = await readReport(phone);

  expect(pages[0].text).toContain(`${label} Leeds`);
  expect(pages[0].text).toContain(countText);
});

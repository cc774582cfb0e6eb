import { expect, it } from 'vitest';

import { signTestDay } from '../../test/dayFactories';
import { addEntry, openReportPhone, readReport } from '../../test/reportFixtures';

function findRunX({ runs }, text) {
  return runs.findLast((run) => run.text.includes(text)).x;
}

it('runs an Arabic paragraph right to left when it starts with a Latin word', async () => {
  const phone = await openReportPhone();
  await addEntry(phone, { text: 'B2 شرخ في الجدار' });

  const [, page] = (await readReport(phone)).pages;

  expect(findRunX(page, 'B2')).toBeGreaterThan(page.width / 2);
});

it('mirrors the footer of an Arabic report', async () => {
  const phone = await openReportPhone();
  await addEntry(phone, { transcriptLang: 'ar' });

  const [, page] = (await readReport(phone)).pages;

  expect(findRunX(page, 'Dock Street')).toBeGreaterThan(page.width / 2);
  expect(findRunX(page, '2 / 2')).toBeLessThan(page.width / 2);
});

it("keeps the punctuation of a signer's Latin name in an Arabic report", async () => {
  const phone = await openReportPhone();
  await addEntry(phone, { transcriptLang: 'ar' });
  const day = { projectId: phone.projectId, date: '2027-01-11' };
  await signTestDay(phone, day, { signerName: 'A. Smith Jr.' });

  expect((await readReport(phone)).text).toContain('A. Smith Jr.');
});

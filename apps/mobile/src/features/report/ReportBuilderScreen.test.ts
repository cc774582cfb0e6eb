import { createTestCrew } from '@sitelog/core/test/dayFactories';
import { createTestEntry, createTestProject } from '@sitelog/core/test/factories';
import { screen } from '@testing-library/react-native';

import { pressControl, typeText } from '../../../test/controls';
import { readPreview, renderBuilder, seedDiary, seedReport } from '../../../test/reportScreens';

it("generates today's report with one tap", async () => {
  const app = await renderBuilder();

  await pressControl('Generate');

  const { text } = await readPreview(app);
  expect(text).toMatch(/Daily site report.*Slab pour.*East scaffold/s);
  expect(text).not.toContain('Rebar check');
});

it('prints the title, inspector, language and switches that were chosen', async () => {
  const app = await renderBuilder();

  await typeText('Title', 'Snag list');
  await typeText('Inspector', 'A. Inspector');
  await pressControl('GPS locations', 'switch');
  await pressControl('Audio links', 'switch');
  await pressControl(/^Report language/);
  await pressControl('Español', 'radio');
  await pressControl('Generate');

  const { text } = await readPreview(app);
  expect(text).toMatch(/Snag list.*A\. Inspector.*Escuche la grabación/s);
  expect(text).not.toContain('53.793');
});

it('leaves out an entry that is unticked', async () => {
  const app = await renderBuilder();

  await pressControl(/^All 2 entries/);
  await pressControl(/^Slab pour/, 'checkbox');
  await pressControl('Done');
  await screen.findByRole('button', { name: /^1 of 2 entries/ });
  await pressControl('Generate');

  expect((await readPreview(app)).text).not.toContain('Slab pour');
});

async function seedDiaryWithSheet(account) {
  const projectId = await seedDiary(account);
  await createTestCrew(account, { projectId, date: '2027-01-11' });
  return projectId;
}

it('prints only day sheets when no category is chosen', async () => {
  const app = await renderBuilder({ seed: seedDiaryWithSheet });

  await pressControl('All categories');
  await pressControl('Select none');
  await pressControl('Done');
  await screen.findByRole('button', { name: /^0 of 2 entries/ });
  await pressControl('Generate');

  const { text } = await readPreview(app);
  expect(text).toContain('Harlow Concrete');
  expect(text).not.toContain('Slab pour');
});

it('names a category that is left out', async () => {
  await renderBuilder();

  await pressControl('All categories');
  await pressControl('Defect', 'checkbox');
  await pressControl('Done');

  expect(await screen.findByRole('button', { name: 'All except: Defect' })).toBeOnTheScreen();
});

it('leaves out the sheet of a day that is unticked', async () => {
  await renderBuilder({ seed: seedDiaryWithSheet });

  await pressControl(/^All 2 entries/);
  await pressControl(/2 entries · Day sheet/, 'checkbox');
  await pressControl('Done');

  expect(await screen.findByText('Choose at least one entry or day sheet.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
});

async function seedDiaryWithEarlierDefect(account) {
  const projectId = await seedDiary(account);
  const defect = {
    category: 'defect',
    title: 'Loose rail',
    recordedAt: '2027-01-04T08:00:00.000Z',
  };
  await createTestEntry(account, projectId, defect);
  return projectId;
}

it('lists earlier open defects when their switch is turned on', async () => {
  const app = await renderBuilder({ seed: seedDiaryWithEarlierDefect });

  await pressControl(/^Earlier open defects/, 'switch');
  await pressControl('Generate');

  expect((await readPreview(app)).text).toMatch(/Earlier defects still open.*Loose rail/);
});

it('takes its first day from the date picker', async () => {
  const app = await renderBuilder();

  await pressControl('Dates…', 'radio');
  await pressControl(/^First day/);
  app.datePicker.selectDate('2027-01-08');
  await pressControl('Done');

  expect(await screen.findByRole('button', { name: /^All 3 entries/ })).toBeOnTheScreen();
  expect(screen.getByText('8 – 11 January 2027')).toBeOnTheScreen();
});

it('cannot generate a period without entries', async () => {
  await renderBuilder();

  await pressControl('Last month', 'radio');

  expect(await screen.findByText('Choose dates that have entries.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
});

it('remembers the last choices, but not audio links', async () => {
  const choices = { title: 'Snag list', includePhotos: false, includeAudioLinks: true };

  await renderBuilder({
    seed: async (account, phone) => (await seedReport(account, phone, choices)).projectId,
  });

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Snag list');
  expect(screen.getByRole('switch', { name: 'Photos' })).not.toBeChecked();
  expect(screen.getByRole('switch', { name: 'Audio links' })).not.toBeChecked();
});

it('warns of transcripts that are not ready', async () => {
  await renderBuilder({ isOffline: true });

  expect(await screen.findByText('2 transcripts aren’t ready yet')).toBeOnTheScreen();
});

it('asks before it generates without photos that are on another phone', async () => {
  const { email, data: projectId } = await renderBuilder({ isSynced: true });
  const url = `/projects/${projectId}/reports/new`;
  const app = await renderBuilder({ email, url, seed: undefined, isSynced: true, isOffline: true });

  await screen.findByText('1 photo isn’t on this phone');
  await pressControl('Generate');
  await pressControl('Generate anyway');

  expect((await readPreview(app)).text).toContain('This photo was not available');
});

it('returns to the form with its text when generation is cancelled', async () => {
  await renderBuilder({
    services: { printer: { printToFile: () => new Promise(() => undefined) } },
  });
  await typeText('Title', 'Snag list');

  await pressControl('Generate');
  await screen.findByRole('progressbar', { name: 'Laying out the pages' });
  await pressControl('Cancel');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Snag list');
});

it('says so when printing fails', async () => {
  const error = new Error('the web view was terminated');
  const app = await renderBuilder({
    services: { printer: { printToFile: () => Promise.reject(error) } },
  });

  await pressControl('Generate');

  expect(await screen.findByText('The report wasn’t made')).toBeOnTheScreen();
  expect(app.takeReportedErrors()).toEqual([error]);
});

it('offers to start a log in a project without entries', async () => {
  await renderBuilder({ seed: (account) => createTestProject(account) });

  expect(await screen.findByText('Nothing to report yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start log' })).toBeOnTheScreen();
});

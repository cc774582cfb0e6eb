import type { Phone } from './phone';

/** Fills a new account with the demo diary, and calls `inspect` on each of its screens. */
export async function visitMainScreens(phone: Phone, inspect: (name: string) => Promise<void>) {
  const [{ projectId, entries }] = await phone.signIn({ projects: ['demo'], isSynced: true });
  const project = `/projects/${projectId}`;
  const { entryId, photoIds } = entries[5];
  const yesterday = new Date(Date.now() - 86_400_000).toLocaleDateString('en-CA');
  const expectedTexts = {
    '/archive': 'Nothing in the archive',
    '/search': 'Find any entry',
    '/sync': 'Sync now',
    '/paywall': 'Annual',
    '/settings': 'Free plan',
    '/settings/company': 'Company name',
    '/settings/support': 'Send message',
    '/settings/delete-account': 'Your whole diary goes',
    [project]: 'North scaffold',
    [`${project}/defects`]: 'Crack in wall B2',
    [`${project}/days/${yesterday}`]: 'Tower crane',
    [`${project}/days/${yesterday}/sign`]: 'Clear',
    [`${project}/reports`]: /report/i,
    [`${project}/reports/new`]: 'Generate',
    [`${project}/export`]: 'What you get',
    [`${project}/capture`]: 'Save',
    [`/entries/${entryId}`]: 'Transcribed',
    [`/entries/${entryId}/history`]: 'History',
    [`/entries/${entryId}/photos?photoId=${photoIds[0]}`]: 'Marked up',
    [`/annotate?photoId=${photoIds[0]}`]: 'Arrow',
  };

  await inspect('/');
  for (const [path, expectedText] of Object.entries(expectedTexts)) {
    await phone.open(path);
    await phone.waitForText(expectedText);
    await inspect(path);
    await phone.page.goBack();
    await phone.waitForText('New project');
  }
  await phone.press('New project');
  // A trial click waits until the sheet has slid in.
  await phone.page.getByRole('button', { name: 'Create project' }).click({ trial: true });
  await inspect('project sheet');
}

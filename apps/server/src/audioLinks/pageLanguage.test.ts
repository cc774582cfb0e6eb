import { expect, it } from 'vitest';

import { pushLinkedReport } from '../../test/audioLinks';
import { uploadRecording } from '../../test/syncClient';
import { useTestServer } from '../../test/testServer';

const server = useTestServer({ runsWorkers: false });

async function getPage(pagePath, acceptLanguage) {
  const headers = { 'accept-language': acceptLanguage };
  return (await server.sendRequest('GET', pagePath, undefined, headers)).body.toString();
}

it("takes the first of the browser's languages that it has", async () => {
  const account = await server.createAccount();
  const { linkPath } = await pushLinkedReport(account, await uploadRecording(account));

  expect(await getPage(linkPath, 'ja,de-AT;q=0.9,en;q=0.8')).toContain('Dieser Link gilt bis');
});

it('runs right to left in Arabic', async () => {
  expect(await getPage('/listen/a/b', 'ar-SA')).toContain('dir="rtl"');
});

it('is in English for any other language', async () => {
  expect(await getPage('/listen/a/b', 'ja')).toContain('This link is not right');
});

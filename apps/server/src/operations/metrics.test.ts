import { expect, it } from 'vitest';

import { fakeRecognizer } from '../../dev/fakeSpeechEngines';
import { buildSupportRequest } from '../../test/mutations';
import { applyMutations } from '../../test/syncClient';
import { useTestServer } from '../../test/testServer';
import { createTestClip, startTestWorker } from '../../test/transcription';
import { createMetricsApp } from './metrics';

let metricsApp;
const server = useTestServer({
  runsWorkers: false,
  async extendApp(app, context) {
    metricsApp = await createMetricsApp(app, context);
  },
});

async function scrapeMetrics() {
  return (await metricsApp.inject('/metrics')).body;
}

it('serves no metrics on the port of the API', async () => {
  expect((await server.sendRequest('GET', '/metrics')).status).toBe(404);
});

it('measures requests by route and status', async () => {
  await server.sendRequest('GET', '/sync/pull?cursor=5');

  expect(await scrapeMetrics()).toContain(
    'sitelog_http_request_duration_seconds_count{method="GET",route="/sync/pull",status="401"} 1',
  );
});

it('reports the depth of each queue', async () => {
  await applyMutations(await server.createAccount(), [
    buildSupportRequest(),
    buildSupportRequest(),
  ]);

  expect(await scrapeMetrics()).toContain('sitelog_jobs{queue="support-email",state="created"} 2');
});

it('counts failed transcriptions', async () => {
  const recognize = () => Promise.reject(new Error('the engine is down'));
  await startTestWorker(server, { recognizers: [{ ...fakeRecognizer, recognize }] });
  const clip = await createTestClip(server, await server.createAccount());

  const { body } = await clip.transcribe();

  expect(await scrapeMetrics()).toContain(
    `sitelog_transcription_failures_total{code="${body.errorCode}"} 1`,
  );
});

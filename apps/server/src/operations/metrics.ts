import { transcriptionResultSchema } from '@sitelog/protocol';
import { sql } from 'drizzle-orm';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';

import type { ServerContext } from '../context';
import { createApp, type App } from '../http/app';
import { registerHealthRoutes } from './health';

type QueueRow = { queue: string; state: string; jobCount: number; oldestAgeSec: number };

async function queryQueues({ db }: Pick<ServerContext, 'db'>): Promise<QueueRow[]> {
  const { rows } = await db.execute<QueueRow>(sql`
    select queue.name as queue, states.state, count(job.id)::int as "jobCount",
      greatest(extract(epoch from now() - min(job.start_after)), 0)::float as "oldestAgeSec"
    from pgboss.queue
    cross join unnest(array['created', 'retry', 'active', 'failed']) as states (state)
    left join pgboss.job on job.name = queue.name and job.state::text = states.state
    where not starts_with(queue.name, '__pgboss')
    group by 1, 2`);
  return rows;
}

function measureRequests(apiApp: App, registers: Registry[]): void {
  const requestDuration = new Histogram({
    name: 'sitelog_http_request_duration_seconds',
    help: 'Time to answer a request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 2.5, 10, 30],
    registers,
  });
  apiApp.addHook('onResponse', async ({ method, routeOptions }, reply) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
  });

  const transcriptionFailures = new Counter({
    name: 'sitelog_transcription_failures_total',
    help: 'Failed transcriptions reported to phones, which get them with status 200',
    labelNames: ['code'],
    registers,
  });
  apiApp.addHook('preSerialization', async ({ routeOptions }, _reply, body) => {
    if (routeOptions.url !== '/transcribe') return;
    const result = transcriptionResultSchema.safeParse(body).data;
    if (result?.status === 'failed') transcriptionFailures.inc({ code: result.errorCode });
  });
}

/** Returns the function that updates the gauges before a scrape. */
function createQueueGauges(
  context: Pick<ServerContext, 'db' | 'logger'>,
  registers: Registry[],
): () => Promise<void> {
  const jobCount = new Gauge({
    name: 'sitelog_jobs',
    help: 'Jobs that are waiting (created), waiting after a failure (retry), active or failed',
    labelNames: ['queue', 'state'],
    registers,
  });
  const queueDelay = new Gauge({
    name: 'sitelog_queue_delay_seconds',
    help: 'How long the oldest due job has waited for a worker',
    labelNames: ['queue'],
    registers,
  });
  const databaseUp = new Gauge({
    name: 'sitelog_database_up',
    help: '1 when the database answered this scrape',
    registers,
  });

  return async () => {
    try {
      for (const { queue, state, ...row } of await queryQueues(context)) {
        jobCount.set({ queue, state }, row.jobCount);
        if (state === 'created') queueDelay.set({ queue }, row.oldestAgeSec);
      }
      databaseUp.set(1);
    } catch (error) {
      // The other metrics matter most during an outage, so the scrape still succeeds.
      context.logger.warn({ err: error }, 'queue metrics are unavailable');
      databaseUp.set(0);
    }
  };
}

/** Measures `apiApp`, and returns a separate app for `/metrics`, to listen on a private port. */
export async function createMetricsApp(apiApp: App, context: ServerContext): Promise<App> {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  measureRequests(apiApp, [registry]);
  const updateQueueGauges = createQueueGauges(context, [registry]);

  const metricsApp = await createApp(context.logger);
  registerHealthRoutes(metricsApp, context);
  metricsApp.get('/metrics', async (_request, reply) => {
    await updateQueueGauges();
    return reply.type(registry.contentType).send(await registry.metrics());
  });
  return metricsApp;
}

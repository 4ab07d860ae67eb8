import fastify from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { DatabasePool } from '../database/connection';
import { prepareQuery } from '../database/preparedQuery';

const DURATION_BUCKETS_SECONDS = [0.005, 0.025, 0.1, 0.25, 1, 2.5, 10, 60];

export interface Metrics {
  registry: Registry;
  requestDuration: Histogram<'method' | 'route' | 'status'>;
  jobDuration: Histogram<'task' | 'outcome'>;
  modelCallDuration: Histogram<'task' | 'outcome'>;
  liveSocketCount: Gauge;
}

const selectJobCounts = prepareQuery<Record<string, number>>(`
  select count(*) filter (where run_at <= now() and locked_at is null and attempts < max_attempts)::int as due,
    count(*) filter (where last_error is not null)::int as failed
  from graphile_worker.jobs`);

export function createMetrics(database: DatabasePool): Metrics {
  const registry = new Registry();
  const registers = [registry];

  function createHistogram<Label extends string>(
    name: string,
    help: string,
    labelNames: Label[],
  ): Histogram<Label> {
    return new Histogram({ name, help, labelNames, registers, buckets: DURATION_BUCKETS_SECONDS });
  }

  new Gauge({
    name: 'tarelka_database_connections',
    help: 'Connections of the pool, and the requests that wait for one',
    labelNames: ['state'],
    registers,
    collect() {
      const { totalCount, idleCount, waitingCount } = database.$client;
      this.set({ state: 'active' }, totalCount - idleCount);
      this.set({ state: 'idle' }, idleCount);
      this.set({ state: 'waiting' }, waitingCount);
    },
  });
  new Gauge({
    name: 'tarelka_jobs',
    help: 'Jobs in the queue that all instances share',
    labelNames: ['state'],
    registers,
    async collect() {
      // The other metrics must stay readable during a database outage.
      const [counts = {}] = await selectJobCounts(database, []).catch(() => []);
      this.reset();
      for (const [state, count] of Object.entries(counts)) this.set({ state }, count);
    },
  });

  return {
    registry,
    requestDuration: createHistogram('tarelka_request_duration_seconds', 'HTTP requests', [
      'method',
      'route',
      'status',
    ]),
    jobDuration: createHistogram('tarelka_job_duration_seconds', 'Job runs', ['task', 'outcome']),
    modelCallDuration: createHistogram('tarelka_model_call_duration_seconds', 'Model calls', [
      'task',
      'outcome',
    ]),
    liveSocketCount: new Gauge({
      name: 'tarelka_live_sockets',
      help: 'Authenticated WebSockets',
      registers,
    }),
  };
}

/** Serves `GET /metrics`, without authentication. Returns the stop function. */
export async function startMetricsServer(
  { registry }: Metrics,
  address: { host: string; port: number },
): Promise<() => Promise<void>> {
  collectDefaultMetrics({ register: registry });
  const server = fastify({ forceCloseConnections: true });
  server.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  await server.listen(address);
  return () => server.close();
}

import type { FastifyInstance } from 'fastify';
import { startMetricsServer } from './http/metrics';
import { startJobRunner } from './modules/platform/jobs/jobRunner';

/** Listens, then starts the background jobs. Returns the function that stops both. */
export async function startServer(server: FastifyInstance): Promise<() => Promise<void>> {
  const { context } = server;
  const { HOST, PORT, METRICS_HOST, METRICS_PORT } = context.settings;
  const stopMetricsServer = METRICS_PORT
    ? await startMetricsServer(context.metrics, { host: METRICS_HOST, port: METRICS_PORT })
    : undefined;
  await server.listen({ host: HOST, port: PORT });
  const stopJobRunner = startJobRunner(context);
  return async () => {
    await Promise.all([server.close(), stopJobRunner(), stopMetricsServer?.()]);
    await context.database.$client.end();
  };
}

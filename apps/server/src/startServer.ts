import type { FastifyInstance } from 'fastify';
import { startJobRunner } from './modules/platform/jobs/jobRunner';

/** Listens, then starts the background jobs. Returns the function that stops both. */
export async function startServer(server: FastifyInstance): Promise<() => Promise<void>> {
  const { context } = server;
  await server.listen({ host: context.settings.HOST, port: context.settings.PORT });
  const stopJobRunner = startJobRunner(context);
  return async () => {
    await Promise.all([server.close(), stopJobRunner()]);
    await context.database.$client.end();
  };
}

import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../serverModule';

/** Runs each module's periodic jobs for the lifetime of `server`; runs of one job never overlap. */
export function registerPeriodicJobs(server: FastifyInstance, context: ServerContext): void {
  for (const job of context.modules.flatMap((serverModule) => serverModule.periodicJobs ?? [])) {
    let timer: NodeJS.Timeout | undefined;
    let lastRun = Promise.resolve();
    const enqueueRun = (): void => {
      lastRun = lastRun
        .then(() => job.run(context))
        .catch((error: unknown) =>
          context.logger.error({ err: error, job: job.name }, 'periodic job failed'),
        );
    };
    server.addHook('onReady', async () => {
      timer = setInterval(enqueueRun, job.intervalMs);
      enqueueRun();
      await lastRun;
    });
    server.addHook('preClose', async () => {
      clearInterval(timer);
      await lastRun;
    });
  }
}

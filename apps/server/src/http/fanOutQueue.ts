import { finished } from 'node:stream/promises';
import type { FastifyInstance } from 'fastify';
import pLimit from 'p-limit';

const CONCURRENT_REQUEST_COUNT = 2;
/** A slow client occupies its slot no longer than this. */
const SLOT_TIMEOUT_MS = 100;

declare module 'fastify' {
  interface FastifyContextConfig {
    isFanOut?: boolean;
  }
}

/** Queues the requests of `isFanOut` routes before authentication, so that they cannot fill the pool. */
export function registerFanOutQueue(server: FastifyInstance): void {
  const limit = pLimit(CONCURRENT_REQUEST_COUNT);
  server.addHook('onRequest', (request, reply, done) => {
    if (!request.routeOptions.config.isFanOut) return done();
    void limit(() => {
      done();
      return Promise.allSettled([
        finished(reply.raw, { signal: AbortSignal.timeout(SLOT_TIMEOUT_MS) }),
      ]);
    });
  });
}

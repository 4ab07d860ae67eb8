import { SECOND_MS } from '@tarelka/core/platform/common/clock';
import type { FastifyError, FastifyInstance, FastifyLoggerOptions } from 'fastify';
import { destination } from 'pino';
import { unwrapQueryError } from '../database/errors';
import type { Settings } from '../settings';

const LOG_BUFFER_BYTES = 8192;
const LOG_FLUSH_INTERVAL_MS = 100;

/** Errors are logged without their attached properties, which hold query parameters and headers. */
export function createLoggerOptions(settings: Settings): FastifyLoggerOptions {
  return {
    level: settings.LOG_LEVEL,
    stream: destination({
      sync: false,
      minLength: LOG_BUFFER_BYTES,
      periodicFlush: LOG_FLUSH_INTERVAL_MS,
    }),
    serializers: {
      err: (error) => {
        const { name, message, code, stack = '' } = unwrapQueryError(error) as FastifyError;
        return { type: name, message, code, stack };
      },
    },
  };
}

/** Logs and measures by the route pattern rather than the URL, which can contain link codes and search text. */
export function registerRequestLog(server: FastifyInstance): void {
  server.addHook('onResponse', (request, reply, done) => {
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? '',
      status: reply.statusCode,
    };
    request.log.info({ ...labels, durationMs: Math.round(reply.elapsedTime) });
    server.context.metrics.requestDuration.observe(labels, reply.elapsedTime / SECOND_MS);
    done();
  });
}

import type { IncomingMessage } from 'node:http';
import { Writable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ApiError } from '@tarelka/core/platform/api/errors';
import type { FastifyError, FastifyInstance } from 'fastify';
import { isTransientDatabaseError } from '../database/errors';
import { BodyThrottle } from './bodyThrottle';

const MAX_MESSAGE_LENGTH = 500;
const DISCARD_TIMEOUT_MS = 10_000;

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new ApiError(413, 'payload_too_large', message);
  if (statusCode >= 400 && statusCode < 500)
    return new ApiError(statusCode, 'invalid_request', message);
  if (isTransientDatabaseError(error))
    return new ApiError(503, 'server_unavailable', 'database is unavailable; retry the request');
  return new ApiError(500, 'unexpected', 'internal server error');
}

const discardThrottle = new BodyThrottle();

/** Closing a connection with unread data resets it, and the client then never sees the response. */
async function discardRequestBody(request: IncomingMessage): Promise<void> {
  const signal = AbortSignal.timeout(DISCARD_TIMEOUT_MS);
  const sink = new Writable({
    write: (chunk: Buffer, _encoding, done) =>
      void discardThrottle.chargeChunk(chunk).then(() => done()),
  });
  request.unpipe().pipe(sink);
  await finished(request, { signal }).catch(() => undefined);
}

/** Gives every failure the shape `{error: {code, message, parameters?}}`. */
export function registerErrorHandlers(server: FastifyInstance): void {
  server.setErrorHandler(async (error: FastifyError, request, reply) => {
    const { status, code, message, parameters } = convertToApiError(error);
    if (status >= 500 && !(error instanceof ApiError))
      request.log.error({ err: error }, 'request failed');
    if (status === 413) await discardRequestBody(request.raw);
    return reply
      .status(status)
      .send({ error: { code, message: message.slice(0, MAX_MESSAGE_LENGTH), parameters } });
  });
  server.setNotFoundHandler((request) => {
    throw new ApiError(404, 'not_found', `no ${request.method} route matches the path`);
  });
}

import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { MINUTE_MS } from '@tarelka/core/platform/common/clock';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { registerAuthentication } from './http/authentication';
import { registerSchemaCompilers } from './http/compiledSchemas';
import { registerConnectionDraining } from './http/connectionDraining';
import { acceptEmptyBodies } from './http/emptyBodies';
import { registerErrorHandlers } from './http/errorHandlers';
import { registerFanOutQueue } from './http/fanOutQueue';
import { createMetrics } from './http/metrics';
import { createLoggerOptions, registerRequestLog } from './http/requestLog';
import { registerRecovery } from './modules/platform/journal/recovery';
import { serverModules } from './modules/shell/moduleList/serverModules';
import type { ServerContext, ServerServices } from './serverModule';

const MAX_BODY_BYTES = 1024 * 1024;
/** Time to receive a request: a 500 MB video at 2 Mbit/s. */
const REQUEST_TIMEOUT_MS = 35 * MINUTE_MS;
const MAX_WEBSOCKET_MESSAGE_BYTES = 1024;

/** Builds the HTTP server. Closing it drains requests; the caller then closes the database pool. */
export async function buildServer(services: ServerServices): Promise<FastifyInstance> {
  const { settings } = services;
  const server = fastify({
    logger: createLoggerOptions(settings),
    logController: new LogController({ disableRequestLogging: true }),
    requestTimeout: REQUEST_TIMEOUT_MS,
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: settings.TRUSTED_PROXIES ?? false,
  });
  const context: ServerContext = {
    ...services,
    modules: serverModules,
    logger: server.log,
    metrics: createMetrics(services.database),
  };
  server.decorate('context', context);
  registerSchemaCompilers(server);

  const setSecurityHeaders = helmet({
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  server.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  // Sessions are bearer tokens, never cookies, so any origin may call the API.
  await server.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'], maxAge: 7200 });
  await server.register(websocket, { options: { maxPayload: MAX_WEBSOCKET_MESSAGE_BYTES } });
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tarelka API', version: '1.0.0' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  registerRequestLog(server);
  registerErrorHandlers(server);
  acceptEmptyBodies(server);
  registerFanOutQueue(server);
  await registerRecovery(server);
  registerAuthentication(server);
  registerConnectionDraining(server);
  for (const serverModule of serverModules) await serverModule.registerRoutes?.(server, context);
  return server;
}

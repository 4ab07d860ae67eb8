import type { Endpoint } from '@tarelka/core/platform/api/endpoint';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { ACCOUNT_DELETED_CODE } from '@tarelka/core/platform/sessions/endpoints';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import {
  findSessionUser,
  isDeletedAccountToken,
  type SessionUser,
} from '../modules/platform/sessions/sessionRepository';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Defaults to `user`, so a route is never public by omission. */
    access?: Endpoint['access'];
  }
  interface FastifyRequest {
    user: SessionUser | null;
  }
}

/** Checks the bearer token and the role before the request body is read. */
export async function authenticateRequest(request: FastifyRequest): Promise<void> {
  const { context } = request.server;
  const { access = 'user' } = request.routeOptions.config;
  if (access === 'public' || request.is404) return;
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  request.user = token
    ? await findSessionUser(context.database, token, context.clock.getTime())
    : null;
  if (!request.user && token && (await isDeletedAccountToken(context.database, token)))
    throw new ApiError(401, ACCOUNT_DELETED_CODE, 'the account of this session was deleted');
  if (!request.user)
    throw new ApiError(401, 'unauthorized', 'Authorization header has no valid session token');
  if (access === 'moderator' && request.user.role !== 'moderator') {
    throw new ApiError(403, 'forbidden', 'route requires role "moderator"');
  }
}

export function registerAuthentication(server: FastifyInstance): void {
  server.decorateRequest('user', null);
  server.addHook('onRequest', authenticateRequest);
}

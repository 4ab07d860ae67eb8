import type {
  Endpoint,
  EndpointRequest,
  EndpointResponse,
} from '@tarelka/core/platform/api/endpoint';
import type { FastifyInstance } from 'fastify';
import { runTransaction, type Transaction } from '../../../database/connection';
import { registerEndpoint } from '../../../http/registerEndpoint';
import type { ServerContext } from '../../../serverModule';
import type { SessionUser } from '../../platform/sessions/sessionRepository';

/** One user's write in progress. */
export interface Operation {
  transaction: Transaction;
  context: ServerContext;
  user: SessionUser;
  now: Date;
}

type WriteResult<Response> = Record<string, never> extends Response ? void : Response;

/** Adds an endpoint whose handler runs in one transaction; no result gives the empty response. */
export function registerWriteEndpoint<
  Definition extends Endpoint & { access: 'user' | 'moderator' },
>(
  server: FastifyInstance,
  endpoint: Definition,
  handleRequest: (
    operation: Operation,
    request: EndpointRequest<Definition>,
  ) => Promise<WriteResult<EndpointResponse<Definition>>>,
): void {
  const { context } = server;
  registerEndpoint(server, endpoint, (request) =>
    runTransaction(context.database, async (transaction) => {
      const operation = {
        transaction,
        context,
        user: request.user as SessionUser,
        now: new Date(context.clock.getTime()),
      };
      return ((await handleRequest(operation, request)) ?? {}) as EndpointResponse<Definition>;
    }),
  );
}

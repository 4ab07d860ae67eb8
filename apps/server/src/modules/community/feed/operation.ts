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

/** A write in progress that needs no acting user, so a job or a journal replay can run it too. */
export interface SystemOperation {
  transaction: Transaction;
  context: ServerContext;
  now: Date;
}

/** One user's write in progress. */
export interface Operation extends SystemOperation {
  user: SessionUser;
}

export function createSystemOperation(
  transaction: Transaction,
  context: ServerContext,
): SystemOperation {
  return { transaction, context, now: new Date(context.clock.getTime()) };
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
        ...createSystemOperation(transaction, context),
        user: request.user as SessionUser,
      };
      return ((await handleRequest(operation, request)) ?? {}) as EndpointResponse<Definition>;
    }),
  );
}

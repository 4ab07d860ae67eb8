import type {
  Endpoint,
  EndpointRequest,
  EndpointResponse,
} from '@tarelka/core/platform/api/endpoint';
import { errorResponseSchema } from '@tarelka/core/platform/api/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { SessionUser } from '../modules/platform/sessions/sessionRepository';
import type { SerializedJson } from './compiledSchemas';

type HandlerInput<Definition extends Endpoint> = EndpointRequest<Definition> & {
  user: Definition['access'] extends 'public' ? null : SessionUser;
  request: FastifyRequest;
};

/** Adds the route of `endpoint`. The response schema strips every key that it does not list. */
export function registerEndpoint<Definition extends Endpoint>(
  server: FastifyInstance,
  endpoint: Definition,
  handleRequest: (
    input: HandlerInput<Definition>,
  ) => Promise<EndpointResponse<Definition> | SerializedJson>,
): void {
  server.route({
    method: endpoint.method,
    url: endpoint.path,
    bodyLimit: endpoint.maxBodyBytes,
    config: { access: endpoint.access, isFanOut: endpoint.isFanOut },
    schema: {
      summary: endpoint.summary,
      security: endpoint.access === 'public' ? [] : [{ session: [] }],
      ...(endpoint.params && { params: endpoint.params }),
      ...(endpoint.query && { querystring: endpoint.query }),
      ...(endpoint.body && { body: endpoint.body }),
      response: { 200: endpoint.response, default: errorResponseSchema },
    },
    handler: (request) => {
      const { params, query, body, user } = request;
      return handleRequest({
        params,
        query,
        body,
        user,
        request,
      } as unknown as HandlerInput<Definition>);
    },
  });
}

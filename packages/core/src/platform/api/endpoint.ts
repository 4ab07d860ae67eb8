import { z } from 'zod';

/** One HTTP operation. The server route, the typed client and the OpenAPI page derive from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Path with `:name` placeholders for the keys of `params`. */
  path: string;
  summary: string;
  access: 'public' | 'user' | 'moderator';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
  /** Overrides the server's default request body limit. */
  maxBodyBytes?: number;
  /** One live event makes many clients call it at once, so other requests take precedence. */
  isFanOut?: boolean;
}

type RequestPart = 'params' | 'query' | 'body';

/** The request as a client writes it. */
export type EndpointInput<Definition extends Endpoint> = {
  [Part in RequestPart & keyof Definition]: z.input<Definition[Part]>;
};

/** The request after validation. */
export type EndpointRequest<Definition extends Endpoint> = {
  [Part in RequestPart & keyof Definition]: z.output<Definition[Part]>;
};

export type EndpointResponse<Definition extends Endpoint> = z.output<Definition['response']>;

export function defineEndpoint<const Definition extends Endpoint>(
  definition: Definition,
): Definition {
  return definition;
}

export function buildEndpointPath(endpoint: Endpoint, params: unknown): string {
  return endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String((params as Record<string, unknown>)[name])),
  );
}

export const emptyResponseSchema = z.object({});
export const idParamsSchema = z.object({ id: z.uuid() });

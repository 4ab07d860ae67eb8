import {
  buildEndpointPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@tarelka/core/platform/api/endpoint';
import { ApiError, errorResponseSchema } from '@tarelka/core/platform/api/errors';
import axios, { isAxiosError, isCancel, type AxiosInstance, type AxiosRequestConfig } from 'axios';

const REQUEST_TIMEOUT_MS = 30_000;

export interface ApiClient {
  callEndpoint<Definition extends Endpoint>(
    endpoint: Definition,
    input: EndpointInput<Definition>,
    options?: Pick<AxiosRequestConfig, 'headers' | 'signal' | 'timeout'>,
  ): Promise<EndpointResponse<Definition>>;
  /** For multipart and binary requests; it has the same token and error handling. */
  http: AxiosInstance;
}

interface ApiClientOptions {
  baseUrl: string;
  token?: string;
  onUnauthorized?(code: string | undefined): void;
  /** Reports after each request whether the server answered. */
  onReachabilityChange?(isReachable: boolean): void;
}

/** Creates a client whose failures are all ApiError; code `offline` means no response. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = axios.create({
    baseURL: options.baseUrl,
    allowAbsoluteUrls: false,
    timeout: REQUEST_TIMEOUT_MS,
    headers: options.token ? { Authorization: `Bearer ${options.token}` } : {},
  });

  http.interceptors.response.use(
    (response) => {
      options.onReachabilityChange?.(true);
      return response;
    },
    (error: unknown) => {
      if (isCancel(error)) throw new ApiError(0, 'cancelled', 'request was cancelled');
      if (!isAxiosError(error)) throw error;
      const { response } = error;
      options.onReachabilityChange?.(Boolean(response));
      if (!response) throw new ApiError(0, 'offline', error.message);
      const body = errorResponseSchema.safeParse(response.data).data?.error;
      if (response.status === 401) options.onUnauthorized?.(body?.code);
      throw new ApiError(
        response.status,
        body?.code ?? 'server_unavailable',
        body?.message ?? error.message,
        body?.parameters,
      );
    },
  );

  return {
    http,
    async callEndpoint(endpoint, input, requestOptions) {
      const { params, query, body } = input as Record<string, unknown>;
      const url = buildEndpointPath(endpoint, params);
      // Without data, axios labels POST, PUT and PATCH as a form, which the server refuses.
      const data = body ?? (endpoint.method.startsWith('P') ? {} : undefined);
      return (
        await http.request<never>({
          method: endpoint.method,
          url,
          params: query,
          data,
          ...requestOptions,
        })
      ).data;
    },
  };
}

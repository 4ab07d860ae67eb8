import {
  buildEndpointPath,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
} from '@tarelka/core/platform/api/endpoint';
import { ApiError, errorResponseSchema } from '@tarelka/core/platform/api/errors';
import axios from 'axios';
import { readStoredValue, writeStoredValue } from '../storedValues';

const REQUEST_TIMEOUT_MS = 30_000;

/** Calls the server that serves this page. Status 401 ends the session. */
export async function callEndpoint<Definition extends Endpoint>(
  endpoint: Definition,
  input: EndpointInput<Definition>,
): Promise<EndpointResponse<Definition>> {
  const { params, query, body } = input as Record<string, unknown>;
  const token = readStoredValue('token');
  const { status, data } = await axios
    .request<EndpointResponse<Definition>>({
      method: endpoint.method,
      url: buildEndpointPath(endpoint, params),
      params: query,
      data: body,
      headers: { Authorization: token && `Bearer ${token}` },
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: null,
    })
    .catch((error: Error) => {
      throw new ApiError(0, 'offline', error.message);
    });
  if (status === 200) return data;
  if (status === 401) writeStoredValue('token', null);
  const error = errorResponseSchema.safeParse(data).data?.error;
  throw new ApiError(status, error?.code ?? 'unexpected', error?.message ?? `status ${status}`);
}

import {
  QueryClient,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type {
  Endpoint,
  EndpointInput,
  EndpointResponse,
} from '@tarelka/core/platform/api/endpoint';
import { callEndpoint } from './client';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', gcTime: 0 },
    mutations: { networkMode: 'always' },
  },
});

export function useEndpointQuery<Definition extends Endpoint>(
  endpoint: Definition,
  input: EndpointInput<Definition>,
): UseQueryResult<EndpointResponse<Definition>> {
  return useQuery({
    queryKey: [endpoint.path, input],
    queryFn: () => callEndpoint(endpoint, input),
  });
}

export function useEndpointMutation<Definition extends Endpoint>(
  endpoint: Definition,
  onSuccess?: (response: EndpointResponse<Definition>) => void,
): UseMutationResult<EndpointResponse<Definition>, Error, EndpointInput<Definition>> {
  return useMutation({
    mutationFn: (input: EndpointInput<Definition>) => callEndpoint(endpoint, input),
    onSuccess,
  });
}

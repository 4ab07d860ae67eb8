import { useQuery } from '@tanstack/react-query';
import { getOperatorEndpoint, type Operator } from '@tarelka/core/legal/endpoints';
import { createApiClient } from '../../services/api/apiClient';
import type { QueryResult } from '../createQueryStore';
import { getServices } from '../servicesStore';

/** Needs no session, because the legal documents open before sign-in too. */
export function useOperator(): QueryResult<Operator> {
  return useQuery({
    queryKey: ['operator'],
    queryFn: () =>
      createApiClient({ baseUrl: getServices().apiUrl }).callEndpoint(getOperatorEndpoint, {}),
  });
}

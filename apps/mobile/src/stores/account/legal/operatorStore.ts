import { useQuery } from '@tanstack/react-query';
import { getOperatorEndpoint, type Operator } from '@tarelka/core/account/legal/endpoints';
import { createApiClient } from '../../../services/platform/api/apiClient';
import { getServices } from '../../platform/common/servicesStore';
import type { QueryResult } from '../../platform/sync/defineLocalQuery';

/** Needs no session, because the legal documents open before sign-in too. */
export function useOperator(): QueryResult<Operator> {
  return useQuery({
    queryKey: ['operator'],
    queryFn: () =>
      createApiClient({ baseUrl: getServices().apiUrl }).callEndpoint(getOperatorEndpoint, {}),
  });
}

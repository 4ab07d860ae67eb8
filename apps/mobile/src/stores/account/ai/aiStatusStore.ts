import { queryOptions, useQuery } from '@tanstack/react-query';
import { getAiStatusEndpoint, type AiStatus } from '@tarelka/core/account/ai/endpoints';
import { SECOND_MS } from '@tarelka/core/platform/common/clock';
import { queryClient } from '../../platform/api/queryClient';
import { useClockStore } from '../../platform/common/clockStore';
import { getSession } from '../../platform/sessions/sessionStore';

const STATUS_TIMEOUT_MS = 8 * SECOND_MS;

const statusQuery = queryOptions({
  queryKey: ['aiStatus'],
  queryFn: () =>
    getSession().api.callEndpoint(getAiStatusEndpoint, {}, { timeout: STATUS_TIMEOUT_MS }),
});

/** Undefined until the server has answered. */
export function useAiStatus(): AiStatus | undefined {
  return useQuery(statusQuery).data;
}

export function fetchAiStatus(): Promise<AiStatus> {
  return queryClient.fetchQuery(statusQuery);
}

export function invalidateAiStatus(): void {
  void queryClient.invalidateQueries({ queryKey: statusQuery.queryKey });
}

useClockStore.subscribe(({ today }, previous) => {
  if (today !== previous.today) invalidateAiStatus();
});

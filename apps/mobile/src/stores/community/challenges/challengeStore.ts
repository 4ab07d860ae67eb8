import { useQuery } from '@tanstack/react-query';
import type { Challenge } from '@tarelka/core/community/challenges/challenge';
import * as endpoints from '@tarelka/core/community/challenges/endpoints';
import type { DailyValue } from '@tarelka/core/health/metrics/samples';
import {
  reloadQueries,
  useEndpointQuery,
  usePagedQuery,
  type PagedResult,
} from '../../platform/api/serverQueries';
import { getSession } from '../../platform/sessions/sessionStore';
import type { QueryResult } from '../../platform/sync/defineLocalQuery';

export function useChallenges(isEnabled = true): QueryResult<{ items: Challenge[] }> {
  return useEndpointQuery(endpoints.listChallengesEndpoint, {}, isEnabled);
}

export function useChallenge(id: string): QueryResult<Challenge> {
  return useEndpointQuery(endpoints.getChallengeEndpoint, { params: { id } });
}

export function useParticipants(id: string): PagedResult<endpoints.Participant> {
  return usePagedQuery(endpoints.listParticipantsEndpoint, { params: { id }, query: {} });
}

export function reloadChallenges(): Promise<void> {
  return reloadQueries(
    endpoints.listChallengesEndpoint,
    endpoints.getChallengeEndpoint,
    endpoints.listParticipantsEndpoint,
  );
}

export async function setParticipation(id: string, isJoined: boolean): Promise<void> {
  await getSession().api.callEndpoint(
    isJoined ? endpoints.joinChallengeEndpoint : endpoints.leaveChallengeEndpoint,
    { params: { id } },
  );
  await reloadChallenges();
}

/** Sends `days` whenever they change. The request is idempotent, so it is retried like a query. */
export function useStepUpload(days: DailyValue[], challengeIds: string[]): void {
  useQuery({
    queryKey: ['stepUpload', days, challengeIds],
    queryFn: () => getSession().api.callEndpoint(endpoints.reportStepsEndpoint, { body: { days } }),
    enabled: days.length > 0,
    gcTime: 0,
  });
}

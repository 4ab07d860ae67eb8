import {
  queryOptions,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { ACCOUNT_TOPIC } from '@tarelka/core/api/live';
import { listPointsHistoryEndpoint } from '@tarelka/core/points/endpoints';
import { summarizeHistory, type PointsTransaction } from '@tarelka/core/points/history';
import type { BadgeId } from '@tarelka/core/rewards/badges';
import {
  getBadgesEndpoint,
  showBadgeEndpoint,
  type BadgeCollection,
} from '@tarelka/core/rewards/endpoints';
import type { RewardId } from '@tarelka/core/rewards/rewards';
import type { QueryResult } from '../createQueryStore';
import {
  ENTITLEMENTS_KEY,
  getBillingService,
  refreshEntitlements,
  useLiveInvalidation,
} from '../premium/billingStore';
import { queryClient } from '../queryClient';
import { getServices } from '../servicesStore';
import { getSession } from '../sessionStore';

const HISTORY_QUERY_KEY = [ENTITLEMENTS_KEY, 'history'];

const badgesQuery = queryOptions({
  queryKey: [ENTITLEMENTS_KEY, 'badges'],
  queryFn: () => getSession().api.callEndpoint(getBadgesEndpoint, {}),
});

/** Kept until a redemption succeeds, so that a retry after a lost reply is not charged again. */
let pendingRequestId: string | null = null;

export function useBadges(): QueryResult<BadgeCollection> {
  useLiveInvalidation(ACCOUNT_TOPIC, badgesQuery.queryKey);
  return useQuery(badgesQuery);
}

export function usePointsHistory(): UseInfiniteQueryResult<PointsTransaction[]> {
  useLiveInvalidation(ACCOUNT_TOPIC, HISTORY_QUERY_KEY);
  return useInfiniteQuery({
    queryKey: HISTORY_QUERY_KEY,
    queryFn: ({ pageParam }) =>
      getSession().api.callEndpoint(listPointsHistoryEndpoint, { query: { cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => summarizeHistory(pages.flatMap(({ items }) => items)),
    staleTime: 0,
  });
}

export async function redeemReward(reward: RewardId): Promise<void> {
  pendingRequestId ??= getServices().createId();
  await getBillingService().redeemPoints(reward, pendingRequestId);
  pendingRequestId = null;
  await refreshEntitlements();
}

export async function showBadge(badgeId: BadgeId | null): Promise<void> {
  const badges = await getSession().api.callEndpoint(showBadgeEndpoint, { body: { badgeId } });
  queryClient.setQueryData(badgesQuery.queryKey, badges);
}

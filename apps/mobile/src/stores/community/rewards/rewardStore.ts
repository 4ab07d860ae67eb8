import {
  queryOptions,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { BadgeId } from '@tarelka/core/account/billing/badges';
import type { RewardId } from '@tarelka/core/account/billing/rewards';
import { listPointsHistoryEndpoint } from '@tarelka/core/community/points/endpoints';
import { summarizeHistory, type PointsTransaction } from '@tarelka/core/community/points/history';
import {
  getBadgesEndpoint,
  showBadgeEndpoint,
  type BadgeCollection,
} from '@tarelka/core/community/rewards/endpoints';
import { ACCOUNT_TOPIC } from '@tarelka/core/platform/api/live';
import { CURSOR_PAGING_OPTIONS } from '@tarelka/core/platform/api/paging';
import {
  ENTITLEMENTS_KEY,
  getBillingService,
  refreshEntitlements,
  useLiveInvalidation,
} from '../../account/billing/billingStore';
import { queryClient } from '../../platform/api/queryClient';
import { getServices } from '../../platform/common/servicesStore';
import { getSession } from '../../platform/sessions/sessionStore';
import type { QueryResult } from '../../platform/sync/defineLocalQuery';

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
    ...CURSOR_PAGING_OPTIONS,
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

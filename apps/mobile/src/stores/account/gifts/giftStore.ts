import { useQuery } from '@tanstack/react-query';
import {
  GIFTS_TOPIC,
  listGiftsEndpoint,
  previewGiftEndpoint,
  redeemGiftEndpoint,
  reissueGiftEndpoint,
  type GiftPreview,
} from '@tarelka/core/account/gifts/endpoints';
import type { Gift } from '@tarelka/core/account/gifts/gift';
import { queryClient } from '../../platform/api/queryClient';
import { getSession } from '../../platform/sessions/sessionStore';
import type { QueryResult } from '../../platform/sync/defineLocalQuery';
import {
  ENTITLEMENTS_KEY,
  refreshEntitlements,
  useLiveInvalidation,
} from '../billing/billingStore';

const GIFTS_QUERY_KEY = [ENTITLEMENTS_KEY, 'gifts'];

export function useSentGifts(): QueryResult<Gift[]> {
  useLiveInvalidation(GIFTS_TOPIC, GIFTS_QUERY_KEY);
  return useQuery({
    queryKey: GIFTS_QUERY_KEY,
    queryFn: async () => (await getSession().api.callEndpoint(listGiftsEndpoint, {})).items,
    staleTime: 0,
  });
}

export function useGiftPreview(code: string): QueryResult<GiftPreview> {
  return useQuery({
    queryKey: ['giftPreview', code],
    queryFn: () => getSession().api.callEndpoint(previewGiftEndpoint, { params: { code } }),
    gcTime: 0,
  });
}

export async function redeemGift(code: string): Promise<void> {
  await getSession().api.callEndpoint(redeemGiftEndpoint, { body: { code } });
  await refreshEntitlements();
}

export async function reissueGift(id: string): Promise<void> {
  await getSession().api.callEndpoint(reissueGiftEndpoint, { params: { id } });
  await queryClient.invalidateQueries({ queryKey: GIFTS_QUERY_KEY });
}

import { queryOptions, useQuery } from '@tanstack/react-query';
import type { PlanStatus } from '@tarelka/core/account/billing/endpoints';
import { PLANS, type Offer, type PlanId } from '@tarelka/core/account/billing/plans';
import { ACCOUNT_TOPIC } from '@tarelka/core/platform/api/live';
import { useEffect } from 'react';
import type { BillingService, PurchaseOutcome } from '../../../services/account/billing/types';
import { queryClient } from '../../platform/api/queryClient';
import { getServices } from '../../platform/common/servicesStore';
import { subscribeToLiveTopic } from '../../platform/live/liveStore';
import { getSession, type Session } from '../../platform/sessions/sessionStore';
import type { QueryResult } from '../../platform/sync/defineLocalQuery';
import { invalidateAiStatus } from '../ai/aiStatusStore';
import { refreshAccount } from '../auth/accountStore';

const PURCHASES_JOB = 'purchases';
/** First element of the key of every query that a purchase or a redemption can change. */
export const ENTITLEMENTS_KEY = 'entitlements';

const billingBySession = new WeakMap<Session, BillingService>();

export function getBillingService(session: Session = getSession()): BillingService {
  const billing = billingBySession.get(session) ?? getServices().createBillingService(session);
  billingBySession.set(session, billing);
  return billing;
}

/** Refetches the query with the stable `queryKey` on each event of `topic`. */
export function useLiveInvalidation(topic: string, queryKey: readonly unknown[]): void {
  useEffect(
    () => subscribeToLiveTopic(topic, () => void queryClient.invalidateQueries({ queryKey })),
    [topic, queryKey],
  );
}

/** Follows a committed change, so it never rejects; the job queue retries a failed refresh. */
export async function refreshEntitlements(): Promise<void> {
  invalidateAiStatus();
  await Promise.allSettled([
    refreshAccount(),
    queryClient.invalidateQueries({ queryKey: [ENTITLEMENTS_KEY] }),
  ]);
}

const planQuery = queryOptions({
  queryKey: [ENTITLEMENTS_KEY, 'plan'],
  queryFn: () => getBillingService().getPlan(),
  staleTime: 0,
});

export function usePlanStatus(): QueryResult<PlanStatus> {
  useLiveInvalidation(ACCOUNT_TOPIC, planQuery.queryKey);
  return useQuery(planQuery);
}

export function useOffers(kind: 'subscription' | 'gift'): QueryResult<Offer[]> {
  return useQuery({
    queryKey: ['offers'],
    queryFn: () => getBillingService().listOffers(),
    select: (offers) => offers.filter(({ plan }) => PLANS[plan].isGift === (kind === 'gift')),
  });
}

export async function purchasePlan(plan: PlanId): Promise<PurchaseOutcome> {
  const outcome = await getBillingService().purchase(plan);
  if (outcome.status === 'purchased') await refreshEntitlements();
  if (outcome.status === 'unconfirmed') getSession().jobs.scheduleJob(PURCHASES_JOB);
  return outcome;
}

/** Resolves to whether the account has a running subscription afterwards. */
export async function restorePurchases(): Promise<boolean> {
  const billing = getBillingService();
  await billing.restore();
  const [{ subscription }] = await Promise.all([billing.getPlan(), refreshEntitlements()]);
  return subscription !== null;
}

/** Completes purchases that were interrupted, approved later or renewed. Returns a stop function. */
export function startPurchaseRecovery(session: Session): () => void {
  const billing = getBillingService(session);
  void session.jobs.registerJob(PURCHASES_JOB, () => billing.recoverPurchases());
  return billing.subscribeToPurchases(() => session.jobs.scheduleJob(PURCHASES_JOB));
}

import moment from 'moment';

export const GRANT_SOURCES = ['store', 'gift', 'points', 'prize'] as const;
export type GrantSource = (typeof GRANT_SOURCES)[number];

/** Lasts either `months` or, for a paid period of a subscription, until `endsAt`. */
export interface PremiumGrant {
  startsAt: Date;
  months: number | null;
  endsAt: Date | null;
  /** Shared by the periods of one subscription. */
  purchaseId: string | null;
}

export function addMonths(timeMs: number, monthCount: number): number {
  return moment.utc(timeMs).add(monthCount, 'months').valueOf();
}

/**
 * Stacks `grants`: each adds its duration to whatever remains at its start. Overlapping periods
 * of one subscription, as after a grace period or an upgrade, count once.
 */
export function computePremiumUntil(grants: readonly PremiumGrant[]): Date | null {
  const sortedGrants = [...grants].sort(
    (first, second) => first.startsAt.getTime() - second.startsAt.getTime(),
  );
  const periodEndByPurchase = new Map<string | null, number>();
  let untilMs = 0;
  for (const { startsAt, months, endsAt, purchaseId } of sortedGrants) {
    untilMs = addMonths(Math.max(untilMs, startsAt.getTime()), months ?? 0);
    if (!endsAt) continue;
    const periodStartMs = Math.max(startsAt.getTime(), periodEndByPurchase.get(purchaseId) ?? 0);
    const periodEndMs = Math.max(periodStartMs, endsAt.getTime());
    untilMs += periodEndMs - periodStartMs;
    periodEndByPurchase.set(purchaseId, periodEndMs);
  }
  return grants.length > 0 ? new Date(untilMs) : null;
}

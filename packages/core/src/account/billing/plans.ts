import { z } from 'zod';

export const STORE_NAMES = ['google', 'apple'] as const;
export const storeNameSchema = z.enum(STORE_NAMES);
export type StoreName = z.infer<typeof storeNameSchema>;

/** In display order. */
export const PLAN_IDS = ['yearly', 'monthly', 'giftMonth', 'giftQuarter', 'giftYear'] as const;
export const planIdSchema = z.enum(PLAN_IDS);
export type PlanId = z.infer<typeof planIdSchema>;

/** Both stores use the same product ids. A gift is a consumable; the others are subscriptions. */
export const PLANS: Record<PlanId, { productId: string; months: number; isGift: boolean }> = {
  yearly: { productId: 'premium_yearly', months: 12, isGift: false },
  monthly: { productId: 'premium_monthly', months: 1, isGift: false },
  giftMonth: { productId: 'gift_1_month', months: 1, isGift: true },
  giftQuarter: { productId: 'gift_3_months', months: 3, isGift: true },
  giftYear: { productId: 'gift_12_months', months: 12, isGift: true },
};

export function findPlanId(productId: string | null | undefined): PlanId | undefined {
  return PLAN_IDS.find((planId) => PLANS[planId].productId === productId);
}

/** A plan at the price of the user's storefront. */
export interface Offer {
  plan: PlanId;
  displayPrice: string;
  price: number | null;
}

/** Returns the whole percent that `offer` saves against the one-month offer among `offers`. */
export function computeSavingPercent(offer: Offer, offers: readonly Offer[]): number {
  const monthPrice = offers.find(({ plan }) => PLANS[plan].months === 1)?.price;
  if (!monthPrice || !offer.price) return 0;
  return Math.max(
    0,
    Math.floor(100 - (100 * offer.price) / (monthPrice * PLANS[offer.plan].months)),
  );
}

import { z } from 'zod';
import { BADGE_IDS } from './badges';

export const rewardIdSchema = z.enum(['premiumMonth', ...BADGE_IDS]);
export type RewardId = z.infer<typeof rewardIdSchema>;

/** Prices in points. */
export const REWARD_PRICES: Record<RewardId, number> = {
  premiumMonth: 1000,
  sprout: 30,
  carrot: 75,
  egg: 100,
  avocado: 150,
  watermelon: 200,
  dumpling: 300,
  teapot: 400,
  chefHat: 500,
  goldenPlate: 750,
};

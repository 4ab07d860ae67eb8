import { z } from 'zod';

/** In order of price. */
export const BADGE_IDS = [
  'sprout',
  'carrot',
  'egg',
  'avocado',
  'watermelon',
  'dumpling',
  'teapot',
  'chefHat',
  'goldenPlate',
] as const;

export const badgeIdSchema = z.enum(BADGE_IDS);
export type BadgeId = z.infer<typeof badgeIdSchema>;

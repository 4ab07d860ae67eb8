/** The limits of the free tier. Premium lifts all of them. */
export const FREE_LIMITS = {
  aiCallsPerDay: 5,
  planGenerationsPerWeek: 1,
  savedRecipes: 50,
} as const;
export type LimitName = keyof typeof FREE_LIMITS;
export const LIMIT_NAMES = Object.keys(FREE_LIMITS) as LimitName[];

export function isPremiumActive(
  premiumUntil: string | Date | null | undefined,
  timeMs: number,
): boolean {
  return new Date(premiumUntil ?? 0).getTime() > timeMs;
}

export function isLimitReached(limit: LimitName, usedCount: number, isPremium: boolean): boolean {
  return !isPremium && usedCount >= FREE_LIMITS[limit];
}

/** The used count of each free limit; undefined while it is unknown. */
export type LimitUsage = Record<LimitName, number | undefined>;

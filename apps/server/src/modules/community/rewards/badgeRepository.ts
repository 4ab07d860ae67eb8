import type { BadgeId } from '@tarelka/core/account/billing/badges';
import type { BadgeCollection } from '@tarelka/core/community/rewards/endpoints';
import { and, eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../../database/connection';
import { userBadges } from './tables';

/** Returns a scalar subquery for the shown badge of the user in the qualified `userIdColumn`. */
export function buildShownBadgeSql(userIdColumn: string): string {
  return `(select badge_id from user_badges where user_badges.user_id = ${userIdColumn} and is_shown)`;
}

export async function readBadges(database: Database, userId: string): Promise<BadgeCollection> {
  const rows = await database.select().from(userBadges).where(eq(userBadges.userId, userId));
  return {
    ownedBadgeIds: rows.map(({ badgeId }) => badgeId),
    shownBadgeId: rows.find(({ isShown }) => isShown)?.badgeId ?? null,
  };
}

export async function insertBadge(
  transaction: Transaction,
  userId: string,
  badgeId: BadgeId,
): Promise<void> {
  await transaction.insert(userBadges).values({ userId, badgeId });
}

export async function updateShownBadge(
  transaction: Transaction,
  userId: string,
  badgeId: BadgeId | null,
): Promise<void> {
  const isOwned = eq(userBadges.userId, userId);
  await transaction.update(userBadges).set({ isShown: false }).where(isOwned);
  if (!badgeId) return;
  await transaction
    .update(userBadges)
    .set({ isShown: true })
    .where(and(isOwned, eq(userBadges.badgeId, badgeId)));
}

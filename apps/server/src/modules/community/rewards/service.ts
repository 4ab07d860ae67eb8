import type { BadgeId } from '@tarelka/core/account/billing/badges';
import { REWARD_PRICES, type RewardId } from '@tarelka/core/account/billing/rewards';
import type { BadgeCollection } from '@tarelka/core/community/rewards/endpoints';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { ACCOUNT_TOPIC } from '@tarelka/core/platform/api/live';
import type { Transaction } from '../../../database/connection';
import { lockAccount } from '../../account/premium/accountLock';
import { grantPremiumMonths, matchGrant } from '../../account/premium/grants';
import { premiumGrants } from '../../account/premium/tables';
import { publishLiveEvent } from '../../platform/live/publisher';
import { debitPoints } from '../points/ledgerRepository';
import { insertBadge, readBadges, updateShownBadge } from './badgeRepository';

/** Charges nothing for a badge that the user owns or for a repeated `requestId`. */
export async function redeemReward(
  transaction: Transaction,
  userId: string,
  { reward, requestId }: { reward: RewardId; requestId: string },
  timeMs: number,
): Promise<void> {
  const { points } = await lockAccount(transaction, userId);
  const price = REWARD_PRICES[reward];

  async function debitRewardPrice(refId: string): Promise<void> {
    if (points < price)
      throw new ApiError(
        409,
        'insufficient_points',
        `reward "${reward}" costs ${price} points; the balance is ${points}`,
      );
    await debitPoints(transaction, userId, { price, refId }, timeMs);
  }

  if (reward === 'premiumMonth') {
    const grant = { source: 'points', refId: requestId, months: 1 } as const;
    if ((await transaction.$count(premiumGrants, matchGrant(userId, grant))) > 0) return;
    await debitRewardPrice(requestId);
    await grantPremiumMonths(transaction, userId, grant, timeMs);
  } else {
    if ((await readBadges(transaction, userId)).ownedBadgeIds.includes(reward)) return;
    await debitRewardPrice(reward);
    await insertBadge(transaction, userId, reward);
    await updateShownBadge(transaction, userId, reward);
  }
}

export async function showBadge(
  transaction: Transaction,
  userId: string,
  badgeId: BadgeId | null,
): Promise<BadgeCollection> {
  await lockAccount(transaction, userId);
  const { ownedBadgeIds } = await readBadges(transaction, userId);
  if (badgeId && !ownedBadgeIds.includes(badgeId))
    throw new ApiError(409, 'badge_not_owned', `the user does not own badge "${badgeId}"`);
  await updateShownBadge(transaction, userId, badgeId);
  await publishLiveEvent(transaction, [userId], { topic: ACCOUNT_TOPIC });
  return { ownedBadgeIds, shownBadgeId: badgeId };
}

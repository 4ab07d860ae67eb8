import { randomUUID } from 'node:crypto';
import { submitPurchaseEndpoint } from '@tarelka/core/account/billing/endpoints';
import type { PlanId } from '@tarelka/core/account/billing/plans';
import { listGiftsEndpoint } from '@tarelka/core/account/gifts/endpoints';
import type { Gift } from '@tarelka/core/account/gifts/gift';
import { POINTS_BY_REASON, type Credit } from '@tarelka/core/community/points/rules';
import { createFakeReceipt } from '@tarelka/dev-fakes/fakeReceipt';
import { runTransaction } from '@tarelka/server/database/connection';
import { addCredits } from '@tarelka/server/modules/community/points/ledgerRepository';
import type { ServerContext } from '@tarelka/server/serverModule';
import type { TestUser } from './testUser';

/** Credits `points`, a multiple of 20, as completed challenges. */
export function creditSamplePoints(
  { database, clock }: ServerContext,
  userId: string,
  points: number,
): Promise<void> {
  const credits = Array.from({ length: points / POINTS_BY_REASON.challenge }, (): Credit => ({
    reason: 'challenge',
    refId: randomUUID(),
    date: null,
  }));
  return runTransaction(database, (transaction) =>
    addCredits(
      transaction,
      credits.map((credit) => ({ ...credit, userId })),
      clock.getTime(),
    ),
  );
}

export async function buySampleGift(
  sender: TestUser,
  plan: PlanId,
  timeMs?: number,
): Promise<Gift> {
  const { giftId } = await sender.callEndpoint(submitPurchaseEndpoint, {
    body: createFakeReceipt(plan, sender.id, timeMs),
  });
  const gift = (await sender.callEndpoint(listGiftsEndpoint, {})).items.find(
    ({ id }) => id === giftId,
  );
  if (!gift) throw new Error(`plan "${plan}" issued no gift`);
  return gift;
}

import { redeemPointsEndpoint } from '@tarelka/core/account/billing/endpoints';
import { GIFT_LIFETIME_DAYS } from '@tarelka/core/account/gifts/gift';
import { DAY_MS } from '@tarelka/core/platform/common/clock';
import { runTransaction } from '@tarelka/server/database/connection';
import { issueGift } from '@tarelka/server/modules/account/gifts/service';
import { buySampleGift } from '../sampleRewards';
import type { SeedContext } from './seedContext';

/** The demo user's points come from the seeded diary; she has one badge and two gifts. */
export async function seedRewards({ server, demoUser }: SeedContext): Promise<void> {
  const { database, clock } = server.context;
  await demoUser.callEndpoint(redeemPointsEndpoint, { body: { reward: 'sprout' } });
  await runTransaction(database, (transaction) =>
    issueGift(
      transaction,
      { purchaseId: 'expired-sample', senderId: demoUser.id, months: 3 },
      clock.getTime() - (GIFT_LIFETIME_DAYS + 5) * DAY_MS,
    ),
  );
  await buySampleGift(demoUser, 'giftMonth', server.context.clock.getTime());
}

import { parseMealTask } from '@tarelka/core/diary/capture/mealTasks';
import { DAY_MS } from '@tarelka/core/platform/common/clock';
import { getTestTime } from '@tarelka/dev-fakes/testTime';
import { buySampleGift } from '@tarelka/dev-server/sampleRewards';
import type { TestServer } from '@tarelka/dev-server/testServer';
import type { TestUser } from '@tarelka/dev-server/testUser';

export async function exhaustAiQuota(user: TestUser): Promise<void> {
  for (let index = 0; index < 5; index++)
    await user.callEndpoint(parseMealTask.endpoint, { body: { text: 'an apple', language: 'en' } });
}

export async function buyExpiredGift({ clock }: TestServer, sender: TestUser) {
  clock.advanceTime(-31 * DAY_MS);
  const gift = await buySampleGift(sender, 'giftYear');
  clock.advanceTime(31 * DAY_MS);
  return gift;
}

export async function countPremiumMonths(user: TestUser): Promise<number> {
  const { premiumUntil } = await user.getSessionUser();
  return premiumUntil ? Math.round((premiumUntil.getTime() - getTestTime()) / (30.4 * DAY_MS)) : 0;
}

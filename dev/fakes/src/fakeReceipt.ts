import type { Receipt } from '@tarelka/core/account/billing/endpoints';
import { PLANS, type PlanId } from '@tarelka/core/account/billing/plans';
import { getTestTime } from './testTime';

export const FAKE_TOKEN_PATTERN =
  /^fake\.(?<productId>\w+)\.(?<accountId>[\w-]+)\.(?<timeMs>\d{1,13})$/;

/** The token describes its own purchase, so the fake store needs no state. */
export function createFakeReceipt(
  plan: PlanId,
  accountId: string,
  timeMs = getTestTime(),
): Receipt {
  return {
    store: 'google',
    plan,
    purchaseToken: `fake.${PLANS[plan].productId}.${accountId}.${timeMs}`,
  };
}

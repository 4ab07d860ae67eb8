import { computePremiumUntil, type GrantSource } from '@tarelka/core/account/premium/grants';
import { ACCOUNT_TOPIC } from '@tarelka/core/platform/api/live';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../../database/connection';
import { publishLiveEvent } from '../../platform/live/publisher';
import { users } from '../../platform/sessions/tables';
import { lockAccount } from './accountLock';
import { premiumGrants } from './tables';

interface GrantKey {
  source: GrantSource;
  refId: string;
}

export function matchGrant(userId: string, { source, refId }: GrantKey): SQL | undefined {
  return and(
    eq(premiumGrants.userId, userId),
    eq(premiumGrants.source, source),
    eq(premiumGrants.refId, refId),
  );
}

/** Runs `writeGrants` under the account lock, then derives `premiumUntil` from the user's grants. */
export async function changeGrants(
  transaction: Transaction,
  userId: string,
  writeGrants: () => PromiseLike<unknown>,
): Promise<void> {
  await lockAccount(transaction, userId);
  await writeGrants();
  const grants = await transaction
    .select()
    .from(premiumGrants)
    .where(eq(premiumGrants.userId, userId));
  await transaction
    .update(users)
    .set({ premiumUntil: computePremiumUntil(grants) })
    .where(eq(users.id, userId));
  await publishLiveEvent(transaction, [userId], { topic: ACCOUNT_TOPIC });
}

/** Adds `grant.months` of Premium, once for each user, source and `refId`. */
export function grantPremiumMonths(
  transaction: Transaction,
  userId: string,
  grant: GrantKey & { months: number },
  timeMs: number,
): Promise<void> {
  return changeGrants(transaction, userId, () =>
    transaction
      .insert(premiumGrants)
      .values({ ...grant, userId, startsAt: new Date(timeMs) })
      .onConflictDoNothing(),
  );
}

export function revokeGrant(
  transaction: Transaction,
  userId: string,
  key: GrantKey,
): Promise<void> {
  return changeGrants(transaction, userId, () =>
    transaction.delete(premiumGrants).where(matchGrant(userId, key)),
  );
}

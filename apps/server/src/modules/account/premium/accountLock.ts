import { ApiError } from '@tarelka/core/platform/api/errors';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../../database/connection';
import { users } from '../../platform/sessions/tables';

type LockedAccount = Pick<typeof users.$inferSelect, 'points' | 'premiumUntil' | 'timeZone'>;

/**
 * Serializes changes to the points, badges and grants of one user. It is the last lock of a
 * transaction: after scopes, and after the post, contest, purchase or gift that causes the change.
 */
export async function lockAccount(
  transaction: Transaction,
  userId: string,
): Promise<LockedAccount> {
  const [account] = await transaction
    .select({ points: users.points, premiumUntil: users.premiumUntil, timeZone: users.timeZone })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!account) throw new ApiError(404, 'not_found', `user ${userId} does not exist`);
  return account;
}

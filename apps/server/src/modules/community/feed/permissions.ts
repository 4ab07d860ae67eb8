import { ApiError } from '@tarelka/core/platform/api/errors';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tarelka/core/platform/common/clock';
import { assertTextAllowed } from '@tarelka/core/platform/common/textFilter';
import { eq } from 'drizzle-orm';
import type { Database } from '../../../database/connection';
import { enforceRateLimit } from '../../platform/rateLimits/service';
import type { Operation } from './operation';
import { suspensions } from './tables';

const RATE_LIMITS = {
  post: { maxCount: 20, windowMs: HOUR_MS },
  comment: { maxCount: 120, windowMs: HOUR_MS },
  message: { maxCount: 60, windowMs: MINUTE_MS },
  edit: { maxCount: 120, windowMs: HOUR_MS },
  reaction: { maxCount: 120, windowMs: MINUTE_MS },
  report: { maxCount: 30, windowMs: HOUR_MS },
  join: { maxCount: 60, windowMs: HOUR_MS },
  group: { maxCount: 10, windowMs: DAY_MS },
};
type ActionName = keyof typeof RATE_LIMITS;

export async function readIsSuspended(database: Database, userId: string): Promise<boolean> {
  return (await database.$count(suspensions, eq(suspensions.userId, userId))) > 0;
}

export async function assertNotSuspended(database: Database, userId: string): Promise<void> {
  if (await readIsSuspended(database, userId))
    throw new ApiError(403, 'account_suspended', `user ${userId} is suspended`);
}

export function enforceActionLimit(
  { transaction, user, now }: Operation,
  action: ActionName,
): Promise<unknown> {
  const rateLimit = { name: `community.${action}`, ...RATE_LIMITS[action] };
  return enforceRateLimit(transaction, rateLimit, user.id, now.getTime());
}

/** Refuses a suspended user and counts `action` against its rate limit. */
export async function authorizeAction(operation: Operation, action: ActionName): Promise<void> {
  await assertNotSuspended(operation.transaction, operation.user.id);
  await enforceActionLimit(operation, action);
}

/** Like `authorizeAction`, for an action that shows `texts` to other users. */
export async function authorizePublication(
  operation: Operation,
  action: ActionName,
  texts: readonly string[],
): Promise<void> {
  const { termsAccepted, name } = operation.user;
  if (!termsAccepted)
    throw new ApiError(403, 'terms_required', 'set termsAccepted with PATCH /me before posting');
  assertTextAllowed([name, ...texts]);
  await authorizeAction(operation, action);
}

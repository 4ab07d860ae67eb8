import { resolveQuotaDay, type QuotaDay } from '@tarelka/core/account/ai/quotaDay';
import { FREE_LIMITS, isLimitReached, isPremiumActive } from '@tarelka/core/account/premium/limits';
import { ApiError } from '@tarelka/core/platform/api/errors';
import { DAY_MS } from '@tarelka/core/platform/common/clock';
import { and, desc, eq, lt, not, sql, type SQL } from 'drizzle-orm';
import { deleteBatch } from '../../../database/batches';
import type { Database, Transaction } from '../../../database/connection';
import type { BatchResult } from '../../../serverModule';
import type { SessionUser } from '../../platform/sessions/sessionRepository';
import { aiCalls } from './tables';

export const RENEWAL_INTERVAL_MS = 1500;
/** A reservation that was not renewed for this long belongs to a terminated process. */
const RESERVATION_TIMEOUT_MS = 4 * RENEWAL_INTERVAL_MS;
/** Longer than any quota day, which a time zone change can extend to 50 hours. */
const RETENTION_MS = 3 * DAY_MS;

type Reservation = { status: 'reserved' | 'running' } | { status: 'completed'; output: unknown };

function matchCall(userId: string, requestHash: string): SQL | undefined {
  return and(eq(aiCalls.userId, userId), eq(aiCalls.requestHash, requestHash));
}

function matchExpiredReservations(timeMs: number): SQL {
  return sql`(${aiCalls.result} is null
    and coalesce(${aiCalls.renewedAt}, ${aiCalls.createdAt}) < ${new Date(timeMs - RESERVATION_TIMEOUT_MS)})`;
}

export async function readUsage(
  database: Database,
  user: SessionUser,
  timeMs: number,
): Promise<{ day: QuotaDay; usedCount: number }> {
  const [latest] = await database
    .select({
      day: { date: aiCalls.date, timeZone: aiCalls.timeZone },
      usedCount: sql`count(*) filter (where not ${aiCalls.isPremium})`.mapWith(Number),
    })
    .from(aiCalls)
    .where(and(eq(aiCalls.userId, user.id), not(matchExpiredReservations(timeMs))))
    .groupBy(aiCalls.date, aiCalls.timeZone)
    .orderBy(desc(aiCalls.date))
    .limit(1);
  const day = resolveQuotaDay(latest?.day, user.timeZone, timeMs);
  return day === latest?.day ? latest : { day, usedCount: 0 };
}

/** Reserves one call under a per-user lock, or throws 402. */
export async function reserveCall(
  transaction: Transaction,
  user: SessionUser,
  requestHash: string,
  timeMs: number,
): Promise<Reservation> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${`aiCalls:${user.id}`}, 0))`,
  );
  await transaction
    .delete(aiCalls)
    .where(and(eq(aiCalls.userId, user.id), matchExpiredReservations(timeMs)));
  const [call] = await transaction
    .select({ result: aiCalls.result })
    .from(aiCalls)
    .where(matchCall(user.id, requestHash));
  if (call) return call.result ? { status: 'completed', ...call.result } : { status: 'running' };

  const { day, usedCount } = await readUsage(transaction, user, timeMs);
  const isPremium = isPremiumActive(user.premiumUntil, timeMs);
  if (isLimitReached('aiCallsPerDay', usedCount, isPremium)) {
    throw new ApiError(
      402,
      'ai_limit_reached',
      `the free tier allows ${FREE_LIMITS.aiCallsPerDay} AI calls per day`,
    );
  }
  await transaction
    .insert(aiCalls)
    .values({ ...day, userId: user.id, requestHash, isPremium, createdAt: new Date(timeMs) });
  return { status: 'reserved' };
}

export async function renewReservation(
  database: Database,
  userId: string,
  requestHash: string,
  timeMs: number,
): Promise<void> {
  await database
    .update(aiCalls)
    .set({ renewedAt: new Date(timeMs) })
    .where(matchCall(userId, requestHash));
}

export async function completeCall(
  database: Database,
  userId: string,
  requestHash: string,
  output: unknown,
): Promise<void> {
  await database.update(aiCalls).set({ result: { output } }).where(matchCall(userId, requestHash));
}

export async function refundCall(
  database: Database,
  userId: string,
  requestHash: string,
): Promise<void> {
  await database.delete(aiCalls).where(matchCall(userId, requestHash));
}

export function deleteExpiredCalls(database: Database, timeMs: number): Promise<BatchResult> {
  return deleteBatch(database, aiCalls, lt(aiCalls.createdAt, new Date(timeMs - RETENTION_MS)));
}

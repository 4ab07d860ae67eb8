import { ApiError } from '@tarelka/core/platform/api/errors';
import { eq, inArray } from 'drizzle-orm';
import type { Database } from '../../../database/connection';
import { prepareQuery } from '../../../database/preparedQuery';
import { buildSubjectSql, rateLimits } from './tables';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

const recordRequest = prepareQuery<{ requestCount: number }>(`
  insert into rate_limits as stored (key, request_times, expires_at) values ($1, array[$2::timestamptz], $3)
  on conflict (key) do update
    set request_times = array(select t from unnest(stored.request_times) t where t > $4) || $2::timestamptz, expires_at = $3
    where (select count(*) from unnest(stored.request_times) t where t > $4) < $5
  returning cardinality(request_times) as "requestCount"`);

const removeRequest = prepareQuery(`
  update rate_limits set request_times = request_times[:array_position(request_times, $2) - 1]
    || request_times[array_position(request_times, $2) + 1:]
  where key = $1 and $2::timestamptz = any(request_times)`);

/**
 * Counts one request of `subject` in a sliding window shared by all processes, or throws 429.
 * Returns the number of requests that remain.
 */
export async function enforceRateLimit(
  database: Database,
  limit: RateLimit,
  subject: string,
  timeMs: number,
): Promise<number> {
  const { name, maxCount, windowMs } = limit;
  const [row] = await recordRequest(database, [
    `${name}:${subject}`,
    new Date(timeMs),
    new Date(timeMs + windowMs),
    new Date(timeMs - windowMs),
    maxCount,
  ]);
  if (!row) {
    throw new ApiError(
      429,
      'rate_limited',
      `rate limit "${name}" allows ${maxCount} requests per ${windowMs / 1000} s`,
    );
  }
  return maxCount - row.requestCount;
}

/** Undoes the `enforceRateLimit` call that had the same arguments. */
export async function refundRateLimit(
  database: Database,
  limit: RateLimit,
  subject: string,
  timeMs: number,
): Promise<void> {
  await removeRequest(database, [`${limit.name}:${subject}`, new Date(timeMs)]);
}

/** Returns whether `enforceRateLimit` would throw. */
export async function isRateLimitReached(
  database: Database,
  limit: RateLimit,
  subject: string,
  timeMs: number,
): Promise<boolean> {
  const [row] = await database
    .select()
    .from(rateLimits)
    .where(eq(rateLimits.key, `${limit.name}:${subject}`));
  const times = row?.requestTimes.filter((time) => time.getTime() > timeMs - limit.windowMs) ?? [];
  return times.length >= limit.maxCount;
}

export async function resetRateLimits(database: Database, subjects: string[]): Promise<void> {
  await database.delete(rateLimits).where(inArray(buildSubjectSql(rateLimits.key), subjects));
}

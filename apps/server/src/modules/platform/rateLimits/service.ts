import { ApiError } from '@tarelka/core/platform/api/errors';
import type { Database } from '../../../database/connection';
import { prepareQuery } from '../../../database/preparedQuery';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

const recordRequest = prepareQuery(`
  insert into rate_limits as stored (key, request_times, expires_at) values ($1, array[$2::timestamptz], $3)
  on conflict (key) do update
    set request_times = array(select t from unnest(stored.request_times) t where t > $4) || $2::timestamptz, expires_at = $3
    where (select count(*) from unnest(stored.request_times) t where t > $4) < $5
  returning key`);

/** Counts one request of `subject` in a sliding window shared by all processes, or throws 429. */
export async function enforceRateLimit(
  database: Database,
  limit: RateLimit,
  subject: string,
  timeMs: number,
): Promise<void> {
  const { name, maxCount, windowMs } = limit;
  const rows = await recordRequest(database, [
    `${name}:${subject}`,
    new Date(timeMs),
    new Date(timeMs + windowMs),
    new Date(timeMs - windowMs),
    maxCount,
  ]);
  if (rows.length === 0) {
    throw new ApiError(
      429,
      'rate_limited',
      `rate limit "${name}" allows ${maxCount} requests per ${windowMs / 1000} s`,
    );
  }
}

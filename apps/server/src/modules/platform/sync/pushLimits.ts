import { ApiError } from '@tarelka/core/platform/api/errors';
import { HOUR_MS } from '@tarelka/core/platform/common/clock';
import type { FieldState } from '@tarelka/core/platform/sync/merge';
import type { Rejection } from '@tarelka/core/platform/sync/protocol';
import type { Scope } from './scopeRepository';

/** Ten years at 70 records a day are 255,000 records and about 200 MB. */
export const MAX_RECORD_COUNT = 2_000_000;
export const MAX_BYTE_COUNT = 2_000_000_000;
export const MAX_HOURLY_PUSH_COST = 500_000;
const MIN_PUSH_COST = 25;
const BYTES_PER_COST_UNIT = 1000;

export function countBytes({ values }: FieldState): number {
  return Buffer.byteLength(JSON.stringify(values));
}

/** A tombstone or an absent record uses no quota. */
export function countQuotaBytes(record: FieldState | undefined): number {
  return !record || record.values.deleted ? 0 : countBytes(record);
}

export function computePushCost(recordCount: number, byteCount: number): number {
  return Math.max(MIN_PUSH_COST, recordCount, Math.ceil(byteCount / BYTES_PER_COST_UNIT));
}

export function getPushHour(timeMs: number): number {
  return Math.floor(timeMs / HOUR_MS);
}

/** Adds `cost` to the locked `scope`, or throws 429. */
export function chargePushCost(scope: Scope, cost: number, timeMs: number): void {
  const hour = getPushHour(timeMs);
  scope.pushCost = (scope.pushHour === hour ? scope.pushCost : 0) + cost;
  scope.pushHour = hour;
  if (scope.pushCost > MAX_HOURLY_PUSH_COST)
    throw new ApiError(
      429,
      'sync_rate_limited',
      `a scope accepts ${MAX_HOURLY_PUSH_COST} records or kilobytes per hour`,
    );
}

/** A change that does not grow its record is always within the quota. */
export function checkQuota(
  scope: Scope,
  current: FieldState | undefined,
  change: FieldState,
): Rejection | null {
  const currentByteCount = countQuotaBytes(current);
  const addedByteCount = countQuotaBytes(change) - currentByteCount;
  const isFull =
    scope.byteCount + addedByteCount > MAX_BYTE_COUNT ||
    (currentByteCount === 0 && scope.recordCount >= MAX_RECORD_COUNT);
  return addedByteCount > 0 && isFull
    ? {
        code: 'quota_exceeded',
        message: `a scope holds ${MAX_RECORD_COUNT} records and ${MAX_BYTE_COUNT} bytes`,
      }
    : null;
}

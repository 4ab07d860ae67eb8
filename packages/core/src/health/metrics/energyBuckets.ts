import { MINUTE_MS } from '../../platform/common/clock';
import { roundTo, sumBy } from '../../platform/common/numbers';
import type { HealthSample } from './samples';

export const ENERGY_BUCKET_MINUTES = 5;
const BUCKET_MS = ENERGY_BUCKET_MINUTES * MINUTE_MS;
/** Four hours. */
const MIN_UNIFORM_BUCKET_COUNT = 48;
const MAX_UNIFORM_PEAK_RATIO = 1.1;

/** The active energy of the `ENERGY_BUCKET_MINUTES` from `startMs`. */
export interface EnergyBucket {
  startMs: number;
  kcal: number;
}

/**
 * Returns the `bucketKcal` of a day that starts at `dayStartMs`. A health store spreads a record
 * that spans the day evenly over its buckets, so uniform `buckets` give an empty list.
 */
export function packEnergyBuckets(buckets: readonly EnergyBucket[], dayStartMs: number): number[] {
  const activeBuckets = buckets.filter(({ startMs, kcal }) => kcal > 0 && startMs >= dayStartMs);
  const meanKcal = sumBy(activeBuckets, ({ kcal }) => kcal) / activeBuckets.length;
  if (
    activeBuckets.length >= MIN_UNIFORM_BUCKET_COUNT &&
    activeBuckets.every(({ kcal }) => kcal <= meanKcal * MAX_UNIFORM_PEAK_RATIO)
  )
    return [];
  const bucketKcal: (number | undefined)[] = [];
  for (const { startMs, kcal } of activeBuckets)
    bucketKcal[Math.round((startMs - dayStartMs) / BUCKET_MS)] = roundTo(kcal, 2);
  return Array.from(bucketKcal, (kcal) => kcal ?? 0);
}

/** Sums the buckets of `sample` within `range`; a partly covered bucket counts in proportion. */
export function sumBucketKcal(
  { startMs, bucketKcal = [] }: HealthSample,
  range: { startMs: number; endMs: number },
): number {
  const startIndex = Math.max(0, (range.startMs - startMs) / BUCKET_MS);
  const endIndex = Math.min(bucketKcal.length, (range.endMs - startMs) / BUCKET_MS);
  let kcal = 0;
  for (let index = Math.floor(startIndex); index < endIndex; index += 1)
    kcal +=
      (bucketKcal[index] ?? 0) * (Math.min(index + 1, endIndex) - Math.max(index, startIndex));
  return kcal;
}

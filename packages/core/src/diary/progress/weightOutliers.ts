import { getDayNumber, type WeightReading } from './weights';

/** Readings further apart than this are not compared. */
export const OUTLIER_RADIUS_DAYS = 90;
/** The number of readings on each side with which a reading is compared. */
const NEIGHBOR_COUNT = 2;
/** Fractions of body weight: the swing from water and clothing, and the change per day. */
const MAX_SWING_FRACTION = 0.05;
const MAX_DAILY_CHANGE_FRACTION = 0.0025;

/** Lists the readings, from `sortedReadings` in date order, that outvote the one at `index`. */
function listContradictions(
  sortedReadings: readonly WeightReading[],
  index: number,
): WeightReading[] {
  const reading = sortedReadings[index];
  if (!reading) return [];
  const dayNumber = getDayNumber(reading.date);
  const comparisons = sortedReadings
    .slice(Math.max(0, index - NEIGHBOR_COUNT), index + NEIGHBOR_COUNT + 1)
    .map((other) => ({ other, dayCount: Math.abs(getDayNumber(other.date) - dayNumber) }))
    .filter(({ dayCount }) => dayCount <= OUTLIER_RADIUS_DAYS);
  const conflicts = comparisons.filter(
    ({ other, dayCount }) =>
      Math.abs(other.weightKg - reading.weightKg) >
      Math.min(other.weightKg, reading.weightKg) *
        (MAX_SWING_FRACTION + MAX_DAILY_CHANGE_FRACTION * dayCount),
  );
  // The reading votes for itself, and the earliest reading breaks a tie.
  const margin = 2 * conflicts.length - comparisons.length;
  if (margin < 0 || (margin === 0 && conflicts[0] !== comparisons[0])) return [];
  return conflicts
    .sort((first, second) => first.dayCount - second.dayCount)
    .map(({ other }) => other);
}

/** Marks each of `readings` (in date order) that most of its neighbors contradict. */
export function markWeightOutliers<Reading extends WeightReading>(
  readings: readonly Reading[],
): (Reading & { isOutlier: boolean })[] {
  return readings.map((reading, index) => ({
    ...reading,
    isOutlier: listContradictions(readings, index).length > 0,
  }));
}

/** Returns the nearest of `storedReadings` (in date order) that would make `reading` an outlier. */
export function findContradictingWeight(
  reading: WeightReading,
  storedReadings: readonly WeightReading[],
): WeightReading | null {
  const earlierReadings = storedReadings.filter(({ date }) => date <= reading.date);
  const readings = [...earlierReadings, reading, ...storedReadings.slice(earlierReadings.length)];
  return listContradictions(readings, earlierReadings.length)[0] ?? null;
}

import { computeBaseline } from '../../platform/common/statistics';

interface GroupSummary {
  mean: number;
  dayCount: number;
}

export interface GroupComparison {
  exposed: GroupSummary;
  unexposed: GroupSummary;
  pValue: number;
}

/** Two-sided tail of Student's distribution, by the finite series for integer `degreesOfFreedom`. */
export function computePValue(tStatistic: number, degreesOfFreedom: number): number {
  const angle = Math.atan(Math.abs(tStatistic) / Math.sqrt(degreesOfFreedom));
  const isOdd = degreesOfFreedom % 2 === 1;
  const cosine = Math.cos(angle);
  let term = isOdd ? cosine : 1;
  let sum = 0;
  for (let power = Number(isOdd); power <= degreesOfFreedom - 2; power += 2) {
    sum += term;
    term *= (cosine * cosine * (power + 1)) / (power + 2);
  }
  const series = Math.sin(angle) * sum;
  return Math.max(0, 1 - (isOdd ? (2 / Math.PI) * (angle + series) : series));
}

/**
 * Runs Welch's t-test with the larger of its own and the pooled standard error, because a small
 * group can have a small variance by chance. Null if a group has fewer than 2 values.
 */
export function compareGroups(
  exposedValues: readonly number[],
  unexposedValues: readonly number[],
): GroupComparison | null {
  const [first, second] = [computeBaseline(exposedValues), computeBaseline(unexposedValues)];
  if (!first || !second) return null;
  const [firstCount, secondCount] = [exposedValues.length, unexposedValues.length];
  const firstMeanVariance = first.stdDev ** 2 / firstCount;
  const secondMeanVariance = second.stdDev ** 2 / secondCount;
  const welchVariance = firstMeanVariance + secondMeanVariance;
  const sumOfSquares =
    (firstCount - 1) * first.stdDev ** 2 + (secondCount - 1) * second.stdDev ** 2;
  const pooledVariance =
    (sumOfSquares / (firstCount + secondCount - 2)) * (1 / firstCount + 1 / secondCount);
  const degreesOfFreedom =
    welchVariance ** 2 /
    (firstMeanVariance ** 2 / (firstCount - 1) + secondMeanVariance ** 2 / (secondCount - 1));
  const difference = first.mean - second.mean;
  const tStatistic = difference / Math.sqrt(Math.max(welchVariance, pooledVariance));
  return {
    exposed: { mean: first.mean, dayCount: firstCount },
    unexposed: { mean: second.mean, dayCount: secondCount },
    pValue:
      welchVariance > 0
        ? computePValue(tStatistic, Math.round(degreesOfFreedom))
        : Number(difference === 0),
  };
}

import type { NutrientGap } from '../../diary/review/gaps';
import { computeMean } from '../../platform/common/statistics';
import { compareScore, type DailyScores } from './scores';
import { BASELINE_LOAD_SCORE } from './trainingLoad';

/** One and a half times the deficit of the weight-loss target. */
const LARGE_DEFICIT_KCAL = 750;

/** Something that may lower recovery. `reference` is the usual value, the target or the limit. */
export interface Contributor {
  cause: 'hrv' | 'restingHr' | 'sleep' | 'fatigue' | 'deficit' | 'protein' | 'water';
  value: number;
  reference: number;
}

/** `recentBalancesKcal` and `recentGaps` describe the logged days before the date of `scores`. */
export function findContributors(
  { recovery, fatigue }: DailyScores,
  recentBalancesKcal: readonly number[],
  recentGaps: readonly NutrientGap[],
): Contributor[] {
  const contributors: Contributor[] = (recovery?.components ?? [])
    .filter(({ score }) => compareScore('recovery', score) === 'below')
    .sort((first, second) => first.score - second.score)
    .map(({ metric, value, usualValue }) => ({ cause: metric, value, reference: usualValue }));
  if (fatigue && compareScore('fatigue', fatigue.score) === 'above')
    contributors.push({ cause: 'fatigue', value: fatigue.score, reference: BASELINE_LOAD_SCORE });
  const deficitKcal = -(computeMean(recentBalancesKcal) ?? 0);
  if (deficitKcal > LARGE_DEFICIT_KCAL)
    contributors.push({ cause: 'deficit', value: deficitKcal, reference: LARGE_DEFICIT_KCAL });
  for (const { nutrient, consumed, target } of recentGaps) {
    // No water at all means that the user does not log it.
    if (nutrient === 'protein' || (nutrient === 'water' && consumed > 0))
      contributors.push({ cause: nutrient, value: consumed, reference: target });
  }
  return contributors;
}

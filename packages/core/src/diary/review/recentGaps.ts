import { sumBy } from '../../platform/common/numbers';
import type { Targets } from '../targets/targets';
import { findGaps, GAP_NUTRIENTS, type DayIntake, type NutrientGap } from './gaps';

export const RECENT_DAY_COUNT = 3;

/** A day with at least one diary entry. */
export interface LoggedDay extends DayIntake {
  targets: Targets;
}

/** Lists the gaps found on at least half of `days`, with the mean amounts of the affected days. */
export function findRecentGaps(days: readonly LoggedDay[], timeMs: number): NutrientGap[] {
  const allGaps = days.flatMap((day) => findGaps(day, day.targets, timeMs));
  return GAP_NUTRIENTS.flatMap((nutrient) => {
    const gaps = allGaps.filter((gap) => gap.nutrient === nutrient);
    if (gaps.length === 0 || gaps.length * 2 < days.length) return [];
    return {
      nutrient,
      consumed: sumBy(gaps, (gap) => gap.consumed) / gaps.length,
      target: sumBy(gaps, (gap) => gap.target) / gaps.length,
    };
  });
}

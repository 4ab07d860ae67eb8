import type { Targets } from './targets';

/** Labels and formulas differ by this much, for example in the energy of fiber. */
const MAX_ENERGY_DEVIATION = 0.1;
const USUAL_WATER_RANGE_ML = { min: 500, max: 7000 };
const MAX_KCAL_TO_FORMULA_RATIO = 2;

type TargetConflict = { kind: 'macros'; macroKcal: number } | { kind: 'calories' | 'water' };

/** Lists the reasons to doubt the user's own `targets`; `formulaTargets` has no overrides. */
export function findTargetConflicts(targets: Targets, formulaTargets: Targets): TargetConflict[] {
  const { kcal, proteinG, carbsG, fatG, waterMl } = targets;
  const conflicts: TargetConflict[] = [];
  const macroKcal = 4 * (proteinG + carbsG) + 9 * fatG;
  if (Math.abs(macroKcal - kcal) > MAX_ENERGY_DEVIATION * kcal)
    conflicts.push({ kind: 'macros', macroKcal });
  if (kcal > MAX_KCAL_TO_FORMULA_RATIO * formulaTargets.kcal) conflicts.push({ kind: 'calories' });
  const isWaterUsual = waterMl >= USUAL_WATER_RANGE_ML.min && waterMl <= USUAL_WATER_RANGE_ML.max;
  if (!isWaterUsual && waterMl !== formulaTargets.waterMl) conflicts.push({ kind: 'water' });
  return conflicts;
}

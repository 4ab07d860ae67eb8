import { computeMacroEnergy } from '../../food/labels/energyCheck';
import type { Nutrients } from '../../food/nutrition/nutrients';

const MAX_USUAL_KCAL = 5000;
/** Typed figures are estimates, so only a large disagreement is questioned. */
const TOLERANCE = { ratio: 1.5, kcal: 50 };
/** Energy that alcohol, which is rarely typed, can explain. */
const MAX_UNEXPLAINED_KCAL = 600;

type QuickEntryWarning = 'macrosTooHigh' | 'macrosTooLow' | 'kcalTooHigh';

/** Returns the reason to confirm typed `nutrients` before saving them, or null. */
export function findQuickEntryWarning(nutrients: Nutrients): QuickEntryWarning | null {
  const { kcal, protein, carbs, fat } = nutrients;
  const macroKcal = computeTypedMacroEnergy(nutrients);
  if (macroKcal > kcal * TOLERANCE.ratio + TOLERANCE.kcal) return 'macrosTooHigh';
  const hasAllMacros = protein !== null && carbs !== null && fat !== null;
  if (hasAllMacros && kcal > macroKcal * TOLERANCE.ratio + MAX_UNEXPLAINED_KCAL)
    return 'macrosTooLow';
  return kcal > MAX_USUAL_KCAL ? 'kcalTooHigh' : null;
}

/** Carbs are at least the sugar and fiber that they include, and fiber gives 2 kcal per gram. */
export function computeTypedMacroEnergy(nutrients: Nutrients): number {
  const fiber = nutrients.fiber ?? 0;
  const carbs = Math.max(nutrients.carbs ?? 0, (nutrients.sugar ?? 0) + fiber);
  return computeMacroEnergy({ ...nutrients, carbs }) - 2 * fiber;
}

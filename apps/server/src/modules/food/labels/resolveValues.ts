import { computeEnergyMismatch, computeMacroEnergy } from '@tarelka/core/food/labels/energyCheck';
import type { NutrientKey } from '@tarelka/core/food/nutrition/nutrientRegistry';
import { MACRO_KEYS } from '@tarelka/core/food/nutrition/nutrients';
import { sumBy } from '@tarelka/core/platform/common/numbers';
import { findMinimum } from './findMinimum';
import {
  listCandidates,
  listEnergyCandidates,
  MINERAL_KEYS,
  MISSING_VALUE_COST,
  readMineral,
  REPAIR_COST,
  selectCandidate,
  type Candidate,
} from './valueCandidates';
import type { PrintedValue, ValueSet } from './valueSets';

const MIN_CONFIDENCE = 0.75;
/** Leaving a printed number out is never the cheaper way to pass the energy check. */
const MAX_MISMATCH_COST = MISSING_VALUE_COST - 1;
/** A column paired with its names at this cost may be off by one row. */
const UNLIKELY_ALIGNMENT_COST = 0.4;
/** For sugar above the carbohydrate, or saturated fat above the fat. */
const EXCESSIVE_PART_COST = 0.5;

export const REQUIRED_KEYS = ['kcal', ...MACRO_KEYS] as const;

export interface ResolvedValues {
  amounts: Partial<Record<NutrientKey, number>>;
  doubtfulKeys: NutrientKey[];
  /** The printed numbers behind the macronutrients and energy. */
  sources: PrintedValue[];
  isColumn: boolean;
  cost: number;
}

/** A missing figure explains any mismatch, except macronutrients that exceed the energy. */
function computeKnownMismatch(amounts: ResolvedValues['amounts']): number {
  const isComplete = REQUIRED_KEYS.every((key) => amounts[key] !== undefined);
  return isComplete || computeMacroEnergy(amounts) > (amounts.kcal ?? Infinity)
    ? computeEnergyMismatch(amounts)
    : 0;
}

/** Real labels are often a little inconsistent, which must cost less than rewriting their figures. */
function computeMismatchCost(mismatch: number): number {
  return mismatch > 1
    ? Math.min(MAX_MISMATCH_COST, 0.8 + 1.2 * Math.log(mismatch))
    : 0.3 * mismatch;
}

/** Chooses the reading of each number under which the energy agrees best with the macronutrients. */
export function resolveValues(valueSet: ValueSet): ResolvedValues | undefined {
  const fiber = selectCandidate('fiber', valueSet, 60);
  const polyols = selectCandidate('polyols', valueSet, 100);
  const [proteins = [], carbohydrates = [], fats = []] = MACRO_KEYS.map((key) =>
    listCandidates(key, valueSet),
  );
  const combinations = listEnergyCandidates(valueSet).flatMap((kcal) =>
    proteins.flatMap((protein) =>
      carbohydrates.flatMap((carbs) =>
        fats.map((fat) => {
          const required = { kcal, protein, carbs, fat };
          const mismatch = computeKnownMismatch({
            kcal: kcal.amount,
            protein: protein.amount,
            carbs: carbs.amount,
            fat: fat.amount,
            // Like fiber, polyols supply less energy than other carbohydrate.
            fiber: (fiber.amount ?? 0) + (polyols.amount ?? 0),
          });
          return {
            required,
            mismatch,
            cost:
              computeMismatchCost(mismatch) + sumBy(Object.values(required), ({ cost }) => cost),
          };
        }),
      ),
    ),
  );
  const best = findMinimum(combinations, ({ cost }) => cost);
  const sources = Object.values(best?.required ?? {}).flatMap(({ source }) => source ?? []);
  if (!best || new Set(sources.map(({ number }) => number)).size < Math.max(2, sources.length))
    return undefined;

  const { required, mismatch } = best;
  const details = {
    fiber,
    sugar: selectCandidate('sugar', valueSet, required.carbs.amount),
    saturatedFat: selectCandidate('saturatedFat', valueSet, required.fat.amount),
    ...Object.fromEntries(MINERAL_KEYS.map((key) => [key, readMineral(key, valueSet)])),
  };
  const entries = (
    Object.entries({ ...required, ...details }) as [NutrientKey, Candidate][]
  ).filter(([, { source }]) => source);
  const doubtfulKeys = entries
    .filter(
      ([, { cost, source }]) =>
        cost >= REPAIR_COST || (source?.number.line.confidence ?? 0) < MIN_CONFIDENCE,
    )
    .map(([key]) => key);
  const isMismatchExplained = REQUIRED_KEYS.some(
    (key) => !required[key].source || doubtfulKeys.includes(key),
  );
  if (mismatch > 1 && !isMismatchExplained)
    doubtfulKeys.push(...(required.kcal.isConfirmed ? MACRO_KEYS : REQUIRED_KEYS));
  if (valueSet.isColumn && valueSet.cost >= UNLIKELY_ALIGNMENT_COST)
    doubtfulKeys.push(...MACRO_KEYS);
  const excessiveParts = (['sugar', 'saturatedFat'] as const).filter(
    (key) => !details[key].source && valueSet.values.some(({ term }) => term === key),
  );
  return {
    amounts: Object.fromEntries(entries.map(([key, { amount }]) => [key, amount])),
    doubtfulKeys,
    sources,
    isColumn: valueSet.isColumn,
    cost:
      valueSet.cost +
      best.cost +
      EXCESSIVE_PART_COST * excessiveParts.length -
      0.05 * entries.length,
  };
}

import type { NutrientKey } from '../../food/nutrition/nutrientRegistry';
import { buildMainNutrients, type Nutrients } from '../../food/nutrition/nutrients';
import { buildRecord, groupBy } from '../../platform/common/collections';
import type { LocalizedText } from '../../platform/common/language';
import { roundTo, sumBy } from '../../platform/common/numbers';
import type { EntryDraft } from '../entries/entry';
import { sumEntryKcal } from '../entries/entryTotals';
import { computeMealShare, type Meal } from '../entries/meals';
import { getFoodKey } from '../entries/recentFoods';
import { TARGET_KEY_BY_NUTRIENT, TARGET_KEYS, type Targets } from '../targets/targets';

const TOP_SOURCE_COUNT = 3;

export interface NutrientSources {
  /** Largest first; the entries of one food are added up. */
  topSources: { name: LocalizedText; amount: number }[];
  /** Foods whose amount of the nutrient is unknown. */
  unknownNames: LocalizedText[];
}

export function findNutrientSources(
  entries: readonly EntryDraft[],
  nutrient: NutrientKey,
): NutrientSources {
  const foods = [...groupBy(entries, getFoodKey).values()].flatMap((foodEntries) => {
    const amounts = foodEntries.map(({ content }) => content.nutrients[nutrient] ?? null);
    const name = foodEntries[0]?.name;
    const amount =
      nutrient === 'kcal' ? sumEntryKcal(foodEntries) : sumBy(amounts, (value) => value ?? 0);
    return name ? { name, amount, isUnknown: amounts.includes(null) } : [];
  });
  return {
    topSources: foods
      .filter(({ amount }) => amount > 0)
      .sort((first, second) => second.amount - first.amount)
      .slice(0, TOP_SOURCE_COUNT),
    unknownNames: foods.filter(({ isUnknown }) => isUnknown).map(({ name }) => name),
  };
}

/**
 * Totals in which an unknown amount is replaced by the entry's share of the target by energy.
 * They decide the suggestions and are never shown.
 */
export function imputeTotals(entries: readonly EntryDraft[], targets: Targets): Nutrients {
  return buildMainNutrients((nutrient) =>
    roundTo(
      sumBy(
        entries,
        ({ content: { nutrients } }) =>
          nutrients[nutrient] ??
          (targets[TARGET_KEY_BY_NUTRIENT[nutrient]] * nutrients.kcal) / targets.kcal,
      ),
      1,
    ),
  );
}

export function computeMealTargets(targets: Targets, meal: Meal): Targets {
  return buildRecord(TARGET_KEYS, (key) => computeMealShare(targets[key], meal));
}

/** Rounds down, so that a gap never reads as 70%. Null for an unknown amount or a target of 0. */
export function computeTargetPercent(consumed: number | null, target: number): number | null {
  return consumed === null || target === 0
    ? null
    : Math.floor(roundTo((consumed * 100) / target, 6));
}

/** The nutrients that the plate shows and that a suggestion is chosen for. */
export const PLATE_NUTRIENTS = ['protein', 'carbs', 'fat', 'fiber'] as const;
export type PlateNutrient = (typeof PLATE_NUTRIENTS)[number];

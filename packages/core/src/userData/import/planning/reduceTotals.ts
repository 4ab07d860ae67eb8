import { MEALS, type Meal } from '../../../diary/entries/meals';
import { NUTRIENT_KEYS, type NutrientKey } from '../../../food/nutrition/nutrientRegistry';
import { buildNutrients, scaleNutrients, type Nutrients } from '../../../food/nutrition/nutrients';
import { buildRecord } from '../../../platform/common/collections';
import { sumBy } from '../../../platform/common/numbers';
import type { TotalKind } from '../records/importRecord';

/** A smaller remainder is the rounding error of the other app. */
const MIN_REMAINDER_KCAL = 5;

/** An imported entry of one date, before and after this import. Null means absent. */
export interface DayItem {
  meal: Meal;
  totalOf: TotalKind | undefined;
  before: Nutrients | null;
  after: Nutrients | null;
  /** A `file` total starts whole, a `stored` one is already a remainder, and a `fixed` one stays. */
  state: 'file' | 'stored' | 'fixed';
}

type Amounts = Record<NutrientKey, number>;

function sumAmounts<Item>(
  items: readonly Item[],
  getAmount: (item: Item, key: NutrientKey) => number,
): Amounts {
  return buildRecord(NUTRIENT_KEYS, (key) => sumBy(items, (item) => getAmount(item, key)));
}

/** Moves as much of `amounts` as `total` covers out of both. */
function subtractAmounts(total: DayItem, amounts: Amounts): void {
  const { after } = total;
  // A remainder of 0 does not show by how much the foods exceeded the total.
  if (!after || after.kcal === 0 || amounts.kcal === 0) return;
  const remainder = buildNutrients((key) => {
    const value = after[key];
    if (typeof value !== 'number') return null;
    const subtracted = Math.min(value, amounts[key]);
    amounts[key] -= subtracted;
    return value - subtracted;
  });
  total.after = scaleNutrients(remainder, remainder.kcal < MIN_REMAINDER_KCAL ? 0 : 1);
}

/** A meal's total covers the items of that meal, and any other total covers what is left. */
function subtractItems(
  totals: readonly DayItem[],
  items: readonly DayItem[],
  getAmount: (item: DayItem, key: NutrientKey) => number,
): void {
  if (totals.length === 0 || items.length === 0) return;
  const mealAmounts = MEALS.map((meal) => {
    const amounts = sumAmounts(
      items.filter((item) => item.meal === meal),
      getAmount,
    );
    for (const total of totals)
      if (total.totalOf === 'meal' && total.meal === meal) subtractAmounts(total, amounts);
    return amounts;
  });
  const dayAmounts = sumAmounts(mealAmounts, (amounts, key) => amounts[key]);
  for (const total of totals) if (total.totalOf !== 'meal') subtractAmounts(total, dayAmounts);
}

function getLevel({ totalOf }: DayItem): number {
  return totalOf ? { meal: 1, group: 1, day: 2 }[totalOf] : 0;
}

/** Sets `after` of each total to the part that the date's other imported entries do not explain. */
export function reduceTotals(items: readonly DayItem[]): void {
  for (const level of [1, 2]) {
    const lowerItems = items.filter((item) => getLevel(item) < level);
    const totals = items.filter((item) => getLevel(item) === level);
    subtractItems(
      totals.filter(({ state }) => state === 'stored'),
      lowerItems,
      ({ before, after }, key) => (after?.[key] ?? 0) - (before?.[key] ?? 0),
    );
    subtractItems(
      totals.filter(({ state }) => state === 'file'),
      [...lowerItems, ...totals.filter(({ state }) => state !== 'file')],
      ({ after }, key) => after?.[key] ?? 0,
    );
  }
}

import type { NutrientKey } from '../../food/nutrition/nutrientRegistry';
import type { Nutrients } from '../../food/nutrition/nutrients';
import { sumBy } from '../../platform/common/numbers';

/** The coverage when only foods without energy lack data, so that it never reads as 100%. */
const MAX_PARTIAL_COVERAGE = 0.99;

export interface KnownAmount {
  /** Null when no food has data. */
  amount: number | null;
  /** The fraction of the energy that comes from foods with data. */
  coverage: number;
}

export function sumKnownAmounts(items: readonly Nutrients[], key: NutrientKey): KnownAmount {
  const knownItems = items.filter((nutrients) => typeof nutrients[key] === 'number');
  if (knownItems.length === 0) return { amount: null, coverage: 0 };
  const totalKcal = sumBy(items, ({ kcal }) => kcal);
  const share =
    totalKcal > 0
      ? sumBy(knownItems, ({ kcal }) => kcal) / totalKcal
      : knownItems.length / items.length;
  return {
    amount: sumBy(knownItems, (nutrients) => nutrients[key] ?? 0),
    coverage: knownItems.length === items.length ? 1 : Math.min(MAX_PARTIAL_COVERAGE, share),
  };
}

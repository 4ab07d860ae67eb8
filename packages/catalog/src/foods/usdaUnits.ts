import type { FoodUnit, UnitKey } from '@tarelka/core/food/foods/amount';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import type { UsdaPortion } from './usdaFoods';

/** The first pattern that matches a USDA portion description gives its unit. */
const UNIT_PATTERNS: [UnitKey, RegExp][] = [
  ['oz', /^oz\b/],
  ['flOz', /^fl oz\b/],
  ['cup', /^cups?\b(?!.*(whipped\b(?!\))|in shell|with (hulls|pits)))/],
  ['tbsp', /^(tbsp|tablespoons?)\b/],
  ['tsp', /^(tsp|teaspoons?)\b/],
  ['slice', /^(medium )?slices?\b(?!.*\b(large|thin|small|snack)\b)/],
  ['clove', /^cloves?\b/],
  ['stalk', /^(stalk|spear)s?\b(?!.*\b(large|small)\b)/],
  ['head', /^head\b(?!.*\b(large|small)\b)/],
  ['leaf', /^(leaf|leaves)\b/],
  ['sprig', /^sprigs?\b/],
  ['bunch', /^bunch\b/],
  ['fillet', /^fillet\b/],
  ['small', /^((fruit|potato),? )?small\b(?! (box|bag))/],
  ['medium', /^((fruit|potato),? )?medium\b/],
  ['large', /^((fruit|potato),? )?large\b/],
  ['bar', /^bar\b/],
  ['piece', /^(pieces?|fruit|item|each|sandwich|link|patty|cookie|cracker|roll)\b(?!.*yield)/],
  ['serving', /^serving\b/],
];

export function findUnitKey({ description }: UsdaPortion): UnitKey | undefined {
  return UNIT_PATTERNS.find(([, pattern]) => pattern.test(description.toLowerCase()))?.[0];
}

export function computeUnitGrams({ grams, quantity }: UsdaPortion): number {
  return roundTo(grams / quantity, 2);
}

/** Returns one unlabelled, and so translatable, unit per key found in `portions`. */
export function listStandardUnits(portions: readonly UsdaPortion[]): FoodUnit[] {
  const units = new Map<UnitKey, FoodUnit>();
  for (const portion of portions) {
    const key = findUnitKey(portion);
    if (key && !units.has(key)) units.set(key, { key, grams: computeUnitGrams(portion) });
  }
  return [...units.values()];
}

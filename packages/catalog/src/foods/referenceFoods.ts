import type { CatalogRecord } from '@tarelka/core/food/catalog/catalogFile';
import type { Aisle } from '@tarelka/core/food/catalog/catalogTypes';
import { createGramAmount, type Amount, type FoodUnit } from '@tarelka/core/food/foods/amount';
import { createUntranslatedText } from '@tarelka/core/platform/common/language';
import { computeDensity } from './portions';
import type { UsdaFood, UsdaPortion } from './usdaFoods';
import { computeUnitGrams, findUnitKey, listStandardUnits } from './usdaUnits';

/** Larger USDA portions are whole roasts, cakes and recipe yields. */
const MAX_DEFAULT_PORTION_GRAMS = 400;

const GROUP_CODES_BY_AISLE: [Aisle, string[]][] = [
  ['dairy', ['0100']],
  ['spices', ['0200']],
  ['condiments', ['0400']],
  ['meat', ['0500', '0700', '1000', '1300', '1700']],
  ['canned', ['0600']],
  ['grains', ['0800', '1600', '2000']],
  ['produce', ['0900', '1100']],
  ['snacks', ['1200', '1900', '2500']],
  ['drinks', ['1400']],
  ['seafood', ['1500']],
  ['bakery', ['1800']],
];

/** Ounces are implicit for every food. */
function isHouseholdPortion({ description }: UsdaPortion): boolean {
  return description !== 'oz';
}

function createLabelledUnit(portion: UsdaPortion): FoodUnit {
  const key = findUnitKey(portion) ?? 'serving';
  const unit = { key, grams: computeUnitGrams(portion) };
  return portion.description.replace(/s$/, '') === key
    ? unit
    : { ...unit, label: portion.description };
}

function selectDefaultAmount(portions: readonly UsdaPortion[]): Amount {
  const candidates = portions.filter(
    ({ grams }) => grams >= 1 && grams <= MAX_DEFAULT_PORTION_GRAMS,
  );
  const portion =
    candidates.find((candidate) => findUnitKey(candidate) === 'medium') ?? candidates[0];
  if (!portion) return createGramAmount(100);
  return isHouseholdPortion(portion)
    ? { quantity: portion.quantity, unit: createLabelledUnit(portion) }
    : createGramAmount(Math.round(portion.grams));
}

export function buildReferenceRecord(usdaFood: UsdaFood): CatalogRecord {
  const { ndbNumber, groupCode, description, per100g, portions } = usdaFood;
  return {
    isStaple: false,
    food: {
      id: `usda:${ndbNumber}`,
      kind: 'reference',
      source: 'db',
      name: createUntranslatedText(description),
      synonyms: { en: [], ru: [] },
      per100g,
      units: portions.filter(isHouseholdPortion).map(createLabelledUnit),
      defaultAmount: selectDefaultAmount(portions),
      densityGPerMl: computeDensity(listStandardUnits(portions)),
      ingredients: [],
      aisle: GROUP_CODES_BY_AISLE.find(([, codes]) => codes.includes(groupCode))?.[0] ?? 'other',
      groups: null,
      rawFoodId: null,
      cookedFoodId: null,
    },
  };
}

import { isValidEntryAmount } from '@tarelka/core/food/foods/entryContent';
import {
  DETAIL_NUTRIENT_KEYS,
  type NutrientKey,
} from '@tarelka/core/food/nutrition/nutrientRegistry';
import {
  buildMainNutrients,
  convertGramsToNutrientUnit,
  scaleNutrients,
  type Nutrients,
} from '@tarelka/core/food/nutrition/nutrients';
import { MAX_NAME_LENGTH } from '@tarelka/core/platform/common/language';
import { roundTo } from '@tarelka/core/platform/common/numbers';
import { truncateText } from '@tarelka/core/platform/common/text';
import { KCAL_RANGE_PER_100G, type ProductRow } from '../tables';

const MAX_BRAND_LENGTH = 80;
const MAX_UNIT_COUNT = 12;
/** Above 100 g, because a label rounds each macronutrient of a small serving to a whole gram. */
const MAX_MACRO_TOTAL_GRAMS = 120;
const ENERGY_TOLERANCE_KCAL = 40;

export type RejectionReason =
  | 'malformed row'
  | 'unsupported data type'
  | 'part of a customizable item'
  | 'invalid barcode'
  | 'missing name'
  | 'text is not UTF-8'
  | 'missing energy'
  | 'nutrient is not a number'
  | 'energy out of range'
  | 'nutrient out of range'
  | 'energy contradicts macronutrients';

export interface Rejection {
  reason: RejectionReason;
  /** Identifies the row in its file, such as "code 123" or "row 7". */
  reference: string;
}

export type ImportResult = ProductRow | Rejection;
export type SourceNutrients = Record<NutrientKey, number | null>;
type ProductCandidate = Omit<ProductRow, NutrientKey | 'detailNutrients' | 'reviewStatus'> & {
  nutrients: SourceNutrients;
};

export function isEnergyTooLow({ kcal, protein, sugar, fat }: Nutrients): boolean {
  // Carbohydrate other than sugar is left out: fiber and polyols can have no energy.
  const minimumKcal = 4 * ((protein ?? 0) + (sugar ?? 0)) + 9 * (fat ?? 0);
  return kcal + ENERGY_TOLERANCE_KCAL < minimumKcal / 2;
}

function findNutrientFault(nutrients: Nutrients): RejectionReason | null {
  const { kcal, ...masses } = nutrients;
  if (Object.values(nutrients).some(Number.isNaN)) return 'nutrient is not a number';
  if (kcal < KCAL_RANGE_PER_100G.min || kcal > KCAL_RANGE_PER_100G.max)
    return 'energy out of range';
  const getGrams = (key: keyof typeof masses): number => masses[key] ?? 0;
  if (
    Object.values(masses).some((grams) => grams !== null && (grams < 0 || grams > 100)) ||
    getGrams('protein') + getGrams('fat') + getGrams('carbs') > MAX_MACRO_TOTAL_GRAMS
  )
    return 'nutrient out of range';
  return isEnergyTooLow(nutrients) ? 'energy contradicts macronutrients' : null;
}

/** An amount that is not a number or exceeds the mass of the food is unknown. */
function pickPlausibleDetails(nutrients: SourceNutrients): ProductRow['detailNutrients'] {
  const details: ProductRow['detailNutrients'] = {};
  for (const key of DETAIL_NUTRIENT_KEYS) {
    const amount = nutrients[key] ?? NaN;
    if (amount >= 0 && amount <= convertGramsToNutrientUnit(key, 100))
      details[key] = roundTo(amount, 3);
  }
  return details;
}

/** Converts `candidate` to a storable row, or to the rejection that names its first fault. */
export function validateProduct(candidate: ProductCandidate, reference: string): ImportResult {
  const { nutrients: sourceNutrients, name, nameEn, nameRu, brand, units, ...columns } = candidate;
  if (!/[\p{L}\d]/u.test(name)) return { reason: 'missing name', reference };
  if (`${name}${brand}`.includes('\uFFFD')) return { reason: 'text is not UTF-8', reference };
  if (sourceNutrients.kcal === null) return { reason: 'missing energy', reference };
  const nutrients = scaleNutrients(
    buildMainNutrients((key) => sourceNutrients[key]),
    1,
    2,
  );
  const reason = findNutrientFault(nutrients);
  if (reason) return { reason, reference };
  const getTranslation = (text: string | null): string | null =>
    text && text !== name ? truncateText(text, MAX_NAME_LENGTH) : null;
  return {
    ...columns,
    ...nutrients,
    reviewStatus: null,
    detailNutrients: pickPlausibleDetails(sourceNutrients),
    kcal: roundTo(sourceNutrients.kcal, 1),
    name: truncateText(name, MAX_NAME_LENGTH),
    nameEn: getTranslation(nameEn),
    nameRu: getTranslation(nameRu),
    brand: brand ? truncateText(brand, MAX_BRAND_LENGTH) : null,
    units: units
      .filter((unit) => isValidEntryAmount({ quantity: 1, unit }))
      .slice(0, MAX_UNIT_COUNT),
  };
}

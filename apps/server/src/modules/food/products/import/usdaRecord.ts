import { normalizeNumericBarcode } from '@tarelka/core/food/barcode/barcode';
import type { FoodUnit, UnitKey } from '@tarelka/core/food/foods/amount';
import { NUTRIENT_KEYS, NUTRIENTS } from '@tarelka/core/food/nutrition/nutrientRegistry';
import { getProductId } from '@tarelka/core/food/products/product';
import { buildRecord } from '@tarelka/core/platform/common/collections';
import { truncateText } from '@tarelka/core/platform/common/text';
import { parseIngredientAllergens } from './allergenDeclarations';
import { parseCountryCodes } from './countryCodes';
import type { TableColumns, TableRow } from './delimitedFile';
import { validateProduct, type ImportResult, type SourceNutrients } from './productValidation';
import {
  buildLabelUnits,
  convertToKcal,
  parseMeasure,
  readCount,
  readNumber,
  readText,
} from './sourceValues';

/** The FoodData Central tables that join on `fdc_id`, by file name. */
export const USDA_TABLES = {
  food: { required: ['fdc_id', 'data_type', 'description'], optional: [] },
  food_nutrient: { required: ['fdc_id', 'nutrient_id', 'amount'], optional: [] },
  branded_food: {
    required: ['fdc_id', 'gtin_upc'],
    optional: [
      'brand_name',
      'brand_owner',
      'serving_size',
      'serving_size_unit',
      'package_weight',
      'ingredients',
      'market_country',
    ],
  },
  survey_fndds_food: { required: ['fdc_id', 'food_code'], optional: [] },
  food_portion: { required: ['fdc_id', 'gram_weight'], optional: ['portion_description'] },
} satisfies Record<string, TableColumns>;
export type UsdaTableName = keyof typeof USDA_TABLES;

const KILOJOULE_IDS = [1062, 268];
export const IMPORTED_NUTRIENT_IDS = new Set([
  ...KILOJOULE_IDS,
  ...NUTRIENT_KEYS.flatMap((key) => NUTRIENTS[key].usdaIds),
]);

const GENERIC_DATA_TYPES = ['survey_fndds_food', 'foundation_food', 'sr_legacy_food'];
const MAX_UNIT_LABEL_LENGTH = 120;

/** FNDDS portions that equal a unit which the app translates. */
const PORTION_UNIT_KEYS = new Map<string, UnitKey>([
  ['Quantity not specified', 'serving'],
  ['1 cup', 'cup'],
  ['1 fl oz', 'flOz'],
  ['1 tablespoon', 'tbsp'],
  ['1 teaspoon', 'tsp'],
  ['1 piece', 'piece'],
  ['1 slice', 'slice'],
  ['1 small', 'small'],
  ['1 medium', 'medium'],
  ['1 large', 'large'],
]);

function readNutrients(rows: readonly TableRow[]): SourceNutrients {
  const amounts = new Map(
    rows
      .filter((row) => row.amount)
      .map((row) => [Number(row.nutrient_id), readNumber(row.amount)]),
  );
  const getAmount = (ids: readonly number[]): number | null =>
    ids.map((id) => amounts.get(id)).find((amount) => amount !== undefined) ?? null;
  const nutrients = buildRecord(NUTRIENT_KEYS, (key) => getAmount(NUTRIENTS[key].usdaIds));
  return { ...nutrients, kcal: nutrients.kcal ?? convertToKcal(getAmount(KILOJOULE_IDS)) };
}

/** Keeps the portions that count one item; the others are guidelines for survey coders. */
function readPortionUnits(rows: readonly TableRow[]): FoodUnit[] {
  const units = rows.flatMap((row): FoodUnit[] => {
    const description = readText(row.portion_description);
    const grams = readNumber(row.gram_weight) ?? 0;
    const key = PORTION_UNIT_KEYS.get(description);
    if (key) return [{ key, grams }];
    if (!/^1 \D/.test(description)) return [];
    return [
      { key: 'piece', grams, label: truncateText(description.slice(2), MAX_UNIT_LABEL_LENGTH) },
    ];
  });
  return units.sort(
    (first, second) => Number(second.key === 'serving') - Number(first.key === 'serving'),
  );
}

/** Converts one food; `getRows` returns its rows of a table. */
export function convertUsdaRecord(getRows: (table: UsdaTableName) => TableRow[]): ImportResult {
  const [food = {}] = getRows('food');
  const [label = {}] = getRows('branded_food');
  const fdcId = readCount(food.fdc_id);
  const reference = `fdc_id ${fdcId}`;
  const sharedColumns = {
    dataset: 'usda' as const,
    // FoodData Central publishes each update of a food under a new, higher id.
    revision: fdcId,
    name: readText(food.description),
    nameEn: null,
    nameRu: null,
    scanCount: 0,
    countries: parseCountryCodes(label.market_country || 'United States'),
    ...parseIngredientAllergens(label.ingredients ?? ''),
    nutrients: readNutrients(getRows('food_nutrient')),
  };

  if (GENERIC_DATA_TYPES.includes(food.data_type ?? '')) {
    const foodCode = readCount(getRows('survey_fndds_food')[0]?.food_code);
    const id = foodCode ? `fndds:${foodCode}` : `fdc:${fdcId}`;
    const units = readPortionUnits(getRows('food_portion'));
    return validateProduct(
      { ...sharedColumns, id, barcode: null, brand: null, isLiquid: false, units },
      reference,
    );
  }
  if (food.data_type !== 'branded_food') return { reason: 'unsupported data type', reference };

  const barcode = normalizeNumericBarcode(label.gtin_upc ?? '');
  if (!barcode) return { reason: 'invalid barcode', reference };
  return validateProduct(
    {
      ...sharedColumns,
      id: getProductId(barcode),
      barcode,
      brand: readText(label.brand_name) || readText(label.brand_owner),
      ...buildLabelUnits(
        parseMeasure(`${readNumber(label.serving_size)} ${label.serving_size_unit}`),
        parseMeasure(label.package_weight),
      ),
    },
    reference,
  );
}

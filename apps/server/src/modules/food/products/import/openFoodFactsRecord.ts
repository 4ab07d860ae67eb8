import { normalizeNumericBarcode } from '@tarelka/core/food/barcode/barcode';
import { SALT_GRAMS_PER_SODIUM_GRAM } from '@tarelka/core/food/nutrition/conversions';
import { NUTRIENT_KEYS, NUTRIENTS } from '@tarelka/core/food/nutrition/nutrientRegistry';
import { convertGramsToNutrientUnit } from '@tarelka/core/food/nutrition/nutrients';
import { getProductId } from '@tarelka/core/food/products/product';
import { buildRecord } from '@tarelka/core/platform/common/collections';
import { z } from 'zod';
import { parseAllergenLists } from './allergenDeclarations';
import { parseCountryCodes } from './countryCodes';
import type { TableColumns } from './delimitedFile';
import { validateProduct, type ImportResult, type SourceNutrients } from './productValidation';
import {
  buildLabelUnits,
  convertToKcal,
  parseMeasure,
  readCount,
  readNumber,
  readText,
  type Measure,
} from './sourceValues';

const NAME_FIELDS = [
  'product_name',
  'product_name_en',
  'product_name_ru',
  'abbreviated_product_name',
  'generic_name',
];
const NUTRIENT_NAMES = [
  'energy-kj',
  'energy',
  'carbohydrates-total',
  'salt',
  ...NUTRIENT_KEYS.map((key) => NUTRIENTS[key].openFoodFactsName),
];
/** Alcohol is stated in percent by volume. */
const ETHANOL_DENSITY_G_PER_ML = 0.789;
const MAX_SCAN_COUNT = 1_000_000_000;
const UPC_A_LENGTH = 12;
/** Tags, or the free text of exports that have no `countries_tags`. */
const NORTH_AMERICA_PATTERN =
  /^(\w\w:)?(usa?|ca|canada|united.states(.of.america)?|[eé]tats.unis|estados.unidos|vereinigte.staaten.*|сша)$/i;

export const OPEN_FOOD_FACTS_COLUMNS: TableColumns = {
  required: ['code'],
  optional: [
    ...NAME_FIELDS,
    ...NUTRIENT_NAMES.map((name) => `${name}_100g`),
    'brands',
    'quantity',
    'product_quantity',
    'serving_size',
    'allergens',
    'allergens_tags',
    'traces',
    'traces_tags',
    'countries',
    'countries_tags',
    'last_modified_t',
    'unique_scans_n',
  ],
};

/** A CSV row or a JSONL document; both use the same field names. */
type SourceRecord = Record<string, unknown>;
type NutrientReader = (name: string) => number | null;

/** The `nutrition` field, which replaces `nutriments` from schema version 1003. */
const nutritionSchema = z.object({
  aggregated_set: z.object({
    per: z.enum(['100g', '100ml', 'serving']),
    // Figures for the prepared product do not describe the mass that the user weighs.
    preparation: z.literal('as_sold').optional(),
    nutrients: z.record(
      z.string(),
      z.object({ value: z.unknown(), source: z.unknown() }).partial(),
    ),
  }),
});
type NutrientSet = z.infer<typeof nutritionSchema>['aggregated_set'];

/** Returns a reader of amounts per 100 g or 100 ml for the layout that `record` uses. */
function createNutrientReader(
  record: SourceRecord,
  nutrientSet: NutrientSet | undefined,
  serving: Measure | null,
): NutrientReader {
  const scaleServing = (amount: number | null): number | null =>
    amount === null || !serving ? null : (amount * 100) / serving.quantity;
  if (nutrientSet) {
    return (name) => {
      const nutrient = nutrientSet.nutrients[name];
      const amount = nutrient?.source === 'estimate' ? null : readNumber(nutrient?.value);
      return nutrientSet.per === 'serving' ? scaleServing(amount) : amount;
    };
  }
  const fields = (record.nutriments ?? record) as SourceRecord;
  return (name) =>
    readNumber(fields[`${name}_100g`]) ?? scaleServing(readNumber(fields[`${name}_serving`]));
}

/** Returns the comma-separated tags of `field`, or its free text when `record` has no tags. */
function readTagList(record: SourceRecord, field: string): string {
  return [record[`${field}_tags`]].flat().map(readText).join() || readText(record[field]);
}

/** The countries of sale decide; when they are mixed or unknown, a UPC-A barcode does. */
function hasNorthAmericanLabel(record: SourceRecord, barcode: string): boolean {
  const countries = readTagList(record, 'countries')
    .split(/\s*,\s*/)
    .filter(Boolean);
  const matchCount = countries.filter((country) => NORTH_AMERICA_PATTERN.test(country)).length;
  const isUnanimous = countries.length > 0 && [0, countries.length].includes(matchCount);
  return isUnanimous ? matchCount > 0 : barcode.length === UPC_A_LENGTH;
}

/** Carbohydrate includes fiber on North American labels and excludes it on the others. */
function readNutrients(readNutrient: NutrientReader, isFiberIncluded: boolean): SourceNutrients {
  const nutrients = buildRecord(NUTRIENT_KEYS, (key) => {
    const amount = readNutrient(NUTRIENTS[key].openFoodFactsName);
    return amount && convertGramsToNutrientUnit(key, amount);
  });
  const { protein, fat, fiber, alcohol } = nutrients;
  const saltGrams = readNutrient('salt');
  let { carbs } = nutrients;
  // A total above 101 g shows that the label has already counted the fiber.
  if (
    carbs !== null &&
    fiber &&
    !isFiberIncluded &&
    (protein ?? 0) + (fat ?? 0) + carbs + fiber <= 101
  )
    carbs = Math.min(100, carbs + fiber);
  return {
    ...nutrients,
    kcal: nutrients.kcal ?? convertToKcal(readNutrient('energy-kj') ?? readNutrient('energy')),
    carbs: readNutrient('carbohydrates-total') ?? carbs,
    sodium:
      nutrients.sodium ??
      (saltGrams && convertGramsToNutrientUnit('sodium', saltGrams / SALT_GRAMS_PER_SODIUM_GRAM)),
    alcohol: alcohol && alcohol * ETHANOL_DENSITY_G_PER_ML,
  };
}

/** `product_quantity` is the total of a multipack such as "3 x 80 g", but has no unit. */
function readPackageSize(record: SourceRecord): Measure | null {
  const measure = parseMeasure(record.quantity);
  return (
    measure && { ...measure, quantity: readCount(record.product_quantity) || measure.quantity }
  );
}

export function convertOpenFoodFactsRecord(record: SourceRecord): ImportResult {
  const code = readText(record.code);
  const reference = `code ${JSON.stringify(code.slice(0, 40))}`;
  const barcode = normalizeNumericBarcode(code);
  if (!barcode) return { reason: 'invalid barcode', reference };
  const serving = parseMeasure(record.serving_size);
  const nutrientSet = record.nutrition
    ? nutritionSchema.safeParse(record.nutrition).data?.aggregated_set
    : undefined;
  const isPer100Ml = (nutrientSet?.per ?? record.nutrition_data_per) === '100ml';
  return validateProduct(
    {
      id: getProductId(barcode),
      barcode,
      dataset: 'openFoodFacts',
      revision: readCount(record.last_modified_t),
      name: NAME_FIELDS.map((field) => readText(record[field])).find(Boolean) ?? '',
      nameEn: readText(record.product_name_en),
      nameRu: readText(record.product_name_ru),
      brand: readText(record.brands).replace(/,.*/, '').trim(),
      scanCount: readCount(record.unique_scans_n, MAX_SCAN_COUNT),
      countries: parseCountryCodes(readTagList(record, 'countries')),
      ...parseAllergenLists(readTagList(record, 'allergens'), readTagList(record, 'traces')),
      nutrients: readNutrients(
        createNutrientReader(record, nutrientSet, serving),
        hasNorthAmericanLabel(record, barcode),
      ),
      ...buildLabelUnits(serving, readPackageSize(record), isPer100Ml || undefined),
    },
    reference,
  );
}

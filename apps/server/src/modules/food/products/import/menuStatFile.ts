import { createHash } from 'node:crypto';
import { ENTRY_RANGE_GRAMS } from '@tarelka/core/food/foods/entryContent';
import type { NutrientKey } from '@tarelka/core/food/nutrition/nutrientRegistry';
import {
  buildNutrients,
  nutrientsSchema,
  PURE_FAT_KCAL_PER_100G,
} from '@tarelka/core/food/nutrition/nutrients';
import type { MenuItem } from '@tarelka/core/food/products/menuItem';
import { splitProductWords } from '@tarelka/core/food/products/productName';
import { MAX_NAME_LENGTH } from '@tarelka/core/platform/common/language';
import { truncateText } from '@tarelka/core/platform/common/text';
import { readTableRows, type TableColumns, type TableRow } from './delimitedFile';
import { isEnergyTooLow, type Rejection } from './productValidation';
import { readTextChunks, type ReadProgressListener, type SourceFile } from './sourceFile';
import { parseMeasure, readCount, readNumber, readText, type Measure } from './sourceValues';

/** The year of the last openly licensed release; it applies to a file without a `Year` column. */
export const MENUSTAT_YEAR = 2018;
const MAX_YEAR = 9999;
const MAX_LABEL_LENGTH = 80;

const NUTRIENT_COLUMNS: Partial<Record<NutrientKey, string>> = {
  kcal: 'calories',
  protein: 'protein',
  carbs: 'carbohydrates',
  fat: 'total_fat',
  sugar: 'sugar',
  fiber: 'dietary_fiber',
  saturatedFat: 'saturated_fat',
  sodium: 'sodium',
  cholesterol: 'cholesterol',
  potassium: 'potassium',
};
const MENUSTAT_COLUMNS: TableColumns = {
  required: ['restaurant', 'item_name', 'calories'],
  optional: [
    ...Object.values(NUTRIENT_COLUMNS),
    'year',
    'food_category',
    'serving_size',
    'serving_size_unit',
    'customizable_builds',
  ],
};

/** A size that cannot hold `kcal`, or that no diary entry can have, counts as unknown. */
function readServing(row: TableRow, kcal: number): Measure | null {
  const serving = parseMeasure(`${readNumber(row.serving_size)} ${row.serving_size_unit}`);
  const minGrams = Math.max(ENTRY_RANGE_GRAMS.min, (100 * kcal) / PURE_FAT_KCAL_PER_100G);
  return serving && serving.quantity >= minGrams && serving.quantity <= ENTRY_RANGE_GRAMS.max
    ? serving
    : null;
}

function convertMenuStatRow(row: TableRow, reference: string): MenuItem | Rejection {
  if (row.customizable_builds === 'Accompanying Item')
    return { reason: 'part of a customizable item', reference };
  const restaurantName = truncateText(readText(row.restaurant), MAX_LABEL_LENGTH);
  const restaurantId = splitProductWords(restaurantName).join('-');
  const name = truncateText(readText(row.item_name), MAX_NAME_LENGTH);
  if (!restaurantId || !name) return { reason: 'missing name', reference };
  if (`${restaurantName}${name}`.includes('\uFFFD'))
    return { reason: 'text is not UTF-8', reference };
  if (!row.calories) return { reason: 'missing energy', reference };
  // A trace amount is written as "<1".
  const perServing = buildNutrients((key) =>
    readNumber(row[NUTRIENT_COLUMNS[key] ?? '']?.replace(/^<.*/, '0')),
  );
  if (Object.values(perServing).some(Number.isNaN))
    return { reason: 'nutrient is not a number', reference };
  if (!nutrientsSchema.safeParse(perServing).success)
    return { reason: 'nutrient out of range', reference };
  if (isEnergyTooLow(perServing)) return { reason: 'energy contradicts macronutrients', reference };
  const serving = readServing(row, perServing.kcal);
  return {
    id: `menu:${createHash('sha256').update(`${restaurantId}\t${name}`).digest('hex').slice(0, 24)}`,
    restaurantId,
    restaurantName,
    name,
    category: truncateText(readText(row.food_category), MAX_LABEL_LENGTH) || null,
    year: readCount(row.year, MAX_YEAR) || MENUSTAT_YEAR,
    servingSize: serving?.quantity ?? null,
    isLiquid: serving?.isVolume ?? false,
    perServing,
  };
}

export async function isMenuStatFile(file: SourceFile): Promise<boolean> {
  for await (const chunk of readTextChunks(file))
    return /^(?!\{)(?=.*\bitem[_ ]name\b).*\brestaurant\b/im.test(chunk.slice(0, 4096));
  return false;
}

/** Streams one result per row of a MenuStat table. */
export async function* readMenuStatFile(
  file: SourceFile,
  onProgress: ReadProgressListener,
): AsyncGenerator<MenuItem | Rejection> {
  let rowNumber = 0;
  for await (const row of readTableRows(file, MENUSTAT_COLUMNS, onProgress)) {
    const reference = `row ${++rowNumber}`;
    yield row ? convertMenuStatRow(row, reference) : { reason: 'malformed row', reference };
  }
}

import type { FoodUnit } from '@tarelka/core/food/foods/amount';
import {
  GRAMS_PER_OUNCE,
  KILOGRAMS_PER_POUND,
  KILOJOULES_PER_KCAL,
  MILLILITERS_PER_FLUID_OUNCE,
} from '@tarelka/core/food/nutrition/conversions';
import { parseDecimal, roundTo } from '@tarelka/core/platform/common/numbers';
import { decodeHTMLStrict } from 'entities';

/** A mass in grams, or a volume in milliliters. */
export interface Measure {
  quantity: number;
  isVolume: boolean;
}

const MAX_MEASURE_LENGTH = 200;

function defineMeasureUnit(
  symbols: string,
  factor: number,
  isVolume: boolean,
): { pattern: RegExp; factor: number; isVolume: boolean } {
  // The lookbehinds skip the denominator of a fraction such as "1/2 l".
  const number = String.raw`(?<![\d.,])(?<!\d/)(\d+ 000|\d*[.,]?\d+)`;
  return {
    pattern: new RegExp(String.raw`${number}\s*(?:${symbols})(?!\p{L})`, 'iu'),
    factor,
    isVolume,
  };
}

/** Metric units come first because labels round the others. GRM, MLT, OZA and ONZ are GS1 codes. */
const MEASURE_UNITS = [
  defineMeasureUnit('g|gr|gm|grm|grams?|grammes?|г|гр', 1, false),
  defineMeasureUnit('ml|mlt|мл', 1, true),
  defineMeasureUnit('kg|кг', 1000, false),
  defineMeasureUnit('cl', 10, true),
  defineMeasureUnit('dl', 100, true),
  defineMeasureUnit('l|lt|lit(?:er|re|ro)s?|л', 1000, true),
  defineMeasureUnit(String.raw`fl\.?\s*oz|oza`, MILLILITERS_PER_FLUID_OUNCE, true),
  defineMeasureUnit('oz|onz', GRAMS_PER_OUNCE, false),
  defineMeasureUnit('lbs?', KILOGRAMS_PER_POUND * 1000, false),
];

/** Finds the mass or volume in label text such as "2 tbsp (37 g)" or "0,33 L". */
export function parseMeasure(value: unknown): Measure | null {
  // "1 lb 4 oz" is dropped, because either half alone would be wrong.
  const text = readText(value)
    .slice(0, MAX_MEASURE_LENGTH)
    .replace(/\d+\s*lbs?\.?\s*[\d.]+\s*oz/i, '');
  for (const { pattern, factor, isVolume } of text ? MEASURE_UNITS : []) {
    const quantity = parseDecimal(pattern.exec(text)?.[1] ?? '');
    if (quantity) return { quantity: roundTo(quantity * factor, 2), isVolume };
  }
  return null;
}

/**
 * Derives the basis of a label and its units. The serving decides the basis; a package measured
 * the other way (ice cream sold by volume) is omitted because the density is unknown.
 */
export function buildLabelUnits(
  serving: Measure | null,
  packageSize: Measure | null,
  isLiquid = (serving ?? packageSize)?.isVolume ?? false,
): { isLiquid: boolean; units: FoodUnit[] } {
  const units: FoodUnit[] = [];
  if (serving?.isVolume === isLiquid) units.push({ key: 'serving', grams: serving.quantity });
  if (packageSize?.isVolume === isLiquid)
    units.push({ key: 'package', grams: packageSize.quantity });
  return { isLiquid, units };
}

/** Returns `value` as one line of storable text with HTML entities decoded, or an empty string. */
export function readText(value: unknown): string {
  if (typeof value === 'number') return String(value);
  if (typeof value !== 'string' || value === '') return '';
  return decodeHTMLStrict(value)
    .normalize('NFC')
    .replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ')
    .trim();
}

/** Returns null for an absent `value` and NaN for one that is not an unambiguous number. */
export function readNumber(value: unknown): number | null {
  if (typeof value === 'number') return value;
  if (value === undefined || value === null || value === '') return null;
  if (typeof value !== 'string') return NaN;
  return /^-?[\d.]+(e[+-]?\d+)?$/i.test(value) ? Number(value) : (parseDecimal(value) ?? NaN);
}

/** Returns `value` as an integer from 0 to `maximum`; anything else gives 0. */
export function readCount(value: unknown, maximum = Number.MAX_SAFE_INTEGER): number {
  const count = readNumber(value) ?? 0;
  return Number.isInteger(count) && count > 0 && count <= maximum ? count : 0;
}

export function convertToKcal(kilojoules: number | null): number | null {
  return kilojoules === null ? null : kilojoules / KILOJOULES_PER_KCAL;
}

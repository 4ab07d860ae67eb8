import type { Language } from '../../platform/common/language';
import { roundTo } from '../../platform/common/numbers';

const FRACTIONS = [
  [0, ''],
  [1 / 8, '⅛'],
  [1 / 4, '¼'],
  [1 / 3, '⅓'],
  [1 / 2, '½'],
  [2 / 3, '⅔'],
  [3 / 4, '¾'],
  [1, ''],
] as const;
const MIN_FRACTION = 1 / 8;
const DECIMAL_UNITS: readonly (string | null)[] = ['g', 'kg', 'ml', 'l'];

export interface FormattedQuantity {
  text: string;
  /** The rounded value that `text` stands for. */
  value: number;
}

function formatFraction(quantity: number): FormattedQuantity {
  const wholePart = Math.floor(quantity);
  const getError = (fraction: number): number => Math.abs(wholePart + fraction - quantity);
  const [fraction, symbol] = FRACTIONS.reduce((nearest, candidate) =>
    getError(candidate[0]) < getError(nearest[0]) ? candidate : nearest,
  );
  const value = wholePart + fraction;
  return { value, text: `${Math.floor(value) || ''}${symbol}` };
}

/** Writes `quantity` as a cook would: decimals for metric units, otherwise common fractions. */
export function formatQuantity(
  quantity: number,
  unit: string | null,
  language: Language,
): FormattedQuantity {
  if (quantity < 10 && !DECIMAL_UNITS.includes(unit))
    return formatFraction(Math.max(quantity, MIN_FRACTION));
  const value =
    quantity < 1 ? Number(quantity.toPrecision(2)) : roundTo(quantity, quantity < 10 ? 2 : 0);
  return { value, text: String(value).replace('.', language === 'ru' ? ',' : '.') };
}

/** For display: keeps each number on the same line as its unit, "2 ст. л." included. */
export function bindQuantitiesToUnits(text: string): string {
  return text.replace(/[\d¼-¾⅐-⅞] (?:(?:ст|ч)\. (?=л))?/g, (quantity) =>
    quantity.replace(/ /g, '\u00a0'),
  );
}

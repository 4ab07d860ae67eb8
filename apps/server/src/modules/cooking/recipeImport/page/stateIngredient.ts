import { roundTo } from '@tarelka/core/platform/common/numbers';

const PIECE_UNIT = /^(pieces?|pcs?|each|ea|stk?|stück|stuks?|шт)?\.?$/i;
const SMALL_METRIC_UNIT = /^(g|grams?|[mcd]l|(milli|centi|deci)lit\w+|г|мл)\.?$/i;
const MIN_FRACTION_COUNT = 3;
const ROUNDING_TOLERANCE = 0.03;

/** The singular and the plural; the plural is empty when the state has none. */
export type NounForms = [string, string];

/** An ingredient that application state holds as separate fields. */
export interface StateIngredient {
  quantity: number | string;
  unit: NounForms;
  prefix: string;
  name: NounForms;
  suffix: string;
}

function isMultipleOfHalf(quantity: number): boolean {
  return Math.abs(quantity - Math.round(quantity * 2) / 2) < ROUNDING_TOLERANCE;
}

/**
 * True when the quantities were divided by `servings`, for the page's script to multiply back.
 * Fractions of spoons and cups are ordinary, so only pieces and small metric units are evidence.
 */
export function hasPerServingQuantities(
  ingredients: readonly StateIngredient[],
  servings: number,
): boolean {
  const listQuantities = (unitPattern: RegExp): number[] =>
    ingredients.flatMap(({ quantity, unit }) =>
      typeof quantity === 'number' && unitPattern.test(unit[0]) ? quantity : [],
    );
  const fractions = [PIECE_UNIT, SMALL_METRIC_UNIT]
    .flatMap(listQuantities)
    .filter((quantity) => !Number.isInteger(quantity));
  return (
    ingredients.every(({ quantity }) => typeof quantity === 'number' || quantity === '') &&
    fractions.length >= MIN_FRACTION_COUNT &&
    !fractions.every(isMultipleOfHalf) &&
    fractions.every((quantity) => isMultipleOfHalf(quantity * servings))
  );
}

/** Joins the fields into a line, with a numeric quantity multiplied by `factor`. */
export function formatStateIngredient(
  { quantity, unit, prefix, name, suffix }: StateIngredient,
  factor: number,
): string {
  const amount = typeof quantity === 'number' ? roundTo(quantity * factor, 2) : quantity;
  const inflectNoun = ([singular, plural]: NounForms): string =>
    (Number(amount) > 1 && plural) || singular;
  const isCounted = PIECE_UNIT.test(unit[0]) && name[1] !== '';
  const words = isCounted ? [prefix, inflectNoun(name)] : [inflectNoun(unit), prefix, name[0]];
  return [amount, ...words, suffix].join(' ');
}

import type { Catalog } from '../../food/catalog/catalogTypes';
import type { Food } from '../../food/foods/food';
import { computeLineGrams, parseIngredientLine } from '../../food/parsing/parseIngredientLine';
import type { ParserOptions } from '../../food/parsing/parserTypes';
import { roundTo } from '../../platform/common/numbers';
import { splitLineFoods } from './lineParts';
import { isLineUncertain } from './lineUncertainty';
import {
  RECIPE_GRAMS_RANGE,
  type EatenPart,
  type RecipeFood,
  type RecipeIngredient,
} from './recipe';

/** A line that offers a substitute for its neighbor. */
const ALTERNATIVE_LINE = /^\(?(or|или|либо) | (or|или|либо):?$/i;
const SECTION_HEADING_PATTERN = /^(\D.{0,198}):$/;

export function createFoodSnapshot({ id, name, per100g }: Food): RecipeFood {
  return { id, name, per100g };
}

/** Returns the part of a line that adds nothing to the dish, whatever the steps say. */
function findExcludedPart(line: string, isEquipment: boolean): EatenPart | null {
  if (isEquipment) return { share: 0, reason: 'notFood' };
  return ALTERNATIVE_LINE.test(line) ? { share: 0, reason: 'alternative' } : null;
}

/** Parses `line` and matches its food. */
export function matchIngredientLine(line: string, options: ParserOptions): RecipeIngredient {
  const parsed = parseIngredientLine(line, options);
  const { quantity, unit, grams, food } = parsed;
  const eaten = findExcludedPart(line, parsed.isEquipment);
  return {
    line,
    section: null,
    quantity,
    unit,
    grams,
    food: food && createFoodSnapshot(food),
    ...(eaten && { eaten }),
    ...(isLineUncertain(line, parsed) && { isUncertain: true }),
  };
}

/** Matches `line`, or each part of a line that gives amounts of several foods: "1 carrot and 1 leek". */
export function matchLineFoods(line: string, options: ParserOptions): RecipeIngredient[] {
  const parts = splitLineFoods(line, options).map((text) => matchIngredientLine(text, options));
  // A list without amounts, such as "salt and pepper", adds nothing and keeps its wording.
  const isUnmeasuredList =
    parts.length > 1 && parts.every(({ quantity, unit }) => !quantity && !unit);
  return isUnmeasuredList ? [matchIngredientLine(line, options)] : parts;
}

/** Matches each non-empty line. A line that ends in ":" is the section of the lines below it. */
export function matchIngredientLines(
  lines: readonly string[],
  options: ParserOptions,
  initialSection: string | null = null,
): RecipeIngredient[] {
  let section = initialSection;
  return lines.flatMap((text) => {
    const line = text.replace(/^\s*(?:[-–—*]\s|[•·▢□☐])/, '').trim();
    const heading = SECTION_HEADING_PATTERN.exec(line)?.[1]?.trim();
    if (heading) section = heading;
    if (heading || line === '') return [];
    return matchLineFoods(line, options).map((ingredient) => ({ ...ingredient, section }));
  });
}

/** Applies an edited `line`. While it names the same food, the user's corrections carry over. */
export function reviseIngredientLine(
  ingredient: RecipeIngredient,
  line: string,
  options: ParserOptions,
): RecipeIngredient {
  const revised = { ...matchIngredientLine(line, options), section: ingredient.section };
  if (matchLineFoods(line, options).length > 1) return { ...revised, isUncertain: true };
  const previous = parseIngredientLine(ingredient.line, options);
  const isSameFood = revised.food
    ? revised.food.id === previous.food?.id
    : parseIngredientLine(line).name === previous.name;
  if (!isSameFood) return revised;
  const isMassCorrected = ingredient.grams !== previous.grams;
  const hasSameMeasure =
    revised.unit === previous.unit && (revised.quantity === null) === (previous.quantity === null);
  const factor = (revised.quantity ?? 1) / (previous.quantity ?? 1);
  const scaledGrams = roundTo((ingredient.grams ?? Infinity) * factor, 2);
  return {
    ...revised,
    ...(ingredient.eaten?.reason === 'manual' && { eaten: ingredient.eaten }),
    ...(ingredient.isUncertain === false && { isUncertain: false }),
    food: ingredient.food ?? revised.food,
    grams:
      isMassCorrected && hasSameMeasure && scaledGrams <= RECIPE_GRAMS_RANGE.max
        ? scaledGrams
        : revised.grams,
  };
}

/** Splits an ingredient whose line was edited into several foods, unless the user then corrected it. */
export function splitRevisedIngredient(
  ingredient: RecipeIngredient,
  options: ParserOptions,
): RecipeIngredient[] {
  const { line, section, isUncertain } = ingredient;
  const parts = isUncertain ? matchLineFoods(line, options) : [];
  return parts.length > 1 ? parts.map((part) => ({ ...part, section })) : [ingredient];
}

/** Sets the food that the user picked, and converts the amount of the line to grams of it. */
export function assignIngredientFood(
  ingredient: RecipeIngredient,
  food: Food,
  catalog: Catalog,
): RecipeIngredient {
  const { eaten, ...wholeIngredient } = ingredient;
  return {
    ...(eaten?.reason === 'notFood' ? wholeIngredient : ingredient),
    isUncertain: false,
    food: createFoodSnapshot(food),
    grams: computeLineGrams(ingredient.line, food, catalog) ?? ingredient.grams,
  };
}

/** Sets the share of the mass that is eaten. A null `share` returns to the inferred one. */
export function assignEatenShare(
  ingredient: RecipeIngredient,
  share: number | null,
  options: ParserOptions,
): RecipeIngredient {
  if (share !== null) return { ...ingredient, eaten: { share, reason: 'manual' } };
  const { eaten, ...wholeIngredient } = ingredient;
  const { line, food } = ingredient;
  const excludedPart = findExcludedPart(
    line,
    !food && parseIngredientLine(line, options).isEquipment,
  );
  return excludedPart ? { ...ingredient, eaten: excludedPart } : wholeIngredient;
}

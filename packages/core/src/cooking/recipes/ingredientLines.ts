import type { Food } from '../../food/foods/food';
import { computeLineGrams, parseIngredientLine } from '../../food/parsing/parseIngredientLine';
import type { ParserOptions } from '../../food/parsing/parserTypes';
import { roundTo } from '../../platform/common/numbers';
import { isLineUncertain } from './lineUncertainty';
import { RECIPE_GRAMS_RANGE, type RecipeFood, type RecipeIngredient } from './recipe';

const EQUIPMENT_PART = { share: 0, reason: 'notFood' } as const;
const SECTION_HEADING_PATTERN = /^(\D.{0,198}):$/;

export function createFoodSnapshot({ id, name, per100g }: Food): RecipeFood {
  return { id, name, per100g };
}

/** Parses `line` and matches its food. */
export function matchIngredientLine(line: string, options: ParserOptions): RecipeIngredient {
  const parsed = parseIngredientLine(line, options);
  const { quantity, unit, grams, food } = parsed;
  return {
    line,
    section: null,
    quantity,
    unit,
    grams,
    food: food && createFoodSnapshot(food),
    ...(parsed.isEquipment && { eaten: EQUIPMENT_PART }),
    ...(isLineUncertain(line, parsed) && { isUncertain: true }),
  };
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
    return heading || line === '' ? [] : { ...matchIngredientLine(line, options), section };
  });
}

/** Applies an edited `line`. While it names the same food, the user's corrections carry over. */
export function reviseIngredientLine(
  ingredient: RecipeIngredient,
  line: string,
  options: ParserOptions,
): RecipeIngredient {
  const revised = { ...matchIngredientLine(line, options), section: ingredient.section };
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

/** Sets the food that the user picked, and converts the amount of the line to grams of it. */
export function assignIngredientFood(ingredient: RecipeIngredient, food: Food): RecipeIngredient {
  const { eaten, ...wholeIngredient } = ingredient;
  return {
    ...(eaten?.reason === 'notFood' ? wholeIngredient : ingredient),
    isUncertain: false,
    food: createFoodSnapshot(food),
    grams: computeLineGrams(ingredient.line, food) ?? ingredient.grams,
  };
}

/** Sets the share of the mass that is eaten. A null `share` returns to the inferred one. */
export function assignEatenShare(
  ingredient: RecipeIngredient,
  share: number | null,
): RecipeIngredient {
  if (share !== null) return { ...ingredient, eaten: { share, reason: 'manual' } };
  const { eaten, ...wholeIngredient } = ingredient;
  return !ingredient.food && parseIngredientLine(ingredient.line).isEquipment
    ? { ...ingredient, eaten: EQUIPMENT_PART }
    : wholeIngredient;
}

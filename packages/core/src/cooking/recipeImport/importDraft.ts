import { MEALS, type Meal } from '../../diary/entries/meals';
import type { Catalog } from '../../food/catalog/catalogTypes';
import { MAX_INGREDIENT_COUNT } from '../../food/foods/food';
import { MAX_NAME_LENGTH } from '../../platform/common/language';
import { clampNumber } from '../../platform/common/numbers';
import { capitalizeText } from '../../platform/common/text';
import { applyCookingMethod } from '../recipes/cookingMethod';
import { matchLineFoods } from '../recipes/ingredientLines';
import {
  createEmptyContent,
  RECIPE_LIMITS,
  RECIPE_MINUTES_RANGE,
  RECIPE_SERVINGS_RANGE,
  type RecipeContent,
} from '../recipes/recipe';
import { detectRecipeLanguage } from '../recipes/recipeLanguage';
import type { ImportResult } from './endpoints';
import type { ExtractedRecipe, IngredientText } from './extractedRecipe';
import {
  isListSubheading,
  isSubheading,
  removeStepNumber,
  removeTrailingColon,
} from './lineFeatures';
import { extractProseIngredients } from './proseIngredients';
import { splitRunOnSteps } from './runOnSteps';
import { getSectionKind } from './sectionHeadings';
import { splitNumberedSteps } from './textLines';

const MAX_IMPORTED_TAG_COUNT = 4;
/** Shorter words in capitals are abbreviations, such as MSG and EVOO. */
const UPPER_CASE_HEADING = new RegExp(String.raw`^[\p{Lu} &'-]{5,40}$`, 'u');
const LOWER_CASE_LETTER = new RegExp(String.raw`\p{Ll}`, 'u');
const MEAL_CATEGORIES: Record<Meal, RegExp> = {
  breakfast: /^(breakfast|brunch|завтрак)/i,
  lunch: /^(lunch|main|обед|вторые блюда|основн)/i,
  dinner: /^(dinner|supper|main|entr[eé]e|ужин|вторые блюда|основн)/i,
  snack: /^(snack|перекус)/i,
};

/** Shortens `text` and removes the characters that a database cannot store. */
export function sanitizeText(text: string, maxLength: number): string {
  return text
    .slice(0, maxLength)
    .replace(/[\uD800-\uDFFF]/gu, '')
    .replaceAll('\0', '')
    .trim();
}

/** Markup has no element for a subheading, so sites list it as an ingredient. */
function applySubheadings(ingredients: readonly IngredientText[]): IngredientText[] {
  let subheading = '';
  return ingredients.flatMap((ingredient, index) => {
    const line = sanitizeText(ingredient.line, RECIPE_LIMITS.lineLength);
    const nextLine = ingredients[index + 1]?.line;
    const isUpperCaseHeading =
      UPPER_CASE_HEADING.test(line) && LOWER_CASE_LETTER.test(nextLine ?? '');
    const isSubheading = isUpperCaseHeading || isListSubheading(line, nextLine !== undefined);
    if (isSubheading) subheading = removeTrailingColon(line);
    const heading = sanitizeText(ingredient.section ?? subheading, MAX_NAME_LENGTH);
    const section =
      (UPPER_CASE_HEADING.test(heading) ? capitalizeText(heading.toLowerCase()) : heading) || null;
    return line && !isSubheading ? { line, section } : [];
  });
}

/** Joins a step such as "For the sauce:" to the step that it introduces. */
function joinStepSubheadings(steps: readonly string[]): string[] {
  const isHeading = (index: number): boolean =>
    index < steps.length - 1 &&
    isSubheading(steps[index] ?? '') &&
    !isSubheading(steps[index + 1] ?? '');
  return steps.flatMap((step, index) => {
    if (isHeading(index)) return [];
    return isHeading(index - 1) ? `${removeTrailingColon(steps[index - 1] ?? '')}: ${step}` : step;
  });
}

function normalizeSteps(steps: readonly string[]): string[] {
  const maxLength = RECIPE_LIMITS.stepLength;
  const chunkPattern = new RegExp(`[^]{1,${maxLength - 2}}(?:$|[.!?] )|[^]{1,${maxLength}}`, 'g');
  const texts = steps
    .flatMap(splitNumberedSteps)
    .map(removeStepNumber)
    .filter((step) => step && getSectionKind(step) !== 'steps');
  return splitRunOnSteps(joinStepSubheadings(texts))
    .flatMap((step) => step.match(chunkPattern) ?? [])
    .map((step) => sanitizeText(step, maxLength))
    .filter(Boolean);
}

function listTags(categories: readonly string[]): string[] {
  const tags = categories
    .filter((category) => category.length <= RECIPE_LIMITS.tagLength)
    .filter((category) => !MEALS.some((meal) => MEAL_CATEGORIES[meal].test(category)))
    .map((category) => sanitizeText(category.toLowerCase(), RECIPE_LIMITS.tagLength));
  return [...new Set(tags)].filter(Boolean).slice(0, MAX_IMPORTED_TAG_COUNT);
}

/** Fits `source` to the limits of a recipe and matches its ingredients to `catalog`. */
export function createImportDraft(
  source: { recipe: ExtractedRecipe; isTruncated?: boolean },
  catalog: Catalog,
): Pick<ImportResult, 'recipe' | 'warnings'> {
  const extracted = source.recipe;
  const { servings, minutes, categories, nutrition } = extracted;
  const language = detectRecipeLanguage({ ...extracted, language: 'en' });
  const steps = normalizeSteps(extracted.steps);
  const listedIngredients = applySubheadings(extracted.ingredients);
  const ingredients =
    listedIngredients.length > 0
      ? listedIngredients
      : extractProseIngredients(steps.slice(0, RECIPE_LIMITS.stepCount), { catalog, language });
  const matchedIngredients = ingredients
    .slice(0, MAX_INGREDIENT_COUNT + 1)
    .flatMap(({ line, section }) =>
      matchLineFoods(line, { catalog, language }).map((ingredient) => ({ ...ingredient, section })),
    );
  const recipe: RecipeContent = {
    ...createEmptyContent(language),
    ...(servings && {
      servings: clampNumber(servings, RECIPE_SERVINGS_RANGE.min, RECIPE_SERVINGS_RANGE.max),
    }),
    title: sanitizeText(extracted.title, MAX_NAME_LENGTH),
    minutes: minutes && minutes <= RECIPE_MINUTES_RANGE.max ? minutes : null,
    meals: MEALS.filter((meal) => categories.some((name) => MEAL_CATEGORIES[meal].test(name))),
    tags: listTags(categories),
    sourceAuthor: sanitizeText(extracted.author ?? '', MAX_NAME_LENGTH) || null,
    publishedNutrition: nutrition
      ? { ...nutrition, servings: servings || null, isSelected: null }
      : null,
    ingredients: matchedIngredients.slice(0, MAX_INGREDIENT_COUNT),
    steps: steps.slice(0, RECIPE_LIMITS.stepCount),
  };
  const isTruncated =
    source.isTruncated ||
    matchedIngredients.length > recipe.ingredients.length ||
    steps.length > recipe.steps.length ||
    extracted.ingredients.some(({ line }) => line.length > RECIPE_LIMITS.lineLength);
  const warnings: ImportResult['warnings'] = [];
  if (ingredients.length === 0) warnings.push('missingIngredients');
  else if (listedIngredients.length === 0) warnings.push('ingredientsFromSteps');
  if (extracted.hasScaledAmounts) warnings.push('scaledAmounts');
  if (steps.length === 0) warnings.push('missingSteps');
  if (!servings) warnings.push('missingServings');
  if (extracted.hasServingsRange) warnings.push('servingsRange');
  if (isTruncated) warnings.push('truncated');
  return { recipe: { ...recipe, ingredients: applyCookingMethod(recipe, catalog) }, warnings };
}

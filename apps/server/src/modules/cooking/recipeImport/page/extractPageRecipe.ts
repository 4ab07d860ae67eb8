import {
  EMPTY_RECIPE,
  isCompleteRecipe,
  mergeRecipes,
  type ExtractedRecipe,
  type IngredientText,
} from '@tarelka/core/cooking/recipeImport/extractedRecipe';
import {
  hasCookingInstruction,
  hasLeadingQuantity,
  hasMeasure,
} from '@tarelka/core/cooking/recipeImport/lineFeatures';
import { RECIPE_LIMITS } from '@tarelka/core/cooking/recipes/recipe';
import { listApplicationStateRecipes } from './applicationStateRecipe';
import { listEmbeddedObjects, listJsonLdObjects, type JsonObject } from './embeddedJson';
import { listMicrodataItems } from './microdata';
import { computeWordOverlap, keepLettersAndDigits, listWords, type Page } from './parsePage';
import { removeTitleSuffix } from './pageTitle';
import { hasSchemaType, readSchemaRecipe } from './schemaRecipe';
import { readStructureRecipe } from './structureRecipe';

const MIN_STEPS_LENGTH = 12;
const MAX_SUMMARY_LENGTH = 160;
const MIN_SAME_RECIPE_OVERLAP = 0.4;
const MIN_REORDERED_LINE_COUNT = 3;
const MAX_COMPARED_LINE_COUNT = 40;
const DIET_QUALIFIER = /^(?:\w+[ -]free|vegan|vegetarian|keto|low[ -](?:carb|fat)|постн[а-я]+) /i;

function listSchemaRecipes(objects: readonly JsonObject[]): ExtractedRecipe[] {
  return objects.filter((object) => hasSchemaType(object, 'recipe')).map(readSchemaRecipe);
}

/** A page may also embed related recipes; its own is the one that its heading names. */
function selectMainRecipe(recipes: readonly ExtractedRecipe[], pageTitle: string): ExtractedRecipe {
  const completeRecipes = recipes.filter(isCompleteRecipe);
  const titleKey = keepLettersAndDigits(pageTitle);
  return (
    completeRecipes.find(({ title }) => keepLettersAndDigits(title) === titleKey) ??
    completeRecipes.find(({ title }) => computeWordOverlap(title, pageTitle) > 0.5) ??
    completeRecipes[0] ??
    recipes.reduce(mergeRecipes, EMPTY_RECIPE)
  );
}

function joinLines(ingredients: readonly IngredientText[]): string {
  return ingredients.map(({ line }) => line).join(' ');
}

/** True when `markup` describes a linked recipe, and `visible` the page's own. */
function isOtherRecipe(markup: ExtractedRecipe, visible: ExtractedRecipe): boolean {
  return (
    markup.title !== '' &&
    markup.ingredients.length > 0 &&
    computeWordOverlap(markup.title, visible.title) === 0 &&
    computeWordOverlap(joinLines(markup.ingredients), joinLines(visible.ingredients)) <
      MIN_SAME_RECIPE_OVERLAP
  );
}

function readMarkupRecipe(page: Page, visible: ExtractedRecipe): ExtractedRecipe {
  const isVisibleUsable =
    isCompleteRecipe(visible) && computeShare(visible.ingredients, hasLeadingQuantity) > 0.5;
  const isOwnRecipe = (recipe: ExtractedRecipe): boolean =>
    !isVisibleUsable || !isOtherRecipe(recipe, visible);
  const readers = [
    () => listSchemaRecipes(listJsonLdObjects(page)),
    () => listSchemaRecipes(listMicrodataItems(page)),
    () => {
      const objects = listEmbeddedObjects(page, /ingredient/i);
      // The visible text words its lines better than fields joined from application state.
      return [
        ...listSchemaRecipes(objects),
        ...(isVisibleUsable ? [] : listApplicationStateRecipes(objects)),
      ];
    },
  ];
  return readers.reduce(
    (recipe, listRecipes) =>
      isCompleteRecipe(recipe)
        ? recipe
        : mergeRecipes(recipe, selectMainRecipe(listRecipes().filter(isOwnRecipe), visible.title)),
    EMPTY_RECIPE,
  );
}

function computeShare(
  ingredients: readonly IngredientText[],
  isMatch: (line: string) => boolean,
): number {
  return ingredients.filter(({ line }) => isMatch(line)).length / Math.max(1, ingredients.length);
}

function listLineWords(ingredients: readonly IngredientText[]): string[][] {
  return ingredients
    .filter(({ line }) => hasLeadingQuantity(line))
    .slice(0, MAX_COMPARED_LINE_COUNT)
    .map(({ line }) => [...new Set(listWords(line.slice(0, RECIPE_LIMITS.lineLength)))]);
}

/** Counts the lines of `visible` whose words `markup` has in another order, that of its database fields. */
function countReorderedLines(
  markup: readonly IngredientText[],
  visible: readonly IngredientText[],
): number {
  const markupLines = listLineWords(markup);
  return listLineWords(visible).filter((words) =>
    markupLines.some((markupWords) => {
      const sharedWords = markupWords.filter((word) => words.includes(word));
      return sharedWords.length === words.length && sharedWords.join() !== words.join();
    }),
  ).length;
}

/** True when `visible` starts with `markup` and continues with other measured ingredients. */
function isListPrefix(
  markup: readonly IngredientText[],
  visible: readonly IngredientText[],
): boolean {
  const remainder = visible.slice(markup.length);
  return (
    keepLettersAndDigits(joinLines(markup)) ===
      keepLettersAndDigits(joinLines(visible.slice(0, markup.length))) &&
    computeShare(remainder, hasMeasure) > 0.5 &&
    computeWordOverlap(joinLines(remainder), joinLines(markup)) < 0.6
  );
}

/** Markup often omits amounts, units, subheadings and later groups, or joins every ingredient into one string. */
function selectIngredients(markup: IngredientText[], visible: IngredientText[]): IngredientText[] {
  if (visible.length < 0.7 * markup.length) return markup;
  const isMissingAmounts = [hasLeadingQuantity, (line: string) => /\p{N}/u.test(line)].some(
    (isMatch) => computeShare(markup, isMatch) < 0.25 && computeShare(visible, isMatch) >= 0.5,
  );
  if (isMissingAmounts || (markup.length === 1 && visible.length > 2)) return visible;
  if (markup.length !== visible.length) return isListPrefix(markup, visible) ? visible : markup;
  if (computeShare(markup, hasMeasure) === 0 && computeShare(visible, hasMeasure) >= 0.5)
    return visible;
  if (countReorderedLines(markup, visible) >= MIN_REORDERED_LINE_COUNT) return visible;
  return markup.map(({ line }, index) => ({ line, section: visible[index]?.section ?? null }));
}

/** Markup sometimes holds only the first steps, their first words or a summary. */
function selectSteps(markup: string[], visible: string[]): string[] {
  const markupText = keepLettersAndDigits(markup.join(''));
  const visibleText = keepLettersAndDigits(visible.join(''));
  const isEllipsized =
    markup.filter((step) => /(?:\.{3}|…)$/.test(step)).length > markup.length / 2;
  if (isEllipsized && visibleText.length > markupText.length) return visible;
  const isSummary =
    markup.length === 1 &&
    markupText.length <= MAX_SUMMARY_LENGTH &&
    visible.length > 2 &&
    !markup.some(hasCookingInstruction);
  const isTruncated = markupText.length < MIN_STEPS_LENGTH || visibleText.startsWith(markupText);
  return (isSummary || isTruncated) && visibleText.length > 2 * markupText.length
    ? visible
    : markup;
}

/** Markup may shorten the heading, but the diet that a recipe suits is worth keeping. */
function selectTitle(markup: string, visible: string): string {
  const isShortened =
    keepLettersAndDigits(visible.replace(DIET_QUALIFIER, '')) === keepLettersAndDigits(markup);
  return isShortened && DIET_QUALIFIER.test(visible) ? visible : markup;
}

/** Reads JSON-LD, microdata and embedded JSON, and completes them from the page's structure. */
export function extractPageRecipe(page: Page): ExtractedRecipe {
  const visible = readStructureRecipe(page);
  const markup = readMarkupRecipe(page, visible);
  const ingredients = selectIngredients(markup.ingredients, visible.ingredients);
  const recipe = mergeRecipes(
    {
      ...markup,
      title: selectTitle(removeTitleSuffix(markup.title, page), visible.title),
      ingredients,
      steps: selectSteps(markup.steps, visible.steps),
    },
    visible,
  );
  // Numbered instructions alone also occur on pages that have nothing to do with food.
  const isRecipePage =
    recipe.ingredients.length > 0 || markup.title !== '' || markup.steps.length > 0;
  return isRecipePage ? recipe : { ...recipe, steps: [] };
}

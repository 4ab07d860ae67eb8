import {
  EMPTY_RECIPE,
  isCompleteRecipe,
  mergeRecipes,
  type ExtractedRecipe,
  type IngredientText,
} from '@tarelka/core/cooking/recipeImport/extractedRecipe';
import { hasLeadingQuantity } from '@tarelka/core/cooking/recipeImport/lineFeatures';
import { RECIPE_LIMITS } from '@tarelka/core/cooking/recipes/recipe';
import { listApplicationStateRecipes } from './applicationStateRecipe';
import {
  listEmbeddedObjects,
  listJsonObjects,
  parseMalformedJson,
  type JsonObject,
} from './embeddedJson';
import { listMicrodataItems } from './microdata';
import { keepLettersAndDigits, type Page } from './parsePage';
import { hasSchemaType, readSchemaRecipe } from './schemaRecipe';
import { readStructureRecipe } from './structureRecipe';

const MIN_STEPS_LENGTH = 12;
const MIN_REORDERED_LINE_COUNT = 3;
const MAX_COMPARED_LINE_COUNT = 40;
const DIET_QUALIFIER = /^(?:\w+[ -]free|vegan|vegetarian|keto|low[ -](?:carb|fat)|постн[а-я]+) /i;

function listSchemaRecipes(objects: readonly JsonObject[]): ExtractedRecipe[] {
  return objects.filter((object) => hasSchemaType(object, 'recipe')).map(readSchemaRecipe);
}

function listJsonLdObjects(page: Page): JsonObject[] {
  return listJsonObjects(
    page.scripts
      .filter(
        ({ attributes, text }) => attributes.type?.includes('ld+json') && /recipe/i.test(text),
      )
      .map(({ text }) => parseMalformedJson(text)),
  );
}

/** A page may also embed related recipes; its own is the one that its heading names. */
function selectMainRecipe(recipes: readonly ExtractedRecipe[], pageTitle: string): ExtractedRecipe {
  const completeRecipes = recipes.filter(isCompleteRecipe);
  const titleKey = keepLettersAndDigits(pageTitle);
  return (
    completeRecipes.find(({ title }) => keepLettersAndDigits(title) === titleKey) ??
    completeRecipes[0] ??
    recipes.reduce(mergeRecipes, EMPTY_RECIPE)
  );
}

function readMarkupRecipe(page: Page, visible: ExtractedRecipe): ExtractedRecipe {
  const readers = [
    () => listSchemaRecipes(listJsonLdObjects(page)),
    () => listSchemaRecipes(listMicrodataItems(page)),
    () => {
      const objects = listEmbeddedObjects(page, /ingredient/i);
      // The visible text words its lines better than fields joined from application state.
      const isVisibleUsable =
        isCompleteRecipe(visible) && computeShare(visible.ingredients, hasLeadingQuantity) > 0.5;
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
        : mergeRecipes(recipe, selectMainRecipe(listRecipes(), visible.title)),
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
    .map(({ line }) => [
      ...new Set(
        line
          .slice(0, RECIPE_LIMITS.lineLength)
          .toLowerCase()
          .match(/[\p{L}\p{N}]+/gu),
      ),
    ]);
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

/** Markup often omits amounts and subheadings, or joins every ingredient into one string. */
function selectIngredients(markup: IngredientText[], visible: IngredientText[]): IngredientText[] {
  if (visible.length < 0.7 * markup.length) return markup;
  const isMissingAmounts = [hasLeadingQuantity, (line: string) => /\p{N}/u.test(line)].some(
    (isMatch) => computeShare(markup, isMatch) < 0.25 && computeShare(visible, isMatch) >= 0.5,
  );
  if (isMissingAmounts || (markup.length === 1 && visible.length > 2)) return visible;
  if (markup.length !== visible.length) return markup;
  if (countReorderedLines(markup, visible) >= MIN_REORDERED_LINE_COUNT) return visible;
  return markup.map(({ line }, index) => ({ line, section: visible[index]?.section ?? null }));
}

/** Markup sometimes holds only the first steps. */
function selectSteps(markup: string[], visible: string[]): string[] {
  const markupText = keepLettersAndDigits(markup.join(''));
  const visibleText = keepLettersAndDigits(visible.join(''));
  const isTruncated = markupText.length < MIN_STEPS_LENGTH || visibleText.startsWith(markupText);
  return isTruncated && visibleText.length > 2 * markupText.length ? visible : markup;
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
      title: selectTitle(markup.title, visible.title),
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

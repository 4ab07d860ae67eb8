import {
  EMPTY_RECIPE,
  isCompleteRecipe,
  mergeRecipes,
  type ExtractedRecipe,
} from '@tarelka/core/cooking/recipeImport/extractedRecipe';
import {
  hasCookingInstruction,
  hasLeadingQuantity,
  hasMeasure,
} from '@tarelka/core/cooking/recipeImport/lineFeatures';
import { listApplicationStateRecipes } from './applicationStateRecipe';
import { listEmbeddedObjects, listJsonLdObjects, type JsonObject } from './embeddedJson';
import { completeIngredients, completeSteps, joinLines } from './markupCompletion';
import { listMicrodataItems } from './microdata';
import { computeWordOverlap, keepLettersAndDigits, type Page } from './parsePage';
import { selectTitle } from './pageTitle';
import { hasSchemaType, readSchemaRecipe } from './schemaRecipe';
import { readStructureRecipe } from './structureRecipe';

const MIN_SAME_RECIPE_OVERLAP = 0.4;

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
    isCompleteRecipe(visible) &&
    visible.ingredients.filter(({ line }) => hasLeadingQuantity(line)).length >
      visible.ingredients.length / 2;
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

/** Reads JSON-LD, microdata and embedded JSON, and completes them from the page's structure. */
export function extractPageRecipe(page: Page): ExtractedRecipe {
  const visible = readStructureRecipe(page);
  const markup = readMarkupRecipe(page, visible);
  const ingredients = completeIngredients(
    markup.ingredients,
    visible.ingredients,
    markup.steps.length > 0 ? markup.steps : visible.steps,
  );
  const recipe = mergeRecipes(
    {
      ...markup,
      title: selectTitle(markup.title, visible.title, page),
      ingredients,
      steps: completeSteps(markup.steps, visible.steps),
    },
    visible,
  );
  // Numbered instructions alone also occur on pages that have nothing to do with food.
  const isRecipePage =
    recipe.ingredients.length > 0 ||
    markup.title !== '' ||
    markup.steps.length > 0 ||
    recipe.steps.some((step) => hasMeasure(step) && hasCookingInstruction(step));
  return isRecipePage ? recipe : { ...recipe, steps: [] };
}

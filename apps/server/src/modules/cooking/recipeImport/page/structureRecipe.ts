import type { ExtractedRecipe } from '@tarelka/core/cooking/recipeImport/extractedRecipe';
import { joinFactLines } from '@tarelka/core/cooking/recipeImport/factLines';
import { findRecipeFacts } from '@tarelka/core/cooking/recipeImport/recipeFacts';
import { findIngredientLists } from './ingredientList';
import { removeRepetition } from './listRepetition';
import { listPageRows } from './pageRows';
import { findTitle } from './pageTitle';
import type { Page } from './parsePage';
import { findSteps } from './stepList';

const FACT_SEARCH_ROW_COUNT = 25;

/** Reads a recipe from the visible text: headings, class names and the form of the lines. */
export function readStructureRecipe(page: Page): ExtractedRecipe {
  const rows = listPageRows(page);
  const lists = findIngredientLists(rows);
  const ingredients = lists.flatMap((list) => list.ingredients);
  const { startIndex = rows.length, endIndex = rows.length } = lists[0] ?? {};
  const nearbyRows = rows.slice(Math.max(0, startIndex - FACT_SEARCH_ROW_COUNT), endIndex + 1);
  return {
    ...findRecipeFacts(joinFactLines(nearbyRows).map(({ text }) => text)),
    title: findTitle(page, rows, startIndex),
    ingredients: ingredients.slice(0, removeRepetition(ingredients.map(({ line }) => line)).length),
    steps: findSteps(rows, lists),
    categories: [],
    imageUrl: page.metadata.get('og:image') ?? null,
  };
}

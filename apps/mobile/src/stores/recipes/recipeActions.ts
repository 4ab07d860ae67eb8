import type { DiarySection } from '@tarelka/core/diary/entry';
import { isLimitReached } from '@tarelka/core/premium/limits';
import {
  type Recipe,
  type RecipeContent,
  type SavedCollection,
} from '@tarelka/core/recipes/recipe';
import { createServingsDraft } from '@tarelka/core/recipes/recipeEntry';
import { i18n } from '../../i18n';
import { countOwnRecipes, insertRecipe, patchRecipe } from '../../repositories/recipeRepository';
import { getCurrentTime } from '../clockStore';
import { logEntries } from '../diaryStore';
import { readIsPremium, requestPremium } from '../premium/paywallStore';
import { deleteRecordsWithUndo } from '../recordActions';
import { getServices } from '../servicesStore';
import { getSession } from '../sessionStore';

/** Resolves to whether one more recipe may be saved; at the free limit it opens the paywall. */
export async function ensureRecipeCapacity(): Promise<boolean> {
  const [ownCount, isPremium] = await Promise.all([
    countOwnRecipes(getSession().records),
    readIsPremium(),
  ]);
  return !isLimitReached('savedRecipes', ownCount, isPremium) || requestPremium('savedRecipes');
}

/** Saves `content` as a new recipe. Returns its id, or null if the user declined the paywall. */
export async function createRecipe(
  content: RecipeContent,
  collection: SavedCollection = 'personal',
): Promise<string | null> {
  if (!(await ensureRecipeCapacity())) return null;
  const id = getServices().createId();
  await getSession().records.runWrite((writer) =>
    insertRecipe(writer, { ...content, id }, collection, getCurrentTime()),
  );
  return id;
}

/** Writes `patch` and, given a `collection`, moves the recipe there in the same transaction. */
export function updateRecipe(
  id: string,
  patch: Partial<RecipeContent>,
  collection?: SavedCollection,
): Promise<void> {
  return getSession().records.runWrite((writer) => patchRecipe(writer, id, patch, collection));
}

export function moveRecipe(id: string, collection: SavedCollection): Promise<void> {
  return updateRecipe(id, {}, collection);
}

export function deleteRecipe({ id, title }: Recipe): Promise<void> {
  return deleteRecordsWithUndo('recipes', [id], i18n.t('recipes:deleted', { title }));
}

/** Logs to the diary with an undo toast. Returns the entry ids. */
export function logRecipeServings(
  recipe: Recipe,
  servingCount: number,
  { date, meal }: DiarySection,
): Promise<string[]> {
  return logEntries([{ ...createServingsDraft(recipe, servingCount), date, meal }]);
}

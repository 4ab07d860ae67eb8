import { isLimitReached } from '@tarelka/core/account/premium/limits';
import { inheritRecipeSource } from '@tarelka/core/cooking/recipes/derivedRecipe';
import {
  type Recipe,
  type RecipeContent,
  type SavedCollection,
} from '@tarelka/core/cooking/recipes/recipe';
import { createServingsDraft } from '@tarelka/core/cooking/recipes/recipeEntry';
import { findRecipeCopy } from '@tarelka/core/cooking/recipes/recipeSource';
import type { DiarySection } from '@tarelka/core/diary/entries/entry';
import { i18n } from '../../../i18n';
import {
  countOwnRecipes,
  insertRecipe,
  listSavedRecipes,
  patchRecipe,
  writeRecipeEdit,
} from '../../../repositories/cooking/recipes/recipeRepository';
import { readIsPremium, requestPremium } from '../../account/premium/paywallStore';
import { logEntries } from '../../diary/entries/diaryStore';
import { getCurrentTime } from '../../platform/common/clockStore';
import { requestConfirmation } from '../../platform/common/dialogStore';
import { getServices } from '../../platform/common/servicesStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { deleteRecordsWithUndo } from '../../platform/sync/recordActions';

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

/** Like `createRecipe` for the content of a link or a post, but returns an existing copy's id. */
export async function saveRecipeCopy(content: RecipeContent): Promise<string | null> {
  const recipes = await listSavedRecipes(getSession().records);
  return findRecipeCopy(recipes, content.sourceRecipeId)?.id ?? createRecipe(content);
}

/** Writes `patch` and, given a `collection`, moves the recipe there in the same transaction. */
export function updateRecipe(
  id: string,
  patch: Partial<RecipeContent>,
  collection?: SavedCollection,
): Promise<void> {
  return getSession().records.runWrite((writer) => patchRecipe(writer, id, patch, collection));
}

/**
 * Saves the editor's `content` of `original`. If its author has withdrawn it, offers to save a
 * personal copy instead. Returns the id that was saved, or null if the user declined.
 */
export async function saveRecipeEdit(
  original: Recipe,
  content: RecipeContent,
  collection: SavedCollection,
): Promise<string | null> {
  const newCollection = collection === original.collection ? undefined : collection;
  const isWritten = await getSession().records.runWrite((writer) =>
    writeRecipeEdit(writer, original, content, newCollection),
  );
  if (isWritten) return original.id;
  const isCopyConfirmed = await requestConfirmation({
    title: i18n.t('recipes:withdrawn.title'),
    message: i18n.t('recipes:withdrawn.message'),
    confirmLabel: i18n.t('recipes:withdrawn.saveCopy'),
  });
  return isCopyConfirmed ? createRecipe(inheritRecipeSource(content, original)) : null;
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

import { useQuery } from '@tanstack/react-query';
import { lightenRecipeTask, translateRecipeTask } from '@tarelka/core/cooking/recipes/endpoints';
import type { Recipe, RecipeContent } from '@tarelka/core/cooking/recipes/recipe';
import type { IngredientChange } from '@tarelka/core/cooking/recipes/recipeChanges';
import type { Language } from '@tarelka/core/platform/common/language';
import { runAiTask } from '../../account/ai/aiActions';
import type { QueryResult } from '../../platform/sync/defineLocalQuery';
import { syncNow } from '../../platform/sync/syncStore';
import { loadRecipeBundle } from './recipeBundleStore';

/** Each run counts against the AI quota, so it happens once per visit to the screen. */
const SINGLE_RUN_OPTIONS = { staleTime: 'static', gcTime: 0, retry: false } as const;

export function getTranslationLanguage({ language }: RecipeContent): Language {
  return language === 'en' ? 'ru' : 'en';
}

async function translateRecipe(recipe: Recipe): Promise<RecipeContent | null> {
  const language = getTranslationLanguage(recipe);
  const { recipesByLanguage } = await loadRecipeBundle();
  return (
    recipesByLanguage[language].find(({ id }) => id === recipe.id) ??
    runAiTask(translateRecipeTask, { recipe, language })
  );
}

async function lightenRecipe(recipe: Recipe): Promise<IngredientChange[] | null> {
  // The server checks the changes against its copy of the avoid list.
  await syncNow();
  return (await runAiTask(lightenRecipeTask, { recipe }))?.changes ?? null;
}

/** `data` is null if the user declined the paywall. A bundled recipe needs no AI call. */
export function useRecipeTranslation(recipe: Recipe): QueryResult<RecipeContent | null> {
  return useQuery({
    ...SINGLE_RUN_OPTIONS,
    queryKey: ['recipeTranslation', recipe.id],
    queryFn: () => translateRecipe(recipe),
  });
}

/** `data` is null if the user declined the paywall. */
export function useLighterChanges(recipe: Recipe): QueryResult<IngredientChange[] | null> {
  return useQuery({
    ...SINGLE_RUN_OPTIONS,
    queryKey: ['lighterChanges', recipe.id],
    queryFn: () => lightenRecipe(recipe),
  });
}

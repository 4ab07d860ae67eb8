import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecipeImport } from '../../../hooks/cooking/recipeImport/useRecipeImport';
import { RecipeEditor } from '../recipes/editor/RecipeEditor';
import { DraftNotice } from './DraftNotice';
import { DraftSource } from './DraftSource';
import { ImportForm } from './ImportForm';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation('recipeImport');
  const recipeImport = useRecipeImport();
  const { state } = recipeImport;
  if (state.status === 'duplicate') return <Redirect href={`/recipes/${state.savedRecipeId}`} />;
  if (state.status !== 'completed') return <ImportForm recipeImport={recipeImport} />;
  const { recipe, warnings } = state.result;
  return (
    <RecipeEditor
      title={t('draft.title')}
      draft={warnings.includes('missingServings') ? { ...recipe, servings: 0 } : recipe}
      notice={<DraftNotice result={state.result} />}
      source={<DraftSource result={state.result} />}
      onSaved={(id) => router.replace(`/recipes/${id}`)}
    />
  );
}

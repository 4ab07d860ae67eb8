import { inheritRecipeSource } from '@tarelka/core/cooking/recipes/derivedRecipe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewRecipeEditor } from '../../../components/cooking/recipes/editor/NewRecipeScreen';
import { RecipeEditor } from '../../../components/cooking/recipes/editor/RecipeEditor';
import { RecipeRoute } from '../../../components/cooking/recipes/RecipeRoute';
import { navigateBack } from '../../../hooks/platform/common/navigation';

export default function EditRecipeRoute(): ReactElement {
  const { t } = useTranslation('recipes');
  return (
    <RecipeRoute>
      {(recipe) =>
        recipe.collection === 'bundled' ? (
          <NewRecipeEditor draft={inheritRecipeSource(recipe, recipe)} />
        ) : (
          <RecipeEditor
            title={t('editor.editTitle')}
            draft={recipe}
            recipe={recipe}
            onSaved={navigateBack}
          />
        )
      }
    </RecipeRoute>
  );
}

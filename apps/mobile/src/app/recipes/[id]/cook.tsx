import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { CookScreen } from '../../../components/cooking/recipes/cook/CookScreen';
import { RecipeRoute } from '../../../components/cooking/recipes/RecipeRoute';

export default function CookRoute(): ReactElement {
  return (
    <RecipeRoute>
      {(recipe) =>
        recipe.steps.length > 0 ? (
          <CookScreen recipe={recipe} />
        ) : (
          <Redirect href={`/recipes/${recipe.id}`} />
        )
      }
    </RecipeRoute>
  );
}

import type { ReactElement } from 'react';
import { RecipeDetailScreen } from '../../../components/cooking/recipes/detail/RecipeDetailScreen';
import { RecipeRoute } from '../../../components/cooking/recipes/RecipeRoute';

export default function RecipeDetailRoute(): ReactElement {
  return <RecipeRoute isLive>{(recipe) => <RecipeDetailScreen recipe={recipe} />}</RecipeRoute>;
}

import type { ReactElement } from 'react';
import { PostableRecipeScreen } from '../../../components/community/feed/detail/PostableRecipeScreen';
import { RecipeRoute } from '../../../components/cooking/recipes/RecipeRoute';

export default function RecipeDetailRoute(): ReactElement {
  return <RecipeRoute isLive>{(recipe) => <PostableRecipeScreen recipe={recipe} />}</RecipeRoute>;
}

import type { ReactElement } from 'react';
import { CookScreen } from '../../../components/recipes/cook/CookScreen';
import { RecipeRoute } from '../../../components/recipes/RecipeRoute';

export default function CookRoute(): ReactElement {
  return <RecipeRoute>{(recipe) => <CookScreen recipe={recipe} />}</RecipeRoute>;
}

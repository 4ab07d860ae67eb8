import type { ReactElement } from 'react';
import { RecipeRoute } from '../../../components/cooking/recipes/RecipeRoute';
import { LighterScreen } from '../../../components/cooking/recipes/rewrite/LighterScreen';

export default function LighterRoute(): ReactElement {
  return <RecipeRoute>{(recipe) => <LighterScreen recipe={recipe} />}</RecipeRoute>;
}

import type { ReactElement } from 'react';
import { RecipeRoute } from '../../../components/recipes/RecipeRoute';
import { LighterScreen } from '../../../components/recipes/rewrite/LighterScreen';

export default function LighterRoute(): ReactElement {
  return <RecipeRoute>{(recipe) => <LighterScreen recipe={recipe} />}</RecipeRoute>;
}

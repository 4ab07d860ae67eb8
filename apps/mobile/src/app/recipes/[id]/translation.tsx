import type { ReactElement } from 'react';
import { RecipeRoute } from '../../../components/cooking/recipes/RecipeRoute';
import { TranslationScreen } from '../../../components/cooking/recipes/rewrite/TranslationScreen';

export default function TranslationRoute(): ReactElement {
  return <RecipeRoute>{(recipe) => <TranslationScreen recipe={recipe} />}</RecipeRoute>;
}

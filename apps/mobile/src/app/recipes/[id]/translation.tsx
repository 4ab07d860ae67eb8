import type { ReactElement } from 'react';
import { RecipeRoute } from '../../../components/recipes/RecipeRoute';
import { TranslationScreen } from '../../../components/recipes/rewrite/TranslationScreen';

export default function TranslationRoute(): ReactElement {
  return <RecipeRoute>{(recipe) => <TranslationScreen recipe={recipe} />}</RecipeRoute>;
}

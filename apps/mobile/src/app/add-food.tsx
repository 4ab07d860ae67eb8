import type { ReactElement } from 'react';
import { AddFoodScreen } from '../components/diary/addFood/AddFoodScreen';
import { useRecipeDraftSearch } from '../hooks/cooking/recipes/useRecipeDraftSearch';

export default function AddFoodRoute(): ReactElement {
  return <AddFoodScreen searchRecipes={useRecipeDraftSearch()} />;
}

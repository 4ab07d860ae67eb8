import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFirstResult } from '../../../hooks/platform/common/useFirstResult';
import { useRecipe } from '../../../stores/cooking/recipes/recipeStore';
import { QueryScreen } from '../../ui/QueryView';

interface RecipeRouteProps {
  /** Follows later edits. Otherwise the screen keeps the recipe as it was when it opened. */
  isLive?: boolean;
  children: (recipe: Recipe) => ReactNode;
}

/** Loads the recipe of the route's `id` and renders its loading and not-found states. */
export function RecipeRoute({ isLive, children }: RecipeRouteProps): ReactElement {
  const { t } = useTranslation('recipes');
  const query = useRecipe(useLocalSearchParams<{ id: string }>().id);
  const firstResult = useFirstResult(query);
  return (
    <QueryScreen
      title={t('title')}
      query={isLive ? query : firstResult}
      skeletonHeights={[180, 56, 160]}
    >
      {children}
    </QueryScreen>
  );
}

import type { RecipeContent } from '@tarelka/core/cooking/recipes/recipe';
import type { ReactElement, ReactNode } from 'react';
import { useRecipeFormatters } from '../../../hooks/cooking/recipes/useRecipeFormatters';
import { ListRow } from '../../ui/List';
import type { PressHandler } from '../../ui/Touchable';
import { RecipeCover } from './RecipeCover';

const COVER_SIZE = 64;

interface RecipeRowProps {
  recipe: RecipeContent;
  onPress?: PressHandler;
  /** Replaces the time and the energy of a serving. */
  subtitle?: string;
  trailing?: ReactNode;
}

/** A `ListRow` with the cover of a recipe. */
export function RecipeRow({ recipe, subtitle, ...rowProps }: RecipeRowProps): ReactElement {
  const { formatRecipeSummary } = useRecipeFormatters();
  return (
    <ListRow
      testID="recipe-row"
      title={recipe.title}
      subtitle={subtitle ?? formatRecipeSummary(recipe)}
      leading={<RecipeCover recipe={recipe} size={COVER_SIZE} />}
      {...rowProps}
    />
  );
}

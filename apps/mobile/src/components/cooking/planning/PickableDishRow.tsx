import type { Eater } from '@tarelka/core/cooking/household/eaters';
import { findRecipeAvoidance } from '@tarelka/core/cooking/planning/avoidance';
import type { PlanContext } from '@tarelka/core/cooking/planning/planContext';
import type { PlannedRecipe } from '@tarelka/core/cooking/planning/recipeCopy';
import type { ReactElement } from 'react';
import { useAvoidanceFormatter } from '../../../hooks/cooking/household/useAvoidanceFormatter';
import { IconTile } from '../../ui/Icon';
import type { PressHandler } from '../../ui/Touchable';
import { MealCover } from './MealCover';
import { MEAL_COVER_SIZE, MealRow } from './MealRow';

interface PickableDishRowProps {
  recipe: PlannedRecipe;
  caption: string;
  plan: PlanContext;
  /** Those who would eat the dish. */
  eaters: readonly Eater[];
  onPress: PressHandler;
}

/** An avoided dish is listed with who avoids what in it, and cannot be chosen. */
export function PickableDishRow({
  recipe,
  caption,
  plan: { terms, catalog },
  eaters,
  onPress,
}: PickableDishRowProps): ReactElement {
  const formatAvoidance = useAvoidanceFormatter();
  const avoidance = findRecipeAvoidance(recipe, { terms, eaters }, catalog);
  return (
    <MealRow
      testID="pickable-recipe"
      leading={
        avoidance ? (
          <IconTile name="ban" color="warning" size={MEAL_COVER_SIZE} />
        ) : (
          <MealCover recipe={recipe} />
        )
      }
      captions={[caption]}
      title={recipe.title}
      subtitle={avoidance ? formatAvoidance(avoidance) : undefined}
      onPress={avoidance ? undefined : onPress}
    />
  );
}

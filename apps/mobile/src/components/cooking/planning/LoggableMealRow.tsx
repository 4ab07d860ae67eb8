import type { PlannedMeal } from '@tarelka/core/cooking/planning/plannedMeals';
import type { ReactElement } from 'react';
import { openPlannedRecipe } from '../../../hooks/cooking/planning/navigation';
import { usePlanFormatters } from '../../../hooks/cooking/planning/usePlanFormatters';
import { RecipeCover } from '../recipes/RecipeCover';
import { LogMealButton } from './LogMealButton';
import { MEAL_COVER_SIZE, MealRow } from './MealRow';

export function LoggableMealRow({
  meal,
  caption,
}: {
  meal: PlannedMeal;
  caption: string;
}): ReactElement {
  const { formatPortion } = usePlanFormatters();
  return (
    <MealRow
      testID="planned-meal"
      leading={<RecipeCover recipe={meal.recipe} size={MEAL_COVER_SIZE} />}
      captions={[caption]}
      title={meal.recipe.title}
      subtitle={formatPortion(meal)}
      onPress={() => openPlannedRecipe(meal)}
      trailing={<LogMealButton meal={meal} />}
    />
  );
}

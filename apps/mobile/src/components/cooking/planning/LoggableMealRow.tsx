import type { PlannedMeal } from '@tarelka/core/cooking/planning/plannedMeals';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openPlannedRecipe } from '../../../hooks/cooking/planning/navigation';
import { usePlanFormatters } from '../../../hooks/cooking/planning/usePlanFormatters';
import { LogMealButton } from './LogMealButton';
import { MealCover } from './MealCover';
import { MealRow } from './MealRow';

export function LoggableMealRow({
  meal,
  caption,
  isCompact,
}: {
  meal: PlannedMeal;
  caption: string;
  isCompact?: boolean;
}): ReactElement {
  const { t } = useTranslation('planning');
  const { formatCourse, formatPortion } = usePlanFormatters();
  return (
    <MealRow
      testID="planned-meal"
      isCompact={isCompact}
      leading={<MealCover recipe={meal.recipe} />}
      captions={[meal.isServed ? t('slot.served') : caption]}
      title={formatCourse(meal)}
      subtitle={formatPortion(meal)}
      onPress={meal.hasRecipePage ? () => openPlannedRecipe(meal) : undefined}
      trailing={<LogMealButton meal={meal} />}
    />
  );
}

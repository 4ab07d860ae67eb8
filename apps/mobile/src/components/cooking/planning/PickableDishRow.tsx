import type { AvoidMatcher } from '@tarelka/core/cooking/household/avoidMatcher';
import { findViolation } from '@tarelka/core/cooking/planning/planContext';
import type { PlannedRecipe } from '@tarelka/core/cooking/planning/recipeCopy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { IconTile } from '../../ui/Icon';
import type { PressHandler } from '../../ui/Touchable';
import { MealCover } from './MealCover';
import { MEAL_COVER_SIZE, MealRow } from './MealRow';

interface PickableDishRowProps {
  recipe: PlannedRecipe;
  caption: string;
  avoidMatcher: AvoidMatcher;
  onPress: PressHandler;
}

/** An avoided dish is listed with its ingredient and cannot be chosen. */
export function PickableDishRow({
  recipe,
  caption,
  avoidMatcher,
  onPress,
}: PickableDishRowProps): ReactElement {
  const { t } = useTranslation('planning');
  const { language } = useFormatters();
  const ingredient = findViolation(recipe, true, avoidMatcher)?.ingredientName?.[language];
  return (
    <MealRow
      testID="pickable-recipe"
      leading={
        ingredient ? (
          <IconTile name="ban" color="warning" size={MEAL_COVER_SIZE} />
        ) : (
          <MealCover recipe={recipe} />
        )
      }
      captions={[caption]}
      title={recipe.title}
      subtitle={ingredient && t(recipe.isFood ? 'food.avoided' : 'pick.avoided', { ingredient })}
      onPress={ingredient ? undefined : onPress}
    />
  );
}

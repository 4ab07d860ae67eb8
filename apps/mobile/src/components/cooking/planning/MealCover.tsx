import type { PlannedRecipe } from '@tarelka/core/cooking/planning/recipeCopy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FoodIcon } from '../../food/foods/FoodIcon';
import { Column } from '../../ui/Layout';
import { RecipeCover } from '../recipes/RecipeCover';
import { MEAL_COVER_SIZE } from './MealRow';

export function MealCover({ recipe }: { recipe: PlannedRecipe }): ReactElement {
  if (!recipe.isFood) return <RecipeCover recipe={recipe} size={MEAL_COVER_SIZE} />;
  return (
    <Column align="center" justify="center" style={styles.frame}>
      <FoodIcon name={recipe.name} />
    </Column>
  );
}

const styles = StyleSheet.create({ frame: { width: MEAL_COVER_SIZE, height: MEAL_COVER_SIZE } });

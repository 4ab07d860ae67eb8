import { bindQuantitiesToUnits } from '@tarelka/core/cooking/recipes/formatQuantity';
import type { RecipeIngredient } from '@tarelka/core/cooking/recipes/recipe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../../constants/theme';
import { AppText } from '../../../ui/AppText';
import { Section } from '../../../ui/Card';
import { Column } from '../../../ui/Layout';
import { ListGroup } from '../../../ui/List';

export function StepIngredients({
  ingredients,
}: {
  ingredients: readonly RecipeIngredient[];
}): ReactElement | null {
  const { t } = useTranslation('recipes');
  if (ingredients.length === 0) return null;
  return (
    <Section title={t('cook.stepIngredients')}>
      <ListGroup>
        {ingredients.map(({ line }, index) => (
          <Column key={index} testID="step-ingredient" style={styles.row}>
            <AppText variant="bodyLarge">{bindQuantitiesToUnits(line)}</AppText>
          </Column>
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg },
});

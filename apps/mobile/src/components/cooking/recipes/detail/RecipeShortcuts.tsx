import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../../../constants/theme';
import { AppText } from '../../../ui/AppText';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/Layout';

export function RecipeShortcuts({
  recipeId,
  servings,
  isScaled,
}: {
  recipeId: string;
  servings: number;
  /** The user chose `servings`, so they replace the household's portions in the plan. */
  isScaled: boolean;
}): ReactElement {
  const { t } = useTranslation('recipes');
  const query = `recipeId=${recipeId}&servings=${servings}`;
  const planQuery = isScaled ? query : `recipeId=${recipeId}`;
  const shortcuts = [
    {
      label: t('detail.addToPlan'),
      icon: 'calendar-outline',
      path: `/plan/add-recipe?${planQuery}`,
    },
    { label: t('detail.sendToList'), icon: 'cart-outline', path: `/shopping/add-recipe?${query}` },
    { label: t('detail.lighten'), icon: 'leaf-outline', path: `/recipes/${recipeId}/lighter` },
  ] as const;
  return (
    <Row align="stretch">
      {shortcuts.map(({ label, icon, path }) => (
        <Card key={icon} style={styles.shortcut} onPress={() => router.push(path)}>
          <Icon name={icon} size={22} color="accent" />
          <AppText variant="smallStrong" align="center">
            {label}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
  },
});

import type { RecipeAvoidance } from '@tarelka/core/cooking/planning/avoidance';
import type { Recipe } from '@tarelka/core/cooking/recipes/recipe';
import { removeRawQualifier } from '@tarelka/core/cooking/shopping/products';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../../constants/theme';
import { useRecipeFormatters } from '../../../hooks/cooking/recipes/useRecipeFormatters';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { RecipeCover } from './RecipeCover';

interface RecipeCardProps {
  recipe: Recipe;
  avoidance: RecipeAvoidance | null;
  /** The card has a row to itself. */
  isWide: boolean;
  /** Replaces the time and the energy of a serving. */
  subtitle?: string;
}

function AvoidanceBadge({ ingredientName, eaterNames }: RecipeAvoidance): ReactElement {
  const { t } = useTranslation('recipes');
  const { language } = useFormatters();
  const { colors } = useTheme();
  return (
    <Row testID="avoid-badge" gap="xs" style={[styles.badge, { backgroundColor: colors.raised }]}>
      <Icon name="ban-outline" size={14} color="warning" />
      <AppText variant="caption" color="warning" numberOfLines={2} style={styles.badgeText}>
        {eaterNames.length > 0
          ? t('library.avoidedBy', { names: eaterNames.join(', '), count: eaterNames.length })
          : t('library.avoided', { ingredient: removeRawQualifier(ingredientName[language]) })}
      </AppText>
    </Row>
  );
}

export function RecipeCard({ recipe, avoidance, isWide, subtitle }: RecipeCardProps): ReactElement {
  const { formatRecipeSummary } = useRecipeFormatters();
  return (
    <Card
      testID="library-card"
      style={styles.card}
      onPress={() => router.push(`/recipes/${recipe.id}`)}
    >
      <View>
        <RecipeCover recipe={recipe} size={isWide ? undefined : 'fill'} />
        {avoidance && (
          <View style={styles.badgeFrame}>
            <AvoidanceBadge {...avoidance} />
          </View>
        )}
      </View>
      <Column gap="xs" style={styles.text}>
        <AppText variant="smallStrong">{recipe.title}</AppText>
        <AppText variant="caption" color="secondary">
          {subtitle ?? formatRecipeSummary(recipe)}
        </AppText>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, padding: 0, overflow: 'hidden' },
  text: { padding: spacing.sm, paddingBottom: spacing.md },
  badgeFrame: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    bottom: spacing.xs,
    alignItems: 'flex-start',
  },
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  badgeText: { flexShrink: 1 },
});

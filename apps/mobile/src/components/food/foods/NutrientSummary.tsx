import { orderMacros } from '@tarelka/core/food/nutrition/macroOrder';
import { MACRO_KEYS, type Nutrients } from '@tarelka/core/food/nutrition/nutrients';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { Column, Row } from '../../ui/Layout';

const MINOR_KEYS = ['sugar', 'fiber'] as const;

/** Renders the nutrients that the user tracks, which a later area knows. */
export const TrackedAmountsContext = createContext<(nutrients: Nutrients | null) => ReactNode>(
  () => null,
);

interface NutrientSummaryProps {
  /** Null shows dashes, for an amount that is not valid yet. */
  nutrients: Nutrients | null;
  /** Says what the values are for, such as "per serving". */
  caption?: string;
  /** `nutrients` has every known nutrient of a portion, so the tracked ones are listed. */
  hasDetails?: boolean;
}

export function NutrientSummary({
  nutrients,
  caption,
  hasDetails,
}: NutrientSummaryProps): ReactElement {
  const { t } = useTranslation();
  const renderTrackedAmounts = useContext(TrackedAmountsContext);
  const { tints } = useTheme();
  const { language, formatKcal, formatGrams } = useFormatters();
  return (
    <Card testID="nutrient-summary">
      <Column>
        <AppText variant="display" align="center" isNumeric>
          {nutrients ? formatKcal(nutrients.kcal) : formatGrams(null)}
        </AppText>
        {caption ? (
          <AppText variant="small" color="secondary" align="center">
            {caption}
          </AppText>
        ) : null}
      </Column>
      <Row align="stretch">
        {orderMacros(MACRO_KEYS, language).map((key) => (
          <Column key={key} align="center" style={[styles.macro, { backgroundColor: tints[key] }]}>
            <AppText variant="subtitle" color={key} isNumeric>
              {formatGrams(nutrients?.[key] ?? null)}
            </AppText>
            <AppText variant="caption" color={key}>
              {t(`nutrients.${key}`)}
            </AppText>
          </Column>
        ))}
      </Row>
      <AppText variant="small" color="secondary" align="center" isNumeric>
        {MINOR_KEYS.map(
          (key) => `${t(`nutrients.${key}`)} ${formatGrams(nutrients?.[key] ?? null)}`,
        ).join(' · ')}
      </AppText>
      {hasDetails && renderTrackedAmounts(nutrients)}
    </Card>
  );
}

const styles = StyleSheet.create({
  macro: { flex: 1, paddingVertical: spacing.sm, borderRadius: radii.control },
});

import type { NutrientSources } from '@tarelka/core/diary/review/nutrientReview';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';

interface NutrientSourcesRowProps {
  sources: NutrientSources;
  formatAmount: (amount: number) => string;
  /** The nutrient's bar. */
  children: ReactNode;
  testID: string;
}

export function NutrientSourcesRow({
  sources: { topSources, unknownNames },
  formatAmount,
  children,
  testID,
}: NutrientSourcesRowProps): ReactElement {
  const { t } = useTranslation('review');
  const { language } = useFormatters();
  return (
    <Column testID={testID} gap="sm" style={styles.row}>
      {children}
      {topSources.map(({ name, amount }, index) => (
        <Row key={index} accessible align="flex-start">
          <AppText variant="small" color="secondary" numberOfLines={2} isFlexible>
            {name[language]}
          </AppText>
          <AppText variant="small" color="secondary" isNumeric>
            {formatAmount(amount)}
          </AppText>
        </Row>
      ))}
      {unknownNames.length > 0 && (
        <Row gap="xs" align="flex-start">
          <Icon name="help-circle-outline" size={16} color="tertiary" />
          <AppText variant="caption" color="tertiary" isFlexible>
            {t('sources.unknown', { names: unknownNames.map((name) => name[language]).join('; ') })}
          </AppText>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { padding: spacing.lg } });

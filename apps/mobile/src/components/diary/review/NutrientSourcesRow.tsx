import { findNutrientSources } from '@tarelka/core/diary/review/nutrientReview';
import type { MainNutrientKey } from '@tarelka/core/food/nutrition/nutrientRegistry';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import type { DayProgress } from '../../../hooks/diary/entries/useDayProgress';
import { useNutrientFormatter } from '../../../hooks/diary/review/useNutrientFormatter';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/Layout';
import { NutrientBar } from '../entries/NutrientBar';

interface NutrientSourcesRowProps {
  nutrient: MainNutrientKey;
  selection: DayProgress;
}

export function NutrientSourcesRow({
  nutrient,
  selection: { entries, totals, targets },
}: NutrientSourcesRowProps): ReactElement {
  const { t } = useTranslation('review');
  const { language } = useFormatters();
  const formatAmount = useNutrientFormatter();
  const { topSources, unknownNames } = findNutrientSources(entries, nutrient);
  return (
    <Column testID={`sources-${nutrient}`} gap="sm" style={styles.row}>
      <NutrientBar nutrient={nutrient} totals={totals} targets={targets} />
      {topSources.map(({ name, amount }, index) => (
        <Row key={index} accessible align="flex-start">
          <AppText variant="small" color="secondary" numberOfLines={2} isFlexible>
            {name[language]}
          </AppText>
          <AppText variant="small" color="secondary" isNumeric>
            {formatAmount(nutrient, amount)}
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

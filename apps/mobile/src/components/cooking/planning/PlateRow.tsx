import { PORTION_STEP } from '@tarelka/core/cooking/planning/portions';
import { clampNumber, roundTo } from '@tarelka/core/platform/common/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../constants/theme';
import { usePlanFormatters } from '../../../hooks/cooking/planning/usePlanFormatters';
import { AppText } from '../../ui/AppText';
import { IconButton } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';

interface PlateRowProps {
  name: string;
  portion: number;
  maxPortion: number;
  servingGrams: readonly number[];
  avoidedIngredient: string | undefined;
  onChange: (portion: number) => void;
}

export function PlateRow({
  name,
  portion,
  maxPortion,
  servingGrams,
  avoidedIngredient,
  onChange,
}: PlateRowProps): ReactElement {
  const { t } = useTranslation(['planning', 'common']);
  const { formatPlateGrams, formatServings } = usePlanFormatters();
  const changePortion = (difference: number): void =>
    onChange(roundTo(clampNumber(portion + difference, 0, maxPortion), 2));
  return (
    <Row testID="plate" style={styles.row}>
      <Column isFlexible>
        <AppText variant="small" color="secondary">
          {name}
        </AppText>
        <AppText aria-live="polite" variant="title" isNumeric>
          {portion > 0
            ? formatPlateGrams(servingGrams, portion) || formatServings(portion)
            : t('serve.noPlate')}
        </AppText>
        {avoidedIngredient ? (
          <AppText variant="small" color="warning">
            {t('serve.avoids', { ingredient: avoidedIngredient })}
          </AppText>
        ) : null}
      </Column>
      <IconButton
        variant="secondary"
        icon="remove"
        label={t('common:decrease', { label: name })}
        isDisabled={portion <= 0}
        onPress={() => changePortion(-PORTION_STEP)}
      />
      <IconButton
        variant="secondary"
        icon="add"
        label={t('common:increase', { label: name })}
        isDisabled={portion >= maxPortion}
        onPress={() => changePortion(PORTION_STEP)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
});

import { clampNumber } from '@tarelka/core/platform/common/numbers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../constants/theme';
import { useFormatters } from '../../hooks/platform/common/useFormatters';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Layout';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => unknown;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Row>
      <AppText variant="label" isFlexible>
        {label}
      </AppText>
      <IconButton
        variant="secondary"
        icon="remove"
        label={t('decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(clampNumber(value - step, min, max))}
      />
      <AppText aria-live="polite" variant="title" align="center" isNumeric style={styles.value}>
        {formatNumber(value, 2)}
      </AppText>
      <IconButton
        variant="secondary"
        icon="add"
        label={t('increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(clampNumber(value + step, min, max))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: MIN_TOUCH_SIZE } });

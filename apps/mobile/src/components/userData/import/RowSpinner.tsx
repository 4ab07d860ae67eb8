import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';
import { useTheme } from '../../../hooks/platform/common/useTheme';

export function RowSpinner(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={t('loading')}
      color={colors.accent}
      style={{ width: MIN_TOUCH_SIZE }}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Layout';
import { ProgressRing } from '../../ui/Progress';

const MAX_TEXT_SCALE = 1.3;

interface CalorieRingProps {
  eatenKcal: number;
  targetKcal: number;
  isCompact: boolean;
}

export function CalorieRing({ eatenKcal, targetKcal, isCompact }: CalorieRingProps): ReactElement {
  const { t } = useTranslation('home');
  const { formatNumber } = useFormatters();
  const remainingKcal = targetKcal - Math.round(eatenKcal);
  return (
    <Column accessible testID="calorie-ring" align="center">
      <ProgressRing size={isCompact ? 140 : 180} value={eatenKcal} max={targetKcal}>
        <AppText variant="overline" color="secondary" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {t('eaten')}
        </AppText>
        <AppText
          testID="eaten-kcal"
          variant={isCompact ? 'display' : 'metric'}
          isNumeric
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {formatNumber(eatenKcal)}
        </AppText>
        <AppText variant="small" color="secondary" isNumeric maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {t(remainingKcal < 0 ? 'over' : 'left', { kcal: formatNumber(Math.abs(remainingKcal)) })}
        </AppText>
      </ProgressRing>
    </Column>
  );
}

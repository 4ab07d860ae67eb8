import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Layout';
import { ProgressRing } from '../../ui/Progress';

const RING_SIZE = 112;
const MAX_CAPTION_SCALE = 1.15;
const MIN_FIVE_DIGIT_KCAL = 10_000;

/** Leads with what is left; an excess is a second lap. */
export function CalorieRing({
  eatenKcal,
  targetKcal,
}: {
  eatenKcal: number;
  targetKcal: number;
}): ReactElement {
  const { t } = useTranslation('home');
  const { formatNumber } = useFormatters();
  const differenceKcal = Math.abs(targetKcal - eatenKcal);
  return (
    <Column accessible testID="calorie-ring">
      <ProgressRing
        size={RING_SIZE}
        thickness={9}
        value={eatenKcal}
        max={targetKcal}
        excessColor="fiber"
      >
        <AppText
          variant={differenceKcal < MIN_FIVE_DIGIT_KCAL ? 'display' : 'heading'}
          isNumeric
          allowFontScaling={false}
        >
          {formatNumber(differenceKcal)}
        </AppText>
        <AppText variant="caption" color="secondary" maxFontSizeMultiplier={MAX_CAPTION_SCALE}>
          {t(eatenKcal > targetKcal ? 'over' : 'left')}
        </AppText>
      </ProgressRing>
    </Column>
  );
}

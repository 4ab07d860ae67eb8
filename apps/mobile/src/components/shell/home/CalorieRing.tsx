import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Layout';
import { ProgressRing } from '../../ui/Progress';

const MIN_RING_SIZE = 112;
/** The ring's diameter per unit of the figure's width, which keeps the digits clear of the rim. */
const RING_TO_FIGURE_RATIO = 1.4;
const MAX_TEXT_SCALE = 1.15;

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
  const [size, setSize] = useState(MIN_RING_SIZE);
  return (
    <Column accessible testID="calorie-ring">
      <ProgressRing
        size={size}
        thickness={9}
        value={eatenKcal}
        max={targetKcal}
        excessColor="fiber"
      >
        <AppText
          variant="display"
          isNumeric
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          onLayout={({ nativeEvent: { layout } }) =>
            setSize(Math.max(MIN_RING_SIZE, Math.floor(layout.width * RING_TO_FIGURE_RATIO)))
          }
        >
          {formatNumber(Math.abs(targetKcal - eatenKcal))}
        </AppText>
        <AppText variant="caption" color="secondary" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
          {t(eatenKcal > targetKcal ? 'over' : 'left')}
        </AppText>
      </ProgressRing>
    </Column>
  );
}

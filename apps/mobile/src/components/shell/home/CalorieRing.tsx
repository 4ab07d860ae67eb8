import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { AppText } from '../../ui/AppText';
import { Column } from '../../ui/Layout';
import { ProgressRing } from '../../ui/Progress';

const MIN_RING_SIZE = 112;
const RING_THICKNESS = 9;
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

  /** Makes the inner diameter at least the diagonal of the text. */
  function fitRingToText({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const innerDiameter = Math.floor(Math.hypot(layout.width, layout.height));
    setSize(Math.max(MIN_RING_SIZE, innerDiameter + 2 * RING_THICKNESS));
  }

  return (
    <Column accessible testID="calorie-ring">
      <ProgressRing
        size={size}
        thickness={RING_THICKNESS}
        value={eatenKcal}
        max={targetKcal}
        excessColor="fiber"
      >
        <Column align="center" onLayout={fitRingToText}>
          <AppText variant="display" isNumeric maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {formatNumber(Math.abs(targetKcal - eatenKcal))}
          </AppText>
          <AppText variant="caption" color="secondary" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {t(eatenKcal > targetKcal ? 'over' : 'left')}
          </AppText>
        </Column>
      </ProgressRing>
    </Column>
  );
}

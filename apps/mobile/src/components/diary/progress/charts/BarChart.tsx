import type { DateRange } from '@tarelka/core/platform/common/dates';
import type { ReactElement } from 'react';
import type { ColorName } from '../../../../constants/theme';
import { ChartBars, ChartLine } from '../../../ui/charts/ChartMarks';
import { PeriodChart, type ChartSelection } from '../../../ui/charts/PeriodChart';
import { createValueScale } from '../../../ui/charts/valueScale';

const UNSELECTED_OPACITY = 0.35;

interface BarChartProps {
  range: DateRange;
  bars: readonly { value: number; target: number }[];
  color: ColorName;
  selection: ChartSelection;
}

/** Bars under a dashed target line. */
export function BarChart({ range, bars, color, selection }: BarChartProps): ReactElement {
  const scale = createValueScale(
    0,
    Math.max(...bars.flatMap(({ value, target }) => [value, target])),
  );

  function renderBars(width: number): ReactElement {
    const slotWidth = width / bars.length;
    const points = bars.map(({ value }, index) => ({
      x: (index + 0.5) * slotWidth,
      y: scale.getY(value),
    }));
    const targetPoints = bars.flatMap(({ target }, index) =>
      [index, index + 1].map((edge) => ({ x: edge * slotWidth, y: scale.getY(target) })),
    );
    const barProps = { color, slotWidth, baselineY: scale.getY(0) };
    const selectedPoint = points[selection.index];
    return (
      <>
        <ChartBars {...barProps} points={points} opacity={selectedPoint ? UNSELECTED_OPACITY : 1} />
        {selectedPoint && <ChartBars {...barProps} points={[selectedPoint]} />}
        <ChartLine points={targetPoints} color="secondary" isGuide />
      </>
    );
  }

  return (
    <PeriodChart
      range={range}
      scale={scale}
      positions={bars.map((_, index) => (index + 0.5) / bars.length)}
      selection={selection}
    >
      {renderBars}
    </PeriodChart>
  );
}

import { getDayNumber, type TrendPoint } from '@tarelka/core/diary/progress/weights';
import type { DateRange } from '@tarelka/core/platform/common/dates';
import { clampNumber } from '@tarelka/core/platform/common/numbers';
import type { ReactElement } from 'react';
import { useWeightUnit } from '../../../../hooks/diary/progress/useWeightUnit';
import { ChartDots, ChartGuide, ChartLine } from '../../../ui/charts/ChartMarks';
import { PeriodChart, type ChartSelection } from '../../../ui/charts/PeriodChart';
import { createValueScale } from '../../../ui/charts/valueScale';

const DOT_SIZE_RANGE = { min: 3, max: 7 };

interface WeightChartProps {
  range: DateRange;
  /** Must not be empty. */
  points: readonly TrendPoint[];
  goalWeightKg: number | undefined;
  selection: ChartSelection;
}

/** Readings as dots under the trend line. */
export function WeightChart({
  range,
  points,
  goalWeightKg,
  selection,
}: WeightChartProps): ReactElement {
  const { kgPerUnit } = useWeightUnit();
  const weightsKg = points
    .flatMap(({ weightKg, trendKg }) => [weightKg, trendKg])
    .concat(goalWeightKg ?? []);
  const scale = createValueScale(
    Math.min(...weightsKg) / kgPerUnit,
    Math.max(...weightsKg) / kgPerUnit,
  );
  const startDayNumber = getDayNumber(range.startDate);
  const dayCount = getDayNumber(range.endDate) - startDayNumber + 1;
  const plotPoints = points.map(({ date, weightKg, trendKg }) => ({
    position: (getDayNumber(date) - startDayNumber + 0.5) / dayCount,
    readingY: scale.getY(weightKg / kgPerUnit),
    trendY: scale.getY(trendKg / kgPerUnit),
  }));
  const selectedPoint = plotPoints[selection.index];
  return (
    <PeriodChart
      range={range}
      scale={scale}
      positions={plotPoints.map(({ position }) => position)}
      selection={selection}
    >
      {(width) => (
        <>
          {goalWeightKg !== undefined && (
            <ChartGuide y={scale.getY(goalWeightKg / kgPerUnit)} width={width} />
          )}
          <ChartDots
            points={plotPoints.map(({ position, readingY }) => ({
              x: position * width,
              y: readingY,
            }))}
            color="strongBorder"
            size={clampNumber(width / dayCount / 2, DOT_SIZE_RANGE.min, DOT_SIZE_RANGE.max)}
          />
          <ChartLine
            points={plotPoints.map(({ position, trendY }) => ({ x: position * width, y: trendY }))}
            color="accent"
          />
          {selectedPoint && (
            <ChartDots
              points={[{ x: selectedPoint.position * width, y: selectedPoint.readingY }]}
              color="text"
              size={10}
            />
          )}
        </>
      )}
    </PeriodChart>
  );
}

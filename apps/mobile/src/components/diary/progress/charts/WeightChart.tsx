import type { DateRange } from '@tarelka/core/diary/progress/periods';
import { getDayNumber, type TrendPoint } from '@tarelka/core/diary/progress/weights';
import { clampNumber } from '@tarelka/core/platform/common/numbers';
import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useWeightUnit } from '../../../../hooks/diary/progress/useWeightUnit';
import { useTheme } from '../../../../hooks/platform/common/useTheme';
import { PeriodChart, type ChartSelection } from './PeriodChart';
import { createValueScale } from './valueScale';

const DOT_SIZE_RANGE = { min: 3, max: 7 };

interface WeightChartProps {
  range: DateRange;
  /** Must not be empty. */
  points: readonly TrendPoint[];
  selection: ChartSelection;
}

/** Readings as dots under the trend line. */
export function WeightChart({ range, points, selection }: WeightChartProps): ReactElement {
  const { colors } = useTheme();
  const { kgPerUnit } = useWeightUnit();
  const weightsKg = points.flatMap(({ weightKg, trendKg }) => [weightKg, trendKg]);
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
          <Path
            d={plotPoints
              .map(({ position, readingY }) => `M${position * width} ${readingY}h0.01`)
              .join('')}
            stroke={colors.strongBorder}
            strokeWidth={clampNumber(width / dayCount / 2, DOT_SIZE_RANGE.min, DOT_SIZE_RANGE.max)}
            strokeLinecap="round"
          />
          <Path
            d={`M${plotPoints.map(({ position, trendY }) => `${position * width} ${trendY}`).join('L')}`}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {selectedPoint && (
            <Circle
              cx={selectedPoint.position * width}
              cy={selectedPoint.readingY}
              r={5}
              fill={colors.text}
            />
          )}
        </>
      )}
    </PeriodChart>
  );
}

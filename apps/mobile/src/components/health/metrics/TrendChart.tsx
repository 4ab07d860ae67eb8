import type { MetricTrend } from '@tarelka/core/health/metrics/metricTrend';
import { isDailyTotalType, type DailyValue } from '@tarelka/core/health/metrics/samples';
import { addDays, countDaysBetween, type LocalDate } from '@tarelka/core/platform/common/dates';
import { useState, type ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { useHealthFormatters } from '../../../hooks/health/metrics/useHealthFormatters';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { AppText } from '../../ui/AppText';
import { ChartBars, ChartDots, ChartGuide, ChartLine } from '../../ui/charts/ChartMarks';
import { PeriodChart } from '../../ui/charts/PeriodChart';
import { createValueScale } from '../../ui/charts/valueScale';
import { Column } from '../../ui/Layout';
import { TYPE_APPEARANCES } from './healthAppearance';

interface TrendChartProps extends Pick<MetricTrend, 'metric' | 'usual'> {
  /** Must not be empty. */
  values: readonly DailyValue[];
  endDate: LocalDate;
  dayCount: number;
}

/** Bars for daily amounts and a line for readings, over a band that marks the usual range. */
export function TrendChart({
  metric,
  usual,
  values,
  endDate,
  dayCount,
}: TrendChartProps): ReactElement {
  const { tints } = useTheme();
  const { formatDay } = useFormatters();
  const { formatMetricParts } = useHealthFormatters();
  const { color } = TYPE_APPEARANCES[metric];
  const hasBars = metric === 'sleep' || isDailyTotalType(metric);
  const startDate = addDays(endDate, 1 - dayCount);
  const plottedValues = [
    ...values.map(({ value }) => value),
    ...(usual ? [usual.min, usual.max] : []),
    ...(hasBars ? [0] : []),
  ];
  const scale = createValueScale(
    Math.min(...plottedValues),
    Math.max(...plottedValues),
    metric === 'sleep' ? 60 : 1,
  );
  const positions = values.map(({ date }) => (countDaysBetween(startDate, date) + 0.5) / dayCount);
  const [selectedDate, setSelectedDate] = useState<LocalDate>();
  const selectedIndex = values.findIndex(({ date }) => date === selectedDate);
  const selected = values[selectedIndex];
  const valueText = selected
    ? `${formatDay(selected.date, endDate)}: ${formatMetricParts(metric, selected.value).join(' ')}`
    : '';

  function renderPlot(width: number): ReactElement {
    const slotWidth = width / dayCount;
    const points = values.map(({ value }, index) => ({
      x: (positions[index] ?? 0) * width,
      y: scale.getY(value),
    }));
    return (
      <>
        {usual && (
          <Rect
            y={scale.getY(usual.max)}
            width={width}
            height={scale.getY(usual.min) - scale.getY(usual.max)}
            fill={tints[color]}
          />
        )}
        {hasBars ? (
          <ChartBars
            points={points}
            color={color}
            slotWidth={slotWidth}
            baselineY={scale.getY(0)}
          />
        ) : (
          <>
            <ChartLine points={points} color={color} />
            <ChartDots points={points} color={color} size={Math.min(6, 2 * slotWidth)} />
          </>
        )}
        {usual && <ChartGuide y={scale.getY(usual.mean)} width={width} />}
        {selected && (
          <ChartDots
            points={points.slice(selectedIndex, selectedIndex + 1)}
            color="text"
            size={10}
          />
        )}
      </>
    );
  }

  return (
    <Column gap="xs" testID="trend-chart">
      <PeriodChart
        range={{ startDate, endDate }}
        scale={scale}
        positions={positions}
        formatTick={(tick) => formatMetricParts(metric, tick)[0]}
        selection={{
          label: `${formatDay(startDate, endDate)} – ${formatDay(endDate, endDate)}`,
          valueText,
          index: selectedIndex,
          onChange: (index) => setSelectedDate(values[index]?.date),
        }}
      >
        {renderPlot}
      </PeriodChart>
      {selected && <AppText variant="small">{valueText}</AppText>}
    </Column>
  );
}

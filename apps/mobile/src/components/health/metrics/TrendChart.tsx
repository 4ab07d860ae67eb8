import type { MetricTrend } from '@tarelka/core/health/metrics/metricTrend';
import { isDailyTotalType, type DailyValue } from '@tarelka/core/health/metrics/samples';
import { addDays, countDaysBetween, type LocalDate } from '@tarelka/core/platform/common/dates';
import type { ReactElement } from 'react';
import Svg, { Circle, Line, Polyline, Rect } from 'react-native-svg';
import { useHealthFormatters } from '../../../hooks/health/metrics/useHealthFormatters';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { AppText } from '../../ui/AppText';
import { ChartFrame } from '../../ui/charts/ChartFrame';
import { Column, Row } from '../../ui/Layout';
import { TYPE_APPEARANCES } from './healthAppearance';

const CHART_HEIGHT = 160;
const CHART_GUTTER = 8;
const BAR_WIDTH_FRACTION = 0.6;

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
  const { colors, tints } = useTheme();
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
  const [minValue, maxValue] = [Math.min(...plottedValues), Math.max(...plottedValues)];
  const getY = (value: number): number =>
    CHART_GUTTER +
    (CHART_HEIGHT - 2 * CHART_GUTTER) *
      (maxValue === minValue ? 0.5 : (maxValue - value) / (maxValue - minValue));

  function renderPlot(width: number): ReactElement {
    const dayWidth = (width - CHART_GUTTER) / dayCount;
    const barWidth = dayWidth * BAR_WIDTH_FRACTION;
    const points = values.map(({ date, value }) => ({
      x: CHART_GUTTER / 2 + (countDaysBetween(startDate, date) + 0.5) * dayWidth,
      y: getY(value),
    }));
    return (
      <Svg width={width} height={CHART_HEIGHT}>
        {usual && (
          <Rect
            x={0}
            y={getY(usual.max)}
            width={width}
            height={getY(usual.min) - getY(usual.max)}
            fill={tints[color]}
          />
        )}
        {!hasBars && (
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={colors[color]}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        )}
        {points.map(({ x, y }) =>
          hasBars ? (
            <Rect
              key={x}
              x={x - barWidth / 2}
              y={y}
              width={barWidth}
              height={getY(0) - y}
              rx={2}
              fill={colors[color]}
            />
          ) : (
            <Circle key={x} cx={x} cy={y} r={Math.min(3, dayWidth)} fill={colors[color]} />
          ),
        )}
        {usual && (
          <Line
            x1={0}
            x2={width}
            y1={getY(usual.mean)}
            y2={getY(usual.mean)}
            stroke={colors.secondary}
            strokeDasharray="4 4"
          />
        )}
      </Svg>
    );
  }

  return (
    <Row align="flex-start" testID="trend-chart">
      <Column gap="xs" isFlexible>
        <ChartFrame height={CHART_HEIGHT}>{renderPlot}</ChartFrame>
        <Row justify="space-between">
          {[startDate, endDate].map((date) => (
            <AppText key={date} variant="caption" color="tertiary">
              {formatDay(date, endDate)}
            </AppText>
          ))}
        </Row>
      </Column>
      <Column
        aria-hidden
        justify={maxValue === minValue ? 'center' : 'space-between'}
        style={{ height: CHART_HEIGHT }}
      >
        {[...new Set([maxValue, (maxValue + minValue) / 2, minValue])].map((value) => (
          <AppText
            key={value}
            variant="caption"
            color="tertiary"
            maxFontSizeMultiplier={1.3}
            isNumeric
          >
            {formatMetricParts(metric, value)[0]}
          </AppText>
        ))}
      </Column>
    </Row>
  );
}

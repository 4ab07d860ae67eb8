import type { MetricTrend } from '@tarelka/core/health/metrics/metricTrend';
import { countDaysBetween } from '@tarelka/core/platform/common/dates';
import { selectWindow } from '@tarelka/core/platform/common/statistics';
import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { ChartFrame } from '../../ui/charts/ChartFrame';
import { ChartDots, ChartLine } from '../../ui/charts/ChartMarks';
import { TYPE_APPEARANCES } from './healthAppearance';

const DAY_COUNT = 14;
const HEIGHT = 36;
const DOT_SIZE = 7;

/** Draws the last `DAY_COUNT` days over the band of the usual range, without a running total. */
export function MetricSparkline({ trend }: { trend: MetricTrend }): ReactElement {
  const { tints } = useTheme();
  const { metric, latest, usual, comparison } = trend;
  const { color } = TYPE_APPEARANCES[metric];
  const readings = selectWindow(trend.values, latest.date, DAY_COUNT).filter(
    ({ date }) => comparison !== 'partial' || date !== latest.date,
  );
  const values = [...readings.map(({ value }) => value), ...(usual ? [usual.min, usual.max] : [])];
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const getY = (value: number): number =>
    DOT_SIZE / 2 + (HEIGHT - DOT_SIZE) * (max > min ? (max - value) / (max - min) : 0.5);
  return (
    <ChartFrame height={HEIGHT}>
      {(width) => {
        const dayWidth = (width - DOT_SIZE) / (DAY_COUNT - 1);
        const points = readings.map(({ date, value }) => ({
          x: width - DOT_SIZE / 2 - countDaysBetween(date, latest.date) * dayWidth,
          y: getY(value),
        }));
        return (
          <Svg width={width} height={HEIGHT}>
            {usual && (
              <Rect
                y={getY(usual.max)}
                width={width}
                height={getY(usual.min) - getY(usual.max)}
                rx={4}
                fill={tints[color]}
              />
            )}
            <ChartLine points={points} color={color} />
            <ChartDots points={points.slice(-1)} color={color} size={DOT_SIZE} />
          </Svg>
        );
      }}
    </ChartFrame>
  );
}

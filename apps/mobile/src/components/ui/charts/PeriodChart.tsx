import {
  addDays,
  countDaysBetween,
  listDates,
  type DateRange,
} from '@tarelka/core/platform/common/dates';
import { clampNumber } from '@tarelka/core/platform/common/numbers';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SHORT_DATE_FORMATS } from '../../../i18n/formatters';
import { useFormatters } from '../../../hooks/platform/common/useFormatters';
import { useTheme } from '../../../hooks/platform/common/useTheme';
import { AppText } from '../AppText';
import { ChartFrame } from './ChartFrame';
import { Column, Row } from '../Layout';
import { PLOT_HEIGHT, type ValueScale } from './valueScale';

const WEEK_DAY_COUNT = 7;
const MAX_MONTH_DAY_COUNT = 31;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export interface ChartSelection {
  /** Names the chart for screen readers. */
  label: string;
  /** Describes the selected item for screen readers. */
  valueText: string;
  /** -1 when nothing is selected. */
  index: number;
  onChange: (index: number) => void;
}

interface PeriodChartProps {
  range: DateRange;
  scale: ValueScale;
  /** The horizontal position of each selectable item, as a fraction of the width. */
  positions: readonly number[];
  selection: ChartSelection;
  formatTick?: (value: number) => string;
  children: (width: number) => ReactNode;
}

function AxisLabel({ text, isCell }: { text: string; isCell?: boolean }): ReactElement {
  return (
    <AppText
      variant="caption"
      color="tertiary"
      align={isCell ? 'center' : 'right'}
      maxFontSizeMultiplier={1.15}
      isFlexible={isCell}
      isNumeric
    >
      {text}
    </AppText>
  );
}

function DateAxis({ startDate, endDate }: DateRange): ReactElement {
  const { language, formatDate } = useFormatters();
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  const isWeek = dayCount === WEEK_DAY_COUNT;
  const dates = isWeek
    ? listDates(startDate, dayCount)
    : [startDate, addDays(startDate, dayCount / 2), endDate];
  const dateFormat = dayCount > MAX_MONTH_DAY_COUNT ? 'MMM' : SHORT_DATE_FORMATS[language];
  return (
    <View aria-hidden style={styles.dateAxis}>
      {dates.map((date) => (
        <AxisLabel key={date} text={formatDate(date, isWeek ? 'dd' : dateFormat)} isCell={isWeek} />
      ))}
    </View>
  );
}

/** Axes and grid around a plot. A tap selects the nearest item, and a second tap clears it. */
export function PeriodChart({
  range,
  scale,
  positions,
  selection,
  formatTick,
  children,
}: PeriodChartProps): ReactElement {
  const { colors } = useTheme();
  const { formatNumber } = useFormatters();

  function selectNearest(fraction: number): void {
    const distances = positions.map((position) => Math.abs(position - fraction));
    const index = distances.indexOf(Math.min(...distances));
    selection.onChange(index === selection.index ? -1 : index);
  }

  function renderPlot(width: number): ReactElement {
    return (
      <View
        testID="plot"
        style={styles.plot}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) => selectNearest(nativeEvent.locationX / width)}
      >
        <Svg width={width} height={PLOT_HEIGHT}>
          <Path
            d={scale.ticks.map((tick) => `M0 ${scale.getY(tick)}H${width}`).join('')}
            stroke={colors.track}
          />
          {children(width)}
        </Svg>
      </View>
    );
  }

  return (
    <Row
      align="flex-start"
      accessible
      role="slider"
      aria-label={selection.label}
      aria-valuemin={0}
      aria-valuemax={positions.length}
      aria-valuenow={selection.index + 1}
      aria-valuetext={selection.valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent: { actionName } }) =>
        selection.onChange(
          clampNumber(
            selection.index + (actionName === 'increment' ? 1 : -1),
            -1,
            positions.length - 1,
          ),
        )
      }
    >
      <Column isFlexible>
        <ChartFrame height={PLOT_HEIGHT}>{renderPlot}</ChartFrame>
        <DateAxis startDate={range.startDate} endDate={range.endDate} />
      </Column>
      <Column aria-hidden justify="space-between" style={styles.valueAxis}>
        {scale.ticks.map((tick) => (
          <AxisLabel key={tick} text={formatTick?.(tick) ?? formatNumber(tick, 1)} />
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: { pointerEvents: 'box-only' },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  valueAxis: { height: PLOT_HEIGHT, minWidth: 36 },
});

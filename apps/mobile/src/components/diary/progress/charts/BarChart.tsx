import type { DateRange } from '@tarelka/core/diary/progress/periods';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { ColorName } from '../../../../constants/theme';
import { useTheme } from '../../../../hooks/platform/common/useTheme';
import { PeriodChart, type ChartSelection } from './PeriodChart';
import { createValueScale } from './valueScale';

const BAR_WIDTH_FRACTION = 0.62;
const MAX_CORNER_RADIUS = 5;
const UNSELECTED_OPACITY = 0.35;

interface BarChartProps {
  range: DateRange;
  bars: readonly { value: number; target: number }[];
  color: ColorName;
  selection: ChartSelection;
}

/** Bars under a dashed target line. All bars are one path, so a year has as few views as a week. */
export function BarChart({ range, bars, color, selection }: BarChartProps): ReactElement {
  const { colors } = useTheme();
  const scale = createValueScale(
    0,
    Math.max(...bars.flatMap(({ value, target }) => [value, target])),
  );

  function renderBars(width: number): ReactElement {
    const slotWidth = width / bars.length;
    const barWidth = slotWidth * BAR_WIDTH_FRACTION;
    const baselineY = scale.getY(0);
    const barPaths = bars.map(({ value }, index) => {
      const height = baselineY - scale.getY(value);
      const radius = Math.min(MAX_CORNER_RADIUS, barWidth / 2, height);
      const leftX = (index + 0.5) * slotWidth - barWidth / 2;
      const topEdge = `q0 ${-radius} ${radius} ${-radius}h${barWidth - 2 * radius}q${radius} 0 ${radius} ${radius}`;
      return `M${leftX} ${baselineY}v${radius - height}${topEdge}V${baselineY}Z`;
    });
    const targetPath = bars
      .map(({ target }, index) => `${index === 0 ? 'M0 ' : 'V'}${scale.getY(target)}h${slotWidth}`)
      .join('');
    const selectedPath = barPaths[selection.index];
    return (
      <>
        <Path
          d={barPaths.join('')}
          fill={colors[color]}
          opacity={selectedPath ? UNSELECTED_OPACITY : 1}
        />
        {selectedPath ? <Path d={selectedPath} fill={colors[color]} /> : null}
        <Path
          d={targetPath}
          fill="none"
          stroke={colors.secondary}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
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

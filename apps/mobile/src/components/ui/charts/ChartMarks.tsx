import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import type { ColorName } from '../../../constants/theme';
import { useTheme } from '../../../hooks/platform/common/useTheme';

const BAR_WIDTH_FRACTION = 0.62;
const MAX_CORNER_RADIUS = 5;

/** Each mark is one path, so a year has as few views as a week. */
interface MarkProps {
  points: readonly { x: number; y: number }[];
  color: ColorName;
}

interface ChartBarsProps extends MarkProps {
  slotWidth: number;
  baselineY: number;
  opacity?: number;
}

export function ChartBars({
  points,
  color,
  slotWidth,
  baselineY,
  opacity,
}: ChartBarsProps): ReactElement {
  const barWidth = slotWidth * BAR_WIDTH_FRACTION;
  const barPaths = points.map(({ x, y }) => {
    const radius = Math.min(MAX_CORNER_RADIUS, barWidth / 2, baselineY - y);
    const topEdge = `q0 ${-radius} ${radius} ${-radius}h${barWidth - 2 * radius}q${radius} 0 ${radius} ${radius}`;
    return `M${x - barWidth / 2} ${baselineY}V${y + radius}${topEdge}V${baselineY}Z`;
  });
  return <Path d={barPaths.join('')} fill={useTheme().fills[color]} opacity={opacity} />;
}

export function ChartDots({ points, color, size }: MarkProps & { size: number }): ReactElement {
  return (
    <Path
      d={points.map(({ x, y }) => `M${x} ${y}h0.01`).join('')}
      stroke={useTheme().fills[color]}
      strokeWidth={size}
      strokeLinecap="round"
    />
  );
}

/** `isGuide` draws a target or a baseline. */
export function ChartLine({
  points,
  color,
  isGuide,
}: MarkProps & { isGuide?: boolean }): ReactElement {
  return (
    <Path
      d={points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`).join('')}
      fill="none"
      stroke={useTheme().fills[color]}
      strokeWidth={isGuide ? 1.5 : 2.5}
      strokeDasharray={isGuide ? '4 4' : undefined}
      strokeLinecap={isGuide ? 'butt' : 'round'}
      strokeLinejoin="round"
    />
  );
}

export function ChartGuide({ y, width }: { y: number; width: number }): ReactElement {
  return <ChartLine points={[0, width].map((x) => ({ x, y }))} color="secondary" isGuide />;
}

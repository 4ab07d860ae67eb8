import { clampNumber } from '@tarelka/core/platform/common/numbers';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { radii, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/platform/common/useTheme';

/** Both indicators are decorative: the value must also appear as text. */
interface ProgressProps {
  value: number;
  max: number;
  color?: ColorName;
  thickness?: number;
}

function computeFraction(value: number, max: number): number {
  return max > 0 ? clampNumber(value / max, 0, 1) : 0;
}

export function ProgressBar({
  value,
  max,
  color = 'accent',
  thickness = 8,
}: ProgressProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.track }]}>
      <View
        style={[
          styles.bar,
          {
            height: thickness,
            width: `${computeFraction(value, max) * 100}%`,
            backgroundColor: colors[color],
          },
        ]}
      />
    </View>
  );
}

export function ProgressRing({
  value,
  max,
  color = 'accent',
  thickness = 12,
  size,
  children,
}: ProgressProps & { size: number; children?: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - thickness / 2,
    strokeWidth: thickness,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  const fraction = computeFraction(value, max);
  return (
    <View style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size}>
        <Circle {...circle} stroke={colors.track} />
        {fraction > 0 && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={`${circumference * fraction} ${circumference}`}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.ringContent, { padding: thickness }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderRadius: radii.full, overflow: 'hidden' },
  ringContent: { alignItems: 'center', justifyContent: 'center' },
});

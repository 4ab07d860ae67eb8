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
  const { colors, fills } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.track }]}>
      <View
        style={[
          styles.bar,
          {
            height: thickness,
            width: `${computeFraction(value, max) * 100}%`,
            backgroundColor: fills[color],
          },
        ]}
      />
    </View>
  );
}

interface ProgressRingProps extends ProgressProps {
  size: number;
  /** Draws the part of `value` above `max` as a second lap. */
  excessColor?: ColorName;
  children?: ReactNode;
}

export function ProgressRing({
  value,
  max,
  color = 'accent',
  thickness = 12,
  size,
  excessColor,
  children,
}: ProgressRingProps): ReactElement {
  const { colors, fills } = useTheme();
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - thickness / 2,
    strokeWidth: thickness,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;

  function renderArc(arcValue: number, arcColor: ColorName): ReactNode {
    const fraction = computeFraction(arcValue, max);
    return (
      fraction > 0 && (
        <Circle
          {...circle}
          stroke={fills[arcColor]}
          strokeLinecap="round"
          strokeDasharray={`${circumference * fraction} ${circumference}`}
          transform={`rotate(-90 ${center} ${center})`}
        />
      )
    );
  }

  return (
    <View style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size}>
        <Circle {...circle} stroke={colors.track} />
        {renderArc(value, color)}
        {excessColor && renderArc(value - max, excessColor)}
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

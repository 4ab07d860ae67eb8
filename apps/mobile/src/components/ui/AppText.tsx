import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { typography, type ColorName, type TextVariant } from '../../constants/theme';
import { useTheme } from '../../hooks/platform/common/useTheme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Uses tabular figures. */
  isNumeric?: boolean;
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isNumeric,
  isFlexible,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      // Unlike `View`, the native `Text` ignores `aria-live`.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      style={[
        styles.text,
        styles[variant],
        isNumeric && styles.numeric,
        isFlexible && styles.flexible,
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  text: { flexShrink: 1 },
  numeric: { fontVariant: ['tabular-nums'] },
  flexible: { flex: 1 },
});

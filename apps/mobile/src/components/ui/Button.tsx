import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { radii, spacing, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/platform/common/useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type PressHandler } from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onFill' },
  secondary: { background: 'control', foreground: 'text' },
  premium: { background: 'premium', foreground: 'onFill' },
  destructive: { background: 'control', foreground: 'error' },
  text: { background: null, foreground: 'accent' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Replaces `label` for screen readers. */
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Shares the width of a row equally. */
  isFlexible?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  accessibilityLabel,
  isBusy,
  isDisabled,
  isFlexible,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      isRepeatable={false}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        isFlexible && styles.flexible,
        background ? [styles.filled, { backgroundColor: colors[background] }] : null,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} color={foreground} />
      )}
      <AppText variant="subtitle" color={foreground} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps extends Pick<
  ButtonProps,
  'label' | 'onPress' | 'variant' | 'isDisabled'
> {
  icon: IconName;
  color?: ColorName;
  isRepeatable?: boolean;
}

/** A round button; `label` is read by screen readers only. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'text',
  color,
  isDisabled,
  isRepeatable,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[styles.iconButton, background && { backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={24} color={color ?? foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
  filled: { minHeight: 48, paddingHorizontal: spacing.md },
  flexible: { flex: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});

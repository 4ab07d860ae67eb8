import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/platform/common/useTheme';
import { AppText } from './AppText';
import type { ChoiceProps } from './choice';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Touchable, type PressHandler } from './Touchable';

interface ChipProps {
  label: string;
  onPress: PressHandler;
  icon?: IconName;
  /** Leave undefined for a chip that performs an action. */
  isSelected?: boolean;
  role?: 'checkbox' | 'radio';
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  role = 'checkbox',
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? 'onFill' : 'secondary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : role}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      style={[
        styles.chip,
        isSelected
          ? { backgroundColor: colors.accent, borderColor: colors.accent }
          : { borderColor: colors.border },
      ]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="smallStrong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** A wrapping single choice. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} isWrapping>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

/** A small tinted label that is not interactive. */
export function Tag({
  label,
  color = 'secondary',
  icon,
}: {
  label: string;
  color?: ColorName;
  icon?: IconName;
}): ReactElement {
  const { tints } = useTheme();
  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: tints[color] }]}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: 22,
  },
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.tag,
  },
});

import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/platform/common/useTheme';
import { AppText } from './AppText';
import { Icon, IconTile, type IconName } from './Icon';
import { Column } from './Layout';
import { Touchable, type PressHandler } from './Touchable';

/** A bordered group with a separator between its children. */
export function ListGroup({
  children,
  testID,
}: {
  children: ReactNode;
  testID?: string;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      testID={testID}
      style={[styles.group, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      {Children.toArray(children).map((child, index) => (
        <View
          key={(child as ReactElement).key}
          style={index > 0 && [styles.separator, { borderColor: colors.border }]}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Short text at the right. */
  value?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Replaces the icon, for an avatar or a picture. */
  leading?: ReactNode;
  isDestructive?: boolean;
}

function RowContent({
  title,
  subtitle,
  value,
  icon,
  iconColor,
  leading,
  isDestructive,
}: RowContentProps): ReactElement {
  return (
    <>
      {leading ?? (icon && <IconTile name={icon} color={isDestructive ? 'error' : iconColor} />)}
      <Column isFlexible>
        <AppText variant="label" color={isDestructive ? 'error' : 'text'} numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" color="secondary">
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {value ? (
        <AppText variant="label" color="secondary" align="right" isNumeric style={styles.value}>
          {value}
        </AppText>
      ) : null}
    </>
  );
}

interface ListRowProps extends RowContentProps {
  onPress?: PressHandler;
  onLongPress?: () => void;
  /** Makes a pressable row a checkbox. */
  isChecked?: boolean;
  /** Controls beside the pressable area. Without this prop a pressable row shows a chevron. */
  trailing?: ReactNode;
  testID?: string;
}

export function ListRow({
  onPress,
  onLongPress,
  isChecked,
  trailing,
  testID,
  ...contentProps
}: ListRowProps): ReactElement {
  const contentStyle = [
    styles.content,
    styles.flexible,
    trailing ? styles.contentBeforeTrailing : null,
  ];
  return (
    <View testID={testID} style={[styles.row, trailing ? styles.rowWithTrailing : null]}>
      {onPress ? (
        <Touchable
          role={isChecked === undefined ? 'button' : 'checkbox'}
          aria-checked={isChecked}
          onPress={onPress}
          onLongPress={onLongPress}
          style={contentStyle}
        >
          <RowContent {...contentProps} />
          {trailing === undefined && <Icon name="chevron-forward" size={18} color="tertiary" />}
        </Touchable>
      ) : (
        <View style={contentStyle}>
          <RowContent {...contentProps} />
        </View>
      )}
      {trailing}
    </View>
  );
}

/** Decorative; the control that contains it carries the switch role. */
export function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.switchTrack,
        {
          backgroundColor: isOn ? colors.accent : colors.strongBorder,
          alignItems: isOn ? 'flex-end' : 'flex-start',
        },
      ]}
    >
      <View style={[styles.switchThumb, { backgroundColor: colors.onFill }]} />
    </View>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({ isOn, onChange, ...contentProps }: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.content}
    >
      <RowContent {...contentProps} />
      <SwitchTrack isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { borderWidth: 1, borderRadius: radii.card, overflow: 'hidden' },
  separator: { borderTopWidth: StyleSheet.hairlineWidth },
  row: { flexDirection: 'row', alignItems: 'center' },
  rowWithTrailing: { paddingRight: spacing.sm },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  contentBeforeTrailing: { paddingRight: spacing.sm },
  flexible: { flex: 1 },
  value: { maxWidth: '45%' },
  switchTrack: { width: 48, padding: 3, borderRadius: radii.full },
  switchThumb: { width: 22, height: 22, borderRadius: radii.full },
});

import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, type ColorName } from '../../constants/theme';
import { useTheme } from '../../hooks/platform/common/useTheme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Uses the theme's brighter fill color, for a glyph that only decorates its label. */
  isFill?: boolean;
}

/** Decorative; the control that contains it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'secondary', isFill }: IconProps): ReactElement {
  const { colors, fills } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={(isFill ? fills : colors)[color]} />;
}

export function IconTile({ name, size = 36, color = 'accent' }: IconProps): ReactElement {
  const { tints } = useTheme();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: tints[color] }]}>
      <Icon name={name} size={Math.round(size * 0.55)} color={color} isFill />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.card },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii } from '../../constants/theme';
import { useTheme } from '../../hooks/platform/common/useTheme';
import { ProgressRing } from './Progress';

/** The app's mark: a plate whose rim is a progress ring. */
export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <ProgressRing size={size} thickness={size * 0.11} value={3} max={4}>
      <View
        style={{
          width: size * 0.56,
          height: size * 0.56,
          borderRadius: radii.full,
          borderWidth: size * 0.09,
          borderColor: colors.track,
          backgroundColor: colors.card,
        }}
      />
    </ProgressRing>
  );
}

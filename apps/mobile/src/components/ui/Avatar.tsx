import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** Decorative: the first letter of `name`, or a silhouette without one. */
export function Avatar({ name, size = 36 }: { name?: string; size?: number }): ReactElement {
  const { tints } = useTheme();
  const [initial] = name ?? '';
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: tints.accent }]}
    >
      {initial ? (
        <AppText
          variant={size > 48 ? 'heading' : 'subtitle'}
          color="accent"
          maxFontSizeMultiplier={1}
        >
          {initial.toUpperCase()}
        </AppText>
      ) : (
        <Icon name="person" size={size / 2} color="accent" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
